import { getBoxCenter } from '../geometry/boxes';
import { getCurvePoint } from '../geometry/curves';
import type { ShapeItem } from '../protocol/boardItems';
import { getArrowCurve, getArrowHead, isArrowItem, type ArrowItem } from '../scene/arrows';
import { getShapeStrokeWidth } from '../scene/itemDefaults';
import type { Drawing } from './Drawing';
import { getLineWidth } from './drawStroke';
import { drawItemText } from './drawText';
import { getInkColor, getShapeFillColor } from './itemColors';
import { Path } from './Path';
import { buildEllipsePath, buildRectanglePath } from './shapePaths';
import { BoxProjection, toSurfacePoint } from './surfaces';

const CORNER_RADIUS_IN_STROKE_WIDTHS = 3;

function drawArrow(drawing: Drawing, arrow: ArrowItem): void {
  const { surface, options } = drawing;
  const strokeWidth = getShapeStrokeWidth(arrow);
  const curve = getArrowCurve(arrow, options.scene);
  const path = new Path()
    .moveTo(toSurfacePoint(curve.start, surface))
    .bezierCurveTo(
      toSurfacePoint(curve.startControl, surface),
      toSurfacePoint(curve.endControl, surface),
      toSurfacePoint(curve.end, surface),
    );
  getArrowHead(curve, strokeWidth)
    .map(point => toSurfacePoint(point, surface))
    .forEach((point, index) => (index === 0 ? path.moveTo(point) : path.lineTo(point)));
  drawing.addPath(path, {
    color: getInkColor(arrow.style.strokeColor, getCurvePoint(curve, 0.5), options),
    strokeWidth: getLineWidth(strokeWidth, surface.zoom),
  });
}

function drawClosedShape(drawing: Drawing, shape: ShapeItem): void {
  const { surface, options } = drawing;
  const projection = new BoxProjection(shape, surface);
  const strokeWidth = getShapeStrokeWidth(shape);
  const rectangle = { x: 0, y: 0, width: shape.w, height: shape.h };
  const path =
    shape.content.kind === 'ellipse'
      ? buildEllipsePath(projection, rectangle)
      : buildRectanglePath(projection, rectangle, strokeWidth * CORNER_RADIUS_IN_STROKE_WIDTHS);
  const fillColor = getShapeFillColor(shape, options.colorScheme);
  if (fillColor) {
    drawing.addPath(path, { color: fillColor });
  }
  if (strokeWidth > 0) {
    drawing.addPath(path, {
      color: getInkColor(shape.style.strokeColor, getBoxCenter(shape), options),
      strokeWidth: getLineWidth(strokeWidth, surface.zoom),
    });
  }
  drawItemText(drawing, projection, shape);
}

export function drawShape(drawing: Drawing, shape: ShapeItem): void {
  if (isArrowItem(shape)) {
    drawArrow(drawing, shape);
  } else {
    drawClosedShape(drawing, shape);
  }
}
