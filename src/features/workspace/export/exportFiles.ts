export const EXPORT_MIME_TYPES = {
  png: 'image/png',
  pdf: 'application/pdf',
  csv: 'text/csv',
  md: 'text/markdown',
};

/** An export that the server draws. Without `frameId` it covers the whole board. */
export interface BoardExportRequest {
  format: 'png' | 'pdf';
  frameId?: string;
}

export type ExportRequest = BoardExportRequest | { format: 'csv' | 'md'; frameId?: undefined };

/** At up to 4 bytes for each code point, a name stays under the file systems' 255 bytes. */
const MAX_FILE_STEM_LENGTH = 60;
const RESERVED_CHARACTERS_PATTERN = /[\p{Cc}\s/\\:*?"<>|%#]+/gu;

/** Returns a file name that is valid on phones and desktops and inside a file URL. */
export function getExportFileName(title: string, format: ExportRequest['format']): string {
  const sanitizedTitle = title.replace(RESERVED_CHARACTERS_PATTERN, ' ').replace(/^[. ]+/, '');
  const stem = [...sanitizedTitle].slice(0, MAX_FILE_STEM_LENGTH).join('').trim();
  return `${stem || 'Inkhall'}.${format}`;
}
