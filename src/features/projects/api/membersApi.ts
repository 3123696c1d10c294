import {
  projectMemberSchema,
  type MemberRequest,
  type ProjectMember,
} from '@inkhall/core/protocol/projects';
import type { AxiosInstance } from 'axios';

const memberListSchema = projectMemberSchema.array();

export async function fetchMembers(
  httpClient: AxiosInstance,
  projectId: string,
): Promise<ProjectMember[]> {
  const response = await httpClient.get<unknown>(`/projects/${projectId}/members`);
  return memberListSchema.parse(response.data);
}

/** Adds the account with `request.email` to the project, or changes its role. */
export async function saveMember(
  httpClient: AxiosInstance,
  projectId: string,
  request: MemberRequest,
): Promise<void> {
  await httpClient.put(`/projects/${projectId}/members`, request);
}

export async function removeMember(
  httpClient: AxiosInstance,
  projectId: string,
  userId: string,
): Promise<void> {
  await httpClient.delete(`/projects/${projectId}/members/${userId}`);
}
