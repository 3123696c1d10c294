import type { User } from '@inkhall/core/protocol/accounts';
import { CLOSE_CODE_SESSION_ENDED } from '@inkhall/core/protocol/realtime';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { Account } from '../../../shared/api/account';
import { getErrorStatus } from '../../../shared/api/ApiError';
import { createHttpClient } from '../../connection/api/httpClient';
import type { ConnectionService } from '../../connection/service/ConnectionService';
import type { Session } from './Session';

const ACCOUNT_KEY_BYTE_COUNT = 16;

function getAccountKey(baseUrl: string, userId: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${baseUrl} ${userId}`)).slice(0, ACCOUNT_KEY_BYTE_COUNT));
}

function createAuthenticatedAdapter(connection: ConnectionService, session: Session): AxiosAdapter {
  function sendWithToken(
    request: InternalAxiosRequestConfig,
    accessToken: string,
  ): Promise<AxiosResponse> {
    return connection.sendRequest({
      ...request,
      baseURL: connection.getServerConfig().dataUrl,
      headers: request.headers.concat({ Authorization: `Bearer ${accessToken}` }),
    });
  }

  return async request => {
    const accessToken = await session.getAccessToken();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      if (getErrorStatus(error) !== 401) {
        throw error;
      }
      return sendWithToken(request, await session.getAccessToken(accessToken));
    }
  };
}

export function createAccount(
  connection: ConnectionService,
  session: Session,
  user: User,
): Account {
  const { baseUrl } = connection.getServerConfig();

  return {
    accountKey: getAccountKey(baseUrl, user.id),
    baseUrl,
    user,
    httpClient: createHttpClient(createAuthenticatedAdapter(connection, session)),
    hasFeature: feature =>
      connection.state.getState().serverConfig?.features?.includes(feature) ?? false,
    getDataEpoch: () => connection.state.getState().serverConfig?.dataEpoch ?? null,
    refreshCapabilities: () => connection.checkServer(),
    async openProjectSocket(projectId, listener) {
      const token = await session.getAccessToken();
      return connection.openRealtimeSocket(
        { token, projectId },
        {
          onOpen: () => listener.onOpen(),
          onMessage: text => listener.onMessage(text),
          onClose(code) {
            if (code === CLOSE_CODE_SESSION_ENDED) {
              session.requestRefresh();
            }
            listener.onClose(code);
          },
        },
      );
    },
  };
}
