import path from 'node:path';
import { IDLE_TIMEOUT_MS, WorkerPool } from '@inkhall/server/conversion/WorkerPool';

const SCRIPT_PATH = path.join(__dirname, 'testWorker.ts');

let pool;

afterEach(() => pool.close());

test('refuses a task that exceeds timeoutMs', async () => {
  pool = new WorkerPool(SCRIPT_PATH, 1, 500);

  await expect(pool.runTask('blockForever')).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('timeoutMs'),
  });
});

const testOnLinux = process.platform === 'linux' ? test : test.skip;

testOnLinux('limits the memory that a worker allocates outside its heap', async () => {
  pool = new WorkerPool(SCRIPT_PATH, 1);

  await expect(pool.runTask('allocateBytes', 3 * 1024 ** 3)).rejects.toThrow('allocation failed');
});

test('replaces a worker that crashed', async () => {
  pool = new WorkerPool(SCRIPT_PATH, 1);
  await expect(pool.runTask('crashProcess')).rejects.toMatchObject({ code: 'too_large' });

  expect(await pool.runTask('getProcessId')).toBeGreaterThan(0);
});

test('replaces a worker that was idle for IDLE_TIMEOUT_MS', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  pool = new WorkerPool(SCRIPT_PATH, 1);
  const firstProcessId = await pool.runTask('getProcessId');

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  jest.useRealTimers();

  expect(await pool.runTask('getProcessId')).not.toBe(firstProcessId);
});

test("does not pass the server's environment to a worker", async () => {
  process.env.DATABASE_URL = 'postgres://example.invalid';
  pool = new WorkerPool(SCRIPT_PATH, 1);

  expect(await pool.runTask('readEnvironment', 'DATABASE_URL')).toBeNull();
});
