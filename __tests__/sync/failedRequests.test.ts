import { range } from 'es-toolkit';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { PAUSED_QUEUE_RETRY_DELAY_MS } from '../../src/features/sync/queue/OpSender';
import { getRetryDelayMs } from '../../src/features/sync/scheduling/retryDelay';
import { buildCreateEdit, buildNote } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { buildDeleteEdit } from './editFactories';
import {
  advanceClockUntil,
  hasSyncStatus,
  holdOpRequests,
  openSyncedProject,
  recordSyncStatuses,
  server,
} from './syncFixture';
import { waitForState, waitUntilFlushed, waitUntilSynced } from './waitForState';

test.each([
  [1, 250, 500],
  [4, 2_000, 4_000],
  [50, 15_000, 30_000],
])('delays the retry after failure %i by %i to %i ms', (failureCount, minimumMs, maximumMs) => {
  const delayMs = getRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minimumMs);
  expect(delayMs).toBeLessThanOrEqual(maximumMs);
});

test.each([
  ['a 5xx', { kind: 'fail', status: 503 }],
  ['a network error', { kind: 'dropRequest' }],
])('shows Offline after %s and then retries', async (_description, fault) => {
  const { session, note } = await openSyncedProject();
  const statuses = recordSyncStatuses(session);
  server.faults.addRule({ ...fault, path: '/ops', count: 1 });

  session.submitEdits([buildDeleteEdit(note)]);
  await advanceClockUntil(() => hasSyncStatus(session, 'synced'));

  expect(statuses).toEqual(['syncing', 'offline', 'syncing', 'synced']);
});

test('attempts nothing while the device has no network', async () => {
  const { phone, session, remote, note } = await openSyncedProject();
  phone.setNetwork(false);

  session.submitEdits([buildDeleteEdit(note)]);
  await jest.advanceTimersByTimeAsync(120_000);
  await phone.refreshProjectList();

  expect(remote.countRequests('ops')).toBe(0);
  expect(session.state.getState().syncBlocker).toBe('noNetwork');
});

test('halves a batch whose request fails slowly', async () => {
  const { session, remote } = await openSyncedProject();
  const releaseRequests = holdOpRequests();
  server.faults.addRule({ kind: 'dropRequest', path: '/ops', count: 1 });
  session.submitEdits(range(10).map(() => buildCreateEdit(buildNote())));
  await waitUntil(() => remote.countRequests('ops') === 1);

  jest.advanceTimersByTime(11_000);
  releaseRequests();
  await advanceClockUntil(() => hasSyncStatus(session, 'synced'));

  expect(remote.countRequests('ops')).toBe(3);
});

describe('after 5 failed attempts', () => {
  async function exhaustAttempts() {
    const project = await openSyncedProject();
    const removeFault = server.faults.addRule({ kind: 'fail', status: 500, path: '/ops' });
    project.session.submitEdits([buildDeleteEdit(project.note)]);
    await advanceClockUntil(() => hasSyncStatus(project.session, 'failed'));
    removeFault();
    return project;
  }

  test('later ops wait behind the failed op', async () => {
    const { phone, session, remote } = await exhaustAttempts();

    session.submitEdits([buildCreateEdit(buildNote())]);
    await phone.getAccount().refreshCapabilities();

    expect(remote.countRequests('ops')).toBe(5);
    expect(session.state.getState()).toMatchObject({
      syncBlocker: 'attemptsExhausted',
      pendingOpCount: 2,
    });
  });

  test.each([
    ['Retry', ({ session }) => session.retrySync()],
    ['a socket reconnect', () => server.faults.dropSockets()],
    [
      'a network change',
      ({ phone }) => [false, true].forEach(hasNetwork => phone.setNetwork(hasNetwork)),
    ],
  ])('%s sends the failed op', async (_description, triggerRetry) => {
    const project = await exhaustAttempts();
    const startTimeMs = Date.now();

    triggerRetry(project);
    await advanceClockUntil(() => hasSyncStatus(project.session, 'synced'));

    expect(await project.remote.readItems()).toEqual([]);
    expect(Date.now() - startTimeMs).toBeLessThan(PAUSED_QUEUE_RETRY_DELAY_MS / 2);
  });

  test('a closed project retries by itself', async () => {
    const { phone, session, remote } = await exhaustAttempts();
    session.close();

    jest.advanceTimersByTime(PAUSED_QUEUE_RETRY_DELAY_MS);
    await waitUntilFlushed(phone.engine);

    expect(await remote.readItems()).toEqual([]);
  });
});

describe('after a 429', () => {
  test('waits for Retry-After even when the user retries', async () => {
    const { phone, session, remote, note } = await openSyncedProject();
    server.faults.addRule({
      kind: 'fail',
      status: 429,
      retryAfterSeconds: 8,
      path: '/ops',
      count: 1,
    });
    session.submitEdits([buildDeleteEdit(note)]);
    await waitForState(session, { syncBlocker: 'rateLimited' });

    jest.advanceTimersByTime(7_999);
    session.retrySync();
    await phone.refreshProjectList();
    expect(remote.countRequests('ops')).toBe(1);

    jest.advanceTimersByTime(1);
    await waitUntilSynced(session);
    expect(remote.countRequests('ops')).toBe(2);
  });

  test('counts no failed attempt', async () => {
    const { session, note } = await openSyncedProject();
    const statuses = recordSyncStatuses(session);
    server.faults.addRule({ kind: 'fail', status: 429, path: '/ops', count: 6 });

    session.submitEdits([buildDeleteEdit(note)]);
    await advanceClockUntil(() => hasSyncStatus(session, 'synced'));

    expect(statuses).toEqual(['syncing', 'synced']);
  });
});

describe('after a 401', () => {
  test('sends the op again with a refreshed token', async () => {
    const { session, remote, note } = await openSyncedProject();
    server.faults.expireAccessTokens();

    session.submitEdits([buildDeleteEdit(note)]);
    await waitUntilSynced(session);

    expect(remote.countRequests('ops')).toBe(2);
  });

  test('sends the queue after the sign-in that follows a refused refresh', async () => {
    const { phone, session, remote, note } = await openSyncedProject();
    await server.faults.endSessions(TEST_ACCOUNTS.editor.id);
    session.submitEdits([buildDeleteEdit(note)]);
    await waitUntil(() => phone.getAccount() === null);

    await phone.restartApp(TEST_ACCOUNTS.editor);
    await waitUntilFlushed(phone.engine);

    expect(await remote.readItems()).toEqual([]);
  });
});
