import { getBoundsSize } from '@inkhall/core/geometry/bounds';
import type { Point } from '@inkhall/core/geometry/types';
import { applyPatch } from '@inkhall/core/protocol/applyOp';
import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import type { ItemPatch } from '@inkhall/core/protocol/ops';
import { getAttachedItemIds, isArrowItem } from '@inkhall/core/scene/arrows';
import { comparePaintOrder } from '@inkhall/core/scene/paintOrder';
import type { Scene } from '@inkhall/core/scene/Scene';
import { union } from 'es-toolkit';
import { generateId } from '../../../shared/utils/generateId';
import { getRetargetPatch } from '../connectors/connectors';
import { findVacantBounds } from '../items/findVacantBounds';
import { getGroupBounds, includeFrameContents } from '../items/itemQueries';
import { translatePoint } from '../transforms/boxTransforms';
import type { Editor } from '../types';
import { addItems } from './addItems';
import { revealSelection } from './revealItems';

/** In screen points. */
const DUPLICATE_OFFSET = 20;
const FRAME_GAP_RATIO = 0.1;

/** Returns `items` and each arrow that connects two of them. */
function includeConnectors(items: KnownItem[], scene: Scene): KnownItem[] {
  const itemIds = new Set(items.map(item => item.id));
  const connectors = items
    .flatMap(item => scene.getAttachedArrows(item.id))
    .filter(arrow => getAttachedItemIds(arrow).filter(itemId => itemIds.has(itemId)).length === 2);
  return union(items, connectors);
}

/** The upload updates only the original item, so a copy would show its progress forever. */
function hasIncompleteUpload(item: KnownItem): boolean {
  return item.type === 'document' && item.content.uploadState !== 'done';
}

/** A copied frame goes to vacant space, because overlapping frames would share their contents. */
function getDuplicateOffset({ canvas }: Editor, items: KnownItem[]): Point {
  if (!items.some(item => item.type === 'frame')) {
    const distance = DUPLICATE_OFFSET / canvas.getCamera().zoom;
    return { x: distance, y: distance };
  }
  const bounds = getGroupBounds(items, canvas.scene);
  const { width } = getBoundsSize(bounds);
  const gap = width * FRAME_GAP_RATIO;
  const adjacentBounds = { ...bounds, minX: bounds.maxX + gap, maxX: bounds.maxX + gap + width };
  return { x: findVacantBounds(canvas.scene, adjacentBounds, gap).minX - bounds.minX, y: 0 };
}

function buildCopies(items: KnownItem[], offset: Point, scene: Scene): KnownItem[] {
  const copies = items.map(item => ({ item, copyId: generateId() }));
  const copyIds = new Map(copies.map(({ item, copyId }) => [item.id, copyId]));

  function getContentPatch(item: KnownItem): ItemPatch {
    if (isArrowItem(item)) {
      return getRetargetPatch(item, scene, targetId => copyIds.get(targetId) ?? null);
    }
    // A frame with no index is presented last.
    return item.type === 'frame' ? { content: { presentationIndex: null } } : {};
  }

  return copies.map(({ item, copyId }) => {
    const copy = applyPatch(item, { ...getContentPatch(item), style: { locked: null } });
    return { ...copy, ...translatePoint(copy, offset), id: copyId };
  });
}

/** Adds and selects unlocked copies of the selection, with its frames' contents and its connectors. */
export function duplicateSelection(editor: Editor): void {
  const { scene } = editor.canvas;
  const sourceItems = includeFrameContents(editor.state.getState().selectedItems, scene);
  const copyableItems = sourceItems.filter(item => !hasIncompleteUpload(item));
  if (copyableItems.length < sourceItems.length) {
    editor.notices.emit('uploadIncomplete');
  }
  const items = includeConnectors(copyableItems, scene).sort(comparePaintOrder);
  if (
    items.length > 0 &&
    addItems(editor, buildCopies(items, getDuplicateOffset(editor, items), scene))
  ) {
    revealSelection(editor);
  }
}
