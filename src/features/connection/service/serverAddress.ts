import { CAPABILITIES_PATH } from '@inkhall/core/protocol/capabilities';
import { URL } from 'react-native-url-polyfill';
import { ConnectionError } from './ConnectionError';

/** Zero-width and direction marks, which chat apps and documents add to copied text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
/** Matches `https://` and its usual typing errors, such as `https:/` and `https//`. */
const HTTPS_PREFIX_PATTERN = /^https(:\/*|\/+)/i;
const OTHER_SCHEME_PATTERN = /^(http[:/]|[a-z][a-z\d+.-]*:\/\/)/i;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const PINNABLE_HOSTNAME_PATTERN = /^([\w-]+(\.[\w-]+)*|\[[\da-f:]+\])$/;

/**
 * Returns null unless `text` is a URL with `protocol` and no credentials. The hostname must be
 * in canonical form: the native stack would rewrite any other, which then matches no pin.
 */
export function parsePinnableUrl(text: string, protocol: 'https:' | 'wss:'): URL | null {
  const url = URL.parse(text);
  const isPinnable =
    url?.protocol === protocol &&
    url.username === '' &&
    url.password === '' &&
    PINNABLE_HOSTNAME_PATTERN.test(url.hostname);
  return isPinnable ? url : null;
}

/** Returns the normalised `baseUrl` for an address as typed or pasted, or throws ConnectionError. */
export function parseServerAddress(address: string): string {
  // Chinese keyboards type full-width punctuation and the ideographic full stop.
  const schemelessAddress = address
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim()
    .replace(HTTPS_PREFIX_PATTERN, '')
    .replace(/\.$/, '');
  if (schemelessAddress === '') {
    throw new ConnectionError('missingAddress', 'address is empty');
  }
  if (OTHER_SCHEME_PATTERN.test(schemelessAddress)) {
    throw new ConnectionError('insecureAddress', 'address has a scheme other than https');
  }

  const httpsAddress = `https://${schemelessAddress}`;
  if (!PRINTABLE_ASCII_PATTERN.test(URL.parse(httpsAddress)?.hostname ?? '')) {
    throw new ConnectionError('nonAsciiHostname', 'address has a hostname outside ASCII');
  }
  const url = parsePinnableUrl(httpsAddress, 'https:');
  if (url === null) {
    throw new ConnectionError('invalidAddress', 'address is not a URL without credentials');
  }
  return url.origin + url.pathname.replace(CAPABILITIES_PATH, '').replace(/\/+$/, '');
}

/** Returns `baseUrl` as the user sees it, without the scheme. */
export function formatServerAddress(baseUrl: string): string {
  return baseUrl.replace(HTTPS_PREFIX_PATTERN, '');
}
