import fc from 'fast-check';
import { ConnectionError } from '../../src/features/connection/service/ConnectionError';
import { parseServerAddress } from '../../src/features/connection/service/serverAddress';
import { formatKeyFingerprint } from '../../src/features/connection/service/serverConfig';

test.each([
  ['boards.example.com', 'https://boards.example.com'],
  ['HTTPS://Boards.Example.COM', 'https://boards.example.com'],
  ['  boards.example.com \n', 'https://boards.example.com'],
  ['https://boards.example.com/', 'https://boards.example.com'],
  ['boards.example.com.', 'https://boards.example.com'],
  ['boards.example.com:443', 'https://boards.example.com'],
  ['boards.example.com:8443', 'https://boards.example.com:8443'],
  ['example.com/Tools/board//', 'https://example.com/Tools/board'],
  ['example.com/board/?from=chat#top', 'https://example.com/board'],
  ['example.com/board/.well-known/capabilities', 'https://example.com/board'],
  ['https:/boards.example.com', 'https://boards.example.com'],
  ['https//boards.example.com', 'https://boards.example.com'],
  ['\u200Bboards.example.com\u00A0', 'https://boards.example.com'],
  ['ｈｔｔｐｓ：／／boards。example。com：8443', 'https://boards.example.com:8443'],
  ['httpd.internal', 'https://httpd.internal'],
  ['boards:8443', 'https://boards:8443'],
  ['192.168.1.20:8443', 'https://192.168.1.20:8443'],
  ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
  ['a.example/@b.example', 'https://a.example/@b.example'],
])('normalises %j to %s', (address, expectedBaseUrl) => {
  expect(parseServerAddress(address)).toBe(expectedBaseUrl);
});

test.each([
  ['', 'missingAddress'],
  [' https:// ', 'missingAddress'],
  ['http://boards.example.com', 'insecureAddress'],
  [' HTTP://boards.example.com', 'insecureAddress'],
  ['http:boards.example.com', 'insecureAddress'],
  ['ftp://boards.example.com', 'insecureAddress'],
  ['my server', 'invalidAddress'],
  ['boards,example.com', 'invalidAddress'],
  ['boards..example.com', 'invalidAddress'],
  ['boards.example.com:99999', 'invalidAddress'],
  ['maya@example.com', 'invalidAddress'],
  ['*.example.com', 'invalidAddress'],
  ['tafel.münchen.example', 'nonAsciiHostname'],
])('refuses %j as %s', (address, failure) => {
  expect(() => parseServerAddress(address)).toThrow(expect.objectContaining({ failure }));
});

test('maps any text to a base URL that parses to itself, or to a ConnectionError', () => {
  const addresses = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.domain());

  fc.assert(
    fc.property(addresses, address => {
      try {
        const baseUrl = parseServerAddress(address);
        return parseServerAddress(baseUrl) === baseUrl;
      } catch (error) {
        return error instanceof ConnectionError;
      }
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test('abbreviates a pinned key to its first 8 and last 4 hexadecimal digits', () => {
  const pinnedKey = Buffer.from(`7f3a91c2${'00'.repeat(26)}d418`, 'hex').toString('base64');

  expect(formatKeyFingerprint(pinnedKey)).toBe('7F3A 91C2 … D418');
});
