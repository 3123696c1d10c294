import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { HttpOptions } from '../buildServer';
import type { ServerSettings } from '../context';
import { OidcProvider } from '../sso/OidcProvider';
import type { SingleSignOnSettings } from '../sso/types';
import {
  applySetting,
  environmentSchema,
  parseSettings,
  type Environment,
  type Variables,
} from './environment';
import type { PinSettings } from './pins';
import { readTlsSettings } from './tlsSettings';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const oidcSchema = environmentSchema
  .pick({ OIDC_ISSUER_URL: true, OIDC_CLIENT_ID: true, OIDC_CLIENT_SECRET: true })
  .required();

interface Configuration {
  databaseUrl: string;
  address: { host: string; port: number };
  settings: ServerSettings;
  httpOptions: HttpOptions;
  pins: PinSettings;
}

function getSingleSignOnSettings(environment: Environment): SingleSignOnSettings | undefined {
  if (!(
    environment.OIDC_ISSUER_URL ??
    environment.OIDC_CLIENT_ID ??
    environment.OIDC_CLIENT_SECRET
  )) {
    return undefined;
  }
  const oidc = parseSettings(oidcSchema, environment);
  const provider = new OidcProvider({
    issuerUrl: oidc.OIDC_ISSUER_URL,
    clientId: oidc.OIDC_CLIENT_ID,
    clientSecret: oidc.OIDC_CLIENT_SECRET,
  });
  return { provider, canCreateAccounts: environment.OIDC_CREATE_ACCOUNTS };
}

async function prepareAssetDirectory(directory: string): Promise<string> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.W_OK);
  return path.resolve(directory);
}

/** Validates `variables` and the files that they name. Throws a UsageError that names the wrong setting. */
export async function readConfiguration(variables: Variables): Promise<Configuration> {
  const environment = parseSettings(environmentSchema, variables);
  const { tls, pins } = await readTlsSettings(environment);
  // Plain HTTP is offered to other machines only on request.
  const host = environment.HOST ?? (tls ? '0.0.0.0' : '127.0.0.1');
  return {
    databaseUrl: environment.DATABASE_URL,
    address: { host, port: environment.PORT },
    settings: {
      publicUrl: environment.PUBLIC_URL,
      pinnedKeys: pins.pinnedKeys,
      accessTokenLifetimeMs: environment.ACCESS_TOKEN_MINUTES * MINUTE_MS,
      sessionLifetimeMs: environment.SESSION_DAYS * DAY_MS,
      singleSignOn: getSingleSignOnSettings(environment),
      assetDirectory: await applySetting('ASSET_DIR', () =>
        prepareAssetDirectory(environment.ASSET_DIR),
      ),
    },
    httpOptions: {
      tls,
      trustedProxies: environment.TRUSTED_PROXIES,
      log: { level: environment.LOG_LEVEL },
    },
    pins,
  };
}
