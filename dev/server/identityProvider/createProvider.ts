import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { SSO_CALLBACK_PATH } from '@inkhall/server/http/paths';
import type { Account, Adapter, AdapterPayload, Provider } from 'oidc-provider';
import { COLLEAGUE_ACCOUNTS, PROVIDER_ONLY_LOGINS, TEST_ACCOUNTS } from '../testAccounts';

export const IDENTITY_PATH = '/identity';
export const OIDC_CLIENT = { clientId: 'inkhall', clientSecret: 'inkhall-dev-client-secret' };
export const PROVIDER_LOGINS = Object.values({
  ...TEST_ACCOUNTS,
  ...COLLEAGUE_ACCOUNTS,
  ...PROVIDER_ONLY_LOGINS,
});

const LIFETIME_SECONDS = 600;
const EXPIRING_MODELS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

/** Replaces the library's own in-memory adapter, which prints a warning. */
function createAdapter(): Adapter {
  const payloadsById = new Map<string, AdapterPayload>();
  const findPayload = async (
    key: 'uid' | 'userCode',
    value: string,
  ): Promise<AdapterPayload | undefined> =>
    [...payloadsById.values()].find(payload => payload[key] === value);

  return {
    find: async id => payloadsById.get(id),
    findByUid: uid => findPayload('uid', uid),
    findByUserCode: userCode => findPayload('userCode', userCode),
    async upsert(id, payload) {
      payloadsById.set(id, payload);
    },
    async consume(id) {
      payloadsById.set(id, { ...payloadsById.get(id), consumed: true });
    },
    async destroy(id) {
      payloadsById.delete(id);
    },
    async revokeByGrantId(grantId) {
      payloadsById.forEach((payload, id) => payload.grantId === grantId && payloadsById.delete(id));
    },
  };
}

function findAccount(_context: unknown, accountId: string): Account | undefined {
  const login = PROVIDER_LOGINS.find(({ id }) => id === accountId);
  if (!login) {
    return undefined;
  }
  const claims = {
    sub: accountId,
    name: login.displayName,
    email: login.email,
    email_verified: login !== PROVIDER_ONLY_LOGINS.unverified,
  };
  return { accountId, claims: () => claims };
}

export async function createProvider(publicUrl: string): Promise<Provider> {
  // The library takes about a second to load, so only a single sign-on pays for it.
  const library = await import('oidc-provider');
  const issuerUrl = publicUrl + IDENTITY_PATH;
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return new library.Provider(issuerUrl, {
    adapter: createAdapter,
    clients: [
      {
        client_id: OIDC_CLIENT.clientId,
        client_secret: OIDC_CLIENT.clientSecret,
        redirect_uris: [publicUrl + SSO_CALLBACK_PATH],
        id_token_signed_response_alg: 'ES256',
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount,
    interactions: { url: (_context, { uid }) => `${issuerUrl}/sign-in/${uid}` },
    jwks: { keys: [{ ...privateKey.export({ format: 'jwk' }), alg: 'ES256' }] },
    ttl: Object.fromEntries(EXPIRING_MODELS.map(model => [model, LIFETIME_SECONDS])),
  });
}
