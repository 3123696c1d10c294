import { createWriteStream } from 'node:fs';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import { MAX_FILE_BYTES } from '@inkhall/core/protocol/limits';
import { idSchema } from '@inkhall/core/protocol/scalars';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError';
import { readMultipartBody } from '../http/multipartBody';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_FILE_NAME_LENGTH = 255;
const MULTIPART_LIMITS = { files: 1, fileSize: MAX_FILE_BYTES, fields: 8, fieldSize: 1024 };
const PERCENT_ENCODED_PATTERN = /^(?:[\w.!~*'()-]|%[\dA-F]{2})+$/;

export interface ReceivedUpload {
  assetId: string;
  fileName: string;
  filePath: string;
}

/** React Native percent-encodes a file name, while other clients send it as UTF-8. */
function decodeFileName(rawName: string): string {
  const decodedName = unescape(rawName);
  const isEncoded = PERCENT_ENCODED_PATTERN.test(rawName) && !decodedName.includes('\uFFFD');
  return isEncoded ? decodedName : rawName;
}

function normalizeFileName(rawName: string): string {
  const codePoints = [...decodeFileName(rawName).replace(/[\p{Control}\p{Surrogate}]/gu, '')];
  return codePoints.slice(-MAX_FILE_NAME_LENGTH).join('');
}

function createTooLargeError(): HttpError {
  return new HttpError('too_large', `file exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`);
}

async function writeFilePart({ file }: MultipartFile, filePath: string): Promise<void> {
  file.once('limit', () => file.destroy(createTooLargeError()));
  await pipeline(file, createWriteStream(filePath, { flush: true, mode: 0o600 }));
}

async function readParts(request: FastifyRequest, filePath: string): Promise<ReceivedUpload> {
  let assetId: string | undefined;
  let fileName: string | undefined;
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === 'file') {
      await writeFilePart(part, filePath);
      fileName = part.filename;
    } else if (part.fieldname === 'id') {
      assetId = idSchema.safeParse(part.value).data;
    }
  }
  if (!assetId || !fileName) {
    throw new HttpError('invalid_request', 'Expected a UUID in part id and a file in part file');
  }
  return { assetId, fileName: normalizeFileName(fileName), filePath };
}

/** Streams the multipart part `file` to `filePath`, and reads the part `id`. */
export async function receiveUpload(
  request: FastifyRequest,
  filePath: string,
): Promise<ReceivedUpload> {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }
  return readMultipartBody(request, () => readParts(request, filePath));
}
