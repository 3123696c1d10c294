import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import { findItemAtPoint } from '@inkhall/core/scene/hitTesting';
import type { CanvasController, CanvasPointer } from '../../canvas/types';

/** In screen points. */
const TOUCH_TOLERANCE = 10;

export function findTouchedItem(
  canvas: CanvasController,
  pointer: CanvasPointer,
  isCandidate?: (item: BoardItem) => boolean,
): BoardItem | undefined {
  const tolerance = TOUCH_TOLERANCE / canvas.getCamera().zoom;
  return findItemAtPoint(canvas.scene, pointer.worldPoint, tolerance, isCandidate);
}
