import { applyOp, isOpInConflict } from '@inkhall/core/protocol/applyOp';
import { canvasItemSchema, type CanvasItem } from '@inkhall/core/protocol/items';
import { MAX_LIVE_ITEMS, MAX_OP_BYTES } from '@inkhall/core/protocol/limits';
import type { Op } from '@inkhall/core/protocol/ops';
import type { ItemChanges } from '../realtime/frames';
import type { OpReceipt, ProjectSlice, SliceCommit } from '../store/types';
import type { Author, BatchResult, OpBatch, OpRejection } from './types';
import { createRejection } from './validateOps';

/** Updates merge keys, so without this limit an item could grow past what a phone can read. */
const MAX_ITEM_BYTES = 2 * MAX_OP_BYTES;

const LIVE_COUNT_DELTA_BY_KIND = { create: 1, update: 0, delete: -1 };

function getReceiptKey(userId: string, opId: string): string {
  return `${userId} ${opId}`;
}

/** Applies the rules for ops to a slice of a project, in memory, and collects what must be stored. */
export class ProjectDraft {
  private revision: number;
  private liveItemCount: number;
  private readonly itemsById: Map<string, CanvasItem>;
  private readonly receiptsByKey: Map<string, OpReceipt>;
  private readonly changesByItemId = new Map<string, { item: CanvasItem; json: string }>();

  constructor(
    private readonly projectId: string,
    private readonly slice: ProjectSlice,
    private readonly updatedAt: string,
  ) {
    this.revision = slice.revision;
    this.liveItemCount = slice.liveItemCount;
    this.itemsById = new Map(
      slice.items.map(({ id, json }) => [id, canvasItemSchema.parse(JSON.parse(json))]),
    );
    this.receiptsByKey = new Map(
      slice.receipts.map(receipt => [getReceiptKey(receipt.userId, receipt.opId), receipt]),
    );
  }

  /** Applies the ops in order, up to the first that is not accepted. */
  applyBatch({ author, ops }: OpBatch): BatchResult {
    const revisions: number[] = [];
    const predecessorsByItemId = new Map<string, { revision: number; isRepeat: boolean }>();

    for (const op of ops) {
      const receipt = this.receiptsByKey.get(getReceiptKey(author.id, op.id));
      const predecessor = predecessorsByItemId.get(op.itemId);
      if (!receipt) {
        // The item may have changed since the repeat was first accepted, so the sender must rebase.
        if (predecessor?.isRepeat) {
          break;
        }
        const rejection = this.applyNewOp(author, {
          ...op,
          baseRevision: predecessor?.revision ?? op.baseRevision,
        });
        if (rejection) {
          return { revisions, rejection };
        }
      }
      const revision = receipt?.revision ?? this.revision;
      revisions.push(revision);
      predecessorsByItemId.set(op.itemId, { revision, isRepeat: receipt !== undefined });
    }
    return { revisions };
  }

  /** Returns the latest state of each changed item, by ascending revision. */
  getChanges(): ItemChanges {
    const items = Array.from(this.changesByItemId.values(), change => change.item);
    items.sort((first, second) => first.revision - second.revision);
    return { fromRevision: this.slice.revision, toRevision: this.revision, items };
  }

  getCommit(): SliceCommit {
    const expectedRevision = this.slice.revision;
    return {
      expectedRevision,
      revision: this.revision,
      liveItemCount: this.liveItemCount,
      updatedAt: this.updatedAt,
      items: Array.from(this.changesByItemId.values(), ({ item, json }) => ({
        id: item.id,
        revision: item.revision,
        deleted: item.deleted,
        json,
      })),
      receipts: [...this.receiptsByKey.values()].filter(
        ({ revision }) => revision > expectedRevision,
      ),
    };
  }

  private applyNewOp(author: Author, op: Op): OpRejection | null {
    const { projectId, updatedAt } = this;
    const { id: userId, displayName } = author;
    const revision = this.revision + 1;

    const storedItem = this.itemsById.get(op.itemId) ?? null;
    const item = applyOp(storedItem, op, { projectId, userId, displayName, updatedAt, revision });
    if (item === null || isOpInConflict(storedItem, op)) {
      const message = `${op.kind} with baseRevision ${op.baseRevision} conflicts with the stored item`;
      return { ...createRejection('conflict', message), item: storedItem };
    }
    if (op.kind === 'create' && this.liveItemCount >= MAX_LIVE_ITEMS) {
      return createRejection('invalid_request', `project exceeds MAX_LIVE_ITEMS ${MAX_LIVE_ITEMS}`);
    }
    const json = JSON.stringify(item);
    if (op.kind === 'update' && Buffer.byteLength(json) > MAX_ITEM_BYTES) {
      return createRejection('too_large', `item exceeds MAX_ITEM_BYTES ${MAX_ITEM_BYTES}`);
    }

    this.revision = revision;
    this.liveItemCount += LIVE_COUNT_DELTA_BY_KIND[op.kind];
    this.itemsById.set(item.id, item);
    this.changesByItemId.set(item.id, { item, json });
    this.receiptsByKey.set(getReceiptKey(userId, op.id), { userId, opId: op.id, revision });
    return null;
  }
}
