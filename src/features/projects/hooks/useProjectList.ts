import { useIsFocused } from '@react-navigation/native';
import { useIsMutating, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../shared/api/account';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { useConnectionState } from '../../connection/hooks/useConnection';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import type { ProjectListEntry } from '../../sync/types';
import { fetchProjects } from '../api/projectsApi';
import { useProjectListState } from './useProjectListState';
import { PROJECT_LIST_KEY } from './useProjectMutations';

const POLL_INTERVAL_MS = 30_000;
const RETRY_INTERVAL_MS = 5_000;

interface ProjectListResult {
  entries: ProjectListEntry[];
  /** False until this device has a list to show, from the server or from disk. */
  hasList: boolean;
  /** Why the latest request failed. */
  error: Error | null;
  /** True during a refresh that the user started. */
  isRefreshing: boolean;
  refreshList: () => Promise<void>;
}

/** Returns the stored project list, and keeps it up to date while the calling screen is visible. */
export function useProjectList(): ProjectListResult {
  const { accountKey, httpClient } = useAccount();
  const syncEngine = useSyncEngine();
  const { entries, hasFetchedList } = useProjectListState();
  const hasNetwork = useHasNetwork();
  const { blockReason } = useConnectionState();
  const isFocused = useIsFocused();
  const isMutating = useIsMutating({ mutationKey: PROJECT_LIST_KEY }) > 0;
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Part of the key because a flushed queue gives its project a new edited time and thumbnail.
  const unsyncedProjectCount = entries.filter(entry => entry.pendingOpCount > 0).length;
  const { error, refetch } = useQuery({
    queryKey: [...PROJECT_LIST_KEY, accountKey, blockReason, unsyncedProjectCount],
    queryFn: async ({ signal }) => {
      await syncEngine.replaceProjects(await fetchProjects(httpClient, signal));
      return null;
    },
    // A query without data clears its error at each attempt, which would make the error flicker.
    initialData: null,
    staleTime: 0,
    retry: false,
    enabled: isFocused && hasNetwork && !isMutating,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS),
  });

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    entries,
    hasList: hasFetchedList || entries.length > 0,
    error,
    isRefreshing,
    refreshList,
  };
}
