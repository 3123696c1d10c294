import type { App } from '@inkhall/server/http/types';
import { z } from 'zod';
import { FAULTS_PATH, faultRuleSchema } from './FaultRules';
import type { Faults } from './Faults';

const actionParamsSchema = z.object({
  action: z.enum([
    'dropSockets',
    'publishNextKey',
    'rotateKey',
    'expireAccessTokens',
    'startDataEpoch',
  ]),
});

/** Exposes `faults` over HTTP, for a stand-in that runs in another process. */
export function registerFaultRoutes(app: App, faults: Faults): void {
  app.post(FAULTS_PATH, { schema: { body: faultRuleSchema } }, async (request, reply) => {
    faults.addRule(request.body);
    return reply.code(204).send();
  });

  app.delete(FAULTS_PATH, async (_request, reply) => {
    faults.clearRules();
    return reply.code(204).send();
  });

  app.post(
    `${FAULTS_PATH}/:action`,
    { schema: { params: actionParamsSchema } },
    async (request, reply) => {
      // The response goes first, because `rotateKey` closes this connection.
      await reply.code(202).send();
      await faults[request.params.action]();
    },
  );
}
