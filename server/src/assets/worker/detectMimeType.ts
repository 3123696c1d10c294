import {
  findExtensionByFileName,
  findExtensionByMimeType,
  isOfficeDocument,
} from '@inkhall/core/documents/documentTypes';
import { MIME_TYPE_BY_EXTENSION } from '@inkhall/core/protocol/assets';
import { fileTypeFromFile } from 'file-type';
import { HttpError } from '../../http/HttpError';

/** Returns the type of the content at `filePath`. Throws 415 unless it is an accepted type. */
export async function detectMimeType(filePath: string, fileName: string): Promise<string> {
  const fileType = await fileTypeFromFile(filePath);
  if (fileType && findExtensionByMimeType(fileType.mime)) {
    return fileType.mime;
  }
  if (fileType?.ext === 'apng') {
    return MIME_TYPE_BY_EXTENSION.png;
  }
  // DOC, XLS, PPT and all encrypted Office files share the Compound File Binary signature.
  const extension = findExtensionByFileName(fileName);
  if (fileType?.ext === 'cfb' && extension && isOfficeDocument(MIME_TYPE_BY_EXTENSION[extension])) {
    return MIME_TYPE_BY_EXTENSION[extension];
  }
  throw new HttpError(
    'unsupported_type',
    `Content of type ${fileType?.mime ?? 'unknown'} is not a PDF, PNG, JPEG or Office file`,
  );
}
