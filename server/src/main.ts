import { buildServer } from './buildServer';
import { createServerContext } from './context';
import { closeGracefully } from './startup/closeGracefully';
import { readConfiguration } from './startup/configuration';
import { applySetting, loadVariables } from './startup/environment';
import { runMain, waitForShutdownSignal } from './startup/lifecycle';
import { assertKeyIsPublished, recordPublishedPins } from './startup/pins';
import { openPostgresStore } from './store/postgres/openPostgresStore';

runMain(async () => {
  const { databaseUrl, address, settings, httpOptions, pins } =
    await readConfiguration(loadVariables());
  const store = await applySetting('DATABASE_URL', () => openPostgresStore(databaseUrl));
  await assertKeyIsPublished(store.metadata, pins);

  const app = await buildServer(await createServerContext(store, settings), httpOptions);
  await app.ready();
  const shutdownSignal = waitForShutdownSignal();
  const listenUrl = await applySetting('HOST, PORT', () => app.listen(address));
  await recordPublishedPins(store.metadata, settings.pinnedKeys);
  app.log.info(
    { listenUrl, publicUrl: settings.publicUrl, pinnedKeys: settings.pinnedKeys },
    'Server started',
  );

  app.log.info({ signal: await shutdownSignal }, 'Server stopping');
  await closeGracefully(app);
  await store.close();
});
