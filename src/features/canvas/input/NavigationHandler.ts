import { getDistance } from '@inkhall/core/geometry/points';
import type { CanvasController, CanvasPointer, PointerHandler } from '../types';

/** In points. A pointer that moves further is a drag, not a tap. */
export const TAP_SLOP = 8;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_INTERVAL_MS = 350;

/** Both arguments are the pointers at which the taps ended. */
export function isDoubleTap(previousTap: CanvasPointer | null, tap: CanvasPointer): boolean {
  return (
    previousTap !== null &&
    tap.timestampMs - previousTap.timestampMs <= DOUBLE_TAP_INTERVAL_MS &&
    getDistance(previousTap.screenPoint, tap.screenPoint) <= DOUBLE_TAP_SLOP
  );
}

/** Handles pointers that no tool takes: a drag pans, and a double tap fits the content. */
export class NavigationHandler implements PointerHandler {
  private downPointer: CanvasPointer | null = null;
  private previousTap: CanvasPointer | null = null;

  constructor(private readonly canvas: Pick<CanvasController, 'startPointerPan' | 'fitContent'>) {}

  onPointerDown(pointer: CanvasPointer): void {
    this.downPointer = pointer;
  }

  onPointerMove(pointer: CanvasPointer): void {
    if (
      this.downPointer &&
      getDistance(this.downPointer.screenPoint, pointer.screenPoint) > TAP_SLOP
    ) {
      this.previousTap = null;
      this.canvas.startPointerPan();
    }
  }

  onPointerUp(pointer: CanvasPointer): void {
    if (isDoubleTap(this.previousTap, pointer)) {
      this.previousTap = null;
      this.canvas.fitContent();
    } else {
      this.previousTap = pointer;
    }
  }

  onPointerCancel(): void {
    this.previousTap = null;
  }
}
