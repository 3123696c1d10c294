import type { ProjectSession } from '../../sync/types';

export class UnsyncedProjectError extends Error {
  override name = 'UnsyncedProjectError';
}

/** Resolves when the server has every edit. Rejects when sync stops before that. */
export function waitUntilSynced({ state }: ProjectSession): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = state.subscribe(checkStatus);

    function checkStatus(): void {
      const { syncStatus } = state.getState();
      if (syncStatus === 'syncing' || syncStatus === 'conflict') {
        return;
      }
      unsubscribe();
      if (syncStatus === 'synced') {
        resolve();
      } else {
        reject(new UnsyncedProjectError(`syncStatus is ${syncStatus}`));
      }
    }

    checkStatus();
  });
}
