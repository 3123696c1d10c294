import pLimit from 'p-limit';
import {
  createDocumentService,
  removeAccountFiles,
  type DocumentService,
} from '../../features/documents/documentService';
import { startSyncEngine } from '../../features/sync/engine/startSyncEngine';
import { removeAccountData } from '../../features/sync/storage/accountData';
import type { SyncEngine } from '../../features/sync/types';
import type { Account } from '../../shared/api/account';
import type { LocalDatabase } from '../../shared/database/LocalDatabase';
import type { Logger } from '../../shared/logging/logger';
import type { DeviceStateStore } from '../../shared/platform/deviceState';
import type { PlatformServices } from '../../shared/platform/types';

interface AccountLifecycleDependencies {
  platform: PlatformServices;
  database: LocalDatabase;
  deviceState: DeviceStateStore;
  logger: Logger;
}

/** The services that exist while one account is signed in. */
interface AccountServices {
  syncEngine: SyncEngine;
  documentService: DocumentService;
  stop(): void;
}

/** Starts and stops an account's services and removes its data, one step at a time so that none overlap. */
export class AccountLifecycle {
  private readonly enqueueStep = pLimit(1);
  private runningServices: AccountServices | null = null;

  constructor(private readonly dependencies: AccountLifecycleDependencies) {}

  startServices(account: Account): Promise<AccountServices> {
    return this.enqueueStep(async () => {
      await this.stopServices(this.runningServices);
      const syncEngine = await startSyncEngine({ ...this.dependencies, account });
      const services: AccountServices = {
        syncEngine,
        documentService: createDocumentService({ ...this.dependencies, account, syncEngine }),
        stop: () => this.requestStop(services),
      };
      this.runningServices = services;
      return services;
    });
  }

  removeLocalData(accountKey: string): Promise<void> {
    return this.enqueueStep(async () => {
      await this.stopServices(this.runningServices);
      await removeAccountData(this.dependencies.database, accountKey);
      await removeAccountFiles(this.dependencies.platform, accountKey);
    });
  }

  private requestStop(services: AccountServices): void {
    this.enqueueStep(() => this.stopServices(services)).catch((error: unknown) =>
      this.dependencies.logger.logError('Stopping account services failed', error),
    );
  }

  private async stopServices(services: AccountServices | null): Promise<void> {
    if (services !== null && services === this.runningServices) {
      this.runningServices = null;
      services.documentService.stop();
      await services.syncEngine.stop();
    }
  }
}
