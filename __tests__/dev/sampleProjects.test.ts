import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isKnownItem } from '@inkhall/core/protocol/boardItems';
import { PDFDocument } from 'pdf-lib';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';

let server;

beforeAll(async () => {
  server = await startStandInServer({ hasSampleProjects: true });
});

afterAll(() => server.close());

async function findRetro(user) {
  const projects = await server.store.projects.listForMember(user.id);
  return projects.find(project => project.name === 'Sprint 24 retro');
}

function readItems(project) {
  return server.listLiveItems(project.id);
}

test.each(['owner', 'editor', 'viewer'])(
  'the %s account has that role in "Sprint 24 retro"',
  async role => {
    expect(await findRetro(TEST_ACCOUNTS[role])).toMatchObject({ role });
  },
);

test('the new account has no project', async () => {
  expect(await server.store.projects.listForMember(TEST_ACCOUNTS.new.id)).toEqual([]);
});

test('every sample item passes the schema of its type', async () => {
  const projects = await server.store.projects.listAll();
  const items = (await Promise.all(projects.map(readItems))).flat();

  expect(items).not.toEqual([]);
  expect(items.filter(item => !isKnownItem(item))).toEqual([]);
});

test('the sample document is a stored PDF with the page count of its item', async () => {
  const project = await findRetro(TEST_ACCOUNTS.owner);
  const { content } = (await readItems(project)).find(item => item.type === 'document');
  const { storagePath } = await server.store.assets.findById(project.id, content.assetId);

  const base64 = await readFile(
    path.join(server.context.settings.assetDirectory, storagePath),
    'base64',
  );

  expect((await PDFDocument.load(base64)).getPageCount()).toBe(content.pageCount);
});
