import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { RemoteFile } from '../api/assetFiles';
import { useDocumentService } from '../documentService';

interface FileDownload {
  /** Its `data` is the local path. */
  query: UseQueryResult<string>;
  /** From 0 to 1. */
  progress: number;
}

/** Gets `file` from the cache or the server. Unmounting cancels the download. */
export function useFileDownload(file: RemoteFile): FileDownload {
  const { fileCache } = useDocumentService();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['documentFile', file],
    queryFn: ({ signal }) => {
      setProgress(0);
      return fileCache.fetchFile(file, { signal, onProgress: setProgress });
    },
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    // The file cache may evict the file once nothing shows it.
    gcTime: 0,
  });
  return { query, progress };
}
