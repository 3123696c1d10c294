import { hasWriteAccess } from '@inkhall/core/protocol/projects';
import type { ProjectSessionState } from '../sync/types';

export function canWriteProject({ hasAccess, project }: ProjectSessionState): boolean {
  return hasAccess && hasWriteAccess(project.role);
}
