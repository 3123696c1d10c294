import axios, {
  AxiosError,
  isCancel,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {
  TransportError,
  type PinnedTransport,
  type SocketConnection,
  type SocketListener,
} from '../../../src/shared/platform/transport';
import { buildFormData } from '../../formData';
import {
  FAILURE_HEADER,
  HTTP_PROXY_PATH,
  SOCKET_OPENED_FRAME,
  SOCKET_PROXY_PATH,
  STATUS_HEADER,
  encodeProxyTarget,
  type ProxyTarget,
} from '../proxyProtocol';
import type { BlobFileStorage } from './BlobFileStorage';

const ABNORMAL_CLOSE_CODE = 1006;

async function sendRequest(
  config: InternalAxiosRequestConfig,
  target: ProxyTarget,
): Promise<AxiosResponse> {
  const url = `${HTTP_PROXY_PATH}?${encodeProxyTarget(target)}`;
  const proxyResponse = await axios
    .getAdapter('xhr')({ ...config, url, baseURL: undefined, params: undefined })
    .catch((error: unknown) => {
      throw isCancel(error) ? error : new TransportError('unreachable', String(error));
    });
  const failure = proxyResponse.headers[FAILURE_HEADER];
  if (failure) {
    throw new TransportError(failure, `Request failed with ${failure}`);
  }

  const response = {
    ...proxyResponse,
    config,
    status: Number(proxyResponse.headers[STATUS_HEADER]),
  };
  if (config.validateStatus?.(response.status) === false) {
    throw new AxiosError(
      `Request failed with status ${response.status}`,
      undefined,
      config,
      null,
      response,
    );
  }
  return response;
}

function openSocket(target: ProxyTarget, listener: SocketListener): SocketConnection {
  const socket = new WebSocket(
    `ws://${location.host}${SOCKET_PROXY_PATH}?${encodeProxyTarget(target)}`,
  );
  const subscription = new AbortController();
  const { signal } = subscription;

  // The browser logs an error for each message sent between the close frame and the close event.
  function sendText(text: string): void {
    if (socket.readyState < WebSocket.CLOSING) {
      socket.send(text);
    }
  }

  function closeSocket(): void {
    subscription.abort();
    if (socket.readyState === WebSocket.CONNECTING) {
      socket.onopen = () => socket.close();
    } else {
      socket.close();
    }
  }

  function reportClose(code: number): void {
    closeSocket();
    listener.onClose(code);
  }

  socket.addEventListener(
    'message',
    ({ data }) => (data === SOCKET_OPENED_FRAME ? listener.onOpen() : listener.onMessage(data)),
    { signal },
  );
  socket.addEventListener('close', ({ code }) => reportClose(code), { signal });
  // The browser's offline mode leaves sockets open, and airplane mode does not.
  window.addEventListener('offline', () => reportClose(ABNORMAL_CLOSE_CODE), { signal });
  return { send: sendText, close: closeSocket };
}

export function createProxyTransport(fileStorage: BlobFileStorage): PinnedTransport {
  let pinnedKeysByHostname: Record<string, string[]> = {};
  const getTarget = (url: string): ProxyTarget => ({
    url,
    pinnedKeys: pinnedKeysByHostname[new URL(url).hostname] ?? [],
  });

  return {
    async setPinnedKeys(nextPinnedKeys) {
      pinnedKeysByHostname = nextPinnedKeys;
    },
    httpAdapter: config => sendRequest(config, getTarget(axios.getUri(config))),
    createMultipartBody: parts => buildFormData(parts, async path => fileStorage.getBlob(path)),
    openSocket: (url, listener) => openSocket(getTarget(url), listener),
  };
}
