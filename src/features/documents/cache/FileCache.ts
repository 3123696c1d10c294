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
  private readonly completeDirectory: string;
  private readonly partialDirectory: string;
  private totalSizeBytes = 0;
  private indexLoad: Promise<void> | null = null;

  constructor(private readonly options: FileCacheOptions) {
    this.completeDirectory = `${options.directory}/complete`;
    this.partialDirectory = `${options.directory}/partial`;
  }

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

  /** Removes the whole directory, because `shareFile` leaves a copy there that the index lacks. */
  async removeAllFiles(): Promise<void> {
    await this.loadIndex();
    await this.options.fileStorage.removePath(this.completeDirectory);
    this.sizeBytesByPath.clear();
    this.totalSizeBytes = 0;
  }

  /** Removes the files whose URL contains `projectId`. */
  async removeProjectFiles(projectId: string): Promise<void> {
    await this.loadIndex();
    const paths = [...this.sizeBytesByPath.keys()].filter(path => path.includes(projectId));
    await Promise.all(paths.map(path => this.removeFile(path)));
  }

  /** Reads the directory until that succeeds once. Before then `findCachedPath` finds nothing. */
  private loadIndex(): Promise<void> {
    this.indexLoad ??= this.readDirectory().catch((error: unknown) => {
      this.indexLoad = null;
      throw error;
    });
    return this.indexLoad;
  }

  private async readDirectory(): Promise<void> {
    const { fileStorage } = this.options;
    await fileStorage.removePath(this.partialDirectory);
    const files = await fileStorage.listFiles(this.completeDirectory);
    files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
    files.forEach(({ path, sizeBytes }) => this.addToIndex(path, sizeBytes));
  }

  private getPath({ url, extension }: RemoteFile): string {
    const fileStem = url.replace(/[^\w-]/g, '_').slice(-MAX_FILE_STEM_LENGTH);
    return `${this.completeDirectory}/${fileStem}.${extension}`;
  }

  private async downloadToCache(file: RemoteFile, options: TransferOptions): Promise<string> {
    const { httpClient, fileStorage } = this.options;
    const destinationPath = `${this.partialDirectory}/${generateId()}`;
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
