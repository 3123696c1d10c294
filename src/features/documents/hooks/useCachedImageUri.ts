import { useEffect, useState } from 'react';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { useDocumentService } from '../documentService';

/**
 * Returns the local URI of the PNG at `url`, which is relative to `dataUrl`, or null until
 * it is on disk. When `url` changes, the previous image stays until the new one has arrived.
 */
export function useCachedImageUri(url: string | null): string | null {
  const { fileCache, platform, logger } = useDocumentService();
  const hasNetwork = useHasNetwork();
  const [path, setPath] = useState(
    () => url && fileCache.findCachedPath({ url, extension: 'png' }),
  );

  // `hasNetwork` is a dependency so that a failed download is repeated when the network returns.
  useEffect(() => {
    if (url === null) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    fileCache.fetchImage({ url, extension: 'png' }, signal).then(
      fetchedPath => {
        if (!signal.aborted) {
          setPath(fetchedPath);
        }
      },
      (error: unknown) => {
        if (!signal.aborted && hasNetwork) {
          logger.logError(`Downloading image ${url} failed`, error);
        }
      },
    );
    return () => controller.abort();
  }, [url, hasNetwork, fileCache, logger]);

  return url && path ? platform.fileStorage.getFileUri(path) : null;
}
