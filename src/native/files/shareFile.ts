import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { LocalFile } from '../../shared/platform/files';
import { ensureDirectory, fileStorage, getParentDirectory } from './fileStorage';

/** At 4 bytes each and with an extension, this stays below the file system's limit of 255 bytes. */
const MAX_STEM_CODE_POINTS = 60;
const EXTENSION_PATTERN = /\.\w{1,8}$/;
const RESERVED_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}/\\:*?"<>|]|^\./gu;

/** Another member chooses `fileName`, so it must not be able to name another directory. */
function sanitizeFileName(fileName: string): string {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  const stem = fileName.replace(EXTENSION_PATTERN, '').replace(RESERVED_CHARACTER_PATTERN, '_');
  return (Array.from(stem).slice(0, MAX_STEM_CODE_POINTS).join('') || '_') + extension;
}

/**
 * Shares a copy, because the share sheet takes the name from the path. An Android app reads the
 * copy after the sheet has closed, so it stays beside `path`, and is removed with that directory
 * or by the next share.
 */
export async function shareFile({ path, fileName, mimeType }: LocalFile): Promise<void> {
  const shareDirectory = `${getParentDirectory(path)}/share`;
  const sharePath = `${shareDirectory}/${sanitizeFileName(fileName)}`;
  await fileStorage.removePath(shareDirectory);
  await ensureDirectory(shareDirectory);
  await BlobUtil.fs.cp(path, sharePath);
  await Share.open({ url: fileStorage.getFileUri(sharePath), type: mimeType, failOnCancel: false });
}
