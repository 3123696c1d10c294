import { AssetConverter } from '../assets/AssetConverter';
import { registerAssetRoutes } from '../assets/assetRoutes';
import type { ServerContext } from '../context';
import { ConversionCache } from '../conversion/ConversionCache';
import { removeTemporaryDirectories } from '../conversion/temporaryDirectories';
import type { App } from '../http/types';
import { BoardRenderer } from './BoardRenderer';
import { registerRenderingRoutes } from './renderingRoutes';

const MAX_CONVERSION_CACHE_BYTES = 2 * 1024 ** 3;

/** Registers the routes for assets, thumbnails and exports, which share one cache and its workers. */
export async function registerFileRoutes(app: App, context: ServerContext): Promise<void> {
  const { assetDirectory } = context.settings;
  await removeTemporaryDirectories(assetDirectory);
  const cache = await ConversionCache.open({
    assetDirectory,
    maxSizeBytes: MAX_CONVERSION_CACHE_BYTES,
    logger: app.log,
  });
  const converter = new AssetConverter(assetDirectory, cache);
  const renderer = new BoardRenderer(context, cache, converter);
  app.addHook('onClose', () => Promise.all([renderer.close(), converter.close()]));

  registerAssetRoutes(app, context, converter);
  registerRenderingRoutes(app, context.store, renderer);
}
