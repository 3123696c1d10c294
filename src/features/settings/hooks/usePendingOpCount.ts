import { useStore } from 'zustand';
import { useSyncEngine } from '../../sync/SyncEngineContext';

/** Returns the number of unsynced edits in all of the account's projects. */
export function usePendingOpCount(): number {
  const syncEngine = useSyncEngine();
  return useStore(syncEngine.projectList, () => syncEngine.countPendingOps());
}
