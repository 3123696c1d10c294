import { OidcProvider } from '@inkhall/server/sso/OidcProvider';

const ISSUER = 'https://login.example.com';
const CLIENT_ID = 'inkhall';
const SUBJECT = 'ada';
const EMAIL = 'ada@example.com';
const REQUEST = {
  redirectUrl: 'https://boards.example.com/auth/sso/callback',
  state: 'state',
  nonce: 'nonce',
  codeVerifier: 'v'.repeat(43),
};

/** The signature is not checked, because the token comes straight from the provider over TLS. */
function buildIdToken(profileClaims) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { iss: ISSUER, aud: CLIENT_ID, sub: SUBJECT, nonce: REQUEST.nonce, iat };
  return [{ alg: 'RS256' }, { ...claims, exp: iat + 600, ...profileClaims }, 'signature']
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
}

function fetchIdentity(idTokenClaims, userInfoClaims) {
  const responseByPath = {
    '/.well-known/openid-configuration': {
      issuer: ISSUER,
      token_endpoint: `${ISSUER}/token`,
      userinfo_endpoint: `${ISSUER}/userinfo`,
    },
    '/token': { access_token: 'a', token_type: 'bearer', id_token: buildIdToken(idTokenClaims) },
    '/userinfo': { sub: SUBJECT, ...userInfoClaims },
  };
  const provider = new OidcProvider({
    issuerUrl: ISSUER,
    clientId: CLIENT_ID,
    clientSecret: 'secret',
    fetch: async url => Response.json(responseByPath[new URL(url).pathname]),
  });
  return provider.fetchIdentity(REQUEST, `code=a&state=${REQUEST.state}`);
}

test.each([
  ['in the ID token', { email: EMAIL, email_verified: true }, {}],
  ['in UserInfo', {}, { email: EMAIL, email_verified: true }],
  [
    'that only UserInfo marks as verified',
    { email: EMAIL },
    { email: EMAIL, email_verified: true },
  ],
  ['marked with the string "true"', {}, { email: EMAIL, email_verified: 'true' }],
])('accepts a verified email %s', async (_description, idTokenClaims, userInfoClaims) => {
  expect((await fetchIdentity(idTokenClaims, userInfoClaims)).verifiedEmail).toBe(EMAIL);
});

test.each([
  ['without email_verified', { email: EMAIL }, { email: EMAIL }],
  ['marked with the string "false"', {}, { email: EMAIL, email_verified: 'false' }],
  ['that is not in the response with email_verified', { email: EMAIL }, { email_verified: true }],
])('ignores an email %s', async (_description, idTokenClaims, userInfoClaims) => {
  expect((await fetchIdentity(idTokenClaims, userInfoClaims)).verifiedEmail).toBeUndefined();
});
