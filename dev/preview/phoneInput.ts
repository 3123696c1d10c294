const LONG_PRESS_DURATION_MS = 400;

/** A browser clicks whatever is under a lifted finger, such as the menu that a long press just opened. A phone does not. */
export function suppressClickAfterLongPress(): void {
  let touchStartMs = 0;
  window.addEventListener('touchstart', event => {
    touchStartMs = event.timeStamp;
  });
  window.addEventListener('touchend', event => {
    if (event.cancelable && event.timeStamp - touchStartMs >= LONG_PRESS_DURATION_MS) {
      event.preventDefault();
    }
  });
}

/** A browser moves the focus on every press. A phone moves it only when a text input is pressed. */
export function preserveFocusOnPress(): void {
  window.addEventListener('mousedown', event => {
    if (!(
      event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement
    )) {
      event.preventDefault();
    }
  });
}
