import { getBoxBounds } from '@inkhall/core/geometry/boxes';
import { getDistance } from '@inkhall/core/geometry/points';
import type { Bounds, Camera } from '@inkhall/core/geometry/types';
import { isArrowItem } from '@inkhall/core/scene/arrows';
import type { CanvasController } from '../../canvas/types';
import { snapBounds, type Snap } from './snapping';

/** In screen points. */
const SNAP_TOLERANCE = 5;
const MIN_TARGET_SIZE = 24;
const REQUERY_SCROLL_DISTANCE = 64;

const MAX_TARGET_COUNT = 200;

/** The visible items that one drag can snap to. */
export class SnapTargets {
  private targets: Bounds[];
  private queryCamera: Camera;

  constructor(
    private readonly canvas: CanvasController,
    private readonly draggedItemIds: ReadonlySet<string>,
  ) {
    this.queryCamera = canvas.getCamera();
    this.targets = this.findTargets();
  }

  findSnap(bounds: Bounds): Snap {
    const camera = this.canvas.getCamera();
    if (getDistance(camera, this.queryCamera) * camera.zoom > REQUERY_SCROLL_DISTANCE) {
      this.queryCamera = camera;
      this.targets = this.findTargets();
    }
    return snapBounds(bounds, this.targets, SNAP_TOLERANCE / camera.zoom);
  }

  private findTargets(): Bounds[] {
    const minWorldSize = MIN_TARGET_SIZE / this.queryCamera.zoom;
    return this.canvas.scene
      .findItemsInBounds(this.canvas.getVisibleBounds())
      .filter(item => Math.max(item.w, item.h) >= minWorldSize)
      .filter(item => item.type !== 'stroke' && !isArrowItem(item))
      .filter(item => !this.draggedItemIds.has(item.id))
      .slice(0, MAX_TARGET_COUNT)
      .map(getBoxBounds);
  }
}
