import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import type { Caller, Store } from '../store/types';
import { hashToken } from './tokens';

const CALLER_DECORATOR = 'caller';
const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Returns undefined when the token is unknown or expired, its session has ended or its user is disabled. */
export function authenticateAccessToken(
  store: Store,
  accessToken: string,
): Promise<Caller | undefined> {
  return store.sessions.findByAccessToken(hashToken(accessToken), new Date().toISOString());
}

/** Returns an empty string, which matches no session, when the request has no Bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(BEARER_PATTERN)?.[1] ?? '';
}

/** Makes every route of `scope` require a valid access token, before its body is read. */
export function requireAuthentication(scope: App, store: Store): void {
  scope.decorateRequest(CALLER_DECORATOR, null);
  scope.addHook('onRequest', async request => {
    const caller = await authenticateAccessToken(store, getBearerToken(request));
    if (!caller) {
      throw new HttpError('invalid_credentials', 'Bearer token is missing, invalid or expired');
    }
    request.setDecorator(CALLER_DECORATOR, caller);
  });
}

/** Returns the sender of a request to a route under `requireAuthentication`. */
export function getCaller(request: FastifyRequest): Caller {
  return request.getDecorator<Caller>(CALLER_DECORATOR);
}
