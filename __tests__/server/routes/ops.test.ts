import { range } from 'es-toolkit';
import { fetchAllItems } from '../../../dev/server/apiClient';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { buildCreateEdit, buildNote, buildUnknownItem } from '../../support/factories';
import { buildCreateOp, buildDeleteOp, buildUpdateOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let projectId: string;
/** The project's only item, at revision 1. */
let note;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const { project, items } = await server.seedProject({ items: [buildNote()] });
  projectId = project.id;
  [note] = items;
});
afterAll(() => server.close());

const postOp = (op, client = server.editor) => client.post(`/api/projects/${projectId}/ops`, op);
const postBatch = ops => server.editor.post(`/api/projects/${projectId}/ops/batch`, { ops });
const fetchItems = () => fetchAllItems(server.viewer, projectId);

describe('one op', () => {
  test('takes the next revision of the project', async () => {
    expect(await postOp(buildCreateOp())).toMatchObject({ status: 200, data: { revision: 2 } });
  });

  test('cannot set the fields that belong to the server', async () => {
    const op = buildCreateOp();
    const forgedFields = {
      createdBy: TEST_ACCOUNTS.owner.id,
      createdByName: 'Forged',
      deleted: true,
      revision: 99,
    };

    await postOp({ ...op, payload: { ...op.payload, ...forgedFields } });
    await postOp({ ...buildUpdateOp(note, forgedFields), itemId: op.itemId, baseRevision: 2 });

    const { id: createdBy, displayName: createdByName } = TEST_ACCOUNTS.editor;
    expect((await fetchItems())[1]).toMatchObject({
      createdBy,
      createdByName,
      deleted: false,
      revision: 3,
    });
  });

  test('merges content key by key and removes a null key', async () => {
    await postOp(buildUpdateOp(note, { content: { votes: 3, tag: 'a' } }));
    await postOp({ ...buildUpdateOp(note, { content: { tag: null } }), baseRevision: 2 });

    expect((await fetchItems())[0].content).toEqual({ text: 'Note', votes: 3 });
  });

  test('stores an item of an unknown type', async () => {
    const { type, content } = buildUnknownItem();

    await postOp(buildCreateOp(buildUnknownItem()));

    expect((await fetchItems())[1]).toMatchObject({ type, content });
  });

  test.each([
    ['U+0000', 'a\0b'],
    ['an unpaired surrogate', 'a\uD83D'],
    ['emoji and right-to-left text', '👩🏽‍💻 مرحبا 你好'],
    ['SQL and array syntax', `'); drop table items; -- {"a",\\"b"} $1 \\u0000`],
    ['a prototype key', '{"__proto__": {}}'],
  ])('stores text with %s unchanged', async (_description, text) => {
    await postOp(buildUpdateOp(note, { content: { text } }));
    await postOp({ ...buildUpdateOp(note, { x: 1 }), baseRevision: 2 });

    expect(await fetchItems()).toMatchObject([{ x: 1, content: { text } }]);
  });

  test('restores a tombstone under its id and author', async () => {
    await postOp(buildDeleteOp(note));

    await postOp(buildCreateOp(note, 2));

    expect(await fetchItems()).toMatchObject([
      { id: note.id, deleted: false, createdBy: note.createdBy },
    ]);
  });

  test('is refused with the name of a malformed field', async () => {
    expect(await postOp(buildUpdateOp(note, { x: 'left' }))).toMatchObject({
      status: 422,
      data: { code: 'invalid_request', message: expect.stringContaining('payload.x') },
    });
  });
});

describe('a conflict', () => {
  test('returns the stored item for a stale baseRevision', async () => {
    await postOp(buildUpdateOp(note, { x: 10 }));

    expect(await postOp(buildUpdateOp(note, { x: 20 }))).toMatchObject({
      status: 409,
      data: { code: 'conflict', item: { x: 10, revision: 2 } },
    });
  });

  test.each(['update', 'delete'])(
    'answers %s of a tombstone on its current revision',
    async kind => {
      await postOp(buildDeleteOp(note));

      const response = await postOp({ ...buildDeleteOp(note), kind, baseRevision: 2 });

      expect(response).toMatchObject({ status: 409, data: { item: { deleted: true } } });
    },
  );

  test('answers create of a live item on its current revision', async () => {
    expect(await postOp(buildCreateOp(note, 1))).toMatchObject({
      status: 409,
      data: { item: note },
    });
  });

  test.each([
    ['update', buildUpdateOp(buildNote({ revision: 0 }), { x: 1 })],
    ['delete', buildDeleteOp(buildNote())],
    ['create above revision 0', buildCreateOp(buildNote(), 1)],
  ])('has a null item for %s of a missing item', async (_description, op) => {
    expect(await postOp(op)).toMatchObject({ status: 409, data: { item: null } });
  });
});

