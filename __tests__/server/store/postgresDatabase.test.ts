import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DataEpoch } from '@inkhall/server/dataEpoch';
import { readPublishedPins } from '@inkhall/server/startup/pins';
import { openPostgresStore } from '@inkhall/server/store/postgres/openPostgresStore';
import { createApiClient, fetchAllItems } from '../../../dev/server/apiClient';
import { startStandInServer } from '../../../dev/server/startStandInServer';
import { createTemporaryDatabase, executeSql } from '../../../dev/server/temporaryDatabase';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../../dev/server/testAccounts';
import { buildCreateOp } from '../support/ops';

const FIXTURE_PATH = path.join(__dirname, '../fixtures/formatVersion1.sql');
const FIXTURE_PROJECT_ID = '00000000-0000-4000-8000-0000000000f1';
const FIXTURE_OP_ID = '00000000-0000-4000-8000-0000000000c1';
const FIXTURE_ASSET_ID = '00000000-0000-4000-8000-0000000000d1';

let database;

async function restoreFixture() {
  const dump = await readFile(FIXTURE_PATH, 'utf8');
  await executeSql(database.url, `drop schema public cascade; create schema public; ${dump}`);
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
});
afterAll(() => database.dropDatabase());

describe('a database in format version 1', () => {
  let server;
  let client;
  beforeAll(async () => {
    await restoreFixture();
    server = await startStandInServer({ openStore: () => openPostgresStore(database.url) });
    client = createApiClient(server, 'fixture-access-token');
  });
  afterAll(() => server.close());

  test('accepts its password', async () => {
    const { data } = await client.post('/auth/login', {
      email: TEST_ACCOUNTS.owner.email,
      password: TEST_PASSWORD,
    });

    expect(data.user).toEqual(TEST_ACCOUNTS.owner);
  });

  test('refreshes its session', async () => {
    expect(
      (await client.post('/auth/refresh', { refreshToken: 'fixture-refresh-token' })).status,
    ).toBe(200);
  });

  test('lists its project and members', async () => {
    expect((await client.get('/api/projects')).data).toMatchObject([
      { name: 'Sprint map', revision: 3 },
    ]);
    expect((await client.get(`/api/projects/${FIXTURE_PROJECT_ID}/members`)).data).toMatchObject([
      { role: 'editor' },
      { role: 'owner' },
    ]);
  });

  test('serves its item and tombstone', async () => {
    expect(await fetchAllItems(client, FIXTURE_PROJECT_ID)).toMatchObject([
      { revision: 1, deleted: false, content: { text: 'Übergabe 你好 🎉' } },
      { revision: 3, deleted: true },
    ]);
  });

  test('recognises a repeat of its op', async () => {
    const op = { ...buildCreateOp(), id: FIXTURE_OP_ID };

    expect((await client.post(`/api/projects/${FIXTURE_PROJECT_ID}/ops`, op)).data).toEqual({
      revision: 1,
    });
  });

  test('has its identity, asset, feedback and pins', async () => {
    const { users, assets, feedback, metadata } = server.store;

    expect(await users.findBySsoIdentity('https://login.example.com', 'priya')).toMatchObject(
      TEST_ACCOUNTS.editor,
    );
    expect(await assets.findById(FIXTURE_PROJECT_ID, FIXTURE_ASSET_ID)).toMatchObject({
      pageCount: 3,
    });
    expect(await feedback.listRecent(10)).toMatchObject([{ text: 'Thanks', logAttached: true }]);
    expect(await readPublishedPins(metadata)).toHaveLength(1);
  });
});

describe('opening a database', () => {
  beforeEach(restoreFixture);

  async function readEpoch() {
    const store = await openPostgresStore(database.url);
    const { value } = await DataEpoch.load(store.metadata);
    await store.close();
    return value;
  }

  test('keeps the data epoch across restarts', async () => {
    expect(await readEpoch()).toBe(await readEpoch());
  });

  test('changes the data epoch after a dump is restored', async () => {
    const earlierEpoch = await readEpoch();

    await restoreFixture();

    expect(await readEpoch()).not.toBe(earlierEpoch);
  });

  test('refuses a schema from a later release', async () => {
    await executeSql(
      database.url,
      "insert into kysely_migration values ('9999-later', '2100-01-01')",
    );

    await expect(openPostgresStore(database.url)).rejects.toThrow('9999-later');
  });

  test('refuses commits that are not durable', async () => {
    const url = new URL(database.url);
    url.searchParams.set('options', '--synchronous_commit=off');

    await expect(openPostgresStore(url.href)).rejects.toThrow('synchronous_commit is off');
  });
});
