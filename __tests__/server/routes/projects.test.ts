import { randomUUID } from 'node:crypto';
import { projectSchema } from '@inkhall/core/protocol/projects';
import { CLOSE_CODE_ACCESS_LOST } from '@inkhall/core/protocol/realtime';
import { commitBatches } from '@inkhall/server/ops/commitBatches';
import { MAX_PAGE_BYTES } from '@inkhall/server/ops/itemRoutes';
import { range } from 'es-toolkit';
import { fetchAllItems } from '../../../dev/server/apiClient';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { buildNote } from '../../support/factories';
import { buildCreateOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/testServer';

const { owner, editor, viewer } = TEST_ACCOUNTS;
const SEEDED_AT = '2020-01-01T00:00:00.000Z';

let server: TestServer;
let projectId: string;
let projectPath: string;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  projectId = (await server.seedProject({ updatedAt: SEEDED_AT })).project.id;
  projectPath = `/api/projects/${projectId}`;
});
afterAll(() => server.close());

async function findListedProject(client) {
  const { data: projects } = await client.get('/api/projects');
  return projects.find(project => project.id === projectId);
}

describe('projects', () => {
  test('creates a project with a trimmed name, owned by the caller', async () => {
    const id = randomUUID();

    const { data } = await server.editor.post(`/api/projects/${id.toUpperCase()}`, {
      name: ' Map ',
    });

    expect(projectSchema.parse(data)).toMatchObject({
      id,
      name: 'Map',
      ownerId: editor.id,
      role: 'owner',
    });
  });

  test('returns the first project for a repeated creation', async () => {
    const { data } = await server.owner.post(projectPath, { name: 'Second name' });

    expect(data).toMatchObject({ name: 'Test project', createdAt: SEEDED_AT });
  });

  test.each(['', ' \n', 'a\0b', 'a\uD83D', 7])('refuses the name %j', async name => {
    expect(await server.owner.patch(projectPath, { name })).toMatchObject({
      status: 422,
      data: { code: 'invalid_request', message: expect.stringContaining('name') },
    });
  });

  test("lists a project with the caller's role and the owner's name", async () => {
    expect(await findListedProject(server.viewer)).toMatchObject({
      role: 'viewer',
      ownerName: owner.displayName,
    });
  });

  test('lists the revision and time of the last op', async () => {
    await server.editor.post(`${projectPath}/ops`, buildCreateOp());

    const [{ updatedAt }] = await fetchAllItems(server.owner, projectId);
    expect(await findListedProject(server.owner)).toMatchObject({ revision: 1, updatedAt });
  });

  test('sends an accepted op to an open socket', async () => {
    const { room } = await server.joinRoom(projectId, viewer);
    const op = buildCreateOp();

    await server.editor.post(`${projectPath}/ops`, op);

    expect(await room.waitForMessage('items_changed')).toMatchObject({
      fromRevision: 0,
      toRevision: 1,
      items: [{ id: op.itemId }],
    });
  });

  test('reports the revision of an op that was never broadcast when it is repeated', async () => {
    const { room } = await server.joinRoom(projectId, viewer);
    const op = buildCreateOp();
    await commitBatches(server.store.items, projectId, [{ author: editor, ops: [op] }]);

    await server.editor.post(`${projectPath}/ops`, op);

    expect(await room.exchangePing()).toMatchObject({ revision: 1 });
  });

  test("sends a rename to an open socket, with the receiver's role", async () => {
    const { room } = await server.joinRoom(projectId, viewer);

    await server.owner.patch(projectPath, { name: 'Renamed' });

    const { project } = await room.waitForMessage('project_changed');
    expect(project).toMatchObject({ name: 'Renamed', role: 'viewer' });
  });

  test('hides a deleted project from every member', async () => {
    await server.owner.delete(projectPath);

    expect(await findListedProject(server.editor)).toBeUndefined();
    expect((await server.owner.get(`${projectPath}/items`)).status).toBe(404);
  });

  test('does not restore a deleted project for a repeated creation', async () => {
    await server.owner.delete(projectPath);

    expect((await server.owner.post(projectPath, { name: 'Again' })).status).toBe(404);
  });

  test('closes the sockets of a deleted project', async () => {
    const { room } = await server.joinRoom(projectId, editor);

    await server.owner.delete(projectPath);

    expect(await room.closeCode).toBe(CLOSE_CODE_ACCESS_LOST);
  });
});

