import type { Project } from '@inkhall/core/protocol/projects';
import type { TFunction } from 'i18next';

export function formatOwnerName(project: Project, t: TFunction<'projects'>): string {
  return project.role === 'owner' ? t('list.ownedByYou') : project.ownerName;
}
