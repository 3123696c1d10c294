import { MIME_TYPE_BY_EXTENSION } from '@inkhall/core/protocol/assets';
import { idSchema } from '@inkhall/core/protocol/scalars';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { sendFile } from '../assets/sendFile';
import { getCaller } from '../auth/authentication';
import type { App } from '../http/types';
import { projectParamsSchema, requireProjectRole } from '../projects/projectAccess';
import type { Store } from '../store/types';
import type { BoardRenderer } from './BoardRenderer';
import { EXPORT_LANGUAGES } from './types';

const MAX_DOWNLOAD_COUNT = 1_000;
const DOWNLOAD_IDLE_TIMEOUT_MS = 5 * 60_000;

const thumbnailQuerySchema = z.object({ theme: z.enum(['light', 'dark']).default('light') });

const exportQuerySchema = z.object({
  format: z.enum(['png', 'pdf']),
  frameId: idSchema.optional(),
  language: z.enum(EXPORT_LANGUAGES).catch('en'),
});

export function registerRenderingRoutes(app: App, store: Store, renderer: BoardRenderer): void {
  const exportPathsByDownload = new LRUCache<string, string>({
    max: MAX_DOWNLOAD_COUNT,
    ttl: DOWNLOAD_IDLE_TIMEOUT_MS,
  });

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
      // The later ranges of a download come from its first file, although people keep editing.
      const downloadKey = `${getCaller(request).sessionId} ${request.url}`;
      const continuedPath = request.headers['if-range']
        ? exportPathsByDownload.get(downloadKey)
        : undefined;
      const filePath =
        continuedPath ??
        (await renderer.getRenderingPath(project, { ...request.query, colorScheme: 'light' }));
      exportPathsByDownload.set(downloadKey, filePath);
      return sendFile(reply, filePath, MIME_TYPE_BY_EXTENSION[request.query.format]);
    },
  );
}
