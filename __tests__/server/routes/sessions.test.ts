import { CLOSE_CODE_SESSION_ENDED } from '@inkhall/core/protocol/realtime';
import {
  MAX_FAILURES_PER_EMAIL,
  MAX_FAILURES_PER_EMAIL_AND_ADDRESS,
} from '@inkhall/server/auth/LoginLimiter';
import { hashPassword } from '@inkhall/server/auth/passwords';
import { revalidateSockets } from '@inkhall/server/auth/revalidateSockets';
import { hashSync } from '@node-rs/argon2';
import { countBy, range } from 'es-toolkit';
import { DEFAULT_LIFETIMES } from '../../../dev/server/seed';
import { executeSql } from '../../../dev/server/temporaryDatabase';
import { TEST_PASSWORD } from '../../../dev/server/testAccounts';
import { advanceDate } from '../support/clock';
import { startTestServer, type TestServer } from '../support/testServer';

const LOW_COST_PASSWORD_HASH = hashSync(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

let server: TestServer;
let user;

beforeAll(async () => {
  server = await startTestServer({ trustedProxies: ['127.0.0.1'] });
});
beforeEach(async () => {
  user = await server.createAccount({ passwordHash: LOW_COST_PASSWORD_HASH });
});
afterEach(() => jest.useRealTimers());
afterAll(() => server.close());

function postLogin(email: string, password: string, address = '192.0.2.1') {
  return server.anonymous.post(
    '/auth/login',
    { email, password },
    { headers: { 'X-Forwarded-For': address } },
  );
}

const postRefresh = ({ client, refreshToken }) => client.post('/auth/refresh', { refreshToken });
const countStatuses = responses => countBy(responses, response => response.status);

async function isTokenAccepted({ accessToken }) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return (await server.anonymous.get('/api/projects', { headers })).status === 200;
}

describe('login', () => {
  test('issues a token for an email in any letter case', async () => {
    const { data } = await postLogin(` ${user.email.toUpperCase()} `, TEST_PASSWORD);

    expect(await isTokenAccepted(data)).toBe(true);
  });

  test('returns only the public fields of the user', async () => {
    const { id, email, displayName, cursorColor } = user;

    const { data } = await postLogin(email, TEST_PASSWORD);

    expect(data.user).toEqual({ id, email, displayName, cursorColor });
  });

  test('accepts a password in another Unicode normal form', async () => {
    const password = 'crème brûlée';
    await server.store.users.update(user.id, {
      passwordHash: await hashPassword(password.normalize('NFC')),
    });

    expect((await postLogin(user.email, password.normalize('NFD'))).status).toBe(200);
  });

  test.each([
    ['an unknown email', async () => ({ email: 'nobody@example.com' })],
    ['a disabled account', () => server.createAccount({ isDisabled: true })],
    ['an account without a password', () => server.createAccount({ passwordHash: null })],
  ])('answers %s like a wrong password', async (_description, getAccount) => {
    const { data: expectedBody } = await postLogin(user.email, 'wrong');

    const response = await postLogin((await getAccount()).email, TEST_PASSWORD);

    expect(response).toMatchObject({
      status: 401,
      data: { ...expectedBody, code: 'invalid_credentials' },
    });
  });

  test('refuses an email that PostgreSQL cannot store', async () => {
    expect((await postLogin('a\0@example.com', TEST_PASSWORD)).status).toBe(422);
  });

  test('hashes a password with Argon2id', async () => {
    expect(await hashPassword(TEST_PASSWORD)).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });

  test('stores no token in clear text', async () => {
    const { data } = await postLogin(user.email, TEST_PASSWORD);

    const { rows } = await executeSql(
      server.databaseUrl,
      `select * from users, sessions, access_tokens
       where users.id = '${user.id}' and user_id = users.id and session_id = sessions.id`,
    );

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(data.accessToken);
    expect(JSON.stringify(rows)).not.toContain(data.refreshToken);
  });
});

