export const AUTH_PATH = '/auth';
export const DATA_PATH = '/api';
export const SSO_PATH = `${AUTH_PATH}/sso`;
export const SSO_CALLBACK_PATH = `${SSO_PATH}/callback`;

/** Returns `requestUrl` relative to `basePath`. A URL from which a proxy has already removed it is unchanged. */
export function removeBasePath(requestUrl: string, basePath: string): string {
  return requestUrl.startsWith(`${basePath}/`) ? requestUrl.slice(basePath.length) : requestUrl;
}

export function removeQueryString(requestUrl: string): string {
  return requestUrl.replace(/[?#].*/s, '');
}
