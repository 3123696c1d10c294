import type { FilePickResult, LocalFile } from '../../../src/shared/platform/files';
import type { BlobFileStorage } from './BlobFileStorage';

export async function pickFile(fileStorage: BlobFileStorage): Promise<FilePickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) {
    return { status: 'cancelled' };
  }
  return {
    status: 'picked',
    file: {
      fileName: file.name,
      mimeType: file.type || null,
      sizeBytes: file.size,
      copyTo: async destinationPath =>
        fileStorage.writeBlobs(destinationPath, [await file.arrayBuffer()]),
    },
  };
}

/** Stands in for the share sheet. */
export function downloadFile(fileStorage: BlobFileStorage, { path, fileName }: LocalFile): void {
  Object.assign(document.createElement('a'), {
    href: fileStorage.getFileUri(path),
    download: fileName,
  }).click();
}
