import { findCanvasTarget } from './phoneInput';

const POINTER_IDS = [1001, 1002];
const INITIAL_POINTER_OFFSET = 40;
const ZOOM_PER_WHEEL_PIXEL = 0.004;
const GESTURE_END_DELAY_MS = 120;

interface WheelGesture {
  target: Element;
  x: number;
  y: number;
  pointerOffset: number;
}

function dispatchPointerEvents(type: string, { target, x, y, pointerOffset }: WheelGesture): void {
  POINTER_IDS.forEach((pointerId, index) => {
    const clientX = index === 0 ? x - pointerOffset : x + pointerOffset;
    target.dispatchEvent(
      new PointerEvent(type, {
        pointerId,
        pointerType: 'touch',
        clientX,
        clientY: y,
        buttons: 1,
        bubbles: true,
      }),
    );
  });
}

/** The browser throws when asked to capture a pointer that it did not create. */
function skipCaptureOfSyntheticPointers(): void {
  for (const methodName of ['setPointerCapture', 'releasePointerCapture'] as const) {
    const originalMethod = Element.prototype[methodName];
    Element.prototype[methodName] = function (pointerId: number): void {
      if (!POINTER_IDS.includes(pointerId)) {
        originalMethod.call(this, pointerId);
      }
    };
  }
}

/** Over the canvas, turns the wheel into a two-finger pan and Ctrl+wheel into a pinch. */
export function enableWheelGestures(): void {
  let activeGesture: WheelGesture | null = null;
  let endTimer: number | undefined;

  function handleWheel(event: WheelEvent): void {
    const target = findCanvasTarget(event);
    if (target === null) {
      return;
    }
    event.preventDefault();
    const gesture = activeGesture ?? {
      target,
      x: event.clientX,
      y: event.clientY,
      pointerOffset: INITIAL_POINTER_OFFSET,
    };
    if (activeGesture === null) {
      activeGesture = gesture;
      dispatchPointerEvents('pointerdown', gesture);
    }

    if (event.ctrlKey) {
      gesture.pointerOffset *= Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    } else {
      gesture.x -= event.deltaX;
      gesture.y -= event.deltaY;
    }
    dispatchPointerEvents('pointermove', gesture);

    window.clearTimeout(endTimer);
    endTimer = window.setTimeout(() => {
      activeGesture = null;
      dispatchPointerEvents('pointerup', gesture);
    }, GESTURE_END_DELAY_MS);
  }

  skipCaptureOfSyntheticPointers();
  window.addEventListener('wheel', handleWheel, { passive: false });
}
