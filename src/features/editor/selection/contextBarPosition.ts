import { getBoundsCenter, getPointsBounds, hasBoundsOverlap } from '@inkhall/core/geometry/bounds';
import { getBoxCorners } from '@inkhall/core/geometry/boxes';
import type { Insets, Size } from '@inkhall/core/geometry/types';
import { clamp } from 'es-toolkit';
import { CONTROL_HEIGHT } from '../../../shared/theme/tokens';
import type { SelectionGeometry } from './selectionGeometry';

/** In points. The bar stays outside the touch targets of the handles. */
const HANDLE_CLEARANCE = 24;
const MARGIN = 6;

interface ContextBarPosition {
  /** From 0 at the left edge of the canvas to 1 at the right edge. */
  horizontalFraction: number;
  barTop: number;
  panelTop: number;
}

/**
 * Positions the bar above the selection, else below it, else at the top of the canvas, and its
 * panel on the side of the bar that has room. Returns null when the selection is off screen.
 */
export function getContextBarPosition(
  { outline, handles }: SelectionGeometry,
  { width, height }: Size,
  coveredEdges: Pick<Insets, 'top' | 'bottom'>,
  panelHeight: number,
): ContextBarPosition | null {
  const bounds = getPointsBounds([...getBoxCorners(outline), ...handles.map(({ point }) => point)]);
  if (!hasBoundsOverlap(bounds, { minX: 0, minY: 0, maxX: width, maxY: height })) {
    return null;
  }
  const minTop = coveredEdges.top + MARGIN;
  const maxBottom = height - coveredEdges.bottom - MARGIN;
  const findFittingTop = (tops: number[], viewHeight: number): number | undefined =>
    tops.find(top => top >= minTop && top + viewHeight <= maxBottom);

  const aboveSelection = Math.min(bounds.minY - HANDLE_CLEARANCE, maxBottom) - CONTROL_HEIGHT;
  const belowSelection = bounds.maxY + HANDLE_CLEARANCE;
  const barTop = findFittingTop([aboveSelection, belowSelection], CONTROL_HEIGHT) ?? minTop;

  const aboveBar = barTop - MARGIN - panelHeight;
  const belowBar = barTop + CONTROL_HEIGHT + MARGIN;
  const panelTops = barTop === aboveSelection ? [aboveBar, belowBar] : [belowBar, aboveBar];
  return {
    horizontalFraction: clamp(getBoundsCenter(bounds).x / width, 0, 1),
    barTop,
    panelTop: findFittingTop(panelTops, panelHeight) ?? belowBar,
  };
}
