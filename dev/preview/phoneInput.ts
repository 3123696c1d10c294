const LONG_PRESS_DURATION_MS = 400;

export function findCanvasTarget({ target }: Event): Element | null {
  return target instanceof Element ? target.closest('[data-testid="canvas"]') : null;
}

/**
 * A browser clicks whatever is under a lifted finger, such as the menu that a long press opened,
 * and drops the tap that follows a fast drag on the canvas. A phone does neither.
 */
export function suppressBrowserGestures(): void {
  let touchStartMs = 0;
  window.addEventListener(
    'touchstart',
    event => {
      touchStartMs = event.timeStamp;
      if (event.cancelable && findCanvasTarget(event) !== null) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
  window.addEventListener('touchend', event => {
    const isLongPress = event.timeStamp - touchStartMs >= LONG_PRESS_DURATION_MS;
    if (event.cancelable && isLongPress) {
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
