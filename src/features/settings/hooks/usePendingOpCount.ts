import { sumBy } from 'es-toolkit';
import { useProjectListState } from '../../projects/hooks/useProjectListState';

/** Returns the number of unsynced edits in all of the account's projects. */
export function usePendingOpCount(): number {
  return sumBy(useProjectListState().entries, entry => entry.pendingOpCount);
}
