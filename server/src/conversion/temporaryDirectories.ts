import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

/** Inside `assetDirectory`, because a rename is atomic only within one file system. */
function getTemporaryRoot(assetDirectory: string): string {
  return path.join(assetDirectory, 'tmp');
}

/** Runs `job` with an empty directory, and removes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  assetDirectory: string,
  job: (directory: string) => Promise<Result>,
): Promise<Result> {
  const temporaryRoot = getTemporaryRoot(assetDirectory);
  await mkdir(temporaryRoot, { recursive: true });
  const directory = await mkdtemp(temporaryRoot + path.sep);
  try {
    return await job(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Removes the temporary directories of a server process that was killed. */
export function removeTemporaryDirectories(assetDirectory: string): Promise<void> {
  return rm(getTemporaryRoot(assetDirectory), { recursive: true, force: true });
}
