import type { Bounds, Box, Point } from '../geometry/types';
import type { Placement, Surface } from './types';

/** The width in points of the borders of frames and cards, at any zoom. */
export const HAIRLINE_WIDTH = 1;

/** Returns the surface that shows `worldBounds` at `zoom`, with its size rounded up to whole points. */
export function createSurface(worldBounds: Bounds, zoom: number): Surface {
  return {
    origin: { x: worldBounds.minX, y: worldBounds.minY },
    zoom,
    width: Math.ceil((worldBounds.maxX - worldBounds.minX) * zoom),
    height: Math.ceil((worldBounds.maxY - worldBounds.minY) * zoom),
  };
}

/** Returns the world bounds that an item must overlap to be visible on `surface`. */
export function getSurfaceBounds({ origin, zoom, width, height }: Surface): Bounds {
  return {
    minX: origin.x - HAIRLINE_WIDTH / zoom,
    minY: origin.y - HAIRLINE_WIDTH / zoom,
    maxX: origin.x + (width + HAIRLINE_WIDTH) / zoom,
    maxY: origin.y + (height + HAIRLINE_WIDTH) / zoom,
  };
}

export function toSurfacePoint(worldPoint: Point, { origin, zoom }: Surface): Point {
  return { x: (worldPoint.x - origin.x) * zoom, y: (worldPoint.y - origin.y) * zoom };
}

export function toSurfaceBounds(worldBounds: Bounds, { origin, zoom }: Surface): Bounds {
  return {
    minX: (worldBounds.minX - origin.x) * zoom,
    minY: (worldBounds.minY - origin.y) * zoom,
    maxX: (worldBounds.maxX - origin.x) * zoom,
    maxY: (worldBounds.maxY - origin.y) * zoom,
  };
}

/** Converts from the coordinates of one box to those of a surface. */
export class BoxProjection {
  readonly zoom: number;
  private readonly rotation: number;
  private readonly scaledCosine: number;
  private readonly scaledSine: number;
  private readonly offsetX: number;
  private readonly offsetY: number;

  constructor({ x, y, w, h, rotation }: Box, { origin, zoom }: Surface) {
    this.zoom = zoom;
    this.rotation = rotation;
    this.scaledCosine = Math.cos(rotation) * zoom;
    this.scaledSine = Math.sin(rotation) * zoom;
    const centerX = (x + w / 2 - origin.x) * zoom;
    const centerY = (y + h / 2 - origin.y) * zoom;
    this.offsetX = centerX - (w * this.scaledCosine - h * this.scaledSine) / 2;
    this.offsetY = centerY - (w * this.scaledSine + h * this.scaledCosine) / 2;
  }

  projectPoint(x: number, y: number): Point {
    return {
      x: x * this.scaledCosine - y * this.scaledSine + this.offsetX,
      y: x * this.scaledSine + y * this.scaledCosine + this.offsetY,
    };
  }

  getPlacement(x: number, y: number): Placement {
    const point = this.projectPoint(x, y);
    return { x: point.x, y: point.y, rotation: this.rotation };
  }
}
