import type { LocalFile } from '../../shared/platform/files';
import type { PinnedTransport } from '../../shared/platform/transport';
import { fileStorage } from '../files/fileStorage';
import { createHttpAdapter } from './createHttpAdapter';
import { openSocket } from './openSocket';
import { setPinnedKeys } from './pinning';

/** React Native's FormData reads a file part from its URI in native code. */
async function createMultipartBody(parts: Record<string, string | LocalFile>): Promise<FormData> {
  const formData = new FormData();
  for (const [fieldName, part] of Object.entries(parts)) {
    formData.append(
      fieldName,
      typeof part === 'string'
        ? part
        : { uri: fileStorage.getFileUri(part.path), name: part.fileName, type: part.mimeType },
    );
  }
  return formData;
}

/**
 * The pinning library covers XMLHttpRequest. NetworkSecurity.kt and NetworkSecurity.m apply
 * its pins to WebSocket, and turn off redirects and the HTTP cache.
 */
export function createPinnedTransport(): PinnedTransport {
  return { setPinnedKeys, httpAdapter: createHttpAdapter(), createMultipartBody, openSocket };
}
