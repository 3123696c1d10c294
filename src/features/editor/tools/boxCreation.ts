import { getPointsBounds } from '@inkhall/core/geometry/bounds';
import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import type { Box, Size } from '@inkhall/core/geometry/types';
import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import type { CanvasPointer } from '../../canvas/types';
import { getCreationScale } from '../items/newItems';
import { getCenteredBox } from '../transforms/boxTransforms';
import type { Editor } from '../types';
import type { Drag, Press } from './types';

/** The smallest side that a drag can give an item, in screen points. */
export const MIN_DRAGGED_SIZE = 24;

interface BoxCreation<Item extends KnownItem> {
  /** In world units, before the creation scale. */
  defaultSize: Size;
  buildItem(box: Box, scale: number): Item;
  commitItem(item: Item, gestureKind: 'tap' | 'drag'): void;
}

/** Shows `item` and its connectors above the tiles. A frame shows only its outline, since its fill would cover its contents. */
export function previewBoxItem({ canvas, preview }: Editor, item: KnownItem): void {
  preview.showFeedback({ outlines: [item] });
  if (item.type !== 'frame') {
    const redrawnItems = [item, ...canvas.scene.getAttachedArrows(item.id)];
    preview.hideItems(redrawnItems);
    preview.showItems({ redrawnItems });
  }
}

function startSizingDrag<Item extends KnownItem>(
  editor: Editor,
  downPointer: CanvasPointer,
  initialItem: Item,
  commitItem: (item: Item) => void,
): Drag {
  const minSize = MIN_DRAGGED_SIZE / editor.canvas.getCamera().zoom;
  let item = initialItem;
  return {
    kind: 'drag',
    hasEdgeScrolling: true,
    updateDrag({ worldPoint }) {
      const box = convertBoundsToBox(getPointsBounds([downPointer.worldPoint, worldPoint]));
      item = { ...item, ...box, w: Math.max(box.w, minSize), h: Math.max(box.h, minSize) };
      previewBoxItem(editor, item);
    },
    commitDrag: () => commitItem(item),
  };
}

/** The states of the tools that create a box: a tap gives the default size, and a drag sizes the box. */
export function startBoxCreation<Item extends KnownItem>(
  editor: Editor,
  pointer: CanvasPointer,
  creation: BoxCreation<Item>,
): Press {
  const scale = getCreationScale(editor, pointer.worldPoint);
  const { width, height } = creation.defaultSize;
  const box = getCenteredBox(pointer.worldPoint, { width: width * scale, height: height * scale });
  const defaultItem = creation.buildItem(box, scale);
  return {
    kind: 'press',
    handleTap: () => creation.commitItem(defaultItem, 'tap'),
    startDrag: () =>
      startSizingDrag(editor, pointer, defaultItem, item => creation.commitItem(item, 'drag')),
  };
}
