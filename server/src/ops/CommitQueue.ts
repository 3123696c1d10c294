import { MAX_BATCH_OPS } from '@inkhall/core/protocol/limits';
import type { ServerContext } from '../context';
import { commitBatches } from './commitBatches';
import type { BatchResult, OpBatch } from './types';

interface QueuedBatch extends OpBatch {
  resolve(result: BatchResult): void;
  reject(error: unknown): void;
}

/** Removes the first batch, and those after it that keep the group within MAX_BATCH_OPS. */
function dequeueGroup(queue: QueuedBatch[]): QueuedBatch[] {
  let opCount = 0;
  for (const [index, batch] of queue.entries()) {
    opCount += batch.ops.length;
    if (index > 0 && opCount > MAX_BATCH_OPS) {
      return queue.splice(0, index);
    }
  }
  return queue.splice(0);
}

/**
 * Runs one commit at a time per project, which keeps broadcasts in revision order. Batches that
 * arrive during a commit share the next one, so a busy project needs no more disk flushes.
 */
export class CommitQueue {
  private readonly queuesByProjectId = new Map<string, QueuedBatch[]>();

  constructor(private readonly context: Pick<ServerContext, 'store' | 'rooms'>) {}

  /** Resolves after the accepted ops are committed and broadcast. */
  submitBatch(projectId: string, batch: OpBatch): Promise<BatchResult> {
    return new Promise((resolve, reject) => {
      const queuedBatch = { ...batch, resolve, reject };
      const activeQueue = this.queuesByProjectId.get(projectId);
      if (activeQueue) {
        activeQueue.push(queuedBatch);
      } else {
        this.drainQueue(projectId, [queuedBatch]).catch(reject);
      }
    });
  }

  private async drainQueue(projectId: string, queue: QueuedBatch[]): Promise<void> {
    this.queuesByProjectId.set(projectId, queue);
    while (queue.length > 0) {
      await this.commitGroup(projectId, dequeueGroup(queue));
    }
    this.queuesByProjectId.delete(projectId);
  }

  private async commitGroup(projectId: string, group: QueuedBatch[]): Promise<void> {
    const { store, rooms } = this.context;
    try {
      const { results, changes } = await commitBatches(store.items, projectId, group);
      // Without items this still reports the revision, in case a commit's result was lost.
      rooms.broadcastItemChanges(projectId, changes);
      results.forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      group.forEach(batch => batch.reject(error));
    }
  }
}
