import { randomUUID } from 'node:crypto';
import type { User } from '@inkhall/core/protocol/accounts';
import { DATA_PATH } from '@inkhall/server/http/paths';
import { createApiClient } from '../../../dev/server/apiClient';
import { seedSession } from '../../../dev/server/seed';
import type { StandInServer } from '../../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { buildForm } from '../support/forms';

export type FileClient = Awaited<ReturnType<typeof createFileClient>>;

/** Returns a client of the file routes, signed in as `user`. It resolves for every status. */
export async function createFileClient(
  server: Pick<StandInServer, 'baseUrl' | 'caCertificatePem' | 'store'>,
  user: User = TEST_ACCOUNTS.owner,
) {
  const { accessToken } = await seedSession(server.store, user);
  const httpClient = createApiClient(
    { ...server, baseUrl: server.baseUrl + DATA_PATH },
    accessToken,
  );
  return {
    httpClient,
    getFile: (url: string, headers = {}) =>
      httpClient.get<Buffer>(url, { headers, responseType: 'arraybuffer' }),
    uploadFile(projectId: string, fileName: string, bytes: Buffer, assetId: string = randomUUID()) {
      const form = buildForm({ id: assetId, file: new File([new Uint8Array(bytes)], fileName) });
      return httpClient.post(`/projects/${projectId}/assets`, form);
    },
  };
}
