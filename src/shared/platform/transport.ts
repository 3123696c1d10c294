import type { AxiosAdapter } from 'axios';
import type { LocalFile } from './files';

export type TransportFailure = 'unreachable' | 'untrustedCertificate' | 'pinMismatch';

/** A request that received no HTTP response. */
export class TransportError extends Error {
  override name = 'TransportError';

  constructor(
    readonly failure: TransportFailure,
    message: string,
  ) {
    super(message);
  }
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also after a failed handshake, but not after `SocketConnection.close`. */
  onClose(code: number): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

/** The only path to the network. Every channel checks the pinned keys before it sends a byte. */
export interface PinnedTransport {
  /** Replaces all pins; an empty object removes them. Rejects when pinning cannot start. */
  setPinnedKeys(pinnedKeysByHostname: Record<string, string[]>): Promise<void>;
  /** Like axios's own adapters, except that a missing response rejects with TransportError. */
  httpAdapter: AxiosAdapter;
  /** Returns the request `data` with which `httpAdapter` sends `parts`, in order, as multipart/form-data. */
  createMultipartBody(parts: Record<string, string | LocalFile>): Promise<unknown>;
  openSocket(url: string, listener: SocketListener): SocketConnection;
}
