import { once } from 'node:events';
import {
  CAPABILITIES_PATH,
  DATA_EPOCH_HEADER,
  SERVER_FEATURES,
} from '@inkhall/core/protocol/capabilities';
import { MAX_FEEDBACK_PER_HOUR } from '@inkhall/server/feedback/feedbackRoutes';
import { removeBasePath } from '@inkhall/server/http/paths';
import { range } from 'es-toolkit';
import { WebSocket } from 'ws';
import { executeSql } from '../../../dev/server/temporaryDatabase';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../../dev/server/testAccounts';
import { buildNote } from '../../support/factories';
import { waitUntil } from '../../support/waitUntil';
import { buildForm } from '../support/forms';
import { buildCreateOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let logLines: string[] = [];

beforeAll(async () => {
  const log = { level: 'debug', stream: { write: line => logLines.push(line) } };
  server = await startTestServer({ basePath: '/tools/board', log });
});
beforeEach(() => {
  logLines = [];
});
afterAll(() => server.close());

describe('capability record', () => {
  test('keeps the sub-path in every URL', async () => {
    const { data } = await server.anonymous.get(CAPABILITIES_PATH);

    expect(data).toEqual({
      apiVersion: '1.0',
      authUrl: `${server.baseUrl}/auth`,
      dataUrl: `${server.baseUrl}/api`,
      realtimeUrl: expect.stringMatching(/^wss:\/\/localhost:\d+\/tools\/board\/realtime$/),
      pinnedKeys: server.context.settings.pinnedKeys,
      deployment: 'on-premises',
      features: SERVER_FEATURES,
      dataEpoch: expect.any(String),
    });
  });

  test.each([
    ['/tools/board/ready', '/tools/board', '/ready'],
    ['/ready', '/tools/board', '/ready'],
    ['/tools/boardroom/ready', '/tools/board', '/tools/boardroom/ready'],
    ['/ready', '/', '/ready'],
  ])('routes %s under the base path %s as %s', (requestUrl, basePath, expectedUrl) => {
    expect(removeBasePath(requestUrl, basePath)).toBe(expectedUrl);
  });
});

describe('data epoch', () => {
  const fetchEpoch = async () => (await server.anonymous.get(CAPABILITIES_PATH)).data.dataEpoch;
  const listProjects = epoch =>
    server.owner.get('/api/projects', { headers: { [DATA_EPOCH_HEADER]: epoch } });

  test('accepts the epoch of the capability record', async () => {
    expect((await listProjects(await fetchEpoch())).status).toBe(200);
  });

  test('refuses an earlier epoch', async () => {
    const earlierEpoch = await fetchEpoch();

    await server.faults.startDataEpoch();

    expect(await listProjects(earlierEpoch)).toMatchObject({
      status: 412,
      data: { code: 'epoch_changed' },
    });
  });
});

describe('responses', () => {
  const buildLogin = (body, contentType = 'application/json') => ({
    method: 'POST',
    url: '/auth/login',
    data: Buffer.from(body),
    headers: { 'Content-Type': contentType },
  });

  test.each([
    ['an unknown route', 404, 'not_found', { url: '/api/unknown' }],
    ['a malformed URL', 422, 'invalid_request', { url: '/api/projects/%E0%A4/items' }],
    ['an id that is not a UUID', 422, 'invalid_request', { url: '/api/projects/7/items' }],
    ['malformed JSON', 422, 'invalid_request', buildLogin('{')],
    ['a prototype key', 422, 'invalid_request', buildLogin('{"__proto__": {}}')],
    ['an unknown content type', 415, 'unsupported_type', buildLogin('<a/>', 'application/xml')],
    ['feedback as JSON', 415, 'unsupported_type', { ...buildLogin('{}'), url: '/api/feedback' }],
  ])('answer %s with %d %s', async (_description, status, code, request) => {
    const response = await server.owner.request(request);

    expect([response.status, response.data]).toEqual([
      status,
      { code, message: expect.any(String) },
    ]);
  });

  test('are never cached', async () => {
    expect((await server.owner.get('/api/projects')).headers['cache-control']).toBe('no-store');
  });
});

describe('feedback', () => {
  const postFeedback = (parts, client = server.viewer) =>
    client.post(
      '/api/feedback',
      buildForm({ text: ' Two\nlines ', appVersion: '1.0.0', ...parts }),
    );

  test('is stored as typed, with its sender', async () => {
    const { data } = await postFeedback({});

    expect(data).toMatchObject({
      userId: TEST_ACCOUNTS.viewer.id,
      text: ' Two\nlines ',
      logAttached: false,
    });
    expect(await server.store.feedback.listRecent(1)).toMatchObject([data]);
  });

  test('stores its log, replacing bytes that are not text', async () => {
    const { data } = await postFeedback({
      log: new File(['started', new Uint8Array([0, 255])], 'log.txt'),
    });

    expect(await server.store.feedback.findLog(data.id)).toBe('started\uFFFD\uFFFD');
  });

  test('ignores a field that it does not know', async () => {
    const { status } = await postFeedback({ logAttached: 'true', log: new File(['a'], 'log.txt') });

    expect(status).toBe(201);
  });

  test.each([{ text: ' ' }, { text: 'a\0b' }, { appVersion: '' }])('refuses %j', async parts => {
    expect((await postFeedback(parts)).status).toBe(422);
  });

  test('is rate-limited per user', async () => {
    await Promise.all(range(MAX_FEEDBACK_PER_HOUR).map(() => postFeedback({}, server.editor)));

    expect((await postFeedback({}, server.editor)).data.code).toBe('rate_limited');
    expect((await postFeedback({}, server.owner)).status).toBe(201);
  });
});

describe('log', () => {
  test('has a JSON line for a request, without its query string', async () => {
    await server.owner.get('/api/projects?search=secret');
    await waitUntil(() => logLines.some(line => line.includes('Request completed')));

    expect(JSON.parse(logLines.at(-1))).toMatchObject({
      req: { method: 'GET', path: '/api/projects' },
      res: { statusCode: 200 },
    });
  });

  test('holds no token or password', async () => {
    const { project } = await server.seedProject();
    const { client, accessToken, refreshToken } = await server.joinRoom(
      project.id,
      TEST_ACCOUNTS.owner,
    );
    await client.post('/auth/login', { email: TEST_ACCOUNTS.owner.email, password: TEST_PASSWORD });
    await client.post('/auth/refresh', { refreshToken });
    await client.get(`/unknown?token=${accessToken}`);

    expect(logLines.join()).toContain('/realtime');
    for (const secret of [accessToken, refreshToken, TEST_PASSWORD]) {
      expect(logLines.join()).not.toContain(secret);
    }
  });

  test('holds no token of a socket that is opened on an HTTP route', async () => {
    const socket = new WebSocket(`${server.baseUrl}${CAPABILITIES_PATH}?token=secret`, {
      ca: server.caCertificatePem,
    });
    await once(socket, 'close');

    expect(logLines.join()).not.toContain('secret');
  });
});

describe('an op whose commit fails', () => {
  let room;
  let response;
  beforeAll(() =>
    executeSql(server.databaseUrl, "alter table items add check (json not like '%Confidential%')"),
  );
  beforeEach(async () => {
    const { project } = await server.seedProject();
    ({ room } = await server.joinRoom(project.id, TEST_ACCOUNTS.viewer));
    const op = buildCreateOp(buildNote({ type: 'Confidential' }));
    response = await server.owner.post(`/api/projects/${project.id}/ops`, op);
  });

  test('is not acknowledged', () => {
    expect(response).toMatchObject({
      status: 500,
      data: { code: 'internal_error', message: 'Internal server error' },
    });
  });

  test('is not broadcast', async () => {
    expect(await room.exchangePing()).toMatchObject({ revision: 0 });
    expect(room.listMessages('items_changed')).toEqual([]);
  });

  test('is logged without the row that PostgreSQL quotes', () => {
    expect(logLines.join()).toContain('violates check constraint');
    expect(logLines.join()).not.toContain('Confidential');
  });
});
