import { randomUUID } from 'node:crypto';
import type { TokenResponse, User } from '@inkhall/core/protocol/accounts';
import type { ServerSettings } from '../context';
import { HttpError } from '../http/HttpError';
import type { Caller, Store } from '../store/types';
import { toUser } from '../users/toUser';
import { generateToken, hashToken } from './tokens';

interface SessionContext {
  store: Store;
  settings: Pick<ServerSettings, 'accessTokenLifetimeMs' | 'sessionLifetimeMs'>;
}

function getExpiryTime(lifetimeMs: number): string {
  return new Date(Date.now() + lifetimeMs).toISOString();
}

async function issueAccessToken(
  { store, settings }: SessionContext,
  { sessionId, user }: Caller,
  refreshToken: string,
): Promise<TokenResponse> {
  const accessToken = generateToken();
  const expiresAt = getExpiryTime(settings.accessTokenLifetimeMs);
  await store.sessions.insertAccessToken({
    tokenHash: hashToken(accessToken),
    sessionId,
    expiresAt,
  });
  return { accessToken, expiresAt, user: toUser(user), refreshToken };
}

export async function startSession(context: SessionContext, user: User): Promise<TokenResponse> {
  const sessionId = randomUUID();
  const refreshToken = generateToken();
  await context.store.sessions.insert({
    id: sessionId,
    userId: user.id,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: getExpiryTime(context.settings.sessionLifetimeMs),
  });
  return issueAccessToken(context, { sessionId, user }, refreshToken);
}

/**
 * Issues another access token without extending the session. No earlier token is invalidated,
 * so a lost response or a request in flight cannot end the session.
 */
export async function refreshSession(
  context: SessionContext,
  refreshToken: string,
): Promise<TokenResponse> {
  const now = new Date().toISOString();
  const caller = await context.store.sessions.findByRefreshToken(hashToken(refreshToken), now);
  if (!caller) {
    throw new HttpError('invalid_credentials', 'refreshToken is missing, invalid or expired');
  }
  return issueAccessToken(context, caller, refreshToken);
}
