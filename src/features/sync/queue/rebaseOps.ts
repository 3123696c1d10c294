import { applyPatch } from '@inkhall/core/protocol/applyOp';
import { getItemFields, type CanvasItem, type ItemFields } from '@inkhall/core/protocol/items';
import type { ItemPatch } from '@inkhall/core/protocol/ops';
import { isEqual } from 'es-toolkit';
import type { QueuedOp } from '../storage/records';
import type { LostText } from '../types';
import { collectLostText, getTypedText } from './lostText';
import { getReplacedValues, mapPatchFields } from './mapPatchFields';

interface RebaseResult {
  /** The ops that remain, with their ids unchanged. */
  ops: QueuedOp[];
  lostTexts: LostText[];
}

interface ItemVersions {
  /** The item before the queued ops and before the other user's change. */
  original: ItemFields;
  server: ItemFields;
  /** The server's item with the earlier queued ops applied. */
  current: ItemFields;
}

/** Omits the fields that another user changed. Undoing a queued op restores that user's value instead. */
function rebaseUndoPatch(op: QueuedOp, { original, server, current }: ItemVersions): ItemPatch {
  return mapPatchFields(op.payload, readField => {
    if (!isEqual(readField(current), readField(op.replacedValues))) {
      return undefined;
    }
    return readField(isEqual(readField(op.payload), readField(original)) ? server : op.payload);
  });
}

/** Returns the server's text when another user wrote it and the queued ops overwrite it. */
function findReplacedText({ original, server, current }: ItemVersions): LostText[] {
  const serverText = getTypedText(server);
  const isReplaced = serverText !== getTypedText(original) && serverText !== getTypedText(current);
  return isReplaced ? collectLostText(server, 'replaced') : [];
}

function rebaseOnLiveItem(ops: QueuedOp[], serverItem: CanvasItem): RebaseResult {
  const server = getItemFields(serverItem);
  const original = ops.reduceRight((item, op) => applyPatch(item, op.replacedValues), server);
  const rebasedOps: QueuedOp[] = [];
  let current = server;
  for (const op of ops) {
    if (op.kind === 'update') {
      const payload = op.isUndo ? rebaseUndoPatch(op, { original, server, current }) : op.payload;
      if (Object.keys(payload).length > 0) {
        rebasedOps.push({ ...op, payload, replacedValues: getReplacedValues(current, payload) });
        current = applyPatch(current, payload);
      }
    } else if (op.kind === 'delete') {
      rebasedOps.push(op);
    } else if (rebasedOps.at(-1)?.kind === 'delete') {
      rebasedOps.push({ ...op, payload: current });
    }
  }
  return { ops: rebasedOps, lostTexts: findReplacedText({ original, server, current }) };
}

/** Returns the text that `ops` typed into the item, unless they also delete it. */
export function findDeletedText(ops: QueuedOp[], tombstone: CanvasItem): LostText[] {
  const localItem = ops
    .filter(op => op.kind === 'update')
    .reduce((item, op) => applyPatch(item, op.payload), tombstone);
  const isLost =
    ops.at(-1)?.kind !== 'delete' && getTypedText(localItem) !== getTypedText(tombstone);
  return isLost ? collectLostText(localItem, 'deleted') : [];
}

/** Rebases all queued `ops` of one item on `serverItem`, which is null when the server has no such item. */
export function rebaseOps(ops: QueuedOp[], serverItem: CanvasItem | null): RebaseResult {
  const baseRevision = serverItem?.revision ?? 0;
  const unsentOps = ops.map(op => ({ ...op, baseRevision, attempts: 0 }));
  if (serverItem === null) {
    return { ops: ops[0]?.kind === 'create' ? unsentOps : [], lostTexts: [] };
  }
  if (serverItem.deleted) {
    return { ops: [], lostTexts: findDeletedText(ops, serverItem) };
  }
  return rebaseOnLiveItem(unsentOps, serverItem);
}

/**
 * Returns whether a rebase never changes the payload of `op` or reports text for it. Such a
 * rebase is harmless even if the server has accepted `op`, because it recognises the op's id.
 */
export function isRebaseNeutral(op: QueuedOp): boolean {
  return op.kind !== 'create' && !op.isUndo && getTypedText(op.payload) === null;
}
