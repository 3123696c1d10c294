import type { Account } from '../../../shared/api/account';
import type { LocalDatabase } from '../../../shared/database/LocalDatabase';
import type { Logger } from '../../../shared/logging/logger';
import type { DeviceStateStore } from '../../../shared/platform/deviceState';

export interface SyncServices {
  database: LocalDatabase;
  account: Account;
  deviceState: DeviceStateStore;
  logger: Logger;
}
