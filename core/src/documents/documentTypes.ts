import { MIME_TYPE_BY_EXTENSION } from '../protocol/assets';

export type DocumentExtension = keyof typeof MIME_TYPE_BY_EXTENSION;
export type DocumentKind = 'pdf' | 'image' | 'text' | 'spreadsheet' | 'presentation' | 'unknown';

const KIND_BY_EXTENSION: Record<DocumentExtension, DocumentKind> = {
  pdf: 'pdf',
  png: 'image',
  jpg: 'image',
  jpeg: 'image',
  doc: 'text',
  docx: 'text',
  xls: 'spreadsheet',
  xlsx: 'spreadsheet',
  ppt: 'presentation',
  pptx: 'presentation',
};

const OFFICE_KINDS: DocumentKind[] = ['text', 'spreadsheet', 'presentation'];

function isDocumentExtension(extension: string): extension is DocumentExtension {
  return extension in MIME_TYPE_BY_EXTENSION;
}

const DOCUMENT_EXTENSIONS = Object.keys(MIME_TYPE_BY_EXTENSION).filter(isDocumentExtension);

export function findExtensionByMimeType(mimeType: string): DocumentExtension | undefined {
  return DOCUMENT_EXTENSIONS.find(extension => MIME_TYPE_BY_EXTENSION[extension] === mimeType);
}

/** Returns the extension of `fileName` in lower case, when it is that of an accepted type. */
export function findExtensionByFileName(fileName: string): DocumentExtension | undefined {
  const lowerCaseName = fileName.toLowerCase();
  return DOCUMENT_EXTENSIONS.find(extension => lowerCaseName.endsWith(`.${extension}`));
}

/** Returns `unknown` for a `mimeType` that only another edition can insert. */
export function getDocumentKind(mimeType: string): DocumentKind {
  const extension = findExtensionByMimeType(mimeType);
  return extension ? KIND_BY_EXTENSION[extension] : 'unknown';
}

export function isOfficeDocument(mimeType: string): boolean {
  return OFFICE_KINDS.includes(getDocumentKind(mimeType));
}
