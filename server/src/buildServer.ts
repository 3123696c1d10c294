import type { SecureContextOptions } from 'node:tls';
import rateLimit from '@fastify/rate-limit';
import { fastify } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAuthRoutes } from './auth/authRoutes';
import { revalidateSockets } from './auth/revalidateSockets';
import type { ServerContext } from './context';
import { registerDataRoutes } from './dataRoutes';
import { ignoreContentTypeWithoutBody } from './http/emptyBody';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { createLoggingOptions, type LogSettings } from './http/logging';
import { DATA_PATH, removeBasePath } from './http/paths';
import { schedulePeriodicTask } from './http/periodicTask';
import type { App } from './http/types';
import { registerRealtimeRoute } from './realtime/realtimeRoute';
import { registerSsoRoutes } from './sso/ssoRoutes';
import { registerStatusRoutes } from './status/statusRoutes';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** Closes a connection that has stalled. A slow upload or a socket with heartbeats is never idle for this long. */
const IDLE_CONNECTION_TIMEOUT_MS = 5 * 60_000;
const SOCKET_REVALIDATION_INTERVAL_MS = 2_000;
const SESSION_CLEANUP_INTERVAL_MS = 10 * 60_000;

const DEFAULT_HEADERS = { 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' };

export interface HttpOptions {
  /** Null when a reverse proxy terminates TLS. */
  tls: SecureContextOptions | null;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  log: LogSettings;
  /** Runs before the routes are registered, so that its hooks run before theirs. */
  extendApp?(app: App): void;
}

function createApp({ settings }: ServerContext, options: HttpOptions): App {
  const basePath = new URL(settings.publicUrl).pathname;
  const app = fastify({
    ...createLoggingOptions(options.log),
    https: options.tls,
    trustProxy: options.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    rewriteUrl: request => removeBasePath(request.url ?? '/', basePath),
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onRequest', async (request, reply) => {
    ignoreContentTypeWithoutBody(request);
    reply.headers(DEFAULT_HEADERS);
  });
  return app;
}

/** Returns the server with all its routes, ready to listen. Closing it leaves `context.store` open. */
export async function buildServer(context: ServerContext, options: HttpOptions): Promise<App> {
  const app = createApp(context, options);
  await registerRealtimeRoute(app, context);
  options.extendApp?.(app);
  await app.register(rateLimit, { global: false });

  registerStatusRoutes(app, context);
  registerAuthRoutes(app, context);
  registerSsoRoutes(app, context);
  await app.register(scope => registerDataRoutes(scope, context), { prefix: DATA_PATH });

  schedulePeriodicTask(app, SOCKET_REVALIDATION_INTERVAL_MS, () => revalidateSockets(context));
  schedulePeriodicTask(app, SESSION_CLEANUP_INTERVAL_MS, () =>
    context.store.sessions.deleteExpired(new Date().toISOString()),
  );
  return app;
}
