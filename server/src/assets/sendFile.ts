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
  const { statusCode, headers, stream } = await send(reply.request.raw, fileName, {
    root: path.dirname(filePath),
    cacheControl: false,
    contentType: false,
  });
  if (statusCode === 404) {
    throw new HttpError('not_found', `File ${fileName} is missing from the asset directory`);
  }
  return reply
    .code(statusCode)
    .type(mimeType)
    .headers({ ...headers, 'Content-Disposition': 'attachment' })
    .send(stream);
}
