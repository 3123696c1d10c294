import { range } from 'es-toolkit';
import { buildNote } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { buildDeleteEdit, buildTextEdit, buildUpdateEdit } from './editFactories';
import {
  advanceClockUntil,
  holdOpRequests,
  openSyncedProject,
  recordSyncStatuses,
  server,
} from './syncFixture';
import { waitForState } from './waitForState';

const note = buildNote();

/** Commits `remoteEdits` while the request with `localEdits` is on its way, which causes a 409. */
async function causeConflict({ items = [note], localEdits, remoteEdits }) {
  const project = await openSyncedProject(items);
  const { session, remote } = project;
  const releaseRequests = holdOpRequests();
  const messageListener = jest.fn();
  session.serverMessages.subscribe(messageListener);
  session.submitEdits(localEdits);
  await remote.commitEdits(...remoteEdits);
  await waitUntil(() => messageListener.mock.calls.length > 0);
  releaseRequests();
  await waitForState(session, { pendingOpCount: 0 });
  return project;
}

test('makes each op the last writer of its own fields only', async () => {
  const { session, remote } = await causeConflict({
    localEdits: [buildUpdateEdit(note, { x: 40 })],
    remoteEdits: [buildUpdateEdit(note, { x: 7, y: 9 })],
  });

  expect(await remote.readItems()).toMatchObject([{ x: 40, y: 9 }]);
  expect(session.getItem(note.id)).toMatchObject({ x: 40, y: 9 });
});

test('shows Conflict for 3 seconds', async () => {
  const { session } = await causeConflict({
    localEdits: [buildUpdateEdit(note, { x: 40 })],
    remoteEdits: [buildDeleteEdit(note)],
  });

  jest.advanceTimersByTime(2_999);
  expect(session.state.getState().syncStatus).toBe('conflict');
  jest.advanceTimersByTime(1);
  expect(session.state.getState().syncStatus).toBe('synced');
});

test.each([
  ['a remote delete beats a local update', buildUpdateEdit(note, { x: 40 }), buildDeleteEdit(note)],
  ['a local delete beats a remote update', buildDeleteEdit(note), buildUpdateEdit(note, { x: 40 })],
])('%s', async (_description, localEdit, remoteEdit) => {
  const { session, remote } = await causeConflict({
    localEdits: [localEdit],
    remoteEdits: [remoteEdit],
  });

  expect(await remote.readItems()).toEqual([]);
  expect(session.getItem(note.id)).toBeUndefined();
});

test('stores text that loses to a delete across a restart', async () => {
  const { phone, remote } = await causeConflict({
    localEdits: [buildTextEdit(note, 'Mine')],
    remoteEdits: [buildDeleteEdit(note)],
  });

  await phone.restartApp();

  const session = await phone.openProject(remote.projectId);
  expect(session.state.getState().lostTexts).toMatchObject([{ reason: 'deleted', text: 'Mine' }]);
});

test('reports the text of another user that an op replaces', async () => {
  const { session } = await causeConflict({
    localEdits: [buildTextEdit(note, 'Mine')],
    remoteEdits: [buildTextEdit(note, 'Theirs')],
  });

  expect(session.state.getState().lostTexts).toMatchObject([
    { reason: 'replaced', text: 'Theirs' },
  ]);
});

test.each([
  [2, 'moved', item => buildUpdateEdit(item, { x: 7 })],
  [1, 'deleted', buildDeleteEdit],
])(
  'sends %i requests for 40 items that another user %s',
  async (requestCount, _verb, buildRemoteEdit) => {
    const items = range(40).map(() => buildNote());

    const { remote } = await causeConflict({
      items,
      localEdits: items.map(item => buildUpdateEdit(item, { x: 40 })),
      remoteEdits: items.map(buildRemoteEdit),
    });

    expect(remote.countRequests('ops')).toBe(requestCount);
  },
);

test('rebases a never-sent op without a request', async () => {
  const otherNote = buildNote();
  const { session, remote } = await openSyncedProject([note, otherNote]);
  holdOpRequests();
  session.submitEdits([buildUpdateEdit(otherNote, { x: 40 })]);
  session.submitEdits([buildUpdateEdit(note, { x: 40 })]);

  await remote.commitEdits(buildDeleteEdit(note));
  await waitForState(session, { syncStatus: 'conflict' });

  expect(session.state.getState().pendingOpCount).toBe(1);
});

test('does not count a 409 as a failed attempt', async () => {
  const { session } = await openSyncedProject([note]);
  const statuses = recordSyncStatuses(session);
  server.faults.addRule({ kind: 'conflict', count: 6 });

  session.submitEdits([buildUpdateEdit(note, { x: 40 })]);
  await advanceClockUntil(() => statuses.includes('synced'));

  expect(new Set(statuses)).toEqual(new Set(['syncing', 'conflict', 'synced']));
});
