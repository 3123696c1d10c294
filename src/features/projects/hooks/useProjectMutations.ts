import { STATUS_BY_ERROR_CODE } from '@inkhall/core/protocol/errors';
import type { Project } from '@inkhall/core/protocol/projects';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../shared/api/account';
import { getErrorStatus } from '../../../shared/api/ApiError';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { removeMember } from '../api/membersApi';
import { deleteProject, renameProject } from '../api/projectsApi';
import { buildTemplateEdits, type TemplateName } from '../templates/templates';

export const PROJECT_LIST_KEY = ['projects'];

interface NewProject {
  projectId: string;
  name: string;
  templateName: TemplateName;
}

/**
 * Runs a request that changes the project list. A list response from before the change
 * would revert it on this device, so any outstanding list request is cancelled first.
 */
function useProjectMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PROJECT_LIST_KEY,
    mutationFn,
    onMutate: () => queryClient.cancelQueries({ queryKey: PROJECT_LIST_KEY }),
  });
}

export function useCreateProject(): UseMutationResult<Project, Error, NewProject> {
  const { t } = useTranslation('projects');
  const syncEngine = useSyncEngine();
  return useProjectMutation(({ projectId, name, templateName }) =>
    syncEngine.createProject(projectId, name, buildTemplateEdits(templateName, t)),
  );
}

export function useRenameProject(projectId: string): UseMutationResult<void, Error, string> {
  const { httpClient } = useAccount();
  const syncEngine = useSyncEngine();
  return useProjectMutation(async name => {
    await syncEngine.saveProject(await renameProject(httpClient, projectId, name));
  });
}

/** An owner deletes a project for all members; any other member leaves it. */
type RemovalKind = 'delete' | 'leave';

/** Ends the user's access to the project on the server, then removes its local data. */
export function useRemoveProject(
  projectId: string,
  removalKind: RemovalKind,
): UseMutationResult<void, Error, void> {
  const { httpClient, user } = useAccount();
  const syncEngine = useSyncEngine();
  return useProjectMutation(async () => {
    try {
      await (removalKind === 'delete'
        ? deleteProject(httpClient, projectId)
        : removeMember(httpClient, projectId, user.id));
    } catch (error) {
      // 404 means that access has already ended, for example by a request whose response was lost.
      if (getErrorStatus(error) !== STATUS_BY_ERROR_CODE.not_found) {
        throw error;
      }
    }
    await syncEngine.removeProject(projectId);
  });
}