describe('a repeated op id', () => {
  test('returns the first revision and changes nothing', async () => {
    const op = buildUpdateOp(note, { x: 10 });
    await postOp(op);
    await postOp({ ...buildUpdateOp(note, { x: 20 }), baseRevision: 2 });

    expect((await postOp(op)).data).toEqual({ revision: 2 });
    expect(await fetchItems()).toMatchObject([{ x: 20, revision: 3 }]);
  });

  test('is applied once when the requests are concurrent', async () => {
    const op = buildCreateOp();

    const responses = await Promise.all(range(10).map(() => postOp(op)));

    expect(responses.map(({ data }) => data.revision)).toEqual(Array(10).fill(2));
  });

  test('is a new op when another user sends it', async () => {
    const op = buildCreateOp();
    await postOp(op);

    const response = await postOp({ ...buildCreateOp(), id: op.id }, server.owner);

    expect(response.data).toEqual({ revision: 3 });
  });
});

describe('a batch', () => {
  test('checks each op against the revision of its predecessor for the item', async () => {
    const ops = [buildUpdateOp(note, { x: 1 }), buildCreateOp(), buildUpdateOp(note, { y: 2 })];

    expect((await postBatch(ops)).data).toEqual({ revisions: [2, 3, 4] });
  });

  test.each([
    ['conflict', 409, buildDeleteOp(buildNote())],
    ['invalid_request', 422, { kind: 'rename' }],
  ])('is applied up to the first op with %s', async (code, status, rejectedOp) => {
    const response = await postBatch([buildCreateOp(), rejectedOp, buildCreateOp()]);

    expect(response.data).toMatchObject({ revisions: [2], rejection: { status, code } });
    expect(await fetchItems()).toHaveLength(2);
  });

  test('reports a conflict that precedes a malformed op', async () => {
    const response = await postBatch([buildCreateOp(note), { kind: 'rename' }]);

    expect(response.data).toMatchObject({ revisions: [], rejection: { status: 409, item: note } });
  });

  test('returns the first revisions when it is repeated', async () => {
    const ops = [buildUpdateOp(note, { x: 1 }), buildDeleteOp(note)];
    await postBatch(ops);

    expect((await postBatch(ops)).data).toEqual({ revisions: [2, 3] });
  });

  test('ends without a rejection before a new op whose predecessor was a repeat', async () => {
    const repeatedOp = buildUpdateOp(note, { x: 1 });
    await postOp(repeatedOp);

    const response = await postBatch([repeatedOp, buildCreateOp(), buildUpdateOp(note, { x: 2 })]);

    expect(response.data).toEqual({ revisions: [2, 3] });
  });
});

describe('concurrent writers', () => {
  test('have one update accepted per base revision', async () => {
    const responses = await Promise.all(range(20).map(x => postOp(buildUpdateOp(note, { x }))));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  });

  test('have every batch applied when the batches exceed one commit', async () => {
    const batches = range(6).map(() => range(200).map(() => buildCreateOp()));

    const responses = await Promise.all(batches.map(postBatch));

    expect(new Set(responses.flatMap(({ data }) => data.revisions)).size).toBe(1_200);
  });

  test('get consecutive revisions, also when they bypass the commit queue', async () => {
    const commitNote = () =>
      server.commitEdits(projectId, TEST_ACCOUNTS.owner, [buildCreateEdit(buildNote())]);

    await Promise.all(range(10).flatMap(() => [postOp(buildCreateOp()), commitNote()]));

    expect((await fetchItems()).map(item => item.revision)).toEqual(range(1, 22));
  });
});
