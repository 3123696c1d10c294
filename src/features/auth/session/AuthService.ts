import type { LoginRequest } from '@inkhall/core/protocol/accounts';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { Account } from '../../../shared/api/account';
import type { Logger } from '../../../shared/logging/logger';
import type { DeviceStateStore } from '../../../shared/platform/deviceState';
import type { PlatformServices } from '../../../shared/platform/types';
import { ConnectionError } from '../../connection/service/ConnectionError';
import type { ConnectionService } from '../../connection/service/ConnectionService';
import { StoredValue } from '../../connection/service/StoredValue';
import { createAuthApi, type AuthApi } from '../api/authApi';
import { createAccount } from './createAccount';
import { Session } from './Session';
import { tokensSchema, type Tokens } from './tokens';

/** `signingOut` replaces the tokens in one write, and stays until the account's data is removed. */
const sessionRecordSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('signedIn'), serverId: z.string(), tokens: tokensSchema }),
  z.object({ status: z.literal('signingOut'), accountKey: z.string() }),
]);

export interface AuthState {
  account: Account | null;
  /** The email of the user whose refresh the server refused, until the next sign-in. */
  expiredSessionEmail: string | null;
}

const SIGNED_OUT_STATE: AuthState = { account: null, expiredSessionEmail: null };

interface AuthDependencies {
  connection: ConnectionService;
  platform: Pick<PlatformServices, 'secureStorage'>;
  deviceState: DeviceStateStore;
  logger: Logger;
  /** Called after `account` became null, and again at the next start if it did not finish. */
  removeAccountData(accountKey: string): Promise<void>;
}

export class AuthService {
  readonly state = createStore(() => SIGNED_OUT_STATE);
  private readonly authApi: AuthApi;
  private readonly sessionRecord: StoredValue<z.infer<typeof sessionRecordSchema>>;
  /** Orders all changes of `sessionRecord`, so that a late refresh cannot undo a Sign out. */
  private readonly enqueueRecordChange = pLimit(1);
  private session: Session | null = null;
  private unsubscribeFromConnection?: () => void;

  constructor(private readonly dependencies: AuthDependencies) {
    const { connection, platform } = dependencies;
    this.authApi = createAuthApi(connection);
    this.sessionRecord = new StoredValue(platform.secureStorage, 'session', sessionRecordSchema);
  }

  /** Restores the stored session without a request, so the app starts offline. */
  async start(): Promise<void> {
    const { connection, logger } = this.dependencies;
    const record = await this.sessionRecord.readValue(logger);
    if (record?.status === 'signedIn' && connection.isCurrentServer(record.serverId)) {
      this.openSession(record.serverId, record.tokens);
    } else if (record !== null) {
      // An interrupted Sign out, or a Keychain entry that outlived a reinstall.
      this.endSession(SIGNED_OUT_STATE);
    }
    this.unsubscribeFromConnection = connection.state.subscribe(({ serverConfig }) => {
      if (serverConfig === null) {
        this.endSession(SIGNED_OUT_STATE);
      }
    });
  }

  stop(): void {
    this.unsubscribeFromConnection?.();
    this.session?.close();
  }

  signInWithPassword(credentials: LoginRequest): Promise<void> {
    return this.signIn(() => this.authApi.logIn(credentials));
  }

  signInWithCode(code: string, codeVerifier: string): Promise<void> {
    return this.signIn(() => this.authApi.exchangeCode(code, codeVerifier));
  }

  /**
   * Ends the session and starts removing the account's local data, pending ops included.
   * Rejects, and changes nothing, when the keystore cannot be written.
   */
  signOut(): Promise<void> {
    return this.enqueueRecordChange(async () => {
      const accountKey = this.state.getState().account?.accountKey;
      if (accountKey !== undefined) {
        await this.sessionRecord.writeValue({ status: 'signingOut', accountKey });
        this.session?.revokeTokens();
        this.endSession(SIGNED_OUT_STATE);
      }
    });
  }

  private async signIn(requestTokens: () => Promise<Tokens>): Promise<void> {
    const { connection } = this.dependencies;
    const serverId = connection.getServerConfig().id;
    if (connection.state.getState().blockReason !== null) {
      await connection.checkServer();
    }
    const tokens = await requestTokens();
    await this.enqueueRecordChange(async () => {
      // Repeats a removal that failed, before the new record replaces `signingOut`.
      await this.removeEndedSession();
      if (connection.isCurrentServer(serverId)) {
        await this.sessionRecord.writeValue({ status: 'signedIn', serverId, tokens });
        this.openSession(serverId, tokens);
      }
    });
  }

  private openSession(serverId: string, initialTokens: Tokens): void {
    const { connection, deviceState, logger } = this.dependencies;
    const { user } = initialTokens;
    const session = new Session(initialTokens, {
      authApi: this.authApi,
      deviceState,
      logger,
      saveTokens: tokens =>
        this.enqueueRecordChange(async () => {
          if (this.session === session) {
            await this.sessionRecord.writeValue({ status: 'signedIn', serverId, tokens });
          }
        }),
      onRefreshRefused: () => this.endSession({ account: null, expiredSessionEmail: user.email }),
    });
    this.session?.close();
    this.session = session;
    this.state.setState({
      account: createAccount(connection, session, user),
      expiredSessionEmail: null,
    });
  }

  private endSession(nextState: AuthState): void {
    this.session?.close();
    this.session = null;
    this.state.setState(nextState);
    this.enqueueRecordChange(() => this.removeEndedSession()).catch((error: unknown) =>
      this.dependencies.logger.logError('Removing the ended session failed', error),
    );
  }

  /** Removes the stored tokens. Local data is removed only after an explicit Sign out. */
  private async removeEndedSession(): Promise<void> {
    const record = await this.sessionRecord.readValue(this.dependencies.logger);
    if (record?.status === 'signingOut') {
      await this.dependencies.removeAccountData(record.accountKey).catch((error: unknown) => {
        throw new ConnectionError('storageFailed', `removeAccountData failed: ${String(error)}`);
      });
    }
    await this.sessionRecord.writeValue(null);
  }
}

export async function createAuthService(dependencies: AuthDependencies): Promise<AuthService> {
  const auth = new AuthService(dependencies);
  await auth.start();
  return auth;
}
