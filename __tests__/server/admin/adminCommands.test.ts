import { randomUUID } from 'node:crypto';
import { CLOSE_CODE_ACCESS_LOST, CLOSE_CODE_SESSION_ENDED } from '@inkhall/core/protocol/realtime';
import { revalidateSockets } from '@inkhall/server/auth/revalidateSockets';
import { fetchAllItems } from '../../../dev/server/apiClient';
import { runAdminCommand } from '../../../dev/server/runAdminCommand';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../../dev/server/testAccounts';
import { buildNote } from '../../support/factories';
import { buildForm } from '../support/forms';
import { startTestServer, type TestServer } from '../support/testServer';

const { owner, editor } = TEST_ACCOUNTS;

let server: TestServer;
let projectId: string;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  projectId = (await server.seedProject({ items: [buildNote()] })).project.id;
});
afterAll(() => server.close());

const runAdmin = (commandLine, input) =>
  runAdminCommand({ DATABASE_URL: server.databaseUrl }, commandLine, input);
const getPrintedPassword = output => output.match(/^Password: (.+)$/m)[1];

async function getLoginStatus(email: string, password: string) {
  return (await server.anonymous.post('/auth/login', { email, password })).status;
}

describe('user create', () => {
  test('prints a generated password that signs in', async () => {
    const output = await runAdmin('user create Ada@Example.com Ada');

    expect(await getLoginStatus('ada@example.com', getPrintedPassword(output))).toBe(200);
  });

  test('reads a password from standard input without printing it', async () => {
    const output = await runAdmin(
      'user create bo@example.com Bo --password-stdin',
      `${TEST_PASSWORD}\n`,
    );

    expect(output).toBe('Created bo@example.com');
    expect(await getLoginStatus('bo@example.com', TEST_PASSWORD)).toBe(200);
  });

  test('sets no password with --sso-only', async () => {
    await runAdmin('user create cy@example.com Cy --sso-only');

    expect(await runAdmin('user list')).toMatch(/^cy@example\.com +active +none +none +Cy$/m);
  });

  test.each([
    ['a duplicate email', 'user create OWNER@example.com Maya', 'already exists'],
    ['a malformed email', 'user create maya Maya', 'email: '],
    ['a short password', 'user create di@example.com Di --password-stdin', 'password: '],
  ])('refuses %s', async (_description, commandLine, expectedMessage) => {
    await expect(runAdmin(commandLine, 'short')).rejects.toThrow(expectedMessage);
  });
});

describe('a signed-in user', () => {
  let user;
  let session;
  beforeEach(async () => {
    user = await server.createAccount({ ssoIssuer: 'issuer', ssoSubject: randomUUID() });
    await server.store.members.upsert({ projectId, userId: user.id, role: 'editor' });
    session = await server.joinRoom(projectId, user);
  });

  async function getRefreshStatus() {
    return (await session.client.post('/auth/refresh', { refreshToken: session.refreshToken }))
      .status;
  }

  test('loses their session and socket on disable', async () => {
    await runAdmin(`user disable ${user.email}`);

    expect((await session.client.get('/api/projects')).status).toBe(401);
    expect(await session.room.closeCode).toBe(CLOSE_CODE_SESSION_ENDED);
  });

  test('must sign in again after disable and enable', async () => {
    await runAdmin(`user disable ${user.email}`);
    await runAdmin(`user enable ${user.email}`);

    expect(await getRefreshStatus()).toBe(401);
    expect(await getLoginStatus(user.email, TEST_PASSWORD)).toBe(200);
  });

  test('has only the new password after reset-password', async () => {
    const output = await runAdmin(`user reset-password ${user.email}`);

    expect(await getLoginStatus(user.email, TEST_PASSWORD)).toBe(401);
    expect(await getLoginStatus(user.email, getPrintedPassword(output))).toBe(200);
  });

  test.each(['reset-password', 'unlink-sso'])('loses their session on %s', async command => {
    await runAdmin(`user ${command} ${user.email}`);

    expect(await getRefreshStatus()).toBe(401);
  });

  test('has the identity of link-sso', async () => {
    await runAdmin(`user link-sso ${user.email} issuer subject`);

    expect((await server.store.users.findBySsoIdentity('issuer', 'subject')).id).toBe(user.id);
  });

  test('does not lose their identity to link-sso for another user', async () => {
    await expect(
      runAdmin(`user link-sso ${owner.email} issuer ${user.ssoSubject}`),
    ).rejects.toThrow('already linked');
  });

  test('has no identity after unlink-sso', async () => {
    await runAdmin(`user unlink-sso ${user.email}`);

    expect(await server.store.users.findBySsoIdentity('issuer', user.ssoSubject)).toBeUndefined();
  });

  test('receives the role of member set on their socket', async () => {
    await runAdmin(`member set ${projectId} ${user.email} viewer`);
    await revalidateSockets(server.context);

    expect((await session.room.waitForMessage('project_changed')).project.role).toBe('viewer');
  });

  test('loses their socket on member remove', async () => {
    await runAdmin(`member remove ${projectId} ${user.email}`);
    await revalidateSockets(server.context);

    expect(await session.room.closeCode).toBe(CLOSE_CODE_ACCESS_LOST);
  });

  test('reconnects into another epoch after start-epoch', async () => {
    const { dataEpoch: earlierEpoch } = await session.room.exchangePing();

    await runAdmin('start-epoch');
    await revalidateSockets(server.context);

    await session.room.closeCode;
    const { room } = await server.joinRoom(projectId, user);
    expect((await room.exchangePing()).dataEpoch).not.toBe(earlierEpoch);
  });
});

