import type { Drawing } from './Drawing';
import { Path } from './Path';

const GRID_INTERVAL = 20;
// In points. The interval doubles or halves so that dots are 1 to 2 times MIN_DOT_SPACING apart.
const MIN_DOT_SPACING = 16;
const DOT_DIAMETER = 2;
const DOT_LENGTH = 0.01;

/** Fills the surface with the canvas colour. */
export function drawBackground(drawing: Drawing): void {
  const { width, height } = drawing.surface;
  const path = new Path()
    .moveTo({ x: 0, y: 0 })
    .lineTo({ x: width, y: 0 })
    .lineTo({ x: width, y: height })
    .lineTo({ x: 0, y: height })
    .closePath();
  drawing.addPath(path, { color: drawing.colors.canvasBackground });
}

/** Draws each row of dots as one dashed line with round caps. */
export function drawDotGrid(drawing: Drawing): void {
  const { origin, zoom, width, height } = drawing.surface;
  const interval =
    GRID_INTERVAL * 2 ** Math.ceil(Math.log2(MIN_DOT_SPACING / GRID_INTERVAL / zoom));
  const spacing = interval * zoom;
  const firstX = (Math.floor(origin.x / interval) * interval - origin.x) * zoom;
  const firstY = (Math.floor(origin.y / interval) * interval - origin.y) * zoom;
  const path = new Path();
  for (let y = firstY; y < height + DOT_DIAMETER; y += spacing) {
    path.moveTo({ x: firstX, y }).lineTo({ x: width + DOT_DIAMETER, y });
  }
  drawing.addPath(path, {
    color: drawing.colors.gridDot,
    strokeWidth: DOT_DIAMETER,
    dashPattern: [DOT_LENGTH, spacing - DOT_LENGTH],
  });
}
