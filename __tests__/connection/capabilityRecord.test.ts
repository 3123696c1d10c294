import { parseCapabilityRecord } from '../../src/features/connection/api/capabilities';
import { getPinnedKeysByHostname } from '../../src/features/connection/service/serverConfig';

const PINNED_KEY = Buffer.alloc(32, 1).toString('base64');

function buildRecord(overrides = {}) {
  return {
    apiVersion: '1.0',
    authUrl: 'https://auth.example.com/auth',
    dataUrl: 'https://data.example.com/api',
    realtimeUrl: 'wss://live.example.com/socket',
    pinnedKeys: [PINNED_KEY],
    ...overrides,
  };
}

test('accepts a record without the optional keys', () => {
  expect(parseCapabilityRecord(buildRecord())).toMatchObject(buildRecord());
});

test('accepts a later minor version', () => {
  expect(parseCapabilityRecord(buildRecord({ apiVersion: '1.7' })).apiVersion).toBe('1.7');
});

test.each([
  ['a web page', '<html>Welcome</html>', 'notInkhallServer'],
  ['unrelated JSON', { status: 'ok' }, 'notInkhallServer'],
  ['the cloud deployment', buildRecord({ deployment: 'cloud' }), 'cloudDeployment'],
  ['major version 2', buildRecord({ apiVersion: '2.0' }), 'unsupportedVersion'],
  ['major version 10', buildRecord({ apiVersion: '10.0' }), 'unsupportedVersion'],
  ['another major version with another shape', { apiVersion: '2.0' }, 'unsupportedVersion'],
  ['an empty pin list', buildRecord({ pinnedKeys: [] }), 'insecureRecord'],
  ['a malformed pin', buildRecord({ pinnedKeys: ['sha256/abc'] }), 'insecureRecord'],
  ['an http authUrl', buildRecord({ authUrl: 'http://example.com' }), 'insecureRecord'],
  ['a relative dataUrl', buildRecord({ dataUrl: '/api' }), 'insecureRecord'],
  ['a ws realtimeUrl', buildRecord({ realtimeUrl: 'ws://example.com' }), 'insecureRecord'],
  ['an http ssoUrl', buildRecord({ ssoUrl: 'http://example.com' }), 'insecureRecord'],
  ['a hostname outside ASCII', buildRecord({ dataUrl: 'https://ä.example' }), 'insecureRecord'],
])('refuses %s', (_description, body, failure) => {
  expect(() => parseCapabilityRecord(body)).toThrow(expect.objectContaining({ failure }));
});

test('rewrites a URL whose hostname differs between URL parsers', () => {
  const record = parseCapabilityRecord(buildRecord({ dataUrl: 'https://a.example\\@b.example' }));

  expect(record.dataUrl).toBe('https://a.example/@b.example');
});

test('pins the host of baseUrl and every host in the record', () => {
  const serverConfig = buildRecord({
    baseUrl: 'https://boards.example.com:8443',
    ssoUrl: 'https://sso.example.com/start',
  });

  expect(getPinnedKeysByHostname(serverConfig)).toEqual({
    'boards.example.com': [PINNED_KEY],
    'auth.example.com': [PINNED_KEY],
    'data.example.com': [PINNED_KEY],
    'live.example.com': [PINNED_KEY],
    'sso.example.com': [PINNED_KEY],
  });
});
