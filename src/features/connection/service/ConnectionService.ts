import axios, { type AxiosAdapter } from 'axios';
import { isEqual } from 'es-toolkit';
import { URL } from 'react-native-url-polyfill';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { Logger } from '../../../shared/logging/logger';
import type { DeviceStateStore } from '../../../shared/platform/deviceState';
import {
  TransportError,
  type SocketConnection,
  type SocketListener,
} from '../../../shared/platform/transport';
import type { PlatformServices } from '../../../shared/platform/types';
import { generateId } from '../../../shared/utils/generateId';
import { fetchCapabilityRecord, probeApiOrigins } from '../api/capabilities';
import { createHttpClient } from '../api/httpClient';
import { toConnectionError, type ConnectionFailure } from './ConnectionError';
import { PinRegistry } from './PinRegistry';
import { parseServerAddress } from './serverAddress';
import { getApiOrigins, serverConfigSchema, type ServerConfig } from './serverConfig';
import { StoredValue } from './StoredValue';

/** Failures that block every request except the check itself. Any other failure is Offline. */
const blockReasonSchema = z.enum([
  'pinMismatch',
  'pinningUnavailable',
  'unsupportedVersion',
  'cloudDeployment',
  'insecureRecord',
] satisfies ConnectionFailure[]);

const connectionStateSchema = z.object({
  serverConfig: serverConfigSchema.nullable(),
  /** Set until a check passes, also across restarts. */
  blockReason: blockReasonSchema.nullable(),
});
export type ConnectionState = z.infer<typeof connectionStateSchema>;

const DISCONNECTED_STATE: ConnectionState = { serverConfig: null, blockReason: null };

interface ConnectionDependencies {
  platform: Pick<PlatformServices, 'transport' | 'preferenceStorage'>;
  deviceState: DeviceStateStore;
  logger: Logger;
}

/** Decides which server the app trusts, and guards every request and socket to it. */
export class ConnectionService {
  readonly state = createStore(() => DISCONNECTED_STATE);
  /** The address of the server that `removeServer` removed, which Server setup offers again. */
  previousBaseUrl: string | null = null;
  private readonly storedState: StoredValue<ConnectionState>;
  private readonly unguardedClient = createHttpClient(request =>
    this.dependencies.platform.transport.httpAdapter(request),
  );
  private readonly pinRegistry: PinRegistry;
  private unsubscribeFromDevice?: () => void;

  constructor(private readonly dependencies: ConnectionDependencies) {
    const { preferenceStorage, transport } = dependencies.platform;
    this.pinRegistry = new PinRegistry(transport);
    this.storedState = new StoredValue(preferenceStorage, 'connection', connectionStateSchema);
  }

  /** Restores the stored server and its pins. The check runs in the background, so the app starts offline. */
  async start(): Promise<void> {
    const { deviceState, logger } = this.dependencies;
    const restoredState = (await this.storedState.readValue(logger)) ?? DISCONNECTED_STATE;
    const { serverConfig } = restoredState;
    this.state.setState(restoredState);
    if (serverConfig !== null) {
      await this.pinRegistry
        .pinHosts(serverConfig)
        .catch((error: unknown) => this.recordFailure(serverConfig.id, error));
    }
    this.unsubscribeFromDevice = deviceState.subscribe(() => this.checkServerWhenActive());
    this.checkServerWhenActive();
  }

  stop(): void {
    this.unsubscribeFromDevice?.();
  }

  /** Trusts the server at `address`, as typed by the user. */
  async connectToServer(address: string): Promise<void> {
    const baseUrl = parseServerAddress(address);
    await this.pinRegistry.removePins();
    const unpinnedRecord = await fetchCapabilityRecord(this.unguardedClient, baseUrl);
    const identity = { id: generateId(), baseUrl, addedAt: new Date().toISOString() };
    const serverConfig = await this.fetchPinnedConfig({ ...unpinnedRecord, ...identity });
    await this.pinRegistry.pinHosts(serverConfig);
    await this.storedState.writeValue({ serverConfig, blockReason: null });
    this.state.setState({ serverConfig, blockReason: null });
  }

