import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { startSyncEngine } from '../../src/features/sync/engine/startSyncEngine';
import { openLocalDatabase } from '../../src/shared/database/LocalDatabase';
import { PROJECT_ID, buildNote } from '../support/factories';
import { createNodePlatform } from '../support/nodePlatform';
import { server, startPhone } from './syncFixture';
import { waitForState, waitUntilSynced } from './waitForState';

// Version 1.0.0 wrote this file. It is never regenerated, because phones hold files like it.
const FIXTURE_PATH = path.join(__dirname, 'fixtures/format-1.db');
const FIXTURE_ACCOUNT_KEY = 'format-1';
const FIXTURE_NOTE_ID = '00000000-0000-4000-8000-000000000001';
const EXPECTED_ITEMS = [
  { id: FIXTURE_NOTE_ID, content: { text: 'Typed offline' } },
  { type: 'stroke' },
];

let phone;
let engine;
let session;

beforeAll(() =>
  server.seedProject({ id: PROJECT_ID, items: [buildNote({ id: FIXTURE_NOTE_ID })] }),
);

beforeEach(async () => {
  ({ phone } = await startPhone());
  phone.setNetwork(false);
  const platform = createNodePlatform();
  await copyFile(FIXTURE_PATH, platform.databasePath);
  engine = await startSyncEngine({
    database: await openLocalDatabase(platform),
    account: { ...phone.getAccount(), accountKey: FIXTURE_ACCOUNT_KEY },
    deviceState: phone.deviceState,
    logger: phone.logger,
  });
  session = await engine.openProject(PROJECT_ID);
  await waitForState(session, { loadStatus: 'ready' });
});

afterEach(() => engine.stop());

test('shows the items of a format 1 database with its unsynced ops applied', () => {
  expect([...session.getItems()]).toMatchObject(EXPECTED_ITEMS);
});

test('reads its lost texts and local values', () => {
  expect(session.state.getState().lostTexts).toMatchObject([{ text: 'Lost' }]);
  expect(session.localState.getValue('camera')).toEqual({ x: 10, y: 20, zoom: 2 });
});

test('sends its unsynced ops', async () => {
  phone.setNetwork(true);
  await waitUntilSynced(session);

  expect(await server.listLiveItems(PROJECT_ID)).toMatchObject(EXPECTED_ITEMS);
});

test('saves its recovered items as a new project', async () => {
  phone.setNetwork(true);

  const copy = await session.saveAsNewProject('recoveredItems', randomUUID(), 'Copy');
  await waitUntilSynced(await engine.openProject(copy.id));

  expect(await server.listLiveItems(copy.id)).toMatchObject([{ content: { text: 'Recovered' } }]);
});
