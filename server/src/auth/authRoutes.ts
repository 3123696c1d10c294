import { loginRequestSchema, refreshRequestSchema } from '@inkhall/core/protocol/accounts';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { AUTH_PATH } from '../http/paths';
import type { App } from '../http/types';
import { storableEmailSchema } from '../users/userSchemas';
import { getBearerToken } from './authentication';
import { LoginLimiter } from './LoginLimiter';
import { verifyPassword } from './passwords';
import { refreshSession, startSession } from './sessions';
import { hashToken } from './tokens';

const loginSchema = { body: loginRequestSchema.extend({ email: storableEmailSchema }) };
const refreshSchema = { body: refreshRequestSchema.nullish() };

export function registerAuthRoutes(app: App, context: ServerContext): void {
  const { store, rooms } = context;
  const loginLimiter = new LoginLimiter(app);

  app.post(`${AUTH_PATH}/login`, { schema: loginSchema }, async request => {
    const { email, password } = request.body;
    const user = await store.users.findByEmail(email);
    const passwordHash = user && !user.isDisabled ? user.passwordHash : null;
    const isAccepted = await loginLimiter.runAttempt(request, () =>
      verifyPassword(password, passwordHash),
    );
    if (!user || !isAccepted) {
      throw new HttpError('invalid_credentials', 'email or password is incorrect');
    }
    return startSession(context, user);
  });

  app.post(`${AUTH_PATH}/refresh`, { schema: refreshSchema }, request =>
    refreshSession(context, request.body?.refreshToken ?? ''),
  );

  app.post(`${AUTH_PATH}/logout`, async (request, reply) => {
    const sessionId = await store.sessions.deleteByAccessToken(hashToken(getBearerToken(request)));
    if (sessionId === undefined) {
      throw new HttpError('invalid_credentials', 'Bearer token is missing or invalid');
    }
    rooms.closeSessionSockets(sessionId);
    return reply.code(204).send();
  });
}
