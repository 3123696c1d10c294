import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { removeAccountFiles } from '../../src/features/documents/documentService';
import { buildCreateEdit, buildNote } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { waitUntilFlushed } from '../sync/waitForState';
import { buildDocx } from './fixtures/officeFiles';
import { PORTRAIT_PAGE, buildPdf } from './fixtures/pdfFiles';
import { openTestDocuments } from './openTestDocuments';

let server, project, phone, pdf;

beforeAll(async () => {
  server = await startStandInServer();
  pdf = await buildPdf([PORTRAIT_PAGE, PORTRAIT_PAGE]);
});

beforeEach(async () => {
  ({ project } = await server.seedProject());
  phone = await openTestDocuments(server, project);
});

afterEach(() => server.faults.clearRules());

afterAll(() => server.close());

function countUploadRequests() {
  return server.requests.filter(({ path }) => path.endsWith(`${project.id}/assets`)).length;
}

/** The server does not answer this upload until the fault rules are cleared. */
async function startBlockedUpload() {
  server.faults.addRule({ kind: 'delay', path: '/assets', count: 1 });
  const item = await phone.insertFile('Plan.pdf', pdf);
  await waitUntil(() => countUploadRequests() === 1);
  return item;
}

async function insertFailedUpload() {
  server.faults.addRule({ kind: 'fail', status: 503, path: '/assets', count: 1 });
  const item = await phone.insertFile('Plan.pdf', pdf);
  return phone.waitForUploadState(item.id, 'failed');
}

async function restartApp() {
  await phone.stopApp();
  phone = await openTestDocuments(server, project, { platform: phone.platform });
}

function openSecondPhone() {
  return openTestDocuments(server, project, { user: TEST_ACCOUNTS.editor });
}

test("records the server's page count on the item", async () => {
  const { id } = await phone.insertFile('Plan.pdf', pdf);

  const item = await phone.waitForUploadState(id, 'done');

  expect(item.content.pageCount).toBe(2);
});

test('asks for the page count of an Office file when the upload response has none', async () => {
  phone.account.httpClient.interceptors.response.use(response =>
    response.status === 201
      ? { ...response, data: { ...response.data, pageCount: null } }
      : response,
  );

  const { id } = await phone.insertFile('Agenda.docx', buildDocx());

  await waitUntil(() => phone.session.getItem(id).content.pageCount);
  expect(phone.session.getItem(id).content).toMatchObject({ uploadState: 'done', pageCount: 1 });
});

test('moves an uploaded file from staging into the cache', async () => {
  await phone.insertFile('Plan.pdf', pdf);

  await waitUntil(async () => (await phone.fileCache.getSizeBytes()) >= pdf.length);

  expect(await phone.uploadQueue.listStagedFiles(project.id)).toEqual([]);
});

test('shows other people that the document is uploading', async () => {
  const { id } = await startBlockedUpload();

  const item = await (await openSecondPhone()).waitForUploadState(id, 'uploading');

  expect(item.content.fileName).toBe('Plan.pdf');
});

test('syncs later edits while the upload is running', async () => {
  await startBlockedUpload();

  phone.editor.applyEdits([buildCreateEdit(buildNote())]);

  await waitUntilFlushed(phone.syncEngine);
  expect(await server.listLiveItems(project.id)).toHaveLength(2);
});

test('finishes an upload after its project is closed', async () => {
  const { id } = await startBlockedUpload();

  phone.closeProject();
  server.faults.clearRules();

  const item = await (await openSecondPhone()).waitForUploadState(id, 'done');
  expect(item.content.pageCount).toBe(2);
});

test('records at the next start an upload that ended while its item was not cached', async () => {
  const { id, content } = await startBlockedUpload();
  await waitUntilFlushed(phone.syncEngine);
  phone.closeProject();
  await phone.syncEngine.clearCache();
  server.faults.clearRules();
  await waitUntil(() => phone.uploadQueue.getStatus(content.assetId).uploadState === 'done');

  await restartApp();

  const item = await phone.waitForUploadState(id, 'done');
  expect(item.content.pageCount).toBe(2);
});

test('aborts the upload of a removed item', async () => {
  const { id, content } = await startBlockedUpload();

  phone.documents.removeDocument(id);
  const nextItem = await phone.insertFile('Next.pdf', pdf);

  await phone.waitForUploadState(nextItem.id, 'done');
  expect(await server.store.assets.findById(project.id, content.assetId)).toBeUndefined();
});

test('restores a cancelled upload as failed when the user undoes', async () => {
  const { id, content } = await startBlockedUpload();
  phone.documents.removeDocument(id);

  phone.editor.history.undoStep();

  await phone.waitForUploadState(id, 'failed');
  expect(phone.uploadQueue.getStatus(content.assetId).uploadState).toBe('failed');
});

test('retries a failed upload after a restart', async () => {
  const item = await insertFailedUpload();
  await restartApp();
  await waitUntil(() => phone.uploadQueue.getStatus(item.content.assetId));

  phone.documents.uploads.retryUpload(item);

  await phone.waitForUploadState(item.id, 'done');
  expect(await server.store.assets.findById(project.id, item.content.assetId)).toMatchObject({
    sizeBytes: pdf.length,
  });
});

test('resumes an upload that a restart interrupted', async () => {
  const { id } = await startBlockedUpload();

  await restartApp();

  await phone.waitForUploadState(id, 'done');
  expect(countUploadRequests()).toBe(2);
});

test('removes the staged file of a deleted item at the next start', async () => {
  phone.documents.removeDocument((await insertFailedUpload()).id);
  expect(await phone.uploadQueue.listStagedFiles(project.id)).toHaveLength(1);

  await restartApp();

  await waitUntil(async () => (await phone.uploadQueue.listStagedFiles(project.id)).length === 0);
});

test('removes the staged files of a deleted project', async () => {
  await insertFailedUpload();
  expect(await phone.uploadQueue.listStagedFiles(project.id)).toHaveLength(1);

  await phone.syncEngine.removeProject(project.id);

  await waitUntil(async () => (await phone.uploadQueue.listStagedFiles(project.id)).length === 0);
});

test('removes the cached files of a deleted project', async () => {
  await phone.insertFile('Plan.pdf', pdf);
  await waitUntil(async () => (await phone.fileCache.getSizeBytes()) >= pdf.length);
  phone.closeProject();

  await phone.syncEngine.removeProject(project.id);

  expect(await phone.fileCache.getSizeBytes()).toBe(0);
});

test("removes an account's staged files with its other files", async () => {
  await insertFailedUpload();

  await removeAccountFiles(phone.platform, phone.account.accountKey);

  expect(await phone.uploadQueue.listStagedFiles(project.id)).toEqual([]);
});
