import { documentAssetSchema, type DocumentAsset } from '@inkhall/core/protocol/assets';
import type { AxiosInstance } from 'axios';
import type { LocalFile } from '../../../shared/platform/files';
import type { PinnedTransport } from '../../../shared/platform/transport';
import { STALL_TIMEOUT_MS, sendTransferRequest, type TransferOptions } from './sendTransferRequest';

interface UploadRequest extends TransferOptions {
  httpClient: AxiosInstance;
  transport: PinnedTransport;
  projectId: string;
  assetId: string;
  file: LocalFile;
}

/** Uploads `file`. The server answers a repeat of `assetId` with the stored asset. */
export async function uploadAsset(request: UploadRequest): Promise<DocumentAsset> {
  const { httpClient, transport, projectId, assetId, file, signal, onProgress } = request;
  const response = await sendTransferRequest(httpClient, {
    method: 'POST',
    url: `/projects/${projectId}/assets`,
    data: await transport.createMultipartBody({ id: assetId, file }),
    signal,
    initialTimeoutMs: STALL_TIMEOUT_MS,
    onProgress: event => onProgress?.(event.progress ?? 0),
  });
  return documentAssetSchema.parse(response.data);
}
