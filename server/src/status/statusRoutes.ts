import {
  API_VERSION,
  CAPABILITIES_PATH,
  SERVER_FEATURES,
  type CapabilityRecord,
} from '@inkhall/core/protocol/capabilities';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { AUTH_PATH, DATA_PATH, SSO_PATH } from '../http/paths';
import type { App } from '../http/types';
import { REALTIME_PATH } from '../realtime/realtimeRoute';

function buildCapabilityRecord({ settings, dataEpoch }: ServerContext): CapabilityRecord {
  const { publicUrl, pinnedKeys, singleSignOn } = settings;
  return {
    apiVersion: API_VERSION,
    authUrl: publicUrl + AUTH_PATH,
    dataUrl: publicUrl + DATA_PATH,
    realtimeUrl: publicUrl.replace(/^https:/, 'wss:') + REALTIME_PATH,
    ssoUrl: singleSignOn && publicUrl + SSO_PATH,
    pinnedKeys,
    deployment: 'on-premises',
    features: [...SERVER_FEATURES],
    dataEpoch: dataEpoch.value,
  };
}

/** The routes that describe the server, and need no token. */
export function registerStatusRoutes(app: App, context: ServerContext): void {
  app.get(CAPABILITIES_PATH, () => buildCapabilityRecord(context));

  app.get('/health', { logLevel: 'warn' }, () => ({ status: 'ok' }));

  app.get('/ready', { logLevel: 'warn' }, async request => {
    try {
      await context.store.metadata.get('dataEpoch');
    } catch (error) {
      request.log.warn({ err: error }, 'Readiness check failed');
      throw new HttpError('unavailable', 'Database is unreachable');
    }
    return { status: 'ok' };
  });
}
