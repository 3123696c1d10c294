import { JobQueue } from '@inkhall/server/conversion/JobQueue';

test('refuses a job past maxWaitingJobs and runs the others', async () => {
  const queue = new JobQueue(1, 2);

  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(value => queue.runJob(async () => value)),
  );

  expect(results.map(result => result.value ?? result.reason.code)).toEqual([
    1,
    2,
    3,
    'unavailable',
  ]);
});
