import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import { rotatePoint } from '@inkhall/core/geometry/points';
import type { Point } from '@inkhall/core/geometry/types';
import type { StrokePoint } from '@inkhall/core/protocol/boardItems';
import { getContentPointsBounds } from '@inkhall/core/scene/contentPoints';
import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';
import {
  buildDraftItem,
  type DraftItem,
} from '../../../../src/features/projects/templates/draftItems';
import type { Pen } from './pens';

/** The distance between two points of a stroke, in world units. */
const SAMPLE_INTERVAL = 1;
const END_PRESSURE = 0.42;
const PEAK_PRESSURE = 0.58;

/** Maps path coordinates to the world: shear, scale, rotate, then move the origin to `x`, `y`. */
export interface PathTransform extends Point {
  scale?: number;
  rotation?: number;
  shear?: number;
}

function transformPoint(point: Point, transform: PathTransform): Point {
  const { scale = 1, rotation = 0, shear = 0 } = transform;
  const scaledPoint = {
    x: transform.x + (point.x - point.y * shear) * scale,
    y: transform.y + point.y * scale,
  };
  return rotatePoint(scaledPoint, transform, rotation);
}

function traceSubpath(subpath: string, pen: Pen, transform: PathTransform): DraftItem {
  const curve = new SvgPathProperties(subpath);
  const curveLength = curve.getTotalLength();
  const segmentCount = Math.ceil((curveLength * (transform.scale ?? 1)) / SAMPLE_INTERVAL);
  const points = Array.from({ length: segmentCount + 1 }, (_, index): StrokePoint => {
    const progress = index / segmentCount;
    const { x, y } = transformPoint(curve.getPointAtLength(progress * curveLength), transform);
    return [x, y, END_PRESSURE + (PEAK_PRESSURE - END_PRESSURE) * Math.sin(progress * Math.PI)];
  });
  return buildDraftItem(convertBoundsToBox(getContentPointsBounds(points)), {
    type: 'stroke',
    content: { points, color: pen.color, width: pen.width },
    style: { opacity: pen.opacity },
  });
}

/** Returns one stroke item for each subpath of the SVG path data `path`. Subpaths start with an absolute `M`. */
export function tracePath(
  path: string,
  pen: Pen,
  transform: PathTransform = { x: 0, y: 0 },
): DraftItem[] {
  const subpaths = path.match(/M[^M]+/g) ?? [];
  return subpaths.map(subpath => traceSubpath(subpath, pen, transform));
}
