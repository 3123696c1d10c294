import { HAIRLINE_WIDTH } from '@inkhall/core/drawing/surfaces';
import type { Surface } from '@inkhall/core/drawing/types';
import type { Bounds, Point } from '@inkhall/core/geometry/types';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RenderArea } from '../camera/renderArea';
import type { CanvasController } from '../types';

/** In points. A surface's edges lie on this grid, so that small movements leave it as it is. */
const EDGE_INTERVAL = 64;
const NO_OFFSET = { x: 0, y: 0 };

/** Returns the edges of the surface in points from the world's origin. */
function getSurfaceEdges({ bounds, zoom }: RenderArea, content: Bounds, offset: Point): Bounds {
  const getLowEdge = (coordinate: number): number =>
    Math.floor((coordinate * zoom - HAIRLINE_WIDTH) / EDGE_INTERVAL) * EDGE_INTERVAL;
  const getHighEdge = (coordinate: number): number =>
    Math.ceil((coordinate * zoom + HAIRLINE_WIDTH) / EDGE_INTERVAL) * EDGE_INTERVAL;
  return {
    minX: getLowEdge(Math.max(content.minX, bounds.minX - offset.x)),
    minY: getLowEdge(Math.max(content.minY, bounds.minY - offset.y)),
    maxX: getHighEdge(Math.min(content.maxX, bounds.maxX - offset.x)),
    maxY: getHighEdge(Math.min(content.maxY, bounds.maxY - offset.y)),
  };
}

/**
 * Returns a surface for the part of `contentBounds` that is on screen when moved by `offset`, or null
 * for none. However large the content or the zoom, the bitmap is not much larger than the screen.
 */
export function useOverlaySurface(
  canvas: CanvasController,
  contentBounds: Bounds,
  offset: Point = NO_OFFSET,
): Surface | null {
  const area = useStore(
    canvas.internals.renderer.renderArea,
    useShallow(renderArea => {
      const edges = getSurfaceEdges(renderArea, contentBounds, offset);
      const isVisible = edges.minX < edges.maxX && edges.minY < edges.maxY;
      return isVisible ? { ...edges, zoom: renderArea.zoom } : null;
    }),
  );
  return useMemo(
    () =>
      area && {
        origin: { x: area.minX / area.zoom, y: area.minY / area.zoom },
        zoom: area.zoom,
        width: area.maxX - area.minX,
        height: area.maxY - area.minY,
      },
    [area],
  );
}
