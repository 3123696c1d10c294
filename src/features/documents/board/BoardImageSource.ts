import { getDocumentKind } from '@inkhall/core/documents/documentTypes';
import { PAGE_IMAGE_WIDTHS, selectPageImageWidth } from '@inkhall/core/documents/pageImages';
import type { DocumentItem } from '@inkhall/core/protocol/boardItems';
import { throttle } from 'es-toolkit';
import { getErrorStatus } from '../../../shared/api/ApiError';
import type { DocumentImageSource } from '../../canvas/types';
import { getOriginalFile, getPageImageFile, type RemoteFile } from '../api/assetFiles';
import type { DocumentService } from '../documentService';

export const IMAGE_RETRY_INTERVAL_MS = 5_000;
const REDRAW_INTERVAL_MS = 150;

/** The server has no image for the asset, so a repeat of the request would fail too. */
const PERMANENT_FAILURE_STATUSES = [404, 413, 415, 422];

/** Gives the tiles the page images that are on disk, and downloads those that they lack. */
export class BoardImageSource implements DocumentImageSource {
  /** An entry prevents a new request for its URL, also after its download has ended. */
  private readonly waitingItemIdsByUrl = new Map<string, Set<string>>();
  private readonly retryableUrls = new Set<string>();
  private readonly staleItemIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly retryTimer = setInterval(() => this.retryDownloads(), IMAGE_RETRY_INTERVAL_MS);
  private readonly scheduleRedraw = throttle(() => this.redrawStaleItems(), REDRAW_INTERVAL_MS);

  constructor(
    private readonly projectId: string,
    private readonly service: DocumentService,
    private readonly redrawItems: (itemIds: string[]) => void,
  ) {}

  getImageUri(item: DocumentItem, pixelWidth: number): string | null {
    const { fileCache, platform } = this.service;
    for (const [index, file] of this.listImageFiles(item, pixelWidth).entries()) {
      const path = fileCache.findCachedPath(file);
      if (path !== null) {
        return platform.fileStorage.getFileUri(path);
      }
      if (index === 0) {
        this.requestDownload(file, item.id);
      }
    }
    return null;
  }

  dispose(): void {
    this.abortController.abort();
    this.scheduleRedraw.cancel();
    clearInterval(this.retryTimer);
  }

  /** Returns the files that can show `item`, the best for `pixelWidth` first. */
  private listImageFiles({ content }: DocumentItem, pixelWidth: number): RemoteFile[] {
    if (content.uploadState !== 'done') {
      return [];
    }
    if (!this.service.account.hasFeature('assetPreviews')) {
      const isImage = getDocumentKind(content.mimeType) === 'image';
      return isImage ? [getOriginalFile(this.projectId, content)] : [];
    }
    const bestWidth = selectPageImageWidth(pixelWidth);
    return [...PAGE_IMAGE_WIDTHS]
      .sort((first, second) => Math.abs(first - bestWidth) - Math.abs(second - bestWidth))
      .map(width => getPageImageFile(this.projectId, content, content.pageNumber ?? 1, width));
  }

  private requestDownload(file: RemoteFile, itemId: string): void {
    const waitingItemIds = this.waitingItemIdsByUrl.get(file.url);
    if (waitingItemIds) {
      waitingItemIds.add(itemId);
      return;
    }
    this.waitingItemIdsByUrl.set(file.url, new Set([itemId]));
    this.service.fileCache.fetchImage(file, this.abortController.signal).then(
      () => this.handleDownloadSuccess(file.url),
      (error: unknown) => this.handleDownloadFailure(file.url, error),
    );
  }

  private handleDownloadSuccess(url: string): void {
    if (this.service.account.hasFeature('assetPreviews')) {
      this.releaseDownload(url);
    } else {
      // The originals on screen can exceed the cache, where they would evict each other in a loop.
      this.markItemsStale(this.waitingItemIdsByUrl.get(url));
    }
  }

  private handleDownloadFailure(url: string, error: unknown): void {
    if (this.abortController.signal.aborted) {
      return;
    }
    this.service.logger.logError(`Downloading image ${url} failed`, error);
    if (!PERMANENT_FAILURE_STATUSES.includes(getErrorStatus(error) ?? 0)) {
      this.retryableUrls.add(url);
    }
    // The cache has read its directory by now, and may hold the image in another width.
    this.markItemsStale(this.waitingItemIdsByUrl.get(url));
  }

  /** The redraw requests an image again only if its item is still on screen. */
  private retryDownloads(): void {
    if (this.service.deviceState.getState().hasNetwork) {
      const urls = [...this.retryableUrls];
      this.retryableUrls.clear();
      urls.forEach(url => this.releaseDownload(url));
    }
  }

  private releaseDownload(url: string): void {
    const itemIds = this.waitingItemIdsByUrl.get(url);
    this.waitingItemIdsByUrl.delete(url);
    this.markItemsStale(itemIds);
  }

  private markItemsStale(itemIds: Set<string> | undefined): void {
    if (!this.abortController.signal.aborted) {
      itemIds?.forEach(itemId => this.staleItemIds.add(itemId));
      this.scheduleRedraw();
    }
  }

  private redrawStaleItems(): void {
    const itemIds = [...this.staleItemIds];
    this.staleItemIds.clear();
    this.redrawItems(itemIds);
  }
}
