import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { DATA_EPOCH_HEADER } from '@inkhall/core/protocol/capabilities';
import { requireAuthentication } from './auth/authentication';
import type { ServerContext } from './context';
import type { DataEpoch } from './dataEpoch';
import { registerFeedbackRoutes } from './feedback/feedbackRoutes';
import { HttpError } from './http/HttpError';
import type { App } from './http/types';
import { registerItemRoutes } from './ops/itemRoutes';
import { registerOpRoutes } from './ops/opRoutes';
import { registerMemberRoutes } from './projects/memberRoutes';
import { registerProjectRoutes } from './projects/projectRoutes';
import { registerFileRoutes } from './rendering/fileRoutes';

/** On stroke points, the default level 6 takes twice as long to save 2% of the bytes. */
const GZIP_LEVEL = 5;

/** Refuses a client whose revisions date from before a restore. */
function requireCurrentEpoch(scope: App, dataEpoch: DataEpoch): void {
  scope.addHook('onRequest', async request => {
    const clientEpoch = request.headers[DATA_EPOCH_HEADER.toLowerCase()];
    if (clientEpoch !== undefined && clientEpoch !== dataEpoch.value) {
      throw new HttpError('epoch_changed', `${DATA_EPOCH_HEADER} is not ${dataEpoch.value}`);
    }
  });
}

/** Registers every route under `dataUrl`. */
export async function registerDataRoutes(scope: App, context: ServerContext): Promise<void> {
  requireAuthentication(scope, context.store);
  requireCurrentEpoch(scope, context.dataEpoch);
  await scope.register(compress, {
    global: false,
    encodings: ['br', 'gzip'],
    zlibOptions: { level: GZIP_LEVEL },
  });
  await scope.register(multipart);

  registerProjectRoutes(scope, context);
  registerMemberRoutes(scope, context);
  registerItemRoutes(scope, context);
  registerOpRoutes(scope, context);
  registerFeedbackRoutes(scope, context);
  await registerFileRoutes(scope, context);
}
