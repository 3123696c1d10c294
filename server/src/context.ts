import { DataEpoch } from './dataEpoch';
import { RoomRegistry } from './realtime/RoomRegistry';
import type { SingleSignOnSettings } from './sso/types';
import type { Store } from './store/types';

export interface ServerSettings {
  /** The https address that users enter, without a trailing slash. Its path prefixes every route. */
  publicUrl: string;
  pinnedKeys: string[];
  /** Absolute path of the directory for uploaded files and their cached renditions. */
  assetDirectory: string;
  accessTokenLifetimeMs: number;
  sessionLifetimeMs: number;
  singleSignOn?: SingleSignOnSettings;
}

/** The dependencies of every route. */
export interface ServerContext {
  store: Store;
  settings: ServerSettings;
  rooms: RoomRegistry;
  dataEpoch: DataEpoch;
}

export async function createServerContext(
  store: Store,
  settings: ServerSettings,
): Promise<ServerContext> {
  const dataEpoch = await DataEpoch.load(store.metadata);
  return { store, settings, rooms: new RoomRegistry(), dataEpoch };
}
