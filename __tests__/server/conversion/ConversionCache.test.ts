import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ConversionCache } from '@inkhall/server/conversion/ConversionCache';
import { HttpError } from '@inkhall/server/http/HttpError';
import { waitUntil } from '../../support/waitUntil';

const FILE_BYTES = 100;

let options, cache, writeOutput;

beforeEach(async () => {
  const assetDirectory = await mkdtemp(path.join(tmpdir(), 'cache-'));
  options = { assetDirectory, maxSizeBytes: 2 * FILE_BYTES, logger: console };
  cache = await ConversionCache.open(options);
  writeOutput = jest.fn(outputPath => writeFile(outputPath, Buffer.alloc(FILE_BYTES)));
});

afterEach(() => rm(options.assetDirectory, { recursive: true }));

test('shares one conversion between concurrent requests', async () => {
  await Promise.all([cache.getFilePath(['a'], writeOutput), cache.getFilePath(['a'], writeOutput)]);

  expect(writeOutput).toHaveBeenCalledTimes(1);
});

test('reuses a file after a restart', async () => {
  await cache.getFilePath(['a'], writeOutput);

  await (await ConversionCache.open(options)).getFilePath(['a'], writeOutput);

  expect(writeOutput).toHaveBeenCalledTimes(1);
});

test('converts again after an administrator removes the cache directory', async () => {
  await rm(path.dirname(await cache.getFilePath(['a'], writeOutput)), { recursive: true });

  const filePath = await cache.getFilePath(['a'], outputPath => writeFile(outputPath, 'new'));

  expect(await readFile(filePath, 'utf8')).toBe('new');
});

test('removes the least recently used file past maxSizeBytes', async () => {
  const reusedPath = await cache.getFilePath(['a'], writeOutput);
  const unusedPath = await cache.getFilePath(['b'], writeOutput);
  await cache.getFilePath(['a'], writeOutput);

  await cache.getFilePath(['c'], writeOutput);

  await waitUntil(() => !existsSync(unusedPath));
  expect(existsSync(reusedPath)).toBe(true);
});

test('does not repeat a conversion that its input made fail', async () => {
  const refusal = new HttpError('too_large', 'Timeout');
  await expect(cache.getFilePath(['a'], () => Promise.reject(refusal))).rejects.toBe(refusal);

  await expect(cache.getFilePath(['a'], writeOutput)).rejects.toBe(refusal);
});

test('repeats a conversion that failed because the server was busy', async () => {
  const overload = new HttpError('unavailable', 'Queue is full');
  await expect(cache.getFilePath(['a'], () => Promise.reject(overload))).rejects.toBe(overload);

  expect(existsSync(await cache.getFilePath(['a'], writeOutput))).toBe(true);
});
