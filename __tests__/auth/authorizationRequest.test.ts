import { createHash, randomBytes } from 'node:crypto';
import {
  createAuthorizationRequest,
  parseAuthorizationRedirect,
} from '../../src/features/auth/session/singleSignOn';

test('adds only the state and the S256 hash of the code verifier to ssoUrl', () => {
  const { url, state, codeVerifier } = createAuthorizationRequest(
    'https://boards.example.com/sso?tenant=1',
    { getSecureRandomBytes: randomBytes },
  );

  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    tenant: '1',
    state,
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
});

test.each([
  ['code=a%2Bb==&state=expected', { code: 'a+b==' }],
  ['code=1&state=other', { failure: 'failed' }],
  ['code=1', { failure: 'failed' }],
  ['error=access_denied&state=expected', { failure: 'declined' }],
  ['error=account_unavailable&state=expected', { failure: 'accountUnavailable' }],
  ['error=sso_failed&state=expected', { failure: 'failed' }],
])('parses the redirect query %s as %j', (query, expectedResult) => {
  expect(parseAuthorizationRedirect(`inkhall://sso?${query}`, 'expected')).toEqual(expectedResult);
});
