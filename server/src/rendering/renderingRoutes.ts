import { MIME_TYPE_BY_EXTENSION } from '@inkhall/core/protocol/assets';
import { idSchema } from '@inkhall/core/protocol/scalars';
import { z } from 'zod';
import { sendFile } from '../assets/sendFile';
import type { App } from '../http/types';
import { projectParamsSchema, requireProjectRole } from '../projects/projectAccess';
import type { Store } from '../store/types';
import type { BoardRenderer } from './BoardRenderer';
import { EXPORT_LANGUAGES } from './types';

const thumbnailQuerySchema = z.object({ theme: z.enum(['light', 'dark']).default('light') });

const exportQuerySchema = z.object({
  format: z.enum(['png', 'pdf']),
  frameId: idSchema.optional(),
  language: z.enum(EXPORT_LANGUAGES).catch('en'),
});

export function registerRenderingRoutes(app: App, store: Store, renderer: BoardRenderer): void {
  // `version` only makes the path unique for the app's cache. The response is always current.
  app.get(
    '/projects/:projectId/thumbnails/:version',
    { schema: { params: projectParamsSchema, querystring: thumbnailQuerySchema } },
    async (request, reply) => {
      const project = await requireProjectRole(store, request, 'viewer');
      const filePath = await renderer.getRenderingPath(project, {
        format: 'thumbnail',
        colorScheme: request.query.theme,
        language: 'en',
      });
      return sendFile(reply, filePath, MIME_TYPE_BY_EXTENSION.png);
    },
  );

  app.get(
    '/projects/:projectId/export',
    { schema: { params: projectParamsSchema, querystring: exportQuerySchema } },
    async (request, reply) => {
      const project = await requireProjectRole(store, request, 'editor');
      const filePath = await renderer.getRenderingPath(project, {
        ...request.query,
        colorScheme: 'light',
      });
      return sendFile(reply, filePath, MIME_TYPE_BY_EXTENSION[request.query.format]);
    },
  );
}
