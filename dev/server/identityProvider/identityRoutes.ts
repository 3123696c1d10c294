import { text as readText } from 'node:stream/consumers';
import type { ServerSettings } from '@inkhall/server/context';
import type { App } from '@inkhall/server/http/types';
import { once } from 'es-toolkit';
import type { InteractionResults, Provider } from 'oidc-provider';
import { TEST_PASSWORD } from '../testAccounts';
import { IDENTITY_PATH, OIDC_CLIENT, PROVIDER_LOGINS, createProvider } from './createProvider';
import { renderSignInPage } from './signInPage';

const SIGN_IN_PATH = `${IDENTITY_PATH}/sign-in/:uid`;

/** Returns null when the credentials are wrong. */
async function evaluateForm(
  provider: Provider,
  form: URLSearchParams,
): Promise<InteractionResults | null> {
  if (form.get('choice') === 'decline') {
    return { error: 'access_denied' };
  }
  const email = form.get('email')?.toLowerCase();
  const accountId = PROVIDER_LOGINS.find(login => login.email === email)?.id;
  if (accountId === undefined || form.get('password') !== TEST_PASSWORD) {
    return null;
  }
  const grant = new provider.Grant({ accountId, clientId: OIDC_CLIENT.clientId });
  grant.addOIDCScope('openid email profile');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

/** Serves an OpenID Connect provider under IDENTITY_PATH. */
export function registerIdentityRoutes(app: App, settings: ServerSettings): void {
  const getProvider = once(() => createProvider(settings.publicUrl));

  // Leaves the body unread, because the provider reads it itself.
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => undefined);

  app.get(SIGN_IN_PATH, (_request, reply) => reply.type('text/html').send(renderSignInPage(false)));

  app.post(SIGN_IN_PATH, async (request, reply) => {
    const provider = await getProvider();
    const result = await evaluateForm(provider, new URLSearchParams(await readText(request.raw)));
    return result
      ? reply.redirect(await provider.interactionResult(request.raw, reply.raw, result), 303)
      : reply.type('text/html').send(renderSignInPage(true));
  });

  app.all(`${IDENTITY_PATH}/*`, async (request, reply) => {
    const handleRequest = (await getProvider()).callback();
    reply.hijack();
    request.raw.url = request.url.slice(IDENTITY_PATH.length);
    await handleRequest(request.raw, reply.raw);
  });
}
