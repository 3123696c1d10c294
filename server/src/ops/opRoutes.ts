import { MAX_BATCH_BYTES, MAX_BATCH_OPS, MAX_OP_BYTES } from '@inkhall/core/protocol/limits';
import { z } from 'zod';
import { getCaller } from '../auth/authentication';
import type { ServerContext } from '../context';
import { limitBodySize } from '../http/bodyLimit';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import {
  projectParamsSchema,
  requireProjectRole,
  type ProjectRequest,
} from '../projects/projectAccess';
import { CommitQueue } from './CommitQueue';
import type { BatchResult } from './types';
import { validateOps } from './validateOps';

const singleOpOptions = {
  ...limitBodySize('MAX_OP_BYTES', MAX_OP_BYTES),
  schema: { params: projectParamsSchema },
};

// The schema leaves each op unchecked, because a malformed op must not refuse the ops before it.
const batchOptions = {
  ...limitBodySize('MAX_BATCH_BYTES', MAX_BATCH_BYTES),
  schema: { params: projectParamsSchema, body: z.object({ ops: z.array(z.unknown()) }) },
};

export function registerOpRoutes(app: App, context: ServerContext): void {
  const commitQueue = new CommitQueue(context);

  async function submitOps(request: ProjectRequest, candidates: unknown[]): Promise<BatchResult> {
    const project = await requireProjectRole(context.store, request, 'editor');
    const { ops, rejection } = validateOps(candidates);
    const result = await commitQueue.submitBatch(project.id, {
      author: getCaller(request).user,
      ops,
    });
    return result.revisions.length === ops.length ? { ...result, rejection } : result;
  }

  app.post('/projects/:projectId/ops', singleOpOptions, async (request, reply) => {
    const { revisions, rejection } = await submitOps(request, [request.body]);
    if (rejection) {
      const { status, ...body } = rejection;
      return reply.code(status).send(body);
    }
    return { revision: revisions[0] };
  });

  app.post('/projects/:projectId/ops/batch', batchOptions, request => {
    const { ops } = request.body;
    if (ops.length > MAX_BATCH_OPS) {
      throw new HttpError(
        'too_large',
        `ops.length ${ops.length} exceeds MAX_BATCH_OPS ${MAX_BATCH_OPS}`,
      );
    }
    return submitOps(request, ops);
  });
}
