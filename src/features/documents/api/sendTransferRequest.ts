import type { AxiosInstance, AxiosProgressEvent, AxiosRequestConfig, AxiosResponse } from 'axios';
import { ApiError } from '../../../shared/api/ApiError';

export const STALL_TIMEOUT_MS = 15_000;

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface TransferRequest extends AxiosRequestConfig {
  signal?: AbortSignal;
  /** The timeout until the first progress event. */
  initialTimeoutMs: number;
  onProgress: (event: AxiosProgressEvent) => void;
}

/**
 * Sends a request that may last any time, and fails it after STALL_TIMEOUT_MS without progress.
 * The `timeout` option cannot do this: Android applies it to the whole call.
 */
export async function sendTransferRequest<Body>(
  httpClient: AxiosInstance,
  { signal, initialTimeoutMs, onProgress, ...config }: TransferRequest,
): Promise<AxiosResponse<Body>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, initialTimeoutMs);
  let isSettled = false;

  function handleProgress(event: AxiosProgressEvent): void {
    // axios throttles progress events, so the last one can follow the response or an abort.
    if (!isSettled && !controller.signal.aborted) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      onProgress(event);
    }
  }

  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  try {
    return await httpClient.request<Body>({
      ...config,
      timeout: 0,
      signal: controller.signal,
      [config.data === undefined ? 'onDownloadProgress' : 'onUploadProgress']: handleProgress,
    });
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    throw hasStalled ? new ApiError('unreachable', 'Transfer timed out without progress') : error;
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
