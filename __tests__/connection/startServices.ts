import { createStore } from 'zustand';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../dev/server/testAccounts';
import { createAuthService } from '../../src/features/auth/session/AuthService';
import { createConnectionService } from '../../src/features/connection/service/ConnectionService';
import { createLogger } from '../../src/shared/logging/logger';
import { createNodePlatform } from '../support/nodePlatform';

export const OWNER_CREDENTIALS = { email: TEST_ACCOUNTS.owner.email, password: TEST_PASSWORD };

const cleanupTasks = [];

afterEach(async () => {
  for (const runCleanup of cleanupTasks.splice(0).reverse()) {
    await runCleanup();
  }
});

/** Starts a stand-in server that closes after the test. */
export async function startServer(options = {}) {
  const server = await startStandInServer(options);
  cleanupTasks.push(() => server.close());
  return server;
}

/** Starts the connection and auth services on `platform`, as a launch of the app does. */
export async function startServices(platform, { hasNetwork = true } = {}) {
  const deviceState = createStore(() => ({ hasNetwork, isForeground: true }));
  const dependencies = { platform, deviceState, logger: createLogger() };
  const removeAccountData = jest.fn(async () => {});
  const connection = await createConnectionService(dependencies);
  const auth = await createAuthService({ ...dependencies, connection, removeAccountData });
  cleanupTasks.push(() => {
    auth.stop();
    connection.stop();
  });
  return { ...dependencies, connection, auth, removeAccountData };
}

export async function startConnectedServices(server) {
  const services = await startServices(createNodePlatform([server.caCertificatePem]));
  await services.connection.connectToServer(server.baseUrl);
  return services;
}

export async function startSignedInServices(server) {
  const services = await startConnectedServices(server);
  await services.auth.signInWithPassword(OWNER_CREDENTIALS);
  return { ...services, account: services.auth.state.getState().account };
}

export function countRequests(server, pathSuffix) {
  return server.requests.filter(request => request.path.endsWith(pathSuffix)).length;
}
