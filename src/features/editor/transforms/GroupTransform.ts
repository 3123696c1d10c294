import type { Box } from '@inkhall/core/geometry/types';
import { applyPatch } from '@inkhall/core/protocol/applyOp';
import type { BoardItem, KnownItem } from '@inkhall/core/protocol/boardItems';
import type { ItemPatch } from '@inkhall/core/protocol/ops';
import {
  getArrowFields,
  getAttachedItemIds,
  isArrowItem,
  type ArrowItem,
} from '@inkhall/core/scene/arrows';
import { DEFAULT_FONT_SIZE } from '@inkhall/core/scene/itemDefaults';
import type { Scene } from '@inkhall/core/scene/Scene';
import { partition, uniq } from 'es-toolkit';
import { getArrowEnds } from '../connectors/connectors';
import { buildUpdateEdits } from '../items/itemEdits';
import { filterEditableItems, includeFrameContents, isEditableItem } from '../items/itemQueries';
import { getSelectionBox } from '../selection/selectionGeometry';
import type { Editor } from '../types';
import {
  IDENTITY_TRANSFORM,
  isIdentityTransform,
  transformBox,
  transformPoint,
  type Transform,
} from './boxTransforms';

/** Moves, scales or rotates the selection with the contents of its frames, first as a preview. */
export class GroupTransform {
  /** The selection's box before the transform. */
  readonly box: Box;
  readonly itemIds: ReadonlySet<string>;
  private readonly scene: Scene;
  private readonly itemsById: Map<string, KnownItem>;
  /** Arrows that are dragged without any other item leave their targets. */
  private readonly isDetachingArrows: boolean;
  private readonly rigidItems: KnownItem[];
  private readonly stretchedArrows: KnownItem[];
  private transform = IDENTITY_TRANSFORM;

  constructor(
    private readonly editor: Editor,
    selectedItems: KnownItem[],
  ) {
    this.scene = editor.canvas.scene;
    const items = includeFrameContents(selectedItems, this.scene).filter(isEditableItem);
    this.box = getSelectionBox(selectedItems, this.scene);
    this.itemsById = new Map(items.map(item => [item.id, item]));
    this.itemIds = new Set(this.itemsById.keys());
    this.isDetachingArrows = items.every(isArrowItem);

    const attachedArrows = items.flatMap(item => this.scene.getAttachedArrows(item.id));
    const affectedItems = uniq([...items, ...attachedArrows]);
    [this.stretchedArrows, this.rigidItems] = partition(
      affectedItems,
      item => isArrowItem(item) && this.hasStationaryEnd(item),
    );
    editor.preview.hideItems(affectedItems);
  }

  previewTransform(transform: Transform): void {
    this.transform = transform;
    this.editor.preview.showItems({
      rigidGroup: { items: this.rigidItems, transform },
      redrawnItems: this.stretchedArrows.map(arrow => this.transformItem(arrow)),
      itemSource: { getItem: itemId => this.getTransformedItem(itemId) },
    });
    this.editor.preview.showFeedback({ outlines: [transformBox(this.box, transform)] });
  }

  commitTransform(): void {
    // Rounding errors would otherwise make an undo step with no visible effect.
    if (isIdentityTransform(this.transform)) {
      return;
    }
    const items = filterEditableItems(Array.from(this.itemsById.values()), this.scene);
    this.editor.applyEdits(buildUpdateEdits(items, item => this.getPatch(item)));
  }

  private hasStationaryEnd(arrow: ArrowItem): boolean {
    const { start, end } = getArrowEnds(arrow, this.scene);
    return [start, end].some(({ target = arrow }) => !this.itemIds.has(target.id));
  }

  private getTransformedItem(itemId: string): BoardItem | undefined {
    const item = this.itemsById.get(itemId);
    return item ? this.transformItem(item) : this.scene.getItem(itemId);
  }

  private transformItem(item: KnownItem): KnownItem {
    return this.itemIds.has(item.id) ? applyPatch(item, this.getPatch(item)) : item;
  }

  private getPatch(item: KnownItem): ItemPatch {
    if (isArrowItem(item) && getAttachedItemIds(item).length > 0) {
      return this.getConnectorPatch(item);
    }
    const box = transformBox(item, this.transform);
    const { scale } = this.transform;
    return item.type === 'text' && scale !== 1
      ? { ...box, style: { fontSize: (item.style.fontSize ?? DEFAULT_FONT_SIZE) * scale } }
      : box;
  }

  private getConnectorPatch(arrow: ArrowItem): ItemPatch {
    const { start, end } = getArrowEnds(arrow, this.scene);
    const fields = getArrowFields(
      transformPoint(start.point, this.transform),
      transformPoint(end.point, this.transform),
    );
    return this.isDetachingArrows
      ? { ...fields, content: { ...fields.content, startItemId: null, endItemId: null } }
      : fields;
  }
}
