import { buildStrokePath } from '@inkhall/core/drawing/drawStroke';
import { getInkColor } from '@inkhall/core/drawing/itemColors';
import type { DrawCommand } from '@inkhall/core/drawing/types';
import { expandBounds } from '@inkhall/core/geometry/bounds';
import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import type { StrokePoint } from '@inkhall/core/protocol/boardItems';
import { getContentPointsBounds } from '@inkhall/core/scene/contentPoints';
import { range, uniq } from 'es-toolkit';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { useOverlaySurface } from '../hooks/useOverlaySurface';
import type { CanvasController } from '../types';
import { SurfaceOverlay } from './SurfaceOverlay';

/** A new point redraws at most this many. */
const TAIL_POINT_COUNT = 64;
/** Finished tails join into segments of this many points, since each segment is a bitmap. */
const SEGMENT_POINT_COUNT = 512;

interface LiveStrokeProps {
  canvas: CanvasController;
  /** In world coordinates. Points are only ever appended. */
  points: readonly StrokePoint[];
  color: string;
  /** In world units. */
  width: number;
  opacity?: number;
}

interface StrokeSegmentProps extends Omit<LiveStrokeProps, 'opacity'> {
  startIndex: number;
  endIndex: number;
}

function StrokeSegment(props: StrokeSegmentProps): ReactElement | null {
  const { canvas, color, width, startIndex, endIndex } = props;
  // The previous segment's last point joins the two.
  const points = props.points.slice(Math.max(startIndex - 1, 0), endIndex);
  const bounds = getContentPointsBounds(points);
  const surface = useOverlaySurface(canvas, expandBounds(bounds, width));
  if (!surface) {
    return null;
  }
  const stroke = { ...convertBoundsToBox(bounds), content: { points, width } };
  const { path, strokeWidth } = buildStrokePath(stroke, surface);
  const command: DrawCommand = { kind: 'path', data: path.data, paint: { color, strokeWidth } };
  return (
    <SurfaceOverlay
      canvas={canvas}
      surface={surface}
      commands={path.isDrawable() ? [command] : []}
    />
  );
}

function isSameSegment(
  { points: previousPoints, ...previousProps }: StrokeSegmentProps,
  { points, ...props }: StrokeSegmentProps,
): boolean {
  return (
    shallow(previousProps, props) && previousPoints[props.startIndex] === points[props.startIndex]
  );
}

const MemoizedStrokeSegment = memo(StrokeSegment, isSameSegment);

function getSegmentStartIndexes(pointCount: number): number[] {
  const tailStartIndex = pointCount - (pointCount % TAIL_POINT_COUNT);
  const startIndexes = uniq([...range(0, pointCount, SEGMENT_POINT_COUNT), tailStartIndex]);
  return startIndexes.filter(startIndex => startIndex < pointCount);
}

/** A stroke that is still being drawn. The cost of a new point does not grow with its length. */
export function LiveStroke({ opacity = 1, ...stroke }: LiveStrokeProps): ReactElement {
  const { canvas, points, color } = stroke;
  const { colorScheme } = useTheme();
  const [x = 0, y = 0] = points[0] ?? [];
  const inkColor = useMemo(
    () => getInkColor(color, { x, y }, { scene: canvas.scene, colorScheme }),
    [canvas, color, colorScheme, x, y],
  );
  const startIndexes = getSegmentStartIndexes(points.length);
  return (
    // The opacity applies to all segments as one, or their joints would be darker.
    <View needsOffscreenAlphaCompositing style={[styles.stroke, { opacity }]}>
      {startIndexes.map((startIndex, index) => (
        <MemoizedStrokeSegment
          key={startIndex}
          {...stroke}
          color={inkColor}
          startIndex={startIndex}
          endIndex={startIndexes[index + 1] ?? points.length}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stroke: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
