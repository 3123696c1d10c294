import { Image } from 'react-native';
import BlobUtil, { type ReactNativeBlobUtilStat } from 'react-native-blob-util';
import type { FileInfo, FileStorage } from '../../shared/platform/files';
import { encodeBase64 } from './encodeBase64';

const { fs } = BlobUtil;

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** `lstat` returns its numbers as strings, despite its type declaration. */
function toFileInfo({ path, size, lastModified }: ReactNativeBlobUtilStat): FileInfo {
  return { path, sizeBytes: Number(size), modifiedAtMs: Number(lastModified) };
}

/** Creates parent directories too. `mkdir` rejects when a concurrent call created `directory` first. */
export async function ensureDirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory);
  } catch (error) {
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

/** Android's `unlink` rejects a missing `path`. */
async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

export const fileStorage: FileStorage = {
  dataDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,
  getFileUri: path => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  async getFileInfo(path) {
    return (await fs.exists(path)) ? toFileInfo(await fs.stat(path)) : null;
  },
  async listFiles(directory) {
    // Android lists null for a file that was removed during the call.
    const entries: (ReactNativeBlobUtilStat | null)[] = (await fs.isDir(directory))
      ? await fs.lstat(directory)
      : [];
    return entries.flatMap(entry => (entry?.type === 'file' ? [toFileInfo(entry)] : []));
  },
  getImageSize: path => Image.getSize(fileStorage.getFileUri(path)),
  async appendBytes(path, bytes) {
    await fs.appendFile(path, encodeBase64(bytes), 'base64');
  },
  async moveFile(sourcePath, destinationPath) {
    await ensureDirectory(getParentDirectory(destinationPath));
    // On iOS `mv` refuses to replace a file.
    await removePath(destinationPath);
    await fs.mv(sourcePath, destinationPath);
  },
  removePath,
};
