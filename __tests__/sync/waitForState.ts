import { isMatch } from 'es-toolkit/compat';
import type { ProjectSession, ProjectSessionState } from '../../src/features/sync/types';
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
