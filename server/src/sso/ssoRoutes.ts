import { ssoTokenRequestSchema } from '@inkhall/core/protocol/accounts';
import { z } from 'zod';
import { startSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { SSO_CALLBACK_PATH, SSO_PATH } from '../http/paths';
import type { App } from '../http/types';
import { SsoFlows } from './SsoFlows';

const MAX_STATE_LENGTH = 256;

const startSchema = {
  querystring: z.object({
    state: z.string().min(1).max(MAX_STATE_LENGTH),
    codeChallenge: z.string().regex(/^[\w-]{43}$/, 'Expected a base64url SHA-256 hash'),
  }),
};
const callbackSchema = { querystring: z.record(z.string(), z.string()) };

export function registerSsoRoutes(app: App, context: ServerContext): void {
  const { settings, store } = context;
  if (!settings.singleSignOn) {
    return;
  }
  const flows = new SsoFlows(settings.singleSignOn, store.users, app.log);

  app.get(SSO_PATH, { schema: startSchema }, async (request, reply) =>
    reply.redirect(await flows.startFlow(request.query, settings.publicUrl + SSO_CALLBACK_PATH)),
  );

  app.get(SSO_CALLBACK_PATH, { schema: callbackSchema }, async (request, reply) =>
    reply.redirect(await flows.completeFlow(new URLSearchParams(request.query))),
  );

  app.post(`${SSO_PATH}/token`, { schema: { body: ssoTokenRequestSchema } }, async request => {
    const user = await flows.redeemCode(request.body.code, request.body.codeVerifier);
    return startSession(context, user);
  });
}
