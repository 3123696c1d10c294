import { isPointInBox } from '@inkhall/core/geometry/boxes';
import type { Point } from '@inkhall/core/geometry/types';
import { applyPatch } from '@inkhall/core/protocol/applyOp';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import type { ItemEdit, ItemPatch } from '@inkhall/core/protocol/ops';
import {
  canAttachArrow,
  getArrowCurve,
  getArrowFields,
  type ArrowItem,
} from '@inkhall/core/scene/arrows';
import { findItemAtPoint } from '@inkhall/core/scene/hitTesting';
import type { Scene } from '@inkhall/core/scene/Scene';
import { uniq } from 'es-toolkit';
import type { CanvasController } from '../../canvas/types';
import { buildUpdateEdits } from '../items/itemEdits';
import { isLockedItem, isSupportedItem } from '../items/itemQueries';

/** In screen points. */
const ATTACH_TOLERANCE = 6;

export const ARROW_END_NAMES = ['start', 'end'] as const;
export type ArrowEndName = (typeof ARROW_END_NAMES)[number];

export interface ArrowEnd {
  point: Point;
  /** The live item that this end is attached to. */
  target?: BoardItem;
}

type ArrowEnds = Record<ArrowEndName, ArrowEnd>;

/** A locked document is a page under markup, where an arrow points at a detail. */
function isConnectorTarget(item: BoardItem): boolean {
  const isPage = item.type === 'document' && isLockedItem(item);
  return isSupportedItem(item) && canAttachArrow(item) && !isPage;
}

/** Returns the arrow end for `point`. A stroke is its target only when no other item is under the stroke. */
export function findArrowEnd(canvas: CanvasController, point: Point): ArrowEnd {
  const { scene } = canvas;
  const tolerance = ATTACH_TOLERANCE / canvas.getCamera().zoom;
  const target =
    findItemAtPoint(
      scene,
      point,
      tolerance,
      item => item.type !== 'stroke' && isConnectorTarget(item),
    ) ?? findItemAtPoint(scene, point, 0, isConnectorTarget);
  return { point, target };
}

/** Returns the ends of `arrow` where they are drawn. */
export function getArrowEnds(arrow: ArrowItem, scene: Scene): ArrowEnds {
  const { start, end } = getArrowCurve(arrow, scene);
  const { startItemId, endItemId } = arrow.content;
  return {
    start: { point: start, target: startItemId ? scene.getItem(startItemId) : undefined },
    end: { point: end, target: endItemId ? scene.getItem(endItemId) : undefined },
  };
}

/**
 * Returns the patch that stores the ends of `arrow` where they are drawn, and replaces the id of each
 * attached item by the result of `mapTargetId`. Null detaches that end.
 */
export function getRetargetPatch(
  arrow: ArrowItem,
  scene: Scene,
  mapTargetId: (targetId: string) => string | null,
): ItemPatch {
  const { start, end } = getArrowEnds(arrow, scene);
  const fields = getArrowFields(start.point, end.point);
  const startItemId = start.target ? mapTargetId(start.target.id) : null;
  const endItemId = end.target ? mapTargetId(end.target.id) : null;
  return { ...fields, content: { ...fields.content, startItemId, endItemId } };
}

/** An end stays free on an item that also contains the other end, since a connector meets its item from outside. */
function getTargetId({ target }: ArrowEnd, otherEnd: ArrowEnd): string | null {
  const containsOtherEnd =
    target && (target.id === otherEnd.target?.id || isPointInBox(otherEnd.point, target));
  return target && !containsOtherEnd ? target.id : null;
}

/** Returns the patch that gives `arrow` these ends. */
export function getArrowEndsPatch(
  arrow: ArrowItem,
  { start, end }: ArrowEnds,
  scene: Scene,
): ItemPatch {
  const fields = getArrowFields(start.point, end.point);
  const attachedArrow = applyPatch(arrow, {
    ...fields,
    content: {
      ...fields.content,
      startItemId: getTargetId(start, end),
      endItemId: getTargetId(end, start),
    },
  });
  return getRetargetPatch(attachedArrow, scene, targetId => targetId);
}

/** Returns the updates that leave each arrow where it is when `edits` delete its target. */
export function buildDetachEdits(edits: ItemEdit[], scene: Scene): ItemEdit[] {
  const deletedIds = new Set(edits.filter(edit => edit.kind === 'delete').map(edit => edit.itemId));
  const arrows = uniq(Array.from(deletedIds).flatMap(itemId => scene.getAttachedArrows(itemId)));
  return buildUpdateEdits(
    arrows.filter(arrow => !deletedIds.has(arrow.id)),
    arrow =>
      getRetargetPatch(arrow, scene, targetId => (deletedIds.has(targetId) ? null : targetId)),
  );
}
