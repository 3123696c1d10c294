import type { ServerSettings } from '@inkhall/server/context';
import type { App } from '@inkhall/server/http/types';
import { OidcProvider, type OidcSettings } from '@inkhall/server/sso/OidcProvider';
import { createApiClient } from '../apiClient';
import { IDENTITY_PATH, OIDC_CLIENT } from './createProvider';
import { registerIdentityRoutes } from './identityRoutes';

/** The global `fetch` cannot be made to trust a CA that is generated after the process starts. */
function createJsonFetch(caCertificatePem: string): OidcSettings['fetch'] {
  const httpClient = createApiClient({ caCertificatePem });
  return async (url, { method, headers, body }) => {
    const { data, status } = await httpClient.request({ url, method, headers, data: body });
    return Response.json(data, { status });
  };
}

/** Serves a local identity provider from `app`, and makes `settings` use it. */
export function addSingleSignOn(
  app: App,
  settings: ServerSettings,
  caCertificatePem: string,
): void {
  const provider = new OidcProvider({
    ...OIDC_CLIENT,
    // A getter, because `publicUrl` gets its port only when the server listens.
    get issuerUrl() {
      return settings.publicUrl + IDENTITY_PATH;
    },
    fetch: createJsonFetch(caCertificatePem),
  });
  settings.singleSignOn = { provider, canCreateAccounts: false };
  app.register(async scope => registerIdentityRoutes(scope, settings));
}
