import type { User } from '@inkhall/core/protocol/accounts';
import { createStore } from 'zustand';
import type { StandInServer } from '../../dev/server/startStandInServer';
import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { createAuthService, type AuthService } from '../../src/features/auth/session/AuthService';
import {
  createConnectionService,
  type ConnectionService,
} from '../../src/features/connection/service/ConnectionService';
import { startSyncEngine } from '../../src/features/sync/engine/startSyncEngine';
import { removeAccountData } from '../../src/features/sync/storage/accountData';
import type { ProjectSession, SyncEngine } from '../../src/features/sync/types';
import { openLocalDatabase, type LocalDatabase } from '../../src/shared/database/LocalDatabase';
import { createLogger } from '../../src/shared/logging/logger';
import type { PlatformServices } from '../../src/shared/platform/types';
import { waitForState } from './waitForState';

/** The app's connection, auth and sync services on one platform, without its screens. */
export class TestPhone {
  readonly deviceState = createStore(() => ({ hasNetwork: true, isForeground: true }));
  readonly logger = createLogger();
  auth: AuthService;
  database: LocalDatabase;
  engine: SyncEngine;
  private connection: ConnectionService;

  constructor(
    private readonly server: Pick<StandInServer, 'baseUrl'>,
    readonly platform: PlatformServices,
  ) {}

  /** Signs `user` in unless that session is stored. It needs no network after the first time. */
  async startApp(user: User): Promise<void> {
    const { platform, deviceState, logger } = this;
    const connection = await createConnectionService({ platform, deviceState, logger });
    const database = await openLocalDatabase(platform);
    this.connection = connection;
    this.database = database;
    this.auth = await createAuthService({
      connection,
      platform,
      deviceState,
      logger,
      removeAccountData: accountKey => removeAccountData(database, accountKey),
    });
    if (connection.state.getState().serverConfig === null) {
      await connection.connectToServer(this.server.baseUrl);
    }
    if (this.getAccount()?.user.id !== user.id) {
      await this.auth.signInWithPassword({ email: user.email, password: TEST_PASSWORD });
    }
    this.engine = await startSyncEngine({
      database,
      account: this.getAccount(),
      deviceState,
      logger,
    });
  }

  async stopApp(): Promise<void> {
    await this.engine.stop();
    this.auth.stop();
    this.connection.stop();
  }

  async restartApp(user = this.getAccount().user): Promise<void> {
    await this.stopApp();
    await this.startApp(user);
  }

  getAccount() {
    return this.auth.state.getState().account;
  }

  setNetwork(hasNetwork: boolean): void {
    this.deviceState.setState({ hasNetwork });
  }

  async refreshProjectList(): Promise<void> {
    const response = await this.getAccount().httpClient.get('/projects');
    await this.engine.replaceProjects(response.data);
  }

  getListEntry(projectId: string) {
    return this.engine.projectList
      .getState()
      .entries.find(({ project }) => project.id === projectId);
  }

  async openProject(projectId: string): Promise<ProjectSession> {
    const session = await this.engine.openProject(projectId);
    await waitForState(session, { loadStatus: 'ready' });
    return session;
  }
}
