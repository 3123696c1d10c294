import { generateId } from '../../../shared/utils/generateId';
import type { TransferOptions } from '../../documents/api/sendTransferRequest';
import type { DocumentService } from '../../documents/documentService';
import type { BoardExportRequest } from '../export/exportFiles';

/** Resolves with the local path of the export, whose card labels are in `language`. */
export function downloadBoardExport(
  { account, fileCache }: DocumentService,
  projectId: string,
  request: BoardExportRequest & { language: string },
  transferOptions: TransferOptions,
): Promise<string> {
  // The file cache is keyed by URL, and `requestId` keeps it from returning an earlier export.
  const params = { ...request, requestId: generateId() };
  const url = account.httpClient.getUri({ url: `/projects/${projectId}/export`, params });
  return fileCache.fetchFile({ url, extension: request.format }, transferOptions);
}
