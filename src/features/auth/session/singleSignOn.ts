import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { URL } from 'react-native-url-polyfill';
import type { PlatformServices } from '../../../shared/platform/types';

const SECRET_BYTE_COUNT = 32;

export interface AuthorizationRequest {
  url: string;
  state: string;
  codeVerifier: string;
}

export type AuthorizationFailure = 'declined' | 'accountUnavailable' | 'failed';

/** Starts an authorization with PKCE S256. `codeVerifier` never enters the unpinned web view. */
export function createAuthorizationRequest(
  ssoUrl: string,
  platform: Pick<PlatformServices, 'getSecureRandomBytes'>,
): AuthorizationRequest {
  const state = base64urlnopad.encode(platform.getSecureRandomBytes(SECRET_BYTE_COUNT));
  const codeVerifier = base64urlnopad.encode(platform.getSecureRandomBytes(SECRET_BYTE_COUNT));
  const url = new URL(ssoUrl);
  url.searchParams.set('state', state);
  url.searchParams.set('codeChallenge', base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))));
  return { url: url.href, state, codeVerifier };
}

export function parseAuthorizationRedirect(
  redirectUrl: string,
  expectedState: string,
): { code: string } | { failure: AuthorizationFailure } {
  const query = URL.parse(redirectUrl)?.searchParams;
  if (query?.get('state') !== expectedState) {
    return { failure: 'failed' };
  }
  const code = query.get('code');
  if (code !== null) {
    return { code };
  }
  switch (query.get('error')) {
    case 'access_denied':
      return { failure: 'declined' };
    case 'account_unavailable':
      return { failure: 'accountUnavailable' };
    default:
      return { failure: 'failed' };
  }
}
