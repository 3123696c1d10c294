import type { Project } from '@inkhall/core/protocol/projects';

/**
 * Returns the thumbnail's path relative to `dataUrl`, or null before the first op. The app caches
 * by path, so it holds the revision, and also the time because a restore reuses revisions.
 */
export function getThumbnailPath(
  project: Pick<Project, 'id' | 'revision' | 'updatedAt'>,
): string | null {
  if (project.revision === 0) {
    return null;
  }
  return `/projects/${project.id}/thumbnails/${project.revision}-${Date.parse(project.updatedAt)}`;
}
