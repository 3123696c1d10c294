import { drawItems } from '@inkhall/core/drawing/drawItems';
import { getSurfaceBounds } from '@inkhall/core/drawing/surfaces';
import type { DrawOptions } from '@inkhall/core/drawing/types';
import { EMPTY_BOUNDS, hasBoundsOverlap, mergeBounds } from '@inkhall/core/geometry/bounds';
import type { Point } from '@inkhall/core/geometry/types';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import type { ItemSource } from '@inkhall/core/scene/arrows';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Scene } from '@inkhall/core/scene/Scene';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDrawOptions } from '../hooks/useDrawOptions';
import { useOverlaySurface } from '../hooks/useOverlaySurface';
import type { CanvasController } from '../types';
import { SurfaceOverlay } from './SurfaceOverlay';

interface ItemsOverlayProps {
  canvas: CanvasController;
  /** A new array is drawn again. */
  items: readonly BoardItem[];
  /** Moves the drawing by this many world units without drawing it again. */
  offset?: Point;
  /** Finds the targets of arrows that are not among `items`. The default is the scene. */
  itemSource?: ItemSource;
}

/** Returns `scene` with arrows attached to `items` rather than to their saved versions. */
function overrideItems(
  scene: Scene,
  items: readonly BoardItem[],
  itemSource: ItemSource,
): DrawOptions['scene'] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return {
    getItem: itemId => itemsById.get(itemId) ?? itemSource.getItem(itemId),
    findItemsInBounds: bounds => scene.findItemsInBounds(bounds),
    hasItemAtPoint: (point, isMatch) => scene.hasItemAtPoint(point, isMatch),
  };
}

/** Draws items that are being created or changed above the tiles. */
export function ItemsOverlay({
  canvas,
  items,
  offset,
  itemSource = canvas.scene,
}: ItemsOverlayProps): ReactElement | null {
  const drawOptions = useDrawOptions(canvas.scene, canvas);
  const editedItemId = useStore(canvas.state, state => state.editedItemId);
  const scene = useMemo(
    () => overrideItems(canvas.scene, items, itemSource),
    [canvas, items, itemSource],
  );
  const contentBounds = useMemo(
    () => items.map(item => getItemBounds(item, scene)).reduce(mergeBounds, EMPTY_BOUNDS),
    [items, scene],
  );
  const surface = useOverlaySurface(canvas, contentBounds, offset);
  const commands = useMemo(() => {
    if (!surface) {
      return [];
    }
    const bounds = getSurfaceBounds(surface);
    const visibleItems = items.filter(item => hasBoundsOverlap(getItemBounds(item, scene), bounds));
    return drawItems(visibleItems, surface, { ...drawOptions, scene, editedItemId });
  }, [items, surface, drawOptions, scene, editedItemId]);

  return (
    surface && (
      <SurfaceOverlay canvas={canvas} surface={surface} commands={commands} offset={offset} />
    )
  );
}