describe('members', () => {
  const putMember = (email, role) => server.owner.put(`${projectPath}/members`, { email, role });

  test('adds a member by an email in any letter case', async () => {
    const { id: userId, email, displayName, cursorColor } = TEST_ACCOUNTS.new;

    const { data: members } = await putMember(` ${email.toUpperCase()} `, 'viewer');

    expect(members).toContainEqual({
      projectId,
      userId,
      role: 'viewer',
      email,
      displayName,
      cursorColor,
    });
  });

  test('answers 404 for an email without an active account', async () => {
    const disabledUser = await server.createAccount({ isDisabled: true });

    expect((await putMember('nobody@example.com', 'editor')).status).toBe(404);
    expect((await putMember(disabledUser.email, 'editor')).status).toBe(404);
  });

  test.each([
    ['add a second owner', () => putMember(editor.email, 'owner')],
    ['demote the owner', () => putMember(owner.email, 'viewer')],
    ['remove the owner', () => server.owner.delete(`${projectPath}/members/${owner.id}`)],
  ])('refuses to %s', async (_description, sendRequest) => {
    expect((await sendRequest()).status).toBe(422);
  });

  test('refuses the next op of a demoted editor', async () => {
    await putMember(editor.email, 'viewer');

    expect((await server.editor.post(`${projectPath}/ops`, buildCreateOp())).status).toBe(403);
  });

  test('sends a role change to an open socket at once', async () => {
    const { room } = await server.joinRoom(projectId, editor);

    await putMember(editor.email, 'viewer');

    await room.exchangePing();
    expect(room.listMessages('project_changed')[0].project.role).toBe('viewer');
  });

  test('lets a viewer leave', async () => {
    await server.viewer.delete(`${projectPath}/members/${viewer.id}`);

    expect(await findListedProject(server.viewer)).toBeUndefined();
  });

  test('closes the socket of a removed member', async () => {
    const { room } = await server.joinRoom(projectId, editor);

    await server.owner.delete(`${projectPath}/members/${editor.id}`);

    expect(await room.closeCode).toBe(CLOSE_CODE_ACCESS_LOST);
  });
});

describe('item pages', () => {
  async function fetchPage(items, config) {
    const { project } = await server.seedProject({ items });
    return server.viewer.get(`/api/projects/${project.id}/items`, config);
  }

  test.each([
    [{ since: 1, limit: 2 }, [2, 3]],
    [{ since: 4 }, []],
    [{ limit: 1_000_000 }, [1, 2, 3, 4]],
  ])('answers the query %j with revisions %j', async (params, expectedRevisions) => {
    const { data } = await fetchPage(
      range(4).map(() => buildNote()),
      { params },
    );

    expect(data.map(item => item.revision)).toEqual(expectedRevisions);
  });

  test('ends a page at MAX_PAGE_BYTES', async () => {
    const content = { text: 'a'.repeat(MAX_PAGE_BYTES / 8) };

    const { data } = await fetchPage(range(10).map(() => buildNote({ content })));

    expect(data).toHaveLength(8);
  });

  test.each(['gzip', 'br'])('compresses a page with %s', async encoding => {
    const config = { headers: { 'Accept-Encoding': encoding }, decompress: false };

    const { headers } = await fetchPage(
      range(20).map(() => buildNote()),
      config,
    );

    expect(headers['content-encoding']).toBe(encoding);
  });

  test.each([{ since: -1 }, { since: 'latest' }, { since: 1e30 }, { limit: 0 }])(
    'refuses the query %j',
    async params => {
      expect((await fetchPage([], { params })).status).toBe(422);
    },
  );
});
