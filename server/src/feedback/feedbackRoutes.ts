import { randomUUID } from 'node:crypto';
import type { RateLimitOptions } from '@fastify/rate-limit';
import { feedbackTextSchema, type Feedback } from '@inkhall/core/protocol/feedback';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getCaller } from '../auth/authentication';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import { storableTextSchema } from '../store/storableText';

export const MAX_LOG_BYTES = 2 * 1024 * 1024;
export const MAX_FEEDBACK_PER_HOUR = 60;
const MAX_APP_VERSION_LENGTH = 100;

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

/** Sets `request.body` to the multipart form, with a file as its text, so that the route schema validates it. */
async function parseForm(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) {
    throw new HttpError('unsupported_type', 'Content-Type must be multipart/form-data');
  }
  const limits = { fileSize: MAX_LOG_BYTES, parts: Object.keys(formSchema.shape).length };
  const valuesByName = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits })) {
      valuesByName.set(
        part.fieldname,
        part.type === 'file' ? (await part.toBuffer()).toString() : part.value,
      );
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new HttpError('too_large', `log exceeds MAX_LOG_BYTES ${MAX_LOG_BYTES}`)
      : new HttpError('invalid_request', `Malformed multipart body: ${String(error)}`);
  }
  request.body = Object.fromEntries(valuesByName);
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
