import type { LocalFile } from '../src/shared/platform/files';

/** Builds a standard FormData from `parts`. File names are percent-encoded, as React Native sends them. */
export async function buildFormData(
  parts: Record<string, string | LocalFile>,
  openBlob: (path: string) => Promise<Blob>,
): Promise<FormData> {
  const formData = new FormData();
  for (const [name, part] of Object.entries(parts)) {
    if (typeof part === 'string') {
      formData.append(name, part);
    } else {
      const blob = new Blob([await openBlob(part.path)], { type: part.mimeType });
      formData.append(name, blob, encodeURIComponent(part.fileName));
    }
  }
  return formData;
}
