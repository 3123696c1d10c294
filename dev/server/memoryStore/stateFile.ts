import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { App } from '@inkhall/server/http/types';
import { createMemoryState, type MemoryState } from './memoryState';

const STATE_FILE_NAME = 'state.v8';

export function readStateFile(dataDirectory: string): MemoryState {
  const filePath = path.join(dataDirectory, STATE_FILE_NAME);
  // The cast is safe because only `writeStateFile` writes this file.
  return existsSync(filePath)
    ? (deserialize(readFileSync(filePath)) as MemoryState)
    : createMemoryState();
}

function writeStateFile(dataDirectory: string, state: MemoryState): void {
  const filePath = path.join(dataDirectory, STATE_FILE_NAME);
  writeFileSync(`${filePath}.tmp`, serialize(state));
  renameSync(`${filePath}.tmp`, filePath);
}

/** Saves `state` before each write is acknowledged, so that killing the process loses no edit. */
export function persistState(app: App, dataDirectory: string, state: MemoryState): void {
  writeStateFile(dataDirectory, state);
  app.addHook('onSend', async request => {
    if (request.method !== 'GET') {
      writeStateFile(dataDirectory, state);
    }
  });
  app.addHook('onClose', async () => writeStateFile(dataDirectory, state));
}
