import type { Insets, Point } from '@inkhall/core/geometry/types';
import { clamp } from 'es-toolkit';
import type { CanvasController, CanvasPointer } from '../../canvas/types';

/** In screen points. The bottom zone is taller because the toolbar covers that edge. */
const EDGE_ZONES: Insets = { top: 32, right: 32, bottom: 88, left: 32 };
const FULL_SPEED_DEPTH = 28;
const FULL_SPEED_POINTS_PER_MS = 0.6;
const MAX_FRAME_DURATION_MS = 50;

/** Returns the velocity on one axis. A drag that starts in a zone scrolls only once it goes deeper. */
function getAxisVelocity(
  position: number,
  startPosition: number,
  min: number,
  max: number,
): number {
  const depth =
    position - clamp(position, Math.min(min, startPosition), Math.max(max, startPosition));
  return clamp(depth / FULL_SPEED_DEPTH, -1, 1) * FULL_SPEED_POINTS_PER_MS;
}

/** Scrolls the camera while the pointer of one drag is near an edge of the canvas. */
export class EdgeScroller {
  private pointer: CanvasPointer;
  private frameId: number | null = null;

  constructor(
    private readonly canvas: CanvasController,
    private readonly downPointer: CanvasPointer,
    /** Receives the resting pointer with its new world position after each scroll step. */
    private readonly onScroll: (pointer: CanvasPointer) => void,
  ) {
    this.pointer = downPointer;
  }

  trackPointer(pointer: CanvasPointer): void {
    this.pointer = pointer;
    if (this.frameId === null) {
      this.scheduleScroll();
    }
  }

  stopScrolling(): void {
    if (this.frameId !== null) {
      cancelAnimationFrame(this.frameId);
    }
  }

  private getVelocity(): Point {
    const { width, height } = this.canvas.state.getState().size;
    const { x, y } = this.pointer.screenPoint;
    const start = this.downPointer.screenPoint;
    return {
      x: getAxisVelocity(x, start.x, EDGE_ZONES.left, width - EDGE_ZONES.right),
      y: getAxisVelocity(y, start.y, EDGE_ZONES.top, height - EDGE_ZONES.bottom),
    };
  }

  private scheduleScroll(): void {
    const velocity = this.getVelocity();
    const startTimeMs = Date.now();
    this.frameId =
      velocity.x === 0 && velocity.y === 0
        ? null
        : requestAnimationFrame(() => this.scrollCamera(velocity, Date.now() - startTimeMs));
  }

  private scrollCamera(velocity: Point, elapsedMs: number): void {
    const { canvas, pointer } = this;
    const { x, y, zoom } = canvas.getCamera();
    const factor = clamp(elapsedMs, 0, MAX_FRAME_DURATION_MS) / zoom;
    canvas.moveCamera({ x: x + velocity.x * factor, y: y + velocity.y * factor, zoom }, 0);
    this.scheduleScroll();
    this.onScroll({ ...pointer, worldPoint: canvas.toWorldPoint(pointer.screenPoint) });
  }
}
