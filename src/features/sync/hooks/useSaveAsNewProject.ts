import { MAX_PROJECT_NAME_LENGTH, countCodePoints } from '@inkhall/core/protocol/limits';
import type { Project } from '@inkhall/core/protocol/projects';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { useToasts } from '../../../shared/ui/toasts';
import { generateId } from '../../../shared/utils/generateId';
import type { LocalWork, ProjectSession } from '../types';

/** Copies local work to a new project, and then offers to open it. */
export function useSaveAsNewProject(
  session: ProjectSession,
): UseMutationResult<Project, Error, LocalWork> {
  const { t } = useTranslation('sync');
  const toasts = useToasts();
  const navigation = useRootNavigation();
  // A retry reuses the id, so a lost response does not leave an empty project behind.
  const [newProjectId, setNewProjectId] = useState(generateId);

  function getNewProjectName(): string {
    const { name } = session.state.getState().project;
    const suffixedName = t('save.projectName', { name });
    return countCodePoints(suffixedName) <= MAX_PROJECT_NAME_LENGTH ? suffixedName : name;
  }

  return useMutation({
    mutationFn: work => session.saveAsNewProject(work, newProjectId, getNewProjectName()),
    networkMode: 'always',
    onSuccess: ({ id, name }) => {
      setNewProjectId(generateId());
      toasts.showToast({
        message: t('save.confirmation', { name }),
        isSuccess: true,
        action: {
          label: t('save.open'),
          onPress: () => navigation.navigate('Workspace', { projectId: id }),
        },
      });
    },
  });
}
