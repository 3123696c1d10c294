import { DATA_EPOCH_HEADER } from '@inkhall/core/protocol/capabilities';
import { STATUS_BY_ERROR_CODE } from '@inkhall/core/protocol/errors';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import { batchResponseSchema, opResponseSchema, type PendingOp } from '@inkhall/core/protocol/ops';
import { projectSchema, type Project } from '@inkhall/core/protocol/projects';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { toApiError } from '../../../shared/api/ApiError';
import { receivedItemSchema } from './receivedItemSchema';

const rejectionSchema = z.object({ status: z.int(), item: receivedItemSchema.nullish() });
const opsResultSchema = batchResponseSchema.extend({ rejection: rejectionSchema.nullish() });
const conflictBodySchema = z.object({ item: receivedItemSchema.nullable() });

/** The revisions of the accepted ops, and why the next op was not accepted. */
export type OpsResult = z.infer<typeof opsResultSchema>;

export interface ProjectRequest {
  httpClient: AxiosInstance;
  projectId: string;
  dataEpoch: string | null;
  signal: AbortSignal;
}

async function requestProjectData(
  { httpClient, projectId, dataEpoch, signal }: ProjectRequest,
  path: string,
  config: AxiosRequestConfig,
): Promise<unknown> {
  const url = `/projects/${projectId}/${path}`;
  const headers = dataEpoch === null ? {} : { [DATA_EPOCH_HEADER]: dataEpoch };
  const response = await httpClient.request<unknown>({ ...config, url, headers, signal });
  return response.data;
}

/** Returns the next items after revision `params.since`. The caller validates them in chunks with `parseItems`. */
export async function fetchItemPage(
  request: ProjectRequest,
  params: { since: number; limit: number },
): Promise<unknown[]> {
  return z.array(z.unknown()).parse(await requestProjectData(request, 'items', { params }));
}

export function parseItems(values: unknown[]): CanvasItem[] {
  return values.map(value => receivedItemSchema.parse(value));
}

/** Omits the fields of a queued op that only this device uses. */
function toRequestBody(op: PendingOp): Record<keyof PendingOp, unknown> {
  const { id, projectId, itemId, kind, payload, baseRevision, createdAt, attempts } = op;
  return { id, projectId, itemId, kind, payload, baseRevision, createdAt, attempts };
}

async function postSingleOp(request: ProjectRequest, op: PendingOp): Promise<OpsResult> {
  try {
    const body = await requestProjectData(request, 'ops', {
      method: 'post',
      data: toRequestBody(op),
    });
    return { revisions: [opResponseSchema.parse(body).revision] };
  } catch (error) {
    const { response } = toApiError(error);
    if (response?.status !== STATUS_BY_ERROR_CODE.conflict) {
      throw error;
    }
    const { item } = conflictBodySchema.parse(response.body);
    return { revisions: [], rejection: { status: response.status, item } };
  }
}

/** Sends one op through the single-op route, and several through the batch route. */
export async function postOps(request: ProjectRequest, ops: PendingOp[]): Promise<OpsResult> {
  const [firstOp] = ops;
  if (firstOp && ops.length === 1) {
    return postSingleOp(request, firstOp);
  }
  const data = { ops: ops.map(toRequestBody) };
  return opsResultSchema.parse(
    await requestProjectData(request, 'ops/batch', { method: 'post', data }),
  );
}

export async function postProject(
  httpClient: AxiosInstance,
  projectId: string,
  name: string,
): Promise<Project> {
  try {
    const response = await httpClient.post<unknown>(`/projects/${projectId}`, { name });
    return projectSchema.parse(response.data);
  } catch (error) {
    throw toApiError(error);
  }
}
