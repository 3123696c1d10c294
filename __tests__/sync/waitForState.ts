import { isMatch } from 'es-toolkit/compat';
import type {
  ProjectSession,
  ProjectSessionState,
  SyncEngine,
} from '../../src/features/sync/types';
import { waitUntil } from '../support/waitUntil';

/** Resolves when the session's state has all of `expectedValues`. */
export function waitForState(
  session: ProjectSession,
  expectedValues: Partial<ProjectSessionState>,
): Promise<void> {
  return waitUntil(() => isMatch(session.state.getState(), expectedValues));
}

export function waitUntilSynced(session: ProjectSession): Promise<void> {
  return waitForState(session, { syncStatus: 'synced' });
}

/** Resolves when no project of `engine`, open or closed, has an unsynced edit. */
export function waitUntilFlushed(engine: SyncEngine): Promise<void> {
  return waitUntil(() =>
    engine.projectList.getState().entries.every(entry => entry.pendingOpCount === 0),
  );
}
