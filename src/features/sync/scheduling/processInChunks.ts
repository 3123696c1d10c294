import { chunk, delay } from 'es-toolkit';

const CHUNK_SIZE = 200;

/** Calls `processChunk` for each slice of `values` in its own task, so that touches and frames run in between. */
export async function processInChunks<Value>(
  values: Value[],
  processChunk: (chunkValues: Value[]) => void,
): Promise<void> {
  const chunks = chunk(values, CHUNK_SIZE);
  for (const chunkValues of chunks) {
    if (chunks.length > 1) {
      await delay(0);
    }
    processChunk(chunkValues);
  }
}
