// Installs the global `crypto`, which Hermes lacks, on the operating system's generator.
import 'react-native-get-random-values';

declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export function getSecureRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}
