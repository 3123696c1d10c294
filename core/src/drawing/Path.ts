import type { Bounds, Point } from '../geometry/types';

/** A twentieth of a point is below what any screen shows, and keeps path data short. */
const STEPS_PER_POINT = 20;
/** Far beyond any valid item at any zoom, and far within float32. */
const MAX_EXTENT = 1e12;

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * STEPS_PER_POINT) / STEPS_PER_POINT;
}

/** SVG path data in surface coordinates, and the bounds of its points. */
export class Path implements Bounds {
  data = '';
  minX = Infinity;
  minY = Infinity;
  maxX = -Infinity;
  maxY = -Infinity;

  moveTo(point: Point): this {
    return this.appendPoint('M', point);
  }

  lineTo(point: Point): this {
    return this.appendPoint('L', point);
  }

  quadraticCurveTo(control: Point, end: Point): this {
    return this.appendPoint('Q', control).appendPoint(' ', end);
  }

  bezierCurveTo(startControl: Point, endControl: Point, end: Point): this {
    return this.appendPoint('C', startControl).appendPoint(' ', endControl).appendPoint(' ', end);
  }

  closePath(): this {
    this.data += 'Z';
    return this;
  }

  /** Android throws on a number outside float32, to which another user's absurd line width can lead. */
  isDrawable(): boolean {
    return Math.max(-this.minX, -this.minY, this.maxX, this.maxY) < MAX_EXTENT;
  }

  private appendPoint(prefix: string, { x, y }: Point): this {
    this.data += `${prefix}${roundCoordinate(x)} ${roundCoordinate(y)}`;
    this.minX = Math.min(this.minX, x);
    this.minY = Math.min(this.minY, y);
    this.maxX = Math.max(this.maxX, x);
    this.maxY = Math.max(this.maxY, y);
    return this;
  }
}
