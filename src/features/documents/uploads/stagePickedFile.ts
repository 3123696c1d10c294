import {
  findExtensionByFileName,
  findExtensionByMimeType,
  getDocumentKind,
} from '@inkhall/core/documents/documentTypes';
import type { Size } from '@inkhall/core/geometry/types';
import { MIME_TYPE_BY_EXTENSION } from '@inkhall/core/protocol/assets';
import { MAX_FILE_BYTES } from '@inkhall/core/protocol/limits';
import type { FileStorage, LocalFile, PickedFile } from '../../../shared/platform/files';

const UNNAMED_FILE_STEM = 'document';

export type FileRefusal =
  { reason: 'tooLarge'; sizeBytes: number } | { reason: 'unsupportedType' | 'damaged' };

/** A picked file that must not be uploaded. */
export class FileRefusalError extends Error {
  override name = 'FileRefusalError';

  constructor(
    readonly refusal: FileRefusal,
    message = `File refused with reason ${refusal.reason}`,
  ) {
    super(message);
  }
}

export interface StagedFile extends LocalFile {
  sizeBytes: number;
  /** Upright, and null unless the file is an image. */
  imageSize: Size | null;
}

/** The name decides the type, because Android providers often report application/octet-stream. */
function identifyFile({ fileName, mimeType }: PickedFile): Omit<LocalFile, 'path'> {
  const name = fileName ?? UNNAMED_FILE_STEM;
  const nameExtension = findExtensionByFileName(name);
  const extension = nameExtension ?? findExtensionByMimeType(mimeType ?? '');
  if (!extension) {
    throw new FileRefusalError({ reason: 'unsupportedType' });
  }
  return {
    fileName: nameExtension ? name : `${name}.${extension}`,
    mimeType: MIME_TYPE_BY_EXTENSION[extension],
  };
}

function requireSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new FileRefusalError({ reason: 'tooLarge', sizeBytes });
  }
}

async function measureFile(fileStorage: FileStorage, file: LocalFile): Promise<StagedFile> {
  const sizeBytes = (await fileStorage.getFileInfo(file.path))?.sizeBytes ?? 0;
  requireSizeWithinLimit(sizeBytes);
  if (sizeBytes === 0) {
    throw new FileRefusalError({ reason: 'damaged' });
  }
  if (getDocumentKind(file.mimeType) !== 'image') {
    return { ...file, sizeBytes, imageSize: null };
  }
  try {
    return { ...file, sizeBytes, imageSize: await fileStorage.getImageSize(file.path) };
  } catch (error) {
    throw new FileRefusalError({ reason: 'damaged' }, String(error));
  }
}

/**
 * Checks `pickedFile` and copies it into the app's storage. The size is checked again
 * on the copy, because the picker may report none. A failure leaves no file behind.
 */
export async function stagePickedFile(
  fileStorage: FileStorage,
  pickedFile: PickedFile,
  getStagingPath: (mimeType: string) => string,
): Promise<StagedFile> {
  const { fileName, mimeType } = identifyFile(pickedFile);
  requireSizeWithinLimit(pickedFile.sizeBytes ?? 0);
  const path = getStagingPath(mimeType);
  try {
    await pickedFile.copyTo(path);
    return await measureFile(fileStorage, { path, fileName, mimeType });
  } catch (error) {
    await fileStorage.removePath(path);
    throw error;
  }
}
