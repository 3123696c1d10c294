import { findExtensionByMimeType } from '@inkhall/core/documents/documentTypes';
import { getPageImageExtension } from '@inkhall/core/documents/pageImages';

/** The server may have to convert or render a file before it sends the first byte. */
export const CONVERSION_TIMEOUT_MS = 120_000;

/** A file on the server whose content never changes for its `url`. */
export interface RemoteFile {
  /** The path and query, relative to `dataUrl`. */
  url: string;
  /** Without the dot. Native views choose their decoder by it. */
  extension: string;
}

export interface AssetReference {
  assetId: string;
  mimeType: string;
}

export function getAssetUrl(projectId: string, { assetId }: AssetReference): string {
  return `/projects/${projectId}/assets/${assetId}`;
}

export function getOriginalFile(projectId: string, asset: AssetReference): RemoteFile {
  return {
    url: getAssetUrl(projectId, asset),
    extension: findExtensionByMimeType(asset.mimeType) ?? 'bin',
  };
}

export function getPdfRenditionFile(projectId: string, asset: AssetReference): RemoteFile {
  return { url: `${getAssetUrl(projectId, asset)}/pdf`, extension: 'pdf' };
}

export function getPageImageFile(
  projectId: string,
  asset: AssetReference,
  pageNumber: number,
  width: number,
): RemoteFile {
  return {
    url: `${getAssetUrl(projectId, asset)}/pages/${pageNumber}?width=${width}`,
    extension: getPageImageExtension(asset.mimeType),
  };
}
