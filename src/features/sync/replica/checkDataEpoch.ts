import type { Account } from '../../../shared/api/account';
import type { ProjectReplica } from './ProjectReplica';

/** Fetches the server's data epoch, and starts a reload of `replica` when it has changed. */
export async function checkDataEpoch(
  account: Account,
  replica: ProjectReplica,
  signal: AbortSignal,
): Promise<void> {
  await account.refreshCapabilities();
  const dataEpoch = account.getDataEpoch();
  if (!signal.aborted && dataEpoch !== replica.record.getState().dataEpoch) {
    replica.startReload(dataEpoch);
  }
}
