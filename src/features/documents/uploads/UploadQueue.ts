import { findExtensionByMimeType, isOfficeDocument } from '@inkhall/core/documents/documentTypes';
import type { DocumentAsset } from '@inkhall/core/protocol/assets';
import type { ItemPatch } from '@inkhall/core/protocol/ops';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import type { Account } from '../../../shared/api/account';
import { getErrorStatus } from '../../../shared/api/ApiError';
import type { Logger } from '../../../shared/logging/logger';
import type { PlatformServices } from '../../../shared/platform/types';
import type { SyncEngine } from '../../sync/types';
import { getOriginalFile } from '../api/assetFiles';
import { fetchPageCount } from '../api/fetchPageCount';
import { uploadAsset } from '../api/uploadAsset';
import type { FileCache } from '../cache/FileCache';

export interface UploadTask {
  projectId: string;
  itemId: string;
  assetId: string;
  fileName: string;
  mimeType: string;
}

export type UploadStatus =
  | { uploadState: 'uploading'; progress: number }
  | { uploadState: 'failed'; httpStatus: number | null }
  | { uploadState: 'done'; asset: DocumentAsset };

interface UploadQueueOptions {
  account: Account;
  platform: PlatformServices;
  syncEngine: SyncEngine;
  fileCache: FileCache;
  logger: Logger;
  /** Holds a copy of each picked file until the server has it, so that Retry survives a restart. */
  stagingDirectory: string;
}

function buildUploadPatch(status: UploadStatus): ItemPatch {
  if (status.uploadState !== 'done') {
    return { content: { uploadState: status.uploadState } };
  }
  // The server detects the type from the content, which may contradict the file name.
  const { mimeType, pageCount = null } = status.asset;
  return { content: { uploadState: 'done', mimeType, pageCount } };
}

/** The uploads of one account. They continue after their project is closed. */
export class UploadQueue {
  readonly statusByAssetId = createStore<Record<string, UploadStatus | undefined>>(() => ({}));
  private readonly controllerByAssetId = new Map<string, AbortController>();
  /** iOS holds a whole upload in memory, and ops need the remaining connections. */
  private readonly limitUploads = pLimit(1);

  constructor(private readonly options: UploadQueueOptions) {}

  getStagingPath(task: Pick<UploadTask, 'projectId' | 'assetId' | 'mimeType'>): string {
    const extension = findExtensionByMimeType(task.mimeType);
    return `${this.options.stagingDirectory}/${task.projectId}/${task.assetId}.${extension}`;
  }

  async listStagedFiles(projectId: string): Promise<{ assetId: string; path: string }[]> {
    const { platform, stagingDirectory } = this.options;
    const files = await platform.fileStorage.listFiles(`${stagingDirectory}/${projectId}`);
    return files.map(({ path }) => ({
      path,
      assetId: path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.')),
    }));
  }

  removeStagedFiles(projectId: string): Promise<void> {
    const { platform, stagingDirectory } = this.options;
    return platform.fileStorage.removePath(`${stagingDirectory}/${projectId}`);
  }

  /** Returns undefined for an asset that this phone has not handled since the app started. */
  getStatus(assetId: string): UploadStatus | undefined {
    return this.statusByAssetId.getState()[assetId];
  }

  /** Uploads the staged file of `task`, unless its upload is already running. */
  startUpload(task: UploadTask): void {
    if (this.controllerByAssetId.has(task.assetId)) {
      return;
    }
    const controller = new AbortController();
    this.controllerByAssetId.set(task.assetId, controller);
    this.setStatus(task.assetId, { uploadState: 'uploading', progress: 0 });
    this.runUpload(task, controller.signal).catch((error: unknown) =>
      this.options.logger.logError(`Finishing the upload of asset ${task.assetId} failed`, error),
    );
  }

  /** Aborts the upload of `assetId` if it is running. Its staged file stays for Retry. */
  abortUpload(assetId: string): void {
    const controller = this.controllerByAssetId.get(assetId);
    if (controller) {
      controller.abort();
      this.controllerByAssetId.delete(assetId);
      this.markUploadFailed(assetId);
    }
  }

  markUploadFailed(assetId: string): void {
    this.setStatus(assetId, { uploadState: 'failed', httpStatus: null });
  }

  /** Stores `status` and writes it to the task's item. Resolves to whether that op is on disk. */
  publishStatus(
    { projectId, itemId, assetId }: UploadTask,
    status: UploadStatus,
  ): Promise<boolean> {
    this.setStatus(assetId, status);
    return this.options.syncEngine.updateItem(projectId, itemId, buildUploadPatch(status));
  }

  abortAllUploads(): void {
    this.controllerByAssetId.forEach(controller => controller.abort());
    this.controllerByAssetId.clear();
  }

  private async runUpload(task: UploadTask, signal: AbortSignal): Promise<void> {
    const status = await this.limitUploads(() => this.sendFile(task, signal));
    if (signal.aborted) {
      return;
    }
    this.controllerByAssetId.delete(task.assetId);
    const isPublished = await this.publishStatus(task, status);
    // While the staged file exists, opening the project completes an item that missed this update.
    if (isPublished && status.uploadState === 'done') {
      await this.finishUpload(task, status.asset);
    }
  }

  private async finishUpload(task: UploadTask, asset: DocumentAsset): Promise<void> {
    const { account, fileCache } = this.options;
    const { mimeType } = asset;
    const originalFile = getOriginalFile(task.projectId, { ...task, mimeType });
    await fileCache.importFile(originalFile, this.getStagingPath(task));

    // The upload's response does not wait for a slow conversion.
    if (!asset.pageCount && isOfficeDocument(mimeType) && account.hasFeature('assetPreviews')) {
      const pageCount = await fetchPageCount(account.httpClient, task.projectId, task);
      await this.publishStatus(task, { uploadState: 'done', asset: { ...asset, pageCount } });
    }
  }

  private async sendFile(task: UploadTask, signal: AbortSignal): Promise<UploadStatus> {
    const { account, platform, logger } = this.options;
    const { projectId, assetId, fileName, mimeType } = task;
    try {
      const asset = await uploadAsset({
        httpClient: account.httpClient,
        transport: platform.transport,
        projectId,
        assetId,
        file: { path: this.getStagingPath(task), fileName, mimeType },
        signal,
        onProgress: progress => this.setStatus(assetId, { uploadState: 'uploading', progress }),
      });
      return { uploadState: 'done', asset };
    } catch (error) {
      logger.logError(`Uploading asset ${assetId} failed`, error);
      return { uploadState: 'failed', httpStatus: getErrorStatus(error) };
    }
  }

  private setStatus(assetId: string, status: UploadStatus): void {
    this.statusByAssetId.setState({ [assetId]: status });
  }
}
