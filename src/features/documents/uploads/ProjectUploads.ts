import { classifyItem, type DocumentItem } from '@inkhall/core/protocol/boardItems';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import { createStore } from 'zustand';
import type { ItemChange, ProjectSession } from '../../sync/types';
import type { DocumentService } from '../documentService';
import type { UploadTask } from './UploadQueue';

function findUnfinishedDocument(item: CanvasItem): DocumentItem | null {
  if (item.type !== 'document' || item.content.uploadState === 'done') {
    return null;
  }
  const boardItem = classifyItem(item);
  return boardItem.type === 'document' ? boardItem : null;
}

/** Connects the document items of one open project to the account's upload queue. */
export class ProjectUploads {
  /** The documents that have no file on the server yet, whichever phone inserted them. */
  readonly state = createStore<{ unfinishedItems: DocumentItem[] }>(() => ({
    unfinishedItems: [],
  }));
  private readonly unfinishedItemById = new Map<string, DocumentItem>();
  private readonly unsubscribers: (() => void)[];
  private hasRecoveredUploads = false;

  constructor(
    private readonly session: ProjectSession,
    private readonly service: DocumentService,
  ) {
    this.unsubscribers = [
      session.itemChanges.subscribe(change => this.handleItemChange(change)),
      session.state.subscribe(() => this.recoverUploadsOnceLoaded()),
    ];
    this.handleItemChange({ changedItems: [...session.getItems()], removedItemIds: [] });
    this.recoverUploadsOnceLoaded();
  }

  retryUpload(item: DocumentItem): void {
    const payload = { content: { uploadState: 'uploading' } };
    const refusal = this.session.submitEdits([{ kind: 'update', itemId: item.id, payload }]);
    if (refusal === null) {
      this.service.uploadQueue.startUpload(this.getTask(item));
    }
  }

  dispose(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  private getTask({ id, content }: DocumentItem): UploadTask {
    const { assetId, fileName, mimeType } = content;
    return { projectId: this.session.projectId, itemId: id, assetId, fileName, mimeType };
  }

  private handleItemChange({ changedItems, removedItemIds }: Omit<ItemChange, 'origin'>): void {
    const previousCount = this.unfinishedItemById.size;
    changedItems.forEach(item => this.trackItem(item));
    removedItemIds.forEach(itemId => this.handleItemRemoval(itemId));
    if (previousCount > 0 || this.unfinishedItemById.size > 0) {
      this.state.setState({ unfinishedItems: [...this.unfinishedItemById.values()] });
    }
  }

  private trackItem(item: CanvasItem): void {
    const documentItem = findUnfinishedDocument(item);
    if (!documentItem) {
      this.unfinishedItemById.delete(item.id);
      return;
    }
    const isAdded = !this.unfinishedItemById.has(item.id);
    this.unfinishedItemById.set(item.id, documentItem);
    if (isAdded) {
      // Deferred, so that every listener receives this change before the correction.
      queueMicrotask(() => this.correctUploadState(documentItem));
    }
  }

  /** Undo restores an item with the `uploadState` that it had when it was deleted. */
  private correctUploadState(item: DocumentItem): void {
    const { uploadQueue, logger } = this.service;
    const status = uploadQueue.getStatus(item.content.assetId);
    if (status && status.uploadState !== item.content.uploadState) {
      uploadQueue
        .publishStatus(this.getTask(item), status)
        .catch((error: unknown) => logger.logError(`Updating item ${item.id} failed`, error));
    }
  }

  private handleItemRemoval(itemId: string): void {
    const item = this.unfinishedItemById.get(itemId);
    if (item) {
      this.unfinishedItemById.delete(itemId);
      this.service.uploadQueue.abortUpload(item.content.assetId);
    }
  }

  private recoverUploadsOnceLoaded(): void {
    if (!this.hasRecoveredUploads && this.session.state.getState().loadStatus === 'ready') {
      this.hasRecoveredUploads = true;
      this.recoverUploads().catch((error: unknown) =>
        this.service.logger.logError('Recovering staged uploads failed', error),
      );
    }
  }

  /** Resumes interrupted uploads, offers Retry for failed ones, and removes files without an item. */
  private async recoverUploads(): Promise<void> {
    const { uploadQueue, platform } = this.service;
    for (const { assetId, path } of await uploadQueue.listStagedFiles(this.session.projectId)) {
      const { unfinishedItems } = this.state.getState();
      const item = unfinishedItems.find(({ content }) => content.assetId === assetId);
      if (uploadQueue.getStatus(assetId)) {
        continue;
      }
      if (!item) {
        await platform.fileStorage.removePath(path);
      } else if (item.content.uploadState === 'failed') {
        uploadQueue.markUploadFailed(assetId);
      } else {
        uploadQueue.startUpload(this.getTask(item));
      }
    }
  }
}
