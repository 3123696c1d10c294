import { createHash, createPublicKey } from 'node:crypto';
import type { MetadataStore } from '../store/types';
import { UsageError } from './lifecycle';

export interface PinSettings {
  /** The pin of TLS_CERT_FILE. Null when only a reverse proxy can read the certificate. */
  certificatePin: string | null;
  /** All pins to publish. */
  pinnedKeys: string[];
  confirmedPin?: string;
}

/** Returns the base64 SHA-256 hash of the SubjectPublicKeyInfo of a certificate, public key or private key. */
export function computePin(pem: string): string {
  const publicKeyInfo = createPublicKey(pem).export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(publicKeyInfo).digest('base64');
}

/** Returns the pins that the server published when it last started. */
export async function readPublishedPins(metadata: MetadataStore): Promise<string[]> {
  return (await metadata.get('publishedPins'))?.split(',') ?? [];
}

export function recordPublishedPins(metadata: MetadataStore, pinnedKeys: string[]): Promise<void> {
  return metadata.set('publishedPins', pinnedKeys.join(','));
}

/** Throws when the phones that store the published pins would refuse the configured key. */
export async function assertKeyIsPublished(
  metadata: MetadataStore,
  pins: PinSettings,
): Promise<void> {
  const publishedPins = await readPublishedPins(metadata);
  const candidatePins = pins.certificatePin === null ? pins.pinnedKeys : [pins.certificatePin];
  const isAccepted = candidatePins.some(
    pin => publishedPins.includes(pin) || pin === pins.confirmedPin,
  );
  if (isAccepted || publishedPins.length === 0) {
    return;
  }
  const [pin] = candidatePins;
  const settingName = pins.certificatePin === null ? 'EXTRA_PINS' : 'TLS_CERT_FILE';
  throw new UsageError(
    [
      `${settingName}: Key ${pin} is not a published pin, so every phone would show "Server identity changed".`,
      `To publish it first, start with the previous certificate and add ${pin} to EXTRA_PINS. Switch when all phones have connected once.`,
      `To confirm the change now, set CONFIRMED_PIN=${pin}. Each user must then trust the new key through "Change server".`,
    ].join('\n'),
  );
}
