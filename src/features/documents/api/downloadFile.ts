import { HttpStatusCode, type AxiosInstance } from 'axios';
import { ApiError } from '../../../shared/api/ApiError';
import type { FileStorage } from '../../../shared/platform/files';
import { CONVERSION_TIMEOUT_MS } from './assetFiles';
import { STALL_TIMEOUT_MS, sendTransferRequest, type TransferOptions } from './sendTransferRequest';

/** React Native buffers a whole response and decodes it on the JavaScript thread. */
export const RANGE_BYTES = 1024 * 1024;

const CONTENT_RANGE_PATTERN = /^bytes (\d+)-\d+\/(\d+)$/;

interface DownloadRequest extends TransferOptions {
  httpClient: AxiosInstance;
  fileStorage: FileStorage;
  url: string;
  destinationPath: string;
}

interface FileRange {
  bytes: Uint8Array;
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
  fileSizeBytes: number;
  entityTag: string | undefined;
}

async function fetchNextRange(
  { httpClient, url, signal, onProgress }: DownloadRequest,
  previousRange: FileRange | null,
): Promise<FileRange> {
  const startOffset = previousRange?.endOffset ?? 0;
  const { status, headers, data } = await sendTransferRequest<ArrayBuffer>(httpClient, {
    url,
    signal,
    responseType: 'arraybuffer',
    headers: {
      Range: `bytes=${startOffset}-${startOffset + RANGE_BYTES - 1}`,
      'If-Range': previousRange?.entityTag,
    },
    initialTimeoutMs: previousRange ? STALL_TIMEOUT_MS : CONVERSION_TIMEOUT_MS,
    onProgress: ({ loaded, total = RANGE_BYTES }) => {
      // A first range of full length does not reveal the file size until it is complete.
      if (previousRange || total !== RANGE_BYTES) {
        onProgress?.(Math.min(1, (startOffset + loaded) / (previousRange?.fileSizeBytes ?? total)));
      }
    },
  });

  const bytes = new Uint8Array(data);
  const entityTag = typeof headers.etag === 'string' ? headers.etag : undefined;
  if (status !== HttpStatusCode.PartialContent) {
    // The whole file: it has changed since the previous range, or the server ignores Range.
    return {
      bytes,
      startOffset: 0,
      endOffset: bytes.length,
      fileSizeBytes: bytes.length,
      entityTag,
    };
  }

  const contentRange = String(headers['content-range']);
  const [, firstByte, fileSize] = CONTENT_RANGE_PATTERN.exec(contentRange) ?? [];
  if (Number(firstByte) !== startOffset || bytes.length === 0) {
    throw new ApiError(
      'invalidResponse',
      `Content-Range "${contentRange}" does not continue at offset ${startOffset}`,
    );
  }
  const endOffset = startOffset + bytes.length;
  return { bytes, startOffset, endOffset, fileSizeBytes: Number(fileSize), entityTag };
}

/** Writes the file at `url` to `destinationPath`, with one range in memory at a time. */
export async function downloadFile(request: DownloadRequest): Promise<void> {
  const { fileStorage, destinationPath, onProgress } = request;
  let range: FileRange | null = null;
  do {
    range = await fetchNextRange(request, range);
    if (range.startOffset === 0) {
      await fileStorage.removePath(destinationPath);
    }
    await fileStorage.appendBytes(destinationPath, range.bytes);
    onProgress?.(range.endOffset / Math.max(1, range.fileSizeBytes));
  } while (range.endOffset < range.fileSizeBytes);
}
