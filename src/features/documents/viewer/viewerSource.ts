import { getDocumentKind } from '@inkhall/core/documents/documentTypes';
import { ApiError } from '../../../shared/api/ApiError';
import {
  getOriginalFile,
  getPdfRenditionFile,
  type AssetReference,
  type RemoteFile,
} from '../api/assetFiles';

export interface ViewerSource {
  renderer: 'pdf' | 'webView';
  file: RemoteFile;
}

export type ViewerFailure =
  'uploading' | 'uploadFailed' | 'noPreview' | 'damaged' | 'missing' | 'download' | 'storage';

interface OfficeSupport {
  canUseWebView: boolean;
  hasPdfRenditions: boolean;
}

const FAILURE_BY_STATUS: Record<number, ViewerFailure> = {
  404: 'missing',
  413: 'noPreview',
  415: 'noPreview',
  422: 'damaged',
};

/** Returns the file to download and the view that shows it, or null when this phone has none. */
export function selectViewerSource(
  projectId: string,
  asset: AssetReference,
  officeSupport: OfficeSupport,
): ViewerSource | null {
  const kind = getDocumentKind(asset.mimeType);
  if (kind === 'unknown') {
    return null;
  }
  if (kind === 'pdf') {
    return { renderer: 'pdf', file: getOriginalFile(projectId, asset) };
  }
  if (kind === 'image' || officeSupport.canUseWebView) {
    return { renderer: 'webView', file: getOriginalFile(projectId, asset) };
  }
  return officeSupport.hasPdfRenditions
    ? { renderer: 'pdf', file: getPdfRenditionFile(projectId, asset) }
    : null;
}

export function classifyDownloadError(error: unknown): ViewerFailure {
  if (!(error instanceof ApiError)) {
    return 'storage';
  }
  return FAILURE_BY_STATUS[error.response?.status ?? 0] ?? 'download';
}
