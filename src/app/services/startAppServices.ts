import type { QueryClient } from '@tanstack/react-query';
import { createAuthService, type AuthService } from '../../features/auth/session/AuthService';
import {
  createConnectionService,
  type ConnectionService,
} from '../../features/connection/service/ConnectionService';
import { countAllPendingOps } from '../../features/sync/storage/accountData';
import { createQueryClient, reportDeviceStateToQueries } from '../../shared/api/queryClient';
import { openLocalDatabase } from '../../shared/database/LocalDatabase';
import { createRequiredContext } from '../../shared/hooks/createRequiredContext';
import type { Logger } from '../../shared/logging/logger';
import type { DeviceStateStore } from '../../shared/platform/deviceState';
import type { PlatformServices } from '../../shared/platform/types';
import { loadPreferences, type Preferences } from '../../shared/preferences/preferences';
import { AccountLifecycle } from './AccountLifecycle';
import { monitorDeviceState } from './monitorDeviceState';

/** The services that live as long as the app. */
export interface AppServices {
  preferences: Preferences;
  deviceState: DeviceStateStore;
  queryClient: QueryClient;
  connection: ConnectionService;
  auth: AuthService;
  accountLifecycle: AccountLifecycle;
  countPendingOps: () => Promise<number>;
  stop(): void;
}

export const [AppServicesProvider, useAppServices] =
  createRequiredContext<AppServices>('AppServices');

/** Reads only local storage, so the app starts with no network. */
export async function startAppServices(
  platform: PlatformServices,
  logger: Logger,
): Promise<AppServices> {
  const [preferences, database] = await Promise.all([
    loadPreferences(platform.preferenceStorage, logger),
    openLocalDatabase(platform),
  ]);

  const deviceStateMonitor = monitorDeviceState(platform);
  const { deviceState } = deviceStateMonitor;
  reportDeviceStateToQueries(deviceState.getState());
  deviceState.subscribe(reportDeviceStateToQueries);

  const accountLifecycle = new AccountLifecycle({ platform, database, deviceState, logger });
  const connection = await createConnectionService({ platform, deviceState, logger });
  const auth = await createAuthService({
    connection,
    platform,
    deviceState,
    logger,
    removeAccountData: accountKey => accountLifecycle.removeLocalData(accountKey),
  });

  return {
    preferences,
    deviceState,
    queryClient: createQueryClient(logger),
    connection,
    auth,
    accountLifecycle,
    countPendingOps: () => countAllPendingOps(database),
    stop() {
      auth.stop();
      connection.stop();
      deviceStateMonitor.stop();
    },
  };
}
