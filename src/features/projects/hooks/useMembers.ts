import {
  roleSchema,
  type MemberRequest,
  type ProjectMember,
} from '@inkhall/core/protocol/projects';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount, type Account } from '../../../shared/api/account';
import { fetchMembers, removeMember, saveMember } from '../api/membersApi';

function getMembersKey({ accountKey }: Account, projectId: string): string[] {
  return ['members', accountKey, projectId];
}

function sortMembers(members: ProjectMember[]): ProjectMember[] {
  const roles = roleSchema.options;
  return [...members].sort(
    (first, second) =>
      roles.indexOf(first.role) - roles.indexOf(second.role) ||
      first.displayName.localeCompare(second.displayName),
  );
}

/** Loads the project's members: the owner, then editors, then viewers, each by name. */
export function useMembers(projectId: string, isEnabled: boolean): UseQueryResult<ProjectMember[]> {
  const account = useAccount();
  return useQuery({
    queryKey: getMembersKey(account, projectId),
    queryFn: () => fetchMembers(account.httpClient, projectId),
    select: sortMembers,
    enabled: isEnabled,
  });
}

/** Reloads the members after a failure too, since the server may have applied the request. */
function useMemberMutation<Variables>(
  projectId: string,
  mutationFn: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();
  const queryKey = getMembersKey(useAccount(), projectId);
  return useMutation({ mutationFn, onSettled: () => queryClient.invalidateQueries({ queryKey }) });
}

/** Adds members or changes their roles, in order, up to the first request that fails. */
export function useSaveMembers(projectId: string): UseMutationResult<void, Error, MemberRequest[]> {
  const { httpClient } = useAccount();
  return useMemberMutation(projectId, async requests => {
    for (const request of requests) {
      await saveMember(httpClient, projectId, request);
    }
  });
}

export function useRemoveMember(projectId: string): UseMutationResult<void, Error, string> {
  const { httpClient } = useAccount();
  return useMemberMutation(projectId, userId => removeMember(httpClient, projectId, userId));
}
