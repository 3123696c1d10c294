import { z } from 'zod';
import type { ServerContext } from '../context';
import type { App } from '../http/types';
import { projectParamsSchema, requireProjectRole } from '../projects/projectAccess';

const MAX_PAGE_ITEMS = 2_000;
/** A phone parses a page in one task, which must stay well under 50 ms. */
export const MAX_PAGE_BYTES = 512 * 1024;

const pageSchema = {
  params: projectParamsSchema,
  querystring: z.object({
    since: z.coerce.number().int().nonnegative().default(0),
    limit: z.coerce.number().int().positive().default(MAX_PAGE_ITEMS),
  }),
};

export function registerItemRoutes(app: App, { store }: ServerContext): void {
  app.get(
    '/projects/:projectId/items',
    { schema: pageSchema, compress: {} },
    async (request, reply) => {
      const project = await requireProjectRole(store, request, 'viewer');
      const itemsJson = await store.items.listChangedJson(project.id, {
        sinceRevision: request.query.since,
        maxItemCount: Math.min(request.query.limit, MAX_PAGE_ITEMS),
        maxBytes: MAX_PAGE_BYTES,
      });
      return reply.type('application/json').send(`[${itemsJson.join(',')}]`);
    },
  );
}