describe('login rate limits', () => {
  const failLogins = (count, getAddress) =>
    Promise.all(range(count).map(index => postLogin(user.email, 'wrong', getAddress?.(index))));

  test('count concurrent attempts', async () => {
    const responses = await failLogins(MAX_FAILURES_PER_EMAIL_AND_ADDRESS + 5);

    expect(countStatuses(responses)).toEqual({ 401: MAX_FAILURES_PER_EMAIL_AND_ADDRESS, 429: 5 });
  });

  test('admit concurrent correct logins to a shared account', async () => {
    const { email } = await server.createAccount();
    const loginCount = 3 * MAX_FAILURES_PER_EMAIL_AND_ADDRESS;
    // Open connections let the logins arrive together.
    await Promise.all(range(loginCount).map(() => server.anonymous.get('/ready')));

    const responses = await Promise.all(
      range(loginCount).map(() => postLogin(email, TEST_PASSWORD)),
    );

    expect(countStatuses(responses)).toEqual({ 200: loginCount });
  });

  test('refuse even the correct password until Retry-After has passed', async () => {
    await failLogins(MAX_FAILURES_PER_EMAIL_AND_ADDRESS);

    const refusal = await postLogin(user.email, TEST_PASSWORD);
    advanceDate(Number(refusal.headers['retry-after']) * 1000);

    expect(refusal).toMatchObject({ status: 429, data: { code: 'rate_limited' } });
    expect((await postLogin(user.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('do not let one address lock an account out of other addresses', async () => {
    await failLogins(MAX_FAILURES_PER_EMAIL + 1);

    expect((await postLogin(user.email, TEST_PASSWORD, '192.0.2.2')).status).toBe(200);
  });

  test('stop failures for one email from many addresses', async () => {
    const responses = await failLogins(MAX_FAILURES_PER_EMAIL + 1, index => `198.51.100.${index}`);

    expect(countStatuses(responses)).toEqual({ 401: MAX_FAILURES_PER_EMAIL, 429: 1 });
  });

  test('ignore an address that the client puts before the one from the proxy', async () => {
    await failLogins(MAX_FAILURES_PER_EMAIL_AND_ADDRESS);

    expect((await postLogin(user.email, TEST_PASSWORD, '203.0.113.9, 192.0.2.1')).status).toBe(429);
  });

  test('admit 200 people behind one address who each mistype once', async () => {
    const responses = [];
    while (responses.length < 200) {
      const { email } = await server.createAccount({ passwordHash: LOW_COST_PASSWORD_HASH });
      await postLogin(email, 'wrong');
      responses.push(await postLogin(email, TEST_PASSWORD));
    }

    expect(countStatuses(responses)).toEqual({ 200: 200 });
  });
});

describe('session', () => {
  let session;
  beforeEach(async () => {
    const { project } = await server.seedProject({ owner: user });
    session = await server.joinRoom(project.id, user);
  });

  test('refuses an expired access token', async () => {
    advanceDate(DEFAULT_LIFETIMES.accessTokenLifetimeMs);

    expect(await isTokenAccepted(session)).toBe(false);
  });

  test('refreshes with an expired access token', async () => {
    advanceDate(DEFAULT_LIFETIMES.accessTokenLifetimeMs);

    expect(await isTokenAccepted((await postRefresh(session)).data)).toBe(true);
  });

  test('survives a lost refresh response', async () => {
    await postRefresh(session);

    expect(await isTokenAccepted(session)).toBe(true);
    expect((await postRefresh(session)).status).toBe(200);
  });

  test('does not accept one kind of token as the other', async () => {
    expect(await isTokenAccepted({ accessToken: session.refreshToken })).toBe(false);
    expect((await postRefresh({ ...session, refreshToken: session.accessToken })).status).toBe(401);
  });

  test('ends at its lifetime although it was refreshed', async () => {
    advanceDate(DEFAULT_LIFETIMES.sessionLifetimeMs - 60_000);
    const lastRefresh = await postRefresh(session);
    advanceDate(60_000);

    expect(lastRefresh.status).toBe(200);
    expect(await isTokenAccepted(lastRefresh.data)).toBe(false);
    expect((await postRefresh(session)).status).toBe(401);
  });

  test('loses its socket when it expires', async () => {
    advanceDate(DEFAULT_LIFETIMES.sessionLifetimeMs);

    await revalidateSockets(server.context);

    expect(await session.room.closeCode).toBe(CLOSE_CODE_SESSION_ENDED);
  });

  test('is revoked, with its socket, by a logout with an expired access token', async () => {
    advanceDate(DEFAULT_LIFETIMES.accessTokenLifetimeMs);

    await session.client.post('/auth/logout');

    expect((await postRefresh(session)).status).toBe(401);
    expect(await session.room.closeCode).toBe(CLOSE_CODE_SESSION_ENDED);
  });

  test("survives the logout of the user's other session", async () => {
    const otherSession = await server.signIn(user);

    await otherSession.client.post('/auth/logout');

    expect([await isTokenAccepted(session), await isTokenAccepted(otherSession)]).toEqual([
      true,
      false,
    ]);
  });
});
