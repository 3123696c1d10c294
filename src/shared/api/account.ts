import type { User } from '@inkhall/core/protocol/accounts';
import type { ServerFeature } from '@inkhall/core/protocol/capabilities';
import type { AxiosInstance } from 'axios';
import { createRequiredContext } from '../hooks/createRequiredContext';
import type { SocketConnection, SocketListener } from '../platform/transport';

/** One signed-in user on one server. Features reach the server through it and never see a token. */
export interface Account {
  /** A hash of the normalised `baseUrl` and `user.id`, safe as a file name. It keys all local data. */
  accountKey: string;
  baseUrl: string;
  user: User;
  /**
   * Resolves paths against `dataUrl` and adds the Bearer token. After a 401 it refreshes
   * the token once and repeats the request. It rejects with ApiError.
   */
  httpClient: AxiosInstance;
  hasFeature(feature: ServerFeature): boolean;
  /** Returns the `dataEpoch` of the stored capability record. */
  getDataEpoch(): string | null;
  /** Fetches and stores the capability record over the pinned connection. */
  refreshCapabilities(): Promise<void>;
  /** Opens the project's realtime socket with an unexpired token. */
  openProjectSocket(projectId: string, listener: SocketListener): Promise<SocketConnection>;
}

export const [AccountProvider, useAccount] = createRequiredContext<Account>('Account');
