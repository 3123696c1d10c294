import { HttpError } from '../http/HttpError';
import type { ItemChanges } from '../realtime/frames';
import type { ItemStore } from '../store/types';
import { ProjectDraft } from './ProjectDraft';
import type { BatchResult, OpBatch } from './types';

interface CommitOutcome {
  /** One for each batch, in order. */
  results: BatchResult[];
  changes: ItemChanges;
}

/** Applies `batches` in order and stores the accepted ops in one transaction. */
export async function commitBatches(
  itemStore: ItemStore,
  projectId: string,
  batches: OpBatch[],
  updatedAt = new Date().toISOString(),
): Promise<CommitOutcome> {
  const ops = batches.flatMap(batch => batch.ops);
  const itemIds = ops.map(op => op.itemId);
  const opIds = ops.map(op => op.id);
  const slice = await itemStore.readSlice(projectId, itemIds, opIds);
  if (!slice) {
    throw new HttpError('not_found', `Project ${projectId} not found`);
  }

  const draft = new ProjectDraft(projectId, slice, updatedAt);
  const results = batches.map(batch => draft.applyBatch(batch));
  const changes = draft.getChanges();
  if (changes.items.length === 0 || (await itemStore.commitSlice(projectId, draft.getCommit()))) {
    return { results, changes };
  }
  // Another process committed since the read, so the batches are applied again to its result.
  return commitBatches(itemStore, projectId, batches, updatedAt);
}
