import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../../shared/api/account';
import { useDocumentService } from '../../documents/documentService';
import { useSyncEngine } from '../../sync/SyncEngineContext';

interface LocalCache {
  /** The size of cached items and files; undefined until it is measured. */
  sizeBytes: number | undefined;
  clearing: UseMutationResult<void, Error, void>;
}

export function useLocalCache(): LocalCache {
  const { accountKey } = useAccount();
  const syncEngine = useSyncEngine();
  const { fileCache } = useDocumentService();

  const { data: sizeBytes, refetch } = useQuery({
    queryKey: ['cacheSize', accountKey],
    queryFn: async () => (await syncEngine.getCacheSizeBytes()) + (await fileCache.getSizeBytes()),
    enabled: useIsFocused(),
  });

  const clearing = useMutation({
    mutationFn: async () => {
      // Files first: on a full disk, the database transaction needs the space that they free.
      await fileCache.removeAllFiles();
      await syncEngine.clearCache();
    },
    onSettled: () => refetch(),
  });

  return { sizeBytes, clearing };
}
