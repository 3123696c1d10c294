import { randomBytes } from 'node:crypto';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { getOriginalFile } from '../../src/features/documents/api/assetFiles';
import { RANGE_BYTES } from '../../src/features/documents/api/downloadFile';
import { FileCache } from '../../src/features/documents/cache/FileCache';
import { countRequests, startSignedInServices } from '../connection/startServices';
import { seedDocument } from './seedDocument';

let server, options, cache;

beforeAll(async () => {
  server = await startStandInServer({ basePath: '/tools/board' });
});

beforeEach(async () => {
  const { account, platform } = await startSignedInServices(server);
  const { fileStorage } = platform;
  options = {
    httpClient: account.httpClient,
    fileStorage,
    directory: fileStorage.cacheDirectory,
    maxSizeBytes: 250,
  };
  cache = new FileCache(options);
});

afterEach(() => server.faults.clearRules());

afterAll(() => server.close());

async function seedFile(sizeBytes = 100) {
  const bytes = randomBytes(sizeBytes);
  const { project, item, filePath } = await seedDocument(server, 'Plan.pdf', bytes);
  return { ...getOriginalFile(project.id, item.content), bytes, serverPath: filePath };
}

function listFilesOnDisk() {
  const entries = readdirSync(options.directory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile());
}

test('assembles a file from its ranges', async () => {
  const file = await seedFile(2.5 * RANGE_BYTES);

  const path = await cache.fetchFile(file);

  expect(readFileSync(path).equals(file.bytes)).toBe(true);
  expect(countRequests(server, file.url)).toBe(3);
});

test('reports the progress of the whole file', async () => {
  const fractions = [];

  await cache.fetchFile(await seedFile(2 * RANGE_BYTES), {
    onProgress: fraction => fractions.push(fraction),
  });

  expect([fractions[0], fractions.at(-1)]).toEqual([0.5, 1]);
});

test('starts again when the file changes between two ranges', async () => {
  const file = await seedFile(2 * RANGE_BYTES);
  const newBytes = randomBytes(3 * RANGE_BYTES);
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => writeFileSync(file.serverPath, newBytes));

  const path = await cache.fetchFile(file, { onProgress });

  expect(readFileSync(path).equals(newBytes)).toBe(true);
});

test('leaves no file after a download that fails halfway', async () => {
  const onProgress = () => server.faults.addRule({ kind: 'fail', status: 503 });

  await expect(cache.fetchFile(await seedFile(2 * RANGE_BYTES), { onProgress })).rejects.toThrow(
    '503',
  );

  expect(listFilesOnDisk()).toEqual([]);
});

test('serves a downloaded file after a restart with no request', async () => {
  const file = await seedFile();
  await cache.fetchFile(file);

  await new FileCache(options).fetchFile(file);

  expect(countRequests(server, file.url)).toBe(1);
});

test('removes the least recently used file past maxSizeBytes', async () => {
  const files = [await seedFile(), await seedFile(), await seedFile()];

  for (const index of [0, 1, 0, 2]) {
    await cache.fetchFile(files[index]);
  }

  expect(files.map(file => cache.findCachedPath(file) !== null)).toEqual([true, false, true]);
});

test('reads its directory again after a failure', async () => {
  jest.spyOn(options.fileStorage, 'listFiles').mockRejectedValueOnce(new Error('I/O error'));
  await expect(cache.getSizeBytes()).rejects.toThrow('I/O error');

  expect(await cache.getSizeBytes()).toBe(0);
});

test('removes all files on request, including a copy for the share sheet', async () => {
  const file = await seedFile();
  const path = await cache.fetchFile(file);
  await options.fileStorage.appendBytes(`${dirname(path)}/share/Plan.pdf`, file.bytes);

  await cache.removeAllFiles();

  expect(listFilesOnDisk()).toEqual([]);
  expect(await cache.getSizeBytes()).toBe(0);
});
