import { base64 } from '@scure/base';
import {
  disableSslPinning,
  initializeSslPinning,
  type PinningOptions,
} from 'react-native-ssl-public-key-pinning';
import { getSecureRandomBytes } from '../getSecureRandomBytes';

const SHA256_BYTE_COUNT = 32;

/** Removes the brackets of an IPv6 literal, which the native TLS callbacks omit. */
export function toNativeHostname(hostname: string): string {
  return hostname.replace(/^\[|\]$/g, '');
}

/** Rejects when the native module is not linked or refuses the configuration. */
export async function setPinnedKeys(pinnedKeysByHostname: Record<string, string[]>): Promise<void> {
  // iOS requires two distinct pins. No key matches a random hash.
  const paddingKey = base64.encode(getSecureRandomBytes(SHA256_BYTE_COUNT));
  const options: PinningOptions = {};
  for (const [hostname, pinnedKeys] of Object.entries(pinnedKeysByHostname)) {
    const publicKeyHashes = [...pinnedKeys, paddingKey];
    options[toNativeHostname(hostname)] = { includeSubdomains: false, publicKeyHashes };
  }
  // iOS rejects an empty configuration.
  await (Object.keys(options).length === 0 ? disableSslPinning() : initializeSslPinning(options));
}
