import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { request as sendHttpsRequest } from 'node:https';
import { WebSocket } from 'ws';
import { classifyConnectionError, createPinnedAgent } from '../../pinnedTls';
import {
  COOKIE_HEADER,
  FAILURE_HEADER,
  HTTP_PROXY_PATH,
  LOCATION_HEADER,
  SET_COOKIE_HEADER,
  SOCKET_OPENED_FRAME,
  SOCKET_PROXY_PATH,
  STATUS_HEADER,
  decodeProxyTarget,
  type ProxyTarget,
} from '../proxyProtocol';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const TLS_PROTOCOLS = ['https:', 'wss:'];
const MIN_APPLICATION_CLOSE_CODE = 4000;

/** Returns the request's target, or null when it is not a TLS URL on loopback. */
function findLoopbackTarget(request: FastifyRequest): ProxyTarget | null {
  const target = decodeProxyTarget(new URL(request.url, 'http://localhost').searchParams);
  const url = URL.parse(target.url);
  return url && TLS_PROTOCOLS.includes(url.protocol) && LOOPBACK_HOSTNAMES.includes(url.hostname)
    ? target
    : null;
}

function isFromOwnOrigin({ headers, hostname, host }: FastifyRequest): boolean {
  const isSameOrigin =
    headers['sec-fetch-site'] === 'same-origin' || headers.origin === `http://${host}`;
  return isSameOrigin && LOOPBACK_HOSTNAMES.includes(hostname);
}

function forwardRequest(
  request: FastifyRequest,
  reply: FastifyReply,
  caCertificatePems: string[],
): void {
  const target = findLoopbackTarget(request);
  const response = reply.hijack().raw;

  function reportFailure(error: NodeJS.ErrnoException): void {
    if (response.headersSent) {
      response.destroy();
      return;
    }
    request.raw.resume();
    response.writeHead(200, { [FAILURE_HEADER]: classifyConnectionError(error) }).end();
  }

  if (target === null) {
    reportFailure(new Error('The target is not a TLS URL on loopback'));
    return;
  }
  const { host, origin } = new URL(target.url);
  const targetRequest = sendHttpsRequest(target.url, {
    agent: createPinnedAgent(caCertificatePems, target.pinnedKeys),
    method: request.method,
    headers: { ...request.headers, host, origin, cookie: request.headers[COOKIE_HEADER] ?? '' },
  });
  targetRequest.on('response', targetResponse => {
    const { location = '', 'set-cookie': cookies = [], ...headers } = targetResponse.headers;
    response.writeHead(200, {
      ...headers,
      'cache-control': 'no-store',
      [STATUS_HEADER]: targetResponse.statusCode,
      [LOCATION_HEADER]: location,
      [SET_COOKIE_HEADER]: JSON.stringify(cookies),
    });
    targetResponse.on('error', reportFailure).pipe(response);
  });
  targetRequest.on('error', reportFailure);
  response.on('close', () => targetRequest.destroy());
  request.raw.pipe(targetRequest);
}

function forwardSocket(
  pageSocket: WebSocket,
  request: FastifyRequest,
  caCertificatePems: string[],
): void {
  const target = findLoopbackTarget(request);
  if (target === null) {
    pageSocket.close();
    return;
  }
  const targetSocket = new WebSocket(target.url, {
    agent: createPinnedAgent(caCertificatePems, target.pinnedKeys),
  });
  targetSocket.on('open', () => {
    pageSocket.on('message', data => targetSocket.send(data, { binary: false }));
    pageSocket.send(SOCKET_OPENED_FRAME);
  });
  targetSocket.on('message', data => pageSocket.send(data, { binary: false }));
  targetSocket.on('error', () => pageSocket.close());
  targetSocket.on('close', code =>
    pageSocket.close(code >= MIN_APPLICATION_CLOSE_CODE ? code : undefined),
  );
  pageSocket.on('close', () => targetSocket.close());
}

/** Registers the proxy that does the preview's TLS and pin checks, for its own page and loopback targets only. */
export async function registerProxyRoutes(
  app: FastifyInstance,
  { caCertificatePems }: { caCertificatePems: string[] },
): Promise<void> {
  app.addHook('onRequest', async (request, reply) => {
    if (!isFromOwnOrigin(request)) {
      await reply.code(403).send('The proxy accepts requests from the preview page only');
    }
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.all(HTTP_PROXY_PATH, (request, reply) => forwardRequest(request, reply, caCertificatePems));
  app.get(SOCKET_PROXY_PATH, { websocket: true }, (socket, request) =>
    forwardSocket(socket, request, caCertificatePems),
  );
}
