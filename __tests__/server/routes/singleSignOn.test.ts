import { createHash } from 'node:crypto';
import { SSO_REDIRECT_URL } from '@inkhall/core/protocol/accounts';
import { CAPABILITIES_PATH } from '@inkhall/core/protocol/capabilities';
import { resolveSsoUser } from '@inkhall/server/sso/resolveSsoUser';
import { SSO_CODE_LIFETIME_MS } from '@inkhall/server/sso/SsoFlows';
import {
  COLLEAGUE_ACCOUNTS,
  PROVIDER_ONLY_LOGINS,
  TEST_ACCOUNTS,
  TEST_PASSWORD,
} from '../../../dev/server/testAccounts';
import { advanceDate } from '../support/clock';
import { startTestServer, type TestServer } from '../support/testServer';

const STATE = 'app state & more';
const CODE_VERIFIER = 'v'.repeat(43);
const CODE_CHALLENGE = createHash('sha256').update(CODE_VERIFIER).digest('base64url');

let server: TestServer;
let startUrl: string;

beforeAll(async () => {
  server = await startTestServer({
    hasSingleSignOn: true,
    basePath: '/tools/board',
    log: { level: 'silent' },
  });
  const { ssoUrl } = (await server.anonymous.get(CAPABILITIES_PATH)).data;
  startUrl = `${ssoUrl}?${new URLSearchParams({ state: STATE, codeChallenge: CODE_CHALLENGE })}`;
});
afterEach(() => jest.useRealTimers());
afterAll(() => server.close());

/** Follows redirects with cookies, as the web view does. Returns the URLs visited. */
async function followRedirects(url: string, cookies: Set<string>, form?: URLSearchParams) {
  if (url.startsWith(SSO_REDIRECT_URL)) {
    return [url];
  }
  const { headers } = await server.anonymous.request({
    url,
    method: form ? 'POST' : 'GET',
    headers: { Cookie: [...cookies].join('; ') },
    data: form,
  });
  headers['set-cookie']?.forEach(line => cookies.add(line.split(';')[0]));
  return headers.location ? [url, ...(await followRedirects(headers.location, cookies))] : [url];
}

const getQuery = (url: string) => Object.fromEntries(new URL(url).searchParams);

async function submitProviderForm(fields = {}) {
  const cookies = new Set();
  const form = new URLSearchParams({
    email: TEST_ACCOUNTS.editor.email,
    password: TEST_PASSWORD,
    ...fields,
  });
  const formUrl = (await followRedirects(startUrl, cookies)).at(-1);
  const [callbackUrl, appUrl] = (await followRedirects(formUrl, cookies, form)).slice(-2);
  return { callbackUrl, appQuery: getQuery(appUrl) };
}

function redeemCode({ code }, codeVerifier = CODE_VERIFIER) {
  return server.anonymous.post('/auth/sso/token', { code, codeVerifier });
}

describe('flow', () => {
  test("ends with a code and the app's state", async () => {
    const { appQuery } = await submitProviderForm();

    expect(appQuery).toEqual({ code: expect.any(String), state: STATE });
  });

  test('reports access_denied when the user declines', async () => {
    const { appQuery } = await submitProviderForm({ choice: 'decline' });

    expect(appQuery).toEqual({ error: 'access_denied', state: STATE });
  });

  test('reports sso_failed when the token endpoint fails', async () => {
    server.faults.addRule({ kind: 'fail', status: 500, path: '/identity/token', count: 1 });

    expect((await submitProviderForm()).appQuery).toEqual({ error: 'sso_failed', state: STATE });
  });

  test('creates no account by default', async () => {
    const { appQuery } = await submitProviderForm({ email: PROVIDER_ONLY_LOGINS.guest.email });

    expect(appQuery.error).toBe('account_unavailable');
  });

  test('does not link an account by an unverified email', async () => {
    const { email } = await server.createAccount({ email: PROVIDER_ONLY_LOGINS.unverified.email });

    expect((await submitProviderForm({ email })).appQuery.error).toBe('account_unavailable');
  });

  test('refuses a disabled account', async () => {
    const { id, email } = COLLEAGUE_ACCOUNTS.leo;
    await server.store.users.update(id, { isDisabled: true });

    expect((await submitProviderForm({ email })).appQuery.error).toBe('account_unavailable');
  });

  test("refuses a replay of the provider's redirect", async () => {
    const { callbackUrl } = await submitProviderForm();

    const { headers } = await server.anonymous.get(callbackUrl);

    expect(getQuery(headers.location)).toEqual({ error: 'sso_failed' });
  });

  test('does not start without a code challenge', async () => {
    expect((await server.anonymous.get('/auth/sso?state=a')).status).toBe(422);
  });
});

describe('code', () => {
  let appQuery;
  beforeEach(async () => {
    ({ appQuery } = await submitProviderForm());
  });

  test('starts a session for the linked account', async () => {
    expect((await redeemCode(appQuery)).data).toMatchObject({
      accessToken: expect.any(String),
      user: TEST_ACCOUNTS.editor,
    });
  });

  test('works once', async () => {
    await redeemCode(appQuery);

    expect((await redeemCode(appQuery)).status).toBe(401);
  });

  test('requires the verifier of its challenge', async () => {
    expect((await redeemCode(appQuery, CODE_CHALLENGE)).status).toBe(401);
  });

  test('expires after SSO_CODE_LIFETIME_MS', async () => {
    advanceDate(SSO_CODE_LIFETIME_MS);

    expect((await redeemCode(appQuery)).status).toBe(401);
  });
});

describe('account linking', () => {
  const issuer = 'https://login.example.com';
  const resolveUser = identity => resolveSsoUser(server.store.users, { issuer, ...identity }, true);

  test('follows the subject after its email changes', async () => {
    const user = await server.createAccount();
    await resolveUser({ subject: 'renamed', verifiedEmail: user.email });

    const linkedUser = await resolveUser({
      subject: 'renamed',
      verifiedEmail: TEST_ACCOUNTS.owner.email,
    });

    expect(linkedUser.id).toBe(user.id);
  });

  test("refuses another subject with a linked account's email", async () => {
    const { email } = await server.createAccount({ ssoIssuer: issuer, ssoSubject: 'previous' });

    expect(await resolveUser({ subject: 'successor', verifiedEmail: email })).toBeUndefined();
  });

  test('links an account again after the organisation changes provider', async () => {
    const { id, email } = await server.createAccount({
      ssoIssuer: 'https://old.example.com',
      ssoSubject: 'old',
    });

    expect(await resolveUser({ subject: 'migrated', verifiedEmail: email })).toMatchObject({
      id,
      ssoIssuer: issuer,
    });
  });

  test('creates an account without a password when that is allowed', async () => {
    await resolveUser({ subject: 'new', verifiedEmail: 'noor@example.com', displayName: 'Noor' });

    expect(await server.store.users.findByEmail('noor@example.com')).toMatchObject({
      displayName: 'Noor',
      passwordHash: null,
    });
  });

  test('creates no account without a verified email', async () => {
    expect(await resolveUser({ subject: 'unverified' })).toBeUndefined();
  });
});
