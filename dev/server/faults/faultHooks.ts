import { CAPABILITIES_PATH } from '@inkhall/core/protocol/capabilities';
import { STATUS_BY_ERROR_CODE } from '@inkhall/core/protocol/errors';
import { opSchema } from '@inkhall/core/protocol/ops';
import { handleUnknownRoute } from '@inkhall/server/http/errorHandler';
import { removeQueryString } from '@inkhall/server/http/paths';
import type { App } from '@inkhall/server/http/types';
import { findKey } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { FaultRules, RequestSummary } from './FaultRules';

const FEATURE_ROUTE_PATTERN = /\/(ops\/batch|members|pages|pdf|export)(\/|$)/;
const UNREACHABLE_REVISION = Number.MAX_SAFE_INTEGER;

const batchSchema = z.object({ ops: z.array(opSchema) });

export function summarizeRequest({ method, url }: FastifyRequest): RequestSummary {
  return { method, path: removeQueryString(url) };
}

async function delayRequest(rules: FaultRules, request: FastifyRequest): Promise<void> {
  const delay = rules.consumeRule('delay', summarizeRequest(request));
  if (delay) {
    await new Promise(resolve => {
      delay.onRemoval.push(() => resolve(undefined));
      if (delay.rule.delayMs !== undefined) {
        setTimeout(resolve, delay.rule.delayMs).unref();
      }
    });
  }
}

function refuseRequest(
  rules: FaultRules,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply | undefined {
  const summary = summarizeRequest(request);
  if (rules.consumeRule('dropRequest', summary)) {
    reply.hijack();
    request.socket.destroy();
    return undefined;
  }
  if (request.headers.upgrade !== undefined && rules.consumeRule('rejectUpgrade', summary)) {
    return reply.code(400).send();
  }
  if (FEATURE_ROUTE_PATTERN.test(summary.path) && rules.consumeRule('noFeatures', summary)) {
    handleUnknownRoute();
  }
  const failure = rules.consumeRule('fail', summary)?.rule;
  if (!failure) {
    return undefined;
  }
  if (failure.retryAfterSeconds !== undefined) {
    reply.header('Retry-After', failure.retryAfterSeconds);
  }
  const code =
    findKey(STATUS_BY_ERROR_CODE, status => status === failure.status) ?? 'internal_error';
  return reply.code(failure.status).send({ code, message: 'Injected fault' });
}

/** Rewrites `baseRevision`, so that the real rules produce the conflict. */
function provokeConflict(rules: FaultRules, request: FastifyRequest): void {
  const summary = summarizeRequest(request);
  const isBatch = summary.path.endsWith('/ops/batch');
  if ((isBatch || summary.path.endsWith('/ops')) && rules.consumeRule('conflict', summary)) {
    const batch = batchSchema.parse(isBatch ? request.body : { ops: [request.body] });
    const ops = batch.ops.map(op => ({ ...op, baseRevision: UNREACHABLE_REVISION }));
    request.body = isBatch ? { ops } : ops[0];
  }
}

function alterCapabilities(rules: FaultRules, request: FastifyRequest, payload: object): object {
  const summary = summarizeRequest(request);
  if (summary.path !== CAPABILITIES_PATH) {
    return payload;
  }
  return {
    ...payload,
    ...(rules.consumeRule('noFeatures', summary) && { features: undefined }),
    ...rules.consumeRule('overrideCapabilities', summary)?.rule.overrides,
  };
}

/** Makes every route that is registered later obey `rules`. */
export function addFaultHooks(app: App, rules: FaultRules): void {
  app.addHook('onRequest', request => delayRequest(rules, request));
  app.addHook('onRequest', async (request, reply) => refuseRequest(rules, request, reply));
  app.addHook('preHandler', async request => provokeConflict(rules, request));
  app.addHook<object>('preSerialization', async (request, _reply, payload) =>
    alterCapabilities(rules, request, payload),
  );
  app.addHook('onSend', async request => {
    if (rules.consumeRule('dropResponse', summarizeRequest(request))) {
      request.socket.destroy();
    }
  });
}
