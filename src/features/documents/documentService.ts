import { differenceBy } from 'es-toolkit';
import type { Account } from '../../shared/api/account';
import { createRequiredContext } from '../../shared/hooks/createRequiredContext';
import type { Logger } from '../../shared/logging/logger';
import type { DeviceStateStore } from '../../shared/platform/deviceState';
import type { PlatformServices } from '../../shared/platform/types';
import type { SyncEngine } from '../sync/types';
import { FileCache } from './cache/FileCache';
import { UploadQueue } from './uploads/UploadQueue';

const MAX_FILE_CACHE_BYTES = 300 * 1024 * 1024;

interface DocumentServiceOptions {
  account: Account;
  platform: PlatformServices;
  syncEngine: SyncEngine;
  deviceState: DeviceStateStore;
  logger: Logger;
}

/** The files of one account: downloads and uploads, with the services that they depend on. */
export interface DocumentService extends DocumentServiceOptions {
  fileCache: FileCache;
  uploadQueue: UploadQueue;
  /** Aborts running uploads. Their files stay for Retry. */
  stop(): void;
}

/** Not under `cacheDirectory`: the operating system would delete documents that must open offline. */
function getAccountDirectory(platform: PlatformServices, accountKey: string): string {
  return `${platform.fileStorage.dataDirectory}/documents/${accountKey}`;
}

function subscribeToProjectRemovals(
  syncEngine: SyncEngine,
  listener: (projectId: string) => void,
): () => void {
  return syncEngine.projectList.subscribe((list, previousList) => {
    const removedEntries = differenceBy(
      previousList.entries,
      list.entries,
      entry => entry.project.id,
    );
    removedEntries.forEach(entry => listener(entry.project.id));
  });
}

export function createDocumentService(options: DocumentServiceOptions): DocumentService {
  const { account, platform, syncEngine, logger } = options;
  const accountDirectory = getAccountDirectory(platform, account.accountKey);
  const fileCache = new FileCache({
    httpClient: account.httpClient,
    fileStorage: platform.fileStorage,
    directory: `${accountDirectory}/cache`,
    maxSizeBytes: MAX_FILE_CACHE_BYTES,
  });
  const uploadQueue = new UploadQueue({
    ...options,
    fileCache,
    stagingDirectory: `${accountDirectory}/uploads`,
  });
  const unsubscribe = subscribeToProjectRemovals(syncEngine, projectId => {
    Promise.all([
      uploadQueue.removeStagedFiles(projectId),
      fileCache.removeProjectFiles(projectId),
    ]).catch((error: unknown) =>
      logger.logError(`Removing the files of project ${projectId} failed`, error),
    );
  });

  return {
    ...options,
    fileCache,
    uploadQueue,
    stop() {
      unsubscribe();
      uploadQueue.abortAllUploads();
    },
  };
}

export function removeAccountFiles(platform: PlatformServices, accountKey: string): Promise<void> {
  return platform.fileStorage.removePath(getAccountDirectory(platform, accountKey));
}

export const [DocumentServiceProvider, useDocumentService] =
  createRequiredContext<DocumentService>('DocumentService');
