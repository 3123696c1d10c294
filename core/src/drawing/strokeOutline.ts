import { getStroke } from 'perfect-freehand';
import { getCurvePoint, getSplineCurve } from '../geometry/curves';
import { getDistance } from '../geometry/points';
import type { Box, Point } from '../geometry/types';
import type { StrokeItem } from '../protocol/boardItems';
import { getContentTransform } from '../scene/contentPoints';

export type StrokeGeometry = Box & { content: Pick<StrokeItem['content'], 'points' | 'width'> };

interface PressurePoint extends Point {
  pressure: number;
}

/** perfect-freehand has thresholds in absolute units, so every stroke is scaled to this width first. */
const NORMALIZED_WIDTH = 16;
/** `streamline` is 0 because the outline must follow the stored points exactly. */
const OUTLINE_OPTIONS = {
  size: NORMALIZED_WIDTH,
  thinning: 0.6,
  smoothing: 0.3,
  streamline: 0,
  simulatePressure: false,
  last: true,
};
const MAX_SAMPLES_PER_SEGMENT = 8;

const outlineCache = new WeakMap<StrokeGeometry, Point[]>();

/** Adds points along the spline through `points`, so that the outline does not cut across sparse ones. */
function sampleSpline(points: PressurePoint[]): PressurePoint[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start) {
      return [end];
    }
    const curve = getSplineCurve(points[index - 2] ?? start, start, end, points[index + 1] ?? end);
    const sampleCount = Math.min(
      Math.ceil(getDistance(start, end) / NORMALIZED_WIDTH),
      MAX_SAMPLES_PER_SEGMENT,
    );
    return Array.from({ length: sampleCount }, (_, sampleIndex) => {
      const fraction = (sampleIndex + 1) / sampleCount;
      const { x, y } = getCurvePoint(curve, fraction);
      return { x, y, pressure: start.pressure + (end.pressure - start.pressure) * fraction };
    });
  });
}

function computeStrokeOutline(stroke: StrokeGeometry): Point[] {
  const { points, width } = stroke.content;
  const { scaleX, scaleY, offsetX, offsetY } = getContentTransform(points, stroke);
  const scale = NORMALIZED_WIDTH / width;
  const normalizedPoints = points.map(point => ({
    x: (point[0] * scaleX + offsetX) * scale,
    y: (point[1] * scaleY + offsetY) * scale,
    pressure: Math.min(point[2], 1),
  }));
  return getStroke(sampleSpline(normalizedPoints), OUTLINE_OPTIONS).map(point => ({
    x: point[0] / scale,
    y: point[1] / scale,
  }));
}

/** Returns the polygon, in box coordinates, of a stroke whose width follows its pressure. */
export function getStrokeOutline(stroke: StrokeGeometry): Point[] {
  const outline = outlineCache.get(stroke) ?? computeStrokeOutline(stroke);
  outlineCache.set(stroke, outline);
  return outline;
}
