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
