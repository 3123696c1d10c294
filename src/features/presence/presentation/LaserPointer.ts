import { LASER_COLOR } from '@inkhall/core/design/palettes';
import type { StrokePoint } from '@inkhall/core/protocol/boardItems';
import { createStore } from 'zustand';
import { generateId } from '../../../shared/utils/generateId';
import type { CanvasController, CanvasPointer, PointerHandler } from '../../canvas/types';
import { LASER_WIDTH } from '../previews/laserShape';
import type { LaserTrails } from '../previews/LaserTrails';
import type { PreviewSender, PreviewStroke } from '../previews/PreviewSender';

const REPEAT_INTERVAL_MS = 50;

/** While it is active, one finger draws a laser trail instead of panning. */
export class LaserPointer implements PointerHandler {
  readonly state = createStore(() => ({ isActive: false }));

  private removeHandler: (() => void) | null = null;
  private stroke: PreviewStroke | null = null;
  private repeatTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly canvas: CanvasController,
    private readonly trails: LaserTrails,
    private readonly sender: PreviewSender,
  ) {}

  setActive(isActive: boolean): void {
    this.onPointerUp();
    this.removeHandler?.();
    this.removeHandler = isActive ? this.canvas.pushPointerHandler(this) : null;
    this.state.setState({ isActive });
  }

  onPointerDown(pointer: CanvasPointer): void {
    const width = LASER_WIDTH / this.canvas.getCamera().zoom;
    this.stroke = { itemId: generateId(), color: LASER_COLOR, width, isLaser: true, points: [] };
    this.onPointerMove(pointer);
  }

  onPointerMove(pointer: CanvasPointer): void {
    if (!this.stroke) {
      return;
    }
    const point: StrokePoint = [pointer.worldPoint.x, pointer.worldPoint.y, pointer.pressure];
    this.stroke.points.push(point);
    this.trails.extendTrail(this.stroke.itemId, [point]);
    this.sender.extendStroke(this.stroke);

    // A resting finger repeats its point, so the dot stays visible while the trail expires.
    clearTimeout(this.repeatTimer);
    this.repeatTimer = setTimeout(() => this.onPointerMove(pointer), REPEAT_INTERVAL_MS);
  }

  onPointerUp(): void {
    clearTimeout(this.repeatTimer);
    this.stroke = null;
  }

  onPointerCancel(): void {
    if (this.stroke) {
      this.trails.records.removeValue(this.stroke.itemId);
      this.sender.cancelStroke(this.stroke.itemId);
    }
    this.onPointerUp();
  }
}
