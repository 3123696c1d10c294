import type { App } from '../http/types';

const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops listening, lets requests in progress finish, and drops whatever remains after SHUTDOWN_TIMEOUT_MS. */
export async function closeGracefully(app: App): Promise<void> {
  // A keep-alive connection stays open after its last response unless it is closed here.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => {
    app.server.closeAllConnections();
    app.websocketServer.clients.forEach(socket => socket.terminate());
  }, SHUTDOWN_TIMEOUT_MS);

  await app.close();
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
