import { isEqual } from 'es-toolkit';
import type { PinnedTransport } from '../../../shared/platform/transport';
import { ConnectionError } from './ConnectionError';
import { getPinnedKeysByHostname, type ServerConfig } from './serverConfig';

type PinnedKeysByHostname = Record<string, string[]>;

/** Tracks the transport's pins. A transport that refuses them causes the failure `pinningUnavailable`. */
export class PinRegistry {
  private requestedPins: PinnedKeysByHostname = {};
  private activePins: PinnedKeysByHostname | null = null;

  constructor(private readonly transport: PinnedTransport) {}

  /** Hosts of an earlier record stay pinned, because a request to one may be about to start. */
  pinHosts(serverConfig: ServerConfig): Promise<void> {
    return this.applyPins({ ...this.requestedPins, ...getPinnedKeysByHostname(serverConfig) });
  }

  removePins(): Promise<void> {
    return this.applyPins({});
  }

  /** Skips unchanged pins, because new pins close every pooled connection. */
  private async applyPins(pins: PinnedKeysByHostname): Promise<void> {
    this.requestedPins = pins;
    if (isEqual(pins, this.activePins)) {
      return;
    }
    try {
      this.activePins = null;
      await this.transport.setPinnedKeys(pins);
      this.activePins = pins;
    } catch (error) {
      throw new ConnectionError('pinningUnavailable', `setPinnedKeys failed: ${String(error)}`);
    }
  }
}
