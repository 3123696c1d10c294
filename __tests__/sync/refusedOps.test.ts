import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { buildCreateEdit, buildNote, buildShape } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { buildDeleteEdit, buildTextEdit, buildUpdateEdit } from './editFactories';
import { openSyncedProject, server } from './syncFixture';
import { waitForState, waitUntilFlushed, waitUntilSynced } from './waitForState';

const sharedNote = buildNote({ content: { text: 'Shared' } });
const ownNote = buildNote({ content: { text: 'Own' } });

describe.each([
  { status: 403, role: 'viewer', syncBlocker: 'forbidden' },
  { status: 404, role: null, syncBlocker: 'accessLost' },
])('after a $status', ({ role, syncBlocker }) => {
  async function loseWriteAccess(
    edits = [buildCreateEdit(ownNote), buildUpdateEdit(sharedNote, { x: 40 })],
  ) {
    const project = await openSyncedProject([sharedNote]);
    const { phone, session, remote } = project;
    phone.setNetwork(false);
    session.submitEdits(edits);
    await remote.setRole(role);
    phone.setNetwork(true);
    await waitForState(session, { syncBlocker });
    await waitUntil(() => phone.logger.getLogText().includes('ops failed'));
    return project;
  }

  async function saveAndReadCopy({ phone, session }) {
    const copy = await session.saveAsNewProject('pendingOps', randomUUID(), 'Copy');
    await waitUntilFlushed(phone.engine);
    return server.listLiveItems(copy.id);
  }

  test('resumes the queue when write access returns', async () => {
    const { phone, session, remote } = await loseWriteAccess();
    await remote.setRole('editor');

    await phone.refreshProjectList();
    await waitForState(session, { pendingOpCount: 0 });

    expect(await remote.readItems()).toMatchObject([{ x: 40 }, { id: ownNote.id }]);
  });

  test('Discard returns to the items of the server', async () => {
    const { session, remote } = await loseWriteAccess();

    session.discardLocalWork('pendingOps');

    expect([...session.getItems()]).toEqual(remote.items);
    expect(session.state.getState().pendingOpCount).toBe(0);
  });

  test('saves only the own unsent items as a new project', async () => {
    const project = await loseWriteAccess();

    expect(await saveAndReadCopy(project)).toMatchObject([{ content: { text: 'Own' } }]);
  });

  test('saves the item of another user when the queue types into it', async () => {
    const project = await loseWriteAccess([buildTextEdit(sharedNote, 'Typed')]);

    expect(await saveAndReadCopy(project)).toMatchObject([{ content: { text: 'Typed' } }]);
  });

  test('attaches a saved arrow to the copies of its items', async () => {
    const ends = { start: [0, 0], end: [9, 9], startItemId: ownNote.id, endItemId: sharedNote.id };
    const arrow = buildShape({ content: { kind: 'arrow', ...ends } });
    const project = await loseWriteAccess([ownNote, arrow].map(buildCreateEdit));

    const [noteCopy, arrowCopy] = await saveAndReadCopy(project);

    expect(arrowCopy.content).toMatchObject({ startItemId: noteCopy.id, endItemId: null });
  });

  test('leaves the queue unchanged when the new project cannot be created', async () => {
    const { session } = await loseWriteAccess();
    const copyId = randomUUID();
    server.faults.addRule({ kind: 'fail', status: 500, path: copyId });

    await expect(session.saveAsNewProject('pendingOps', copyId, 'Copy')).rejects.toThrow('500');

    expect(session.state.getState().pendingOpCount).toBe(2);
  });
});

test('resumes a forbidden queue when the socket reports write access', async () => {
  const { session, remote } = await openSyncedProject();
  const releaseRequests = server.faults.addRule({ kind: 'delay', path: '/ops' });
  session.submitEdits([buildCreateEdit(ownNote)]);
  await remote.setRole('viewer');
  releaseRequests();
  await waitForState(session, { syncBlocker: 'forbidden' });

  await remote.setRole('editor');
  await waitUntilSynced(session);

  expect(await remote.readItems()).toHaveLength(2);
});

describe.each([413, 422])('after a %i for one op', status => {
  async function rejectTextOp() {
    const project = await openSyncedProject([sharedNote]);
    const { session } = project;
    server.faults.addRule({ kind: 'fail', status, path: '/ops', count: 1 });
    session.submitEdits([buildTextEdit(sharedNote, 'Rejected')]);
    session.submitEdits([buildUpdateEdit(sharedNote, { x: 40 }), buildCreateEdit(ownNote)]);
    await waitForState(session, {
      syncBlocker: 'opRejected',
      rejectedOpCount: 1,
      pendingOpCount: 2,
    });
    return project;
  }

  test('only the later ops of its item wait', async () => {
    const { remote } = await rejectTextOp();

    expect(await remote.readItems()).toMatchObject([{ revision: 1 }, { id: ownNote.id }]);
  });

  test('Retry sends it again', async () => {
    const { session, remote } = await rejectTextOp();

    session.retrySync();
    await waitUntilSynced(session);

    expect((await remote.readItems())[0]).toMatchObject({ x: 40, content: { text: 'Rejected' } });
  });

  test('Discard drops it and sends the later ops', async () => {
    const { session, remote } = await rejectTextOp();

    session.discardLocalWork('rejectedOps');
    await waitUntilSynced(session);

    expect((await remote.readItems())[0]).toMatchObject({ x: 40, content: { text: 'Shared' } });
  });
});

test('marks only the op that a batch response rejects', async () => {
  const { session, remote } = await openSyncedProject([]);

  session.submitEdits([sharedNote, buildNote({ z: 0.5 }), ownNote].map(buildCreateEdit));
  await waitForState(session, { pendingOpCount: 1, rejectedOpCount: 1 });

  expect(await remote.readItems()).toMatchObject([{ id: sharedNote.id }, { id: ownNote.id }]);
});

test('Retry restores an item whose delete was accepted in the batch that rejected its undo', async () => {
  const { phone, session, remote, note } = await openSyncedProject();
  phone.getAccount().httpClient.interceptors.request.use(request => {
    if (request.url.endsWith('/batch')) {
      request.data.ops[1].payload = 'invalid';
    }
    return request;
  });
  session.submitEdits([buildDeleteEdit(note), buildCreateEdit(note)]);
  await waitForState(session, { pendingOpCount: 1, rejectedOpCount: 1 });

  session.retrySync();
  await waitForState(session, { pendingOpCount: 0 });

  expect(await remote.readItems()).toMatchObject([{ id: note.id }]);
});

test('counts the later ops of a rejected create among those that Discard removes', async () => {
  const { session } = await openSyncedProject([]);
  const invalidNote = buildNote({ z: 0.5 });

  session.submitEdits([buildCreateEdit(invalidNote), buildTextEdit(invalidNote, 'Typed')]);
  await waitForState(session, { rejectedOpCount: 1 });

  expect(session.countLocalWork('rejectedOps')).toBe(2);
});

test('halves a batch after a 413', async () => {
  const { session, remote } = await openSyncedProject([]);
  server.faults.addRule({ kind: 'fail', status: 413, path: '/ops', count: 1 });

  session.submitEdits(range(10).map(() => buildCreateEdit(buildNote())));
  await waitUntilSynced(session);

  expect(remote.countRequests('ops')).toBe(3);
});
