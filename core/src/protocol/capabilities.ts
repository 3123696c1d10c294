import { z } from 'zod';

export const API_VERSION = '1.0';
export const CAPABILITIES_PATH = '/.well-known/capabilities';
export const DATA_EPOCH_HEADER = 'Inkhall-Data-Epoch';

export const SERVER_FEATURES = ['opBatch', 'members', 'assetPreviews', 'exports'] as const;
export type ServerFeature = (typeof SERVER_FEATURES)[number];

/** The base64 SHA-256 hash of a certificate's SubjectPublicKeyInfo. */
export const pinnedKeySchema = z
  .string()
  .regex(/^[A-Za-z0-9+/]{43}=$/, 'Expected a base64 SHA-256 hash');

/** URLs are plain strings here because `z.url()` relies on the global URL class, which is unsafe in React Native. */
export const capabilityRecordSchema = z.object({
  apiVersion: z.string(),
  authUrl: z.string(),
  dataUrl: z.string(),
  realtimeUrl: z.string(),
  pinnedKeys: z.array(pinnedKeySchema).min(1),
  deployment: z.string().nullish(),
  ssoUrl: z.string().nullish(),
  features: z.array(z.string()).nullish(),
  dataEpoch: z.string().nullish(),
});
export type CapabilityRecord = z.infer<typeof capabilityRecordSchema>;
