// A browser cannot pin keys, so the preview sends its traffic through a proxy on its own origin.

export const HTTP_PROXY_PATH = '/proxy/http';
export const SOCKET_PROXY_PATH = '/proxy/socket';

/** Holds the TransportFailure when the target did not respond. */
export const FAILURE_HEADER = 'x-proxy-failure';

/**
 * The proxy always answers 200 and relays these parts of the target's response under its
 * own names, so that the browser follows no redirect and stores no cookie.
 */
export const STATUS_HEADER = 'x-proxy-status';
export const LOCATION_HEADER = 'x-proxy-location';
export const SET_COOKIE_HEADER = 'x-proxy-set-cookie';
export const COOKIE_HEADER = 'x-proxy-cookie';

/** The first frame from the socket proxy, sent when the target has accepted the upgrade. */
export const SOCKET_OPENED_FRAME = 'opened';

export interface ProxyTarget {
  url: string;
  pinnedKeys: string[];
}

export function encodeProxyTarget({ url, pinnedKeys }: ProxyTarget): string {
  return new URLSearchParams([['url', url], ...pinnedKeys.map(key => ['pin', key])]).toString();
}

export function decodeProxyTarget(query: URLSearchParams): ProxyTarget {
  return { url: query.get('url') ?? '', pinnedKeys: query.getAll('pin') };
}
