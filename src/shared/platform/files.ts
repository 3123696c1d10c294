import type { Size } from '@inkhall/core/geometry/types';

export interface LocalFile {
  path: string;
  /** The name that other people and apps see; unrelated to `path`. */
  fileName: string;
  mimeType: string;
}

export interface FileInfo {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** App-private files that are excluded from backups. Paths are absolute and use `/`. */
export interface FileStorage {
  /** For files that must survive until the app deletes them. */
  dataDirectory: string;
  /** For files that the operating system may delete. */
  cacheDirectory: string;
  /** Returns the URI under which images and web views load `path`. */
  getFileUri(path: string): string;
  /** Resolves with null when `path` does not exist. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Lists the files directly in `directory`; a missing directory has none. */
  listFiles(directory: string): Promise<FileInfo[]>;
  /** Returns the pixel size of a PNG or JPEG file after its EXIF orientation is applied. */
  getImageSize(path: string): Promise<Size>;
  /** Creates the file and its parent directories when they are missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces any file at `destinationPath`, and creates its parent directories. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
}

/** A file in another app's storage. The system picker may omit any of its attributes. */
export interface PickedFile {
  fileName: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
  /** Copies the file to `destinationPath`. Rejects with FileAccessError when reading is denied. */
  copyTo(destinationPath: string): Promise<void>;
}

export type FilePickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export class FileAccessError extends Error {
  override name = 'FileAccessError';
}
