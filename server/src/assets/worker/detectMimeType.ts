import { createReadStream } from 'node:fs';
import { buffer as readBuffer } from 'node:stream/consumers';
import {
  findExtensionByFileName,
  findExtensionByMimeType,
  isOfficeDocument,
} from '@inkhall/core/documents/documentTypes';
import { MIME_TYPE_BY_EXTENSION } from '@inkhall/core/protocol/assets';
import { fileTypeFromFile } from 'file-type';
import { HttpError } from '../../http/HttpError';

/** PDF readers accept a header up to this offset, while `file-type` requires it at offset 0. */
const MAX_PDF_HEADER_OFFSET = 1024;

async function hasPdfHeader(filePath: string): Promise<boolean> {
  const leadingBytes = await readBuffer(createReadStream(filePath, { end: MAX_PDF_HEADER_OFFSET }));
  return leadingBytes.includes('%PDF-');
}

/** Returns the type of the content at `filePath`. Throws 415 unless it is an accepted type. */
export async function detectMimeType(filePath: string, fileName: string): Promise<string> {
  const fileType = await fileTypeFromFile(filePath);
  if (fileType && findExtensionByMimeType(fileType.mime)) {
    return fileType.mime;
  }
  if (fileType?.ext === 'apng') {
    return MIME_TYPE_BY_EXTENSION.png;
  }
  if (!fileType && (await hasPdfHeader(filePath))) {
    return MIME_TYPE_BY_EXTENSION.pdf;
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
