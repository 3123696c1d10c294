import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import type { User } from '@inkhall/core/protocol/accounts';
import { DATA_PATH } from '@inkhall/server/http/paths';
import type { StandInServer } from '../../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';

/** Returns a client of the file routes, signed in as `user`. It resolves for every status. */
export async function createFileClient(server: StandInServer, user: User = TEST_ACCOUNTS.owner) {
  const { accessToken } = await server.startSession(user);
  const httpClient = axios.create({
    baseURL: `${server.baseUrl}${DATA_PATH}`,
    headers: { Authorization: `Bearer ${accessToken}` },
    httpsAgent: new Agent({ ca: server.caCertificatePem }),
    proxy: false,
    validateStatus: null,
  });

  return {
    httpClient,
    getFile: (url: string, headers = {}) =>
      httpClient.get<Buffer>(url, { headers, responseType: 'arraybuffer' }),
    uploadFile(projectId: string, fileName: string, bytes: Buffer, assetId: string = randomUUID()) {
      const form = new FormData();
      form.append('id', assetId);
      form.append('file', new Blob([new Uint8Array(bytes)]), fileName);
      return httpClient.post(`/projects/${projectId}/assets`, form);
    },
  };
}
