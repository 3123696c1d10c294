import {
  handleGestureBegin,
  handleTouchesDown,
  handleTouchesMove,
  handleTouchesUp,
} from '../../src/features/canvas/worklets/touchHandlers';
import { buildNote } from '../support/factories';
import { openTestCanvas } from './openTestCanvas';

const FRAME_MS = 16;

/** Drives the worklets with the events of the gesture handler, one frame apart. */
export async function openTouchCanvas() {
  const { canvas } = await openTestCanvas([buildNote({ x: 3000, y: 3000 })]);
  const channel = canvas.internals.touchChannel;

  function pressPointer(id: number, x: number, y: number, isStylus = false) {
    const isFirstPointer = channel.gestureValue.get().touches.length === 0;
    handleTouchesDown(channel, [{ id, x, y }]);
    if (isFirstPointer) {
      handleGestureBegin(channel, isStylus);
    }
    jest.advanceTimersByTime(FRAME_MS);
  }

  function movePointer(id: number, x: number, y: number) {
    handleTouchesMove(channel, [{ id, x, y }]);
    jest.advanceTimersByTime(FRAME_MS);
  }

  function releasePointer(id: number) {
    handleTouchesUp(channel, [{ id, x: 0, y: 0 }]);
    jest.advanceTimersByTime(FRAME_MS);
  }

  function tapPoint(x: number, y: number) {
    pressPointer(1, x, y);
    releasePointer(1);
  }

  /** Pushes a pointer handler, and returns the list of the events that it receives. */
  function recordToolEvents() {
    const events: string[] = [];
    canvas.pushPointerHandler({
      onPointerDown: ({ worldPoint }) => events.push(`down ${worldPoint.x},${worldPoint.y}`),
      onPointerMove: ({ worldPoint }) => events.push(`move ${worldPoint.x},${worldPoint.y}`),
      onPointerUp: ({ worldPoint }) => events.push(`up ${worldPoint.x},${worldPoint.y}`),
      onPointerCancel: () => events.push('cancel'),
    });
    return events;
  }

  const initialCamera = canvas.getCamera();
  return {
    canvas,
    channel,
    initialCamera,
    pressPointer,
    movePointer,
    releasePointer,
    tapPoint,
    recordToolEvents,
  };
}
