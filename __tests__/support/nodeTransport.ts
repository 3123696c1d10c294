import axios, { isAxiosError } from 'axios';
import { openAsBlob } from 'node:fs';
import { WebSocket } from 'ws';
import { buildFormData } from '../../dev/formData';
import { classifyConnectionError, createPinnedAgent } from '../../dev/pinnedTls';
import { TransportError, type PinnedTransport } from '../../src/shared/platform/transport';

/** Returns a transport that does real TLS and pin checks, and trusts only `caCertificatePems`. */
export function createNodeTransport(caCertificatePems: string[]): PinnedTransport {
  let pinnedKeysByHostname: Record<string, string[]> = {};
  const createAgent = (url: string) =>
    createPinnedAgent(caCertificatePems, pinnedKeysByHostname[new URL(url).hostname] ?? []);

  return {
    async setPinnedKeys(nextPinnedKeys) {
      pinnedKeysByHostname = nextPinnedKeys;
    },
    async httpAdapter(config) {
      try {
        return await axios.getAdapter('http')({
          ...config,
          proxy: false,
          httpsAgent: createAgent(axios.getUri(config)),
        });
      } catch (error) {
        if (isAxiosError(error) && !error.response && error.code !== 'ERR_CANCELED') {
          throw new TransportError(classifyConnectionError(error), error.message);
        }
        throw error;
      }
    },
    createMultipartBody: parts => buildFormData(parts, openAsBlob),
    openSocket(url, listener) {
      const socket = new WebSocket(url, { agent: createAgent(url) });
      socket.on('open', () => listener.onOpen());
      socket.on('message', data => listener.onMessage(String(data)));
      socket.on('close', code => listener.onClose(code));
      socket.on('error', () => socket.terminate());
      return {
        send: text => socket.send(text),
        close: () => socket.removeAllListeners('message').removeAllListeners('close').close(),
      };
    },
  };
}
