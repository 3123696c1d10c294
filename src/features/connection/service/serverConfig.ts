import { capabilityRecordSchema } from '@inkhall/core/protocol/capabilities';
import { idSchema, timestampSchema } from '@inkhall/core/protocol/scalars';
import { base64, hex } from '@scure/base';
import { URL } from 'react-native-url-polyfill';
import { z } from 'zod';

/** `id` is new for each Connect, so a session never outlives the trust decision that preceded it. */
export const serverConfigSchema = capabilityRecordSchema.extend({
  id: idSchema,
  baseUrl: z.string(),
  addedAt: timestampSchema,
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export function getPinnedKeysByHostname(serverConfig: ServerConfig): Record<string, string[]> {
  const { baseUrl, authUrl, dataUrl, realtimeUrl, ssoUrl, pinnedKeys } = serverConfig;
  const urls = [baseUrl, authUrl, dataUrl, realtimeUrl, ssoUrl ?? baseUrl];
  return Object.fromEntries(urls.map(url => [new URL(url).hostname, pinnedKeys]));
}

/** Returns the only origins that may receive a password or a token over HTTP. */
export function getApiOrigins({ authUrl, dataUrl }: ServerConfig): string[] {
  return [...new Set([new URL(authUrl).origin, new URL(dataUrl).origin])];
}

/** Returns the first 8 and last 4 hexadecimal digits of `pinnedKey`, such as `7F3A 91C2 … D418`. */
export function formatKeyFingerprint(pinnedKey: string): string {
  const digits = hex.encode(base64.decode(pinnedKey)).toUpperCase();
  return `${digits.slice(0, 4)} ${digits.slice(4, 8)} … ${digits.slice(-4)}`;
}
