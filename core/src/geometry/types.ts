export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** An item's rectangle: the top-left corner before a rotation of `rotation` radians about the centre. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
  rotation: number;
}

/** `x` and `y` are the world point at the centre of the canvas; `zoom` is points per world unit. */
export interface Camera {
  x: number;
  y: number;
  zoom: number;
}

/** Distances in points from the canvas edges. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Rectangle extends Point, Size {}

/** A cubic Bézier curve. */
export interface Curve {
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
}
