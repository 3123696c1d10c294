import path from 'node:path';
import { getPageImageExtension } from '@inkhall/core/documents/pageImages';
import { MIME_TYPE_BY_EXTENSION, type DocumentAsset } from '@inkhall/core/protocol/assets';
import { idSchema } from '@inkhall/core/protocol/scalars';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { runInTemporaryDirectory } from '../conversion/temporaryDirectories';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import { projectParamsSchema, requireProjectRole } from '../projects/projectAccess';
import type { Store } from '../store/types';
import type { AssetConverter } from './AssetConverter';
import { AssetImporter } from './AssetImporter';
import { receiveUpload } from './receiveUpload';
import { sendFile } from './sendFile';

const DEFAULT_PAGE_IMAGE_WIDTH = 1024;

const positiveNumberSchema = z.coerce.number().positive();
const assetParamsSchema = projectParamsSchema.extend({ assetId: idSchema });
const pageParamsSchema = assetParamsSchema.extend({ pageNumber: positiveNumberSchema.int() });
const pageQuerySchema = z.object({
  width: positiveNumberSchema.default(DEFAULT_PAGE_IMAGE_WIDTH),
});

async function requireReadableAsset(
  store: Store,
  request: FastifyRequest & { params: z.infer<typeof assetParamsSchema> },
): Promise<DocumentAsset> {
  const project = await requireProjectRole(store, request, 'viewer');
  const asset = await store.assets.findById(project.id, request.params.assetId);
  if (!asset) {
    throw new HttpError('not_found', `Asset ${request.params.assetId} not found`);
  }
  return asset;
}

export function registerAssetRoutes(
  app: App,
  { store, settings }: ServerContext,
  converter: AssetConverter,
): void {
  const importer = new AssetImporter(store.assets, converter, app.log);

  app.post(
    '/projects/:projectId/assets',
    { schema: { params: projectParamsSchema } },
    async (request, reply) => {
      const project = await requireProjectRole(store, request, 'editor');
      const asset = await runInTemporaryDirectory(settings.assetDirectory, async directory => {
        const upload = await receiveUpload(request, path.join(directory, 'upload'));
        return importer.importUpload(project.id, upload);
      });
      return reply.code(201).send(asset);
    },
  );

  app.get(
    '/projects/:projectId/assets/:assetId',
    { schema: { params: assetParamsSchema } },
    async (request, reply) => {
      const asset = await requireReadableAsset(store, request);
      return sendFile(reply, converter.getOriginalPath(asset), asset.mimeType);
    },
  );

  app.get(
    '/projects/:projectId/assets/:assetId/pdf',
    { schema: { params: assetParamsSchema } },
    async (request, reply) => {
      const asset = await requireReadableAsset(store, request);
      return sendFile(reply, await converter.getPdfPath(asset), MIME_TYPE_BY_EXTENSION.pdf);
    },
  );

  app.get(
    '/projects/:projectId/assets/:assetId/pages',
    { schema: { params: assetParamsSchema } },
    async request => {
      const asset = await requireReadableAsset(store, request);
      return { pageCount: asset.pageCount ?? (await converter.countPages(asset)) };
    },
  );

  app.get(
    '/projects/:projectId/assets/:assetId/pages/:pageNumber',
    { schema: { params: pageParamsSchema, querystring: pageQuerySchema } },
    async (request, reply) => {
      const asset = await requireReadableAsset(store, request);
      const { params, query } = request;
      const imagePath = await converter.getPageImagePath(asset, params.pageNumber, query.width);
      const extension = getPageImageExtension(asset.mimeType);
      return sendFile(reply, imagePath, MIME_TYPE_BY_EXTENSION[extension]);
    },
  );
}