describe('projects', () => {
  test('list --deleted shows only deleted projects', async () => {
    const { project: activeProject } = await server.seedProject();
    await server.owner.delete(`/api/projects/${projectId}`);

    const output = await runAdmin('project list --deleted');

    expect(output).toContain(`${projectId}  deleted`);
    expect(output).not.toContain(activeProject.id);
  });

  test('list identifies the owner by email', async () => {
    expect(await runAdmin('project list')).toContain(`${owner.email}  Test project`);
  });

  test('list escapes control characters in a name', async () => {
    await server.seedProject({ name: 'a\u001B[2J\nb' });

    expect(await runAdmin('project list')).toContain('a\\u001b[2J\\u000ab');
  });

  test('restore gives the members their items back', async () => {
    await server.owner.delete(`/api/projects/${projectId}`);

    await runAdmin(`project restore ${projectId}`);

    expect(await fetchAllItems(server.viewer, projectId)).toHaveLength(1);
  });

  test('transfer makes the previous owner an editor', async () => {
    await runAdmin(`project transfer ${projectId} ${editor.email}`);

    expect((await runAdmin(`member list ${projectId}`)).split('\n')).toEqual([
      'EMAIL               ROLE    NAME',
      'editor@example.com  owner   Priya Nair',
      'owner@example.com   editor  Maya Chen',
      'viewer@example.com  viewer  Amara Okafor',
    ]);
  });

  test.each([
    [`member remove :id ${TEST_ACCOUNTS.new.email}`, 'is not a member'],
    ['project restore :id', 'is not deleted'],
  ])('reports that "%s" changes nothing', async (commandLine, expectedMessage) => {
    expect(await runAdmin(commandLine.replace(':id', projectId))).toContain(expectedMessage);
  });

  test.each([
    [`member set :id ${owner.email} viewer`, 'owns the project'],
    [`member remove :id ${owner.email}`, 'owns the project'],
    [`member set :id ${editor.email} owner`, 'role: '],
    ['project transfer :id nobody@example.com', 'No user has the email'],
    [`project restore ${owner.id}`, 'No project has the id'],
    ['project restore 7', 'project-id: '],
  ])('refuses "%s"', async (commandLine, expectedMessage) => {
    await expect(runAdmin(commandLine.replace(':id', projectId))).rejects.toThrow(expectedMessage);
  });
});

describe('feedback', () => {
  let feedback;
  beforeAll(async () => {
    const log = new File(['started\n\u001B[2J'], 'log.txt');
    const form = buildForm({ text: 'First\nsecond\u0007', appVersion: '1.0.0', log });
    feedback = (await server.editor.post('/api/feedback', form)).data;
  });

  test('list prints the sender and the escaped text', async () => {
    expect((await runAdmin('feedback list')).split('\n')).toEqual([
      `${feedback.id}  ${feedback.createdAt}  ${editor.email}  1.0.0  log attached`,
      '    First',
      '    second\\u0007',
    ]);
  });

  test('log prints the escaped log', async () => {
    expect(await runAdmin(`feedback log ${feedback.id}`)).toBe('started\n\\u001b[2J');
  });
});
