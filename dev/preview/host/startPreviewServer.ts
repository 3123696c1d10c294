import fastifyStatic from '@fastify/static';
import fastifyWebsocket from '@fastify/websocket';
import Fastify from 'fastify';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import { registerProxyRoutes } from './proxyRoutes';

const STATIC_DIRECTORIES = {
  '/': path.join(__dirname, '../page'),
  '/assets/': path.join(__dirname, '../../../assets'),
  '/sqlite/': path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
  '/pdfium/': path.dirname(require.resolve('@hyzyla/pdfium/pdfium.wasm')),
};

/** SQLite warns on a page that is not cross-origin isolated. */
const ISOLATION_HEADERS = {
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-embedder-policy': 'require-corp',
};

export interface PreviewServerOptions {
  port?: number;
  /** The address that Server setup is filled with. */
  serverAddress: string;
  /** The certificate authorities that the previewed phone trusts. */
  caCertificatePems: string[];
  handleBundleRequest: RequestListener;
}

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

export async function startPreviewServer({
  port = 0,
  serverAddress,
  caCertificatePems,
  handleBundleRequest,
}: PreviewServerOptions): Promise<PreviewServer> {
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers(ISOLATION_HEADERS);
  });
  await app.register(fastifyWebsocket);
  await app.register(registerProxyRoutes, { caCertificatePems });
  for (const [prefix, root] of Object.entries(STATIC_DIRECTORIES)) {
    await app.register(fastifyStatic, { prefix, root, decorateReply: false });
  }
  app.get('/server-address', () => serverAddress);
  app.get('/dev/preview/*', (request, reply) =>
    handleBundleRequest(request.raw, reply.hijack().raw),
  );

  const address = await app.listen({ host: '127.0.0.1', port });
  return { url: `http://localhost:${new URL(address).port}`, close: () => app.close() };
}
