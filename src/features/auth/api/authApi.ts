import { tokenResponseSchema, type LoginRequest } from '@inkhall/core/protocol/accounts';
import type { AxiosResponse } from 'axios';
import { createHttpClient } from '../../connection/api/httpClient';
import type { ConnectionService } from '../../connection/service/ConnectionService';
import { getRefreshDelayMs, type Tokens } from '../session/tokens';

export interface AuthApi {
  logIn(credentials: LoginRequest): Promise<Tokens>;
  exchangeCode(code: string, codeVerifier: string): Promise<Tokens>;
  refreshTokens(tokens: Tokens): Promise<Tokens>;
  logOut(tokens: Tokens): Promise<void>;
}

function parseTokens({ data, headers }: AxiosResponse<unknown>): Tokens {
  const tokenResponse = tokenResponseSchema.parse(data);
  const refreshDelayMs = getRefreshDelayMs(tokenResponse.expiresAt, String(headers.date));
  return { ...tokenResponse, refreshAtMs: Date.now() + refreshDelayMs };
}

export function createAuthApi(connection: ConnectionService): AuthApi {
  const httpClient = createHttpClient(connection.sendRequest);

  function postJson(path: string, body: object, tokens?: Tokens): Promise<AxiosResponse<unknown>> {
    return httpClient.post(path, body, {
      baseURL: connection.getServerConfig().authUrl,
      headers: tokens && { Authorization: `Bearer ${tokens.accessToken}` },
    });
  }

  return {
    async logIn(credentials) {
      return parseTokens(await postJson('/login', credentials));
    },
    async exchangeCode(code, codeVerifier) {
      return parseTokens(await postJson('/sso/token', { code, codeVerifier }));
    },
    async refreshTokens(tokens) {
      const { refreshToken } = tokens;
      const newTokens = parseTokens(await postJson('/refresh', { refreshToken }, tokens));
      return { ...newTokens, refreshToken: newTokens.refreshToken ?? refreshToken };
    },
    async logOut(tokens) {
      await postJson('/logout', {}, tokens);
    },
  };
}
