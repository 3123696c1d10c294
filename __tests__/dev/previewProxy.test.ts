import { startPreviewServer } from '../../dev/preview/host/startPreviewServer';
import {
  FAILURE_HEADER,
  HTTP_PROXY_PATH,
  STATUS_HEADER,
  encodeProxyTarget,
} from '../../dev/preview/proxyProtocol';
import { startStandInServer } from '../../dev/server/startStandInServer';

let server;
let preview;

beforeAll(async () => {
  server = await startStandInServer();
  preview = await startPreviewServer({
    serverAddress: server.baseUrl,
    caCertificatePems: [server.caCertificatePem],
  });
});

afterAll(() => Promise.all([preview.close(), server.close()]));

function fetchThroughProxy({
  url = `${server.baseUrl}/.well-known/capabilities`,
  pinnedKeys = [],
  origin = preview.url,
}) {
  return fetch(`${preview.url}${HTTP_PROXY_PATH}?${encodeProxyTarget({ url, pinnedKeys })}`, {
    headers: { origin },
  });
}

test('relays the response of a server whose key is pinned', async () => {
  const response = await fetchThroughProxy({ pinnedKeys: server.context.settings.pinnedKeys });

  expect(response.headers.get(STATUS_HEADER)).toBe('200');
});

test('reports a server whose key is not pinned', async () => {
  const response = await fetchThroughProxy({ pinnedKeys: [`${'A'.repeat(43)}=`] });

  expect(response.headers.get(FAILURE_HEADER)).toBe('pinMismatch');
});

test('refuses a target without TLS', async () => {
  const response = await fetchThroughProxy({ url: preview.url });

  expect(response.headers.get(FAILURE_HEADER)).toBe('unreachable');
});

test('refuses a request from another origin', async () => {
  const response = await fetchThroughProxy({ origin: 'https://example.com' });

  expect(response.status).toBe(403);
});
