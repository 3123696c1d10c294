import { MAX_PROJECT_NAME_LENGTH, countCodePoints } from '@inkhall/core/protocol/limits';
import type { Project } from '@inkhall/core/protocol/projects';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToasts } from '../../../shared/ui/toasts';
import { generateId } from '../../../shared/utils/generateId';
import type { LocalWork, ProjectSession } from '../types';

/** Copies local work to a new project. */
export function useSaveAsNewProject(
  session: ProjectSession,
): UseMutationResult<Project, Error, LocalWork> {
  const { t } = useTranslation('sync');
  const toasts = useToasts();
  // A retry reuses the id, so a lost response does not leave an empty project behind.
  const [newProjectId] = useState(generateId);

  function getNewProjectName(): string {
    const { name } = session.state.getState().project;
    const suffixedName = t('save.projectName', { name });
    return countCodePoints(suffixedName) <= MAX_PROJECT_NAME_LENGTH ? suffixedName : name;
  }

  return useMutation({
    mutationFn: work => session.saveAsNewProject(work, newProjectId, getNewProjectName()),
    onSuccess: ({ name }) =>
      toasts.showToast({ message: t('save.confirmation', { name }), isSuccess: true }),
  });
}
