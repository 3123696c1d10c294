import path from 'node:path';
import send from '@fastify/send';
import type { FastifyReply } from 'fastify';
import { HttpError } from '../http/HttpError';

/** Streams `filePath`, or the part of it that the request's `Range` and `If-Range` headers select. */
export async function sendFile(
  reply: FastifyReply,
  filePath: string,
  mimeType: string,
): Promise<FastifyReply> {
  const fileName = path.basename(filePath);
  const result = await send(reply.request.raw, fileName, {
    root: path.dirname(filePath),
    cacheControl: false,
    contentType: false,
  });
  const { statusCode, headers, stream } = result;
  if (statusCode === 404) {
    throw new HttpError('not_found', `File ${fileName} is missing from the asset directory`);
  }
  if (result.type === 'error' && statusCode >= 500) {
    throw result.metadata.error;
  }
  // An unsatisfiable range or a failed precondition, which the library would answer in HTML.
  if (result.type === 'error') {
    return reply
      .code(statusCode)
      .headers(statusCode === 416 ? { 'Content-Range': headers['Content-Range'] } : {})
      .send({ code: 'invalid_request', message: result.metadata.error.message });
  }
  return reply
    .code(statusCode)
    .type(mimeType)
    .headers({ ...headers, 'Content-Disposition': 'attachment' })
    .send(stream);
}
