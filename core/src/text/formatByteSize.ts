const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Formats `sizeBytes` for `language`. It rounds up, so a size over a limit never reads as equal to it. */
export function formatByteSize(sizeBytes: number, language: string): string {
  if (sizeBytes < 1000 * BYTES_PER_KILOBYTE) {
    return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  }
  const megabytes = Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10;
  return `${megabytes.toLocaleString(language)} MB`;
}
