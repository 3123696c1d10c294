import { projectSchema, type Project } from '@inkhall/core/protocol/projects';
import type { AxiosInstance } from 'axios';

const projectListSchema = projectSchema.array();

export async function fetchProjects(
  httpClient: AxiosInstance,
  signal: AbortSignal,
): Promise<Project[]> {
  const response = await httpClient.get<unknown>('/projects', { signal });
  return projectListSchema.parse(response.data).filter(project => !project.deleted);
}

export async function renameProject(
  httpClient: AxiosInstance,
  projectId: string,
  name: string,
): Promise<Project> {
  const response = await httpClient.patch<unknown>(`/projects/${projectId}`, { name });
  return projectSchema.parse(response.data);
}

export async function deleteProject(httpClient: AxiosInstance, projectId: string): Promise<void> {
  await httpClient.delete(`/projects/${projectId}`);
}
