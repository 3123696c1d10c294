import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import type { FileStorage } from '../../../shared/platform/files';
import { generateId } from '../../../shared/utils/generateId';
import type { RemoteFile } from '../api/assetFiles';
import { downloadFile } from '../api/downloadFile';
import type { TransferOptions } from '../api/sendTransferRequest';

/** A phone opens about five connections to a host. Images must leave some of them to ops. */
const MAX_CONCURRENT_IMAGE_DOWNLOADS = 2;
const MAX_FILE_STEM_LENGTH = 200;
const PARTIAL_FILE_SUFFIX = '.partial';

interface FileCacheOptions {
  httpClient: AxiosInstance;
  fileStorage: FileStorage;
  directory: string;
  maxSizeBytes: number;
}

/** Server files on disk. Past `maxSizeBytes`, the least recently used files are removed. */
export class FileCache {
  /** In order of last use, least recent first. */
  private readonly sizeBytesByPath = new Map<string, number>();
  private readonly limitImageDownloads = pLimit(MAX_CONCURRENT_IMAGE_DOWNLOADS);
  private totalSizeBytes = 0;
  private indexLoad: Promise<void> | null = null;

  constructor(private readonly options: FileCacheOptions) {}

  /** Returns the path of `file` when it is known to be on disk, and counts that as a use. */
  findCachedPath(file: RemoteFile): string | null {
    const path = this.getPath(file);
    const sizeBytes = this.sizeBytesByPath.get(path);
    if (sizeBytes === undefined) {
      return null;
    }
    this.addToIndex(path, sizeBytes);
    return path;
  }

  /** Resolves with the local path of `file`, after a download unless it is cached. */
  async fetchFile(file: RemoteFile, transferOptions: TransferOptions = {}): Promise<string> {
    await this.loadIndex();
    return this.findCachedPath(file) ?? this.downloadToCache(file, transferOptions);
  }

  /** Like `fetchFile`, for images that are requested in numbers: their downloads wait in a queue. */
  async fetchImage(file: RemoteFile, signal?: AbortSignal): Promise<string> {
    await this.loadIndex();
    return (
      this.findCachedPath(file) ?? this.limitImageDownloads(() => this.fetchFile(file, { signal }))
    );
  }

  /** Moves the file at `sourcePath` into the cache as the content of `file`. */
  async importFile(file: RemoteFile, sourcePath: string): Promise<string> {
    const { fileStorage } = this.options;
    const path = this.getPath(file);
    await this.loadIndex();
    await fileStorage.moveFile(sourcePath, path);
    const fileInfo = await fileStorage.getFileInfo(path);
    this.addToIndex(path, fileInfo?.sizeBytes ?? 0);
    await this.evictFiles();
    return path;
  }

  async getSizeBytes(): Promise<number> {
    await this.loadIndex();
    return this.totalSizeBytes;
  }

  async removeAllFiles(): Promise<void> {
    await this.loadIndex();
    await Promise.all([...this.sizeBytesByPath.keys()].map(path => this.removeFile(path)));
  }

  /** Reads the directory once. Until then `findCachedPath` finds nothing. */
  loadIndex(): Promise<void> {
    this.indexLoad ??= this.readDirectory();
    return this.indexLoad;
  }

  private async readDirectory(): Promise<void> {
    const { fileStorage, directory } = this.options;
    const files = await fileStorage.listFiles(directory);
    files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
    for (const { path, sizeBytes } of files) {
      if (path.endsWith(PARTIAL_FILE_SUFFIX)) {
        await fileStorage.removePath(path);
      } else {
        this.addToIndex(path, sizeBytes);
      }
    }
  }

  private getPath({ url, extension }: RemoteFile): string {
    const fileStem = url.replace(/[^\w-]/g, '_').slice(-MAX_FILE_STEM_LENGTH);
    return `${this.options.directory}/${fileStem}.${extension}`;
  }

  private async downloadToCache(file: RemoteFile, options: TransferOptions): Promise<string> {
    const { httpClient, fileStorage, directory } = this.options;
    const destinationPath = `${directory}/${generateId()}${PARTIAL_FILE_SUFFIX}`;
    try {
      await downloadFile({ ...options, httpClient, fileStorage, url: file.url, destinationPath });
      return await this.importFile(file, destinationPath);
    } catch (error) {
      await fileStorage.removePath(destinationPath);
      throw error;
    }
  }

  private async evictFiles(): Promise<void> {
    for (const path of this.sizeBytesByPath.keys()) {
      // The newest file stays whatever its size, because its caller is about to read it.
      if (this.totalSizeBytes <= this.options.maxSizeBytes || this.sizeBytesByPath.size === 1) {
        return;
      }
      await this.removeFile(path);
    }
  }

  private removeFile(path: string): Promise<void> {
    this.removeFromIndex(path);
    return this.options.fileStorage.removePath(path);
  }

  private addToIndex(path: string, sizeBytes: number): void {
    this.removeFromIndex(path);
    this.sizeBytesByPath.set(path, sizeBytes);
    this.totalSizeBytes += sizeBytes;
  }

  private removeFromIndex(path: string): void {
    this.totalSizeBytes -= this.sizeBytesByPath.get(path) ?? 0;
    this.sizeBytesByPath.delete(path);
  }
}
