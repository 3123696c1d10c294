import type { Project } from '@inkhall/core/protocol/projects';
import { getThumbnailPath } from '../rendering/thumbnailPath';
import type { ProjectAccess } from '../store/types';

export function toProject(access: ProjectAccess): Project {
  return { ...access, thumbnailPath: getThumbnailPath(access) };
}
