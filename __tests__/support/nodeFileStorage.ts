import { existsSync, readdirSync, statSync } from 'node:fs';
import { appendFile, mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import type { FileStorage } from '../../src/shared/platform/files';

function describeFile(path: string) {
  const { size, mtimeMs } = statSync(path);
  return { path, sizeBytes: size, modifiedAtMs: mtimeMs };
}

export function createNodeFileStorage(rootDirectory: string): FileStorage {
  return {
    dataDirectory: join(rootDirectory, 'data'),
    cacheDirectory: join(rootDirectory, 'cache'),
    getFileUri: path => `file://${path}`,
    getFileInfo: async path => (existsSync(path) ? describeFile(path) : null),
    async listFiles(directory) {
      const entries = existsSync(directory) ? readdirSync(directory, { withFileTypes: true }) : [];
      return entries
        .filter(entry => entry.isFile())
        .map(entry => describeFile(join(directory, entry.name)));
    },
    getImageSize: async path => (await sharp(path).metadata()).autoOrient,
    async appendBytes(path, bytes) {
      await mkdir(dirname(path), { recursive: true });
      await appendFile(path, bytes);
    },
    async moveFile(sourcePath, destinationPath) {
      await mkdir(dirname(destinationPath), { recursive: true });
      await rename(sourcePath, destinationPath);
    },
    removePath: path => rm(path, { recursive: true, force: true }),
  };
}
