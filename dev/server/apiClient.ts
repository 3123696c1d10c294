import { Agent } from 'node:https';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import axios, { type AxiosInstance } from 'axios';

interface ServerAddress {
  baseUrl?: string;
  caCertificatePem: string;
}

/** Returns a client that trusts the server's CA, follows no redirect and resolves for every status. */
export function createApiClient(server: ServerAddress, accessToken?: string): AxiosInstance {
  return axios.create({
    adapter: 'http',
    baseURL: server.baseUrl,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    httpsAgent: new Agent({ ca: server.caCertificatePem, keepAlive: true }),
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });
}

/** Requests pages until one is empty, as the app does. */
export async function fetchAllItems(
  client: AxiosInstance,
  projectId: string,
): Promise<CanvasItem[]> {
  const items: CanvasItem[] = [];
  for (;;) {
    const { data: page } = await client.get<CanvasItem[]>(`/api/projects/${projectId}/items`, {
      params: { since: items.at(-1)?.revision },
      validateStatus: status => status === 200,
    });
    if (page.length === 0) {
      return items;
    }
    items.push(...page);
  }
}