  /** Reads the capability record under the stored pins, adopts it and lifts any block. */
  async checkServer(): Promise<void> {
    const storedConfig = this.getServerConfig();
    try {
      const serverConfig = await this.fetchPinnedConfig(storedConfig);
      if (!this.isCurrentServer(serverConfig.id)) {
        return;
      }
      await this.pinRegistry.pinHosts(serverConfig);
      if (this.state.getState().blockReason === 'pinMismatch') {
        await probeApiOrigins(this.unguardedClient, serverConfig);
      }
      this.updateState(serverConfig.id, { serverConfig, blockReason: null });
    } catch (error) {
      this.recordFailure(storedConfig.id, error);
      throw error;
    }
  }

  async removeServer(): Promise<void> {
    await this.storedState.writeValue(null);
    this.previousBaseUrl = this.state.getState().serverConfig?.baseUrl ?? this.previousBaseUrl;
    this.state.setState(DISCONNECTED_STATE);
  }

  isCurrentServer(serverId: string): boolean {
    return this.state.getState().serverConfig?.id === serverId;
  }

  getServerConfig(): ServerConfig {
    const { serverConfig } = this.state.getState();
    if (serverConfig === null) {
      throw new TransportError('unreachable', 'serverConfig is null');
    }
    return serverConfig;
  }

  /** The adapter for every request that carries a credential. */
  readonly sendRequest: AxiosAdapter = async request => {
    const serverConfig = this.getUnblockedConfig();
    const { origin } = new URL(axios.getUri(request));
    if (!getApiOrigins(serverConfig).includes(origin)) {
      throw new TransportError('unreachable', `origin ${origin} is not in the capability record`);
    }
    try {
      return await this.dependencies.platform.transport.httpAdapter(request);
    } catch (error) {
      this.recordFailure(serverConfig.id, error);
      throw error;
    }
  };

  openRealtimeSocket(query: Record<string, string>, listener: SocketListener): SocketConnection {
    const url = new URL(this.getUnblockedConfig().realtimeUrl);
    Object.entries(query).forEach(([name, value]) => url.searchParams.set(name, value));
    return this.dependencies.platform.transport.openSocket(url.href, listener);
  }

  private getUnblockedConfig(): ServerConfig {
    const { blockReason } = this.state.getState();
    if (blockReason !== null) {
      throw new TransportError('unreachable', `blockReason is ${blockReason}`);
    }
    return this.getServerConfig();
  }

  private checkServerWhenActive(): void {
    const { deviceState, logger } = this.dependencies;
    const { hasNetwork, isForeground } = deviceState.getState();
    if (hasNetwork && isForeground && this.state.getState().serverConfig !== null) {
      this.checkServer().catch((error: unknown) => logger.logError('Server check failed', error));
    }
  }

  private async fetchPinnedConfig(serverConfig: ServerConfig): Promise<ServerConfig> {
    const { id, baseUrl, addedAt } = serverConfig;
    await this.pinRegistry.pinHosts(serverConfig);
    const record = await fetchCapabilityRecord(this.unguardedClient, baseUrl);
    return { ...record, id, baseUrl, addedAt };
  }

  private recordFailure(serverId: string, error: unknown): void {
    const blockReason = blockReasonSchema.safeParse(toConnectionError(error).failure).data;
    if (blockReason !== undefined && this.state.getState().blockReason !== 'pinMismatch') {
      this.updateState(serverId, { blockReason });
    }
  }

  /** Ignores the late result of a request to a removed server. */
  private updateState(serverId: string, change: Partial<ConnectionState>): void {
    if (!this.isCurrentServer(serverId)) {
      return;
    }
    const { logger } = this.dependencies;
    this.state.setState(state => (isEqual(state, { ...state, ...change }) ? state : change));
    this.storedState
      .writeValue(this.state.getState())
      .catch((error: unknown) => logger.logError('Storing the connection state failed', error));
  }
}

export async function createConnectionService(
  dependencies: ConnectionDependencies,
): Promise<ConnectionService> {
  const connection = new ConnectionService(dependencies);
  await connection.start();
  return connection;
}
