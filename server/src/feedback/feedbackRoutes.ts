import { randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import type { RateLimitOptions } from '@fastify/rate-limit';
import { feedbackTextSchema, type Feedback } from '@inkhall/core/protocol/feedback';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getCaller } from '../auth/authentication';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { readMultipartBody } from '../http/multipartBody';
import type { App } from '../http/types';
import { storableTextSchema } from '../store/storableText';

export const MAX_LOG_BYTES = 2 * 1024 * 1024;
export const MAX_FEEDBACK_PER_HOUR = 60;
const MAX_APP_VERSION_LENGTH = 100;
const MULTIPART_LIMITS = { parts: 8, fileSize: MAX_LOG_BYTES, fieldSize: MAX_LOG_BYTES };

const formSchema = z.object({
  // Browsers and the form-data standard send each line break as CRLF, which would count twice.
  text: storableTextSchema
    .transform(text => text.replaceAll('\r\n', '\n'))
    .pipe(feedbackTextSchema),
  appVersion: storableTextSchema.min(1).max(MAX_APP_VERSION_LENGTH),
  log: z
    .string()
    .transform(log => log.replaceAll('\0', '\uFFFD'))
    .optional(),
});

const rateLimit: RateLimitOptions = {
  max: MAX_FEEDBACK_PER_HOUR,
  timeWindow: '1 hour',
  keyGenerator: request => getCaller(request).user.id,
  errorResponseBuilder: (_request, { max, ttl }) =>
    new HttpError('rate_limited', `user exceeds MAX_FEEDBACK_PER_HOUR ${max}`, ttl),
};

/** Returns the parts of the multipart body by name, with a file as its text. */
async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const valuesByName = new Map<string, unknown>();
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    const isFile = part.type === 'file';
    valuesByName.set(part.fieldname, isFile ? await readText(part.file) : part.value);
    if (isFile ? part.file.truncated : part.valueTruncated) {
      throw new HttpError('too_large', `${part.fieldname} exceeds MAX_LOG_BYTES ${MAX_LOG_BYTES}`);
    }
  }
  return Object.fromEntries(valuesByName);
}

/** Sets `request.body`, so that the route schema validates the form. */
async function parseForm(request: FastifyRequest): Promise<void> {
  request.body = await readMultipartBody(request, () => readParts(request));
}

export function registerFeedbackRoutes(app: App, { store }: ServerContext): void {
  app.post(
    '/feedback',
    { config: { rateLimit }, preValidation: parseForm, schema: { body: formSchema } },
    async (request, reply) => {
      const { text, appVersion, log = null } = request.body;
      const feedback: Feedback = {
        id: randomUUID(),
        userId: getCaller(request).user.id,
        text,
        appVersion,
        createdAt: new Date().toISOString(),
        logAttached: log !== null,
      };
      await store.feedback.insert(feedback, log);
      return reply.code(201).send(feedback);
    },
  );
}
