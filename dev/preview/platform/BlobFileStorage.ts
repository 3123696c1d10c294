import type { Size } from '@inkhall/core/geometry/types';
import { createStore, del, entries, set, type UseStore } from 'idb-keyval';
import type { FileInfo, FileStorage } from '../../../src/shared/platform/files';

/** Keeps files as Blobs in IndexedDB, keyed by path. */
export class BlobFileStorage implements FileStorage {
  readonly dataDirectory = '/data';
  readonly cacheDirectory = '/cache';
  private readonly objectUrls = new WeakMap<File, string>();

  private constructor(
    private readonly store: UseStore,
    private readonly filesByPath: Map<string, File>,
  ) {}

  static async openStorage(deviceName: string): Promise<BlobFileStorage> {
    const store = createStore(deviceName, 'files');
    return new BlobFileStorage(store, new Map(await entries<string, File>(store)));
  }

  getBlob(path: string): File {
    const file = this.filesByPath.get(path);
    if (!file) {
      throw new Error(`No file exists at path ${path}`);
    }
    return file;
  }

  async writeBlobs(path: string, parts: BlobPart[]): Promise<void> {
    const file = new File(parts, path);
    this.filesByPath.set(path, file);
    await set(path, file, this.store);
  }

  getFileUri(path: string): string {
    const file = this.filesByPath.get(path) ?? new File([], path);
    const objectUrl = this.objectUrls.get(file) ?? URL.createObjectURL(file);
    this.objectUrls.set(file, objectUrl);
    return objectUrl;
  }

  async getFileInfo(path: string): Promise<FileInfo | null> {
    return this.filesByPath.has(path) ? this.describeFile(path) : null;
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    return [...this.filesByPath.keys()]
      .filter(path => path.slice(0, path.lastIndexOf('/')) === directory)
      .map(path => this.describeFile(path));
  }

  async getImageSize(path: string): Promise<Size> {
    const { width, height } = await createImageBitmap(this.getBlob(path));
    return { width, height };
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlobs(path, [this.filesByPath.get(path) ?? '', bytes.slice()]);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBlobs(destinationPath, [await this.getBlob(sourcePath).arrayBuffer()]);
    await this.removePath(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    const filePaths = [...this.filesByPath.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
    for (const filePath of filePaths) {
      this.filesByPath.delete(filePath);
      await del(filePath, this.store);
    }
  }

  private describeFile(path: string): FileInfo {
    const { size, lastModified } = this.getBlob(path);
    return { path, sizeBytes: size, modifiedAtMs: lastModified };
  }
}
