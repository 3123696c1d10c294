import { randomUUID } from 'node:crypto';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemPatch, Op } from '@inkhall/core/protocol/ops';
import { buildCreateEdit, buildNote } from '../../support/factories';

export function buildCreateOp(item: CanvasItem = buildNote(), baseRevision = 0): Op {
  return { ...buildCreateEdit(item), id: randomUUID(), baseRevision };
}

export function buildUpdateOp(item: CanvasItem, payload: ItemPatch): Op {
  return {
    id: randomUUID(),
    kind: 'update',
    itemId: item.id,
    baseRevision: item.revision,
    payload,
  };
}

export function buildDeleteOp(item: CanvasItem): Op {
  return { ...buildUpdateOp(item, {}), kind: 'delete', payload: {} };
}
