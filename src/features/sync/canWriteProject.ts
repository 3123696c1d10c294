import { hasWriteAccess } from '@inkhall/core/protocol/projects';
import type { ProjectSessionState } from './types';

/** Returns whether the user is still a member, in a role that may change items. */
export function canWriteProject({
  hasAccess,
  project,
}: Pick<ProjectSessionState, 'hasAccess' | 'project'>): boolean {
  return hasAccess && hasWriteAccess(project.role);
}
