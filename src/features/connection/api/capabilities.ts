import {
  API_VERSION,
  CAPABILITIES_PATH,
  capabilityRecordSchema,
  type CapabilityRecord,
} from '@inkhall/core/protocol/capabilities';
import type { AxiosInstance } from 'axios';
import { URL } from 'react-native-url-polyfill';
import { ConnectionError } from '../service/ConnectionError';
import { parsePinnableUrl } from '../service/serverAddress';
import { getApiOrigins, type ServerConfig } from '../service/serverConfig';

/** Read before the rest, whose shape may differ in another major version. */
const recordHeaderSchema = capabilityRecordSchema.pick({ apiVersion: true, deployment: true });

function getMajorVersion(version: string): number {
  return Number.parseInt(version, 10);
}

/** Serialises the parsed URL, so that the native URL parser reads the hostname that was pinned. */
function normalizeEndpointUrl(endpointUrl: string, protocol: 'https:' | 'wss:'): string {
  const url = parsePinnableUrl(endpointUrl, protocol);
  if (url === null) {
    throw new ConnectionError('insecureRecord', `${endpointUrl} is not a valid ${protocol} URL`);
  }
  return url.href;
}

export function parseCapabilityRecord(body: unknown): CapabilityRecord {
  const header = recordHeaderSchema.safeParse(body).data;
  if (header === undefined) {
    throw new ConnectionError('notInkhallServer', 'Response body has no apiVersion');
  }
  if (header.deployment === 'cloud') {
    throw new ConnectionError('cloudDeployment', 'deployment is cloud');
  }
  if (getMajorVersion(header.apiVersion) !== getMajorVersion(API_VERSION)) {
    throw new ConnectionError(
      'unsupportedVersion',
      `apiVersion ${header.apiVersion} is incompatible with API_VERSION ${API_VERSION}`,
    );
  }

  const record = capabilityRecordSchema.safeParse(body).data;
  if (record === undefined) {
    throw new ConnectionError('insecureRecord', 'Record lacks an endpoint URL or valid pinnedKeys');
  }
  return {
    ...record,
    authUrl: normalizeEndpointUrl(record.authUrl, 'https:'),
    dataUrl: normalizeEndpointUrl(record.dataUrl, 'https:'),
    realtimeUrl: normalizeEndpointUrl(record.realtimeUrl, 'wss:'),
    ssoUrl: record.ssoUrl ? normalizeEndpointUrl(record.ssoUrl, 'https:') : null,
  };
}

export async function fetchCapabilityRecord(
  httpClient: AxiosInstance,
  baseUrl: string,
): Promise<CapabilityRecord> {
  const response = await httpClient.get<unknown>(baseUrl + CAPABILITIES_PATH);
  return parseCapabilityRecord(response.data);
}

/** Checks the keys of the API hosts that do not serve the record. Any HTTP status proves a match. */
export async function probeApiOrigins(
  httpClient: AxiosInstance,
  serverConfig: ServerConfig,
): Promise<void> {
  const baseOrigin = new URL(serverConfig.baseUrl).origin;
  const otherOrigins = getApiOrigins(serverConfig).filter(origin => origin !== baseOrigin);
  await Promise.all(otherOrigins.map(origin => httpClient.head(origin, { validateStatus: null })));
}
