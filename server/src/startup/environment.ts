import { existsSync } from 'node:fs';
import { pinnedKeySchema } from '@inkhall/core/protocol/capabilities';
import { z } from 'zod';
import { UsageError } from './lifecycle';

const ENVIRONMENT_FILE = '.env';

export type Variables = Record<string, string | undefined>;

const listSchema = z
  .string()
  .default('')
  .transform(list => list.split(/[\s,]+/).filter(entry => entry !== ''));

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
});

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'Expected an https:// URL' });

const publicUrlSchema = httpsUrlSchema
  .transform(url => new URL(url))
  .refine(
    url => url.href === url.origin + url.pathname,
    'Expected no credentials, query or fragment',
  )
  .transform(url => url.href.replace(/\/+$/, ''));

/** Every setting of the server. `.env.example` describes them. */
export const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  PUBLIC_URL: publicUrlSchema,
  ASSET_DIR: z.string(),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: listSchema.pipe(z.array(addressRangeSchema)),
  EXTRA_PINS: listSchema.pipe(z.array(pinnedKeySchema)),
  CONFIRMED_PIN: pinnedKeySchema.optional(),
  // The app refreshes a token 60 s before it expires.
  ACCESS_TOKEN_MINUTES: z.coerce.number().int().min(2).max(1_440).default(15),
  SESSION_DAYS: z.coerce.number().int().min(1).max(365).default(30),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  OIDC_ISSUER_URL: httpsUrlSchema.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_CREATE_ACCOUNTS: z.stringbool().default(false),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Returns the variables of the process, completed from `.env` when that file exists. */
export function loadVariables(): Variables {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  return process.env;
}

/** An empty variable counts as unset. Throws a UsageError with one line for each wrong setting. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, variables: object): Settings {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: issue => (issue.input === undefined ? 'Required' : undefined),
  });
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new UsageError(lines.join('\n'));
  }
  return data;
}

function describeError(error: unknown): string {
  // A connection to a name with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs `action`, and reports its failure as a wrong value of `settingName`. */
export async function applySetting<Result>(
  settingName: string,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw new UsageError(`${settingName}: ${describeError(error)}`, { cause: error });
  }
}
