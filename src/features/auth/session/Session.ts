import { ApiError, getErrorStatus, toApiError } from '../../../shared/api/ApiError';
import type { Logger } from '../../../shared/logging/logger';
import type { DeviceStateStore } from '../../../shared/platform/deviceState';
import type { AuthApi } from '../api/authApi';
import type { Tokens } from './tokens';

const REFRESH_RETRY_DELAY_MS = 10_000;
/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

interface SessionDependencies {
  authApi: Pick<AuthApi, 'refreshTokens' | 'logOut'>;
  deviceState: DeviceStateStore;
  logger: Logger;
  saveTokens(tokens: Tokens): Promise<void>;
  onRefreshRefused(): void;
}

/** Holds the tokens of one sign-in and refreshes them before they expire. */
export class Session {
  private activeRefresh: Promise<void> | null = null;
  private refreshTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;
  private readonly unsubscribeFromDevice: () => void;

  constructor(
    private tokens: Tokens,
    private readonly dependencies: SessionDependencies,
  ) {
    // Timers pause in the background, and the device's clock may have been changed there.
    this.unsubscribeFromDevice = dependencies.deviceState.subscribe((_state, previousState) => {
      if (!previousState.isForeground || this.isRefreshDue()) {
        this.requestRefresh();
      }
    });
    this.scheduleRefresh(tokens.refreshAtMs - Date.now());
  }

  /** Resolves with an unexpired token that differs from `rejectedToken`, refreshing if needed. */
  async getAccessToken(rejectedToken?: string): Promise<string> {
    this.assertOpen();
    if (this.isRefreshDue() || this.tokens.accessToken === rejectedToken) {
      await this.refreshTokens();
      this.assertOpen();
    }
    return this.tokens.accessToken;
  }

  /** Starts a refresh without awaiting it, unless the app is offline or in the background. */
  requestRefresh(): void {
    const { deviceState, logger } = this.dependencies;
    const { hasNetwork, isForeground } = deviceState.getState();
    if (hasNetwork && isForeground && !this.isClosed) {
      this.refreshTokens().catch((error: unknown) =>
        logger.logError('Token refresh failed', error),
      );
    }
  }

  /** Asks the server to end the session. Offline, it ends there when its lifetime does. */
  revokeTokens(): void {
    const { authApi, logger } = this.dependencies;
    authApi.logOut(this.tokens).catch((error: unknown) => logger.logError('Logout failed', error));
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.refreshTimer);
    this.unsubscribeFromDevice();
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new ApiError('cancelled', 'Session is closed');
    }
  }

  private isRefreshDue(): boolean {
    return Date.now() >= this.tokens.refreshAtMs;
  }

  private scheduleRefresh(delayMs: number): void {
    clearTimeout(this.refreshTimer);
    this.refreshTimer = setTimeout(
      () => this.requestRefresh(),
      Math.min(Math.max(delayMs, 0), MAX_TIMER_DELAY_MS),
    );
  }

  /** Concurrent callers share one request. */
  private refreshTokens(): Promise<void> {
    this.activeRefresh ??= this.dependencies.authApi
      .refreshTokens(this.tokens)
      .then(
        tokens => this.adoptTokens(tokens),
        (error: unknown) => this.handleRefreshFailure(error),
      )
      .finally(() => {
        this.activeRefresh = null;
      });
    return this.activeRefresh;
  }

  private async adoptTokens(tokens: Tokens): Promise<void> {
    this.assertOpen();
    this.tokens = tokens;
    this.scheduleRefresh(tokens.refreshAtMs - Date.now());
    try {
      await this.dependencies.saveTokens(tokens);
    } catch (error) {
      // The keystore refuses writes while the phone is locked. The next refresh writes again.
      this.dependencies.logger.logError('Storing refreshed tokens failed', error);
    }
  }

  private handleRefreshFailure(error: unknown): never {
    this.assertOpen();
    const status = getErrorStatus(error);
    if (status === 401) {
      this.dependencies.onRefreshRefused();
      throw toApiError(error);
    }
    this.scheduleRefresh(REFRESH_RETRY_DELAY_MS);
    // Callers would read a 403 or 422 from the refresh as the answer to their own request.
    throw status === 429
      ? toApiError(error)
      : new ApiError('unreachable', `Token refresh failed: ${toApiError(error).message}`);
  }
}
