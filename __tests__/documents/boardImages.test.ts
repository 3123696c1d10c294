import { startStandInServer } from '../../dev/server/startStandInServer';
import {
  BoardImageSource,
  IMAGE_RETRY_INTERVAL_MS,
} from '../../src/features/documents/board/BoardImageSource';
import { countRequests } from '../connection/startServices';
import { waitUntil } from '../support/waitUntil';
import { buildPng } from './fixtures/imageFiles';
import { DAMAGED_PDF, buildPdf } from './fixtures/pdfFiles';
import { openTestDocuments } from './openTestDocuments';
import { seedDocument } from './seedDocument';

let server, source, item, redrawItems;

beforeAll(async () => {
  server = await startStandInServer();
});

afterEach(() => {
  source.dispose();
  jest.useRealTimers();
  server.faults.clearRules();
});

afterAll(() => server.close());

async function createImageSource(fileName, bytes) {
  const document = await seedDocument(server, fileName, bytes);
  const { documents } = await openTestDocuments(server, document.project);
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  item = document.item;
  redrawItems = jest.fn();
  source = new BoardImageSource(document.project.id, documents.service, redrawItems);
  return documents.service;
}

/** Draws the item as a tile does, and again when the source asks for it. */
async function drawAfterDownload(pixelWidth) {
  redrawItems.mockClear();
  source.getImageUri(item, pixelWidth);
  await waitUntil(() => redrawItems.mock.calls.flat(2).includes(item.id));
  return source.getImageUri(item, pixelWidth);
}

function countPageRequests() {
  return countRequests(server, `${item.content.assetId}/pages/1`);
}

test('downloads the smallest page image that covers the drawn width', async () => {
  await createImageSource('Plan.pdf', await buildPdf());

  expect(await drawAfterDownload(400)).toMatch(/^file:.*width_512\.png$/);
});

test('shows a smaller image while a sharper one downloads', async () => {
  await createImageSource('Plan.pdf', await buildPdf());
  const smallImageUri = await drawAfterDownload(100);

  expect(source.getImageUri(item, 2000)).toBe(smallImageUri);
});

test('makes one request for an image that several tiles draw', async () => {
  await createImageSource('Plan.pdf', await buildPdf());
  source.getImageUri(item, 400);

  await drawAfterDownload(400);

  expect(countPageRequests()).toBe(1);
});

test('downloads an image again after a temporary failure', async () => {
  await createImageSource('Plan.pdf', await buildPdf());
  server.faults.addRule({ kind: 'fail', status: 503, path: '/pages', count: 1 });
  await drawAfterDownload(400);

  jest.advanceTimersByTime(IMAGE_RETRY_INTERVAL_MS);

  await waitUntil(() => source.getImageUri(item, 400));
  expect(countPageRequests()).toBe(2);
});

test('does not retry an image that the server cannot render', async () => {
  await createImageSource('Plan.pdf', DAMAGED_PDF);
  await drawAfterDownload(400);
  redrawItems.mockClear();

  jest.advanceTimersByTime(2 * IMAGE_RETRY_INTERVAL_MS);

  expect(redrawItems).not.toHaveBeenCalledWith([item.id]);
});

test('shows the original of an image when the server has no previews', async () => {
  server.faults.addRule({ kind: 'noFeatures' });
  await createImageSource('Photo.png', await buildPng());

  expect(await drawAfterDownload(400)).toContain(`${item.content.assetId}.png`);
});

test('does not download an evicted original again', async () => {
  server.faults.addRule({ kind: 'noFeatures' });
  const { fileCache } = await createImageSource('Photo.png', await buildPng());
  await drawAfterDownload(400);
  await fileCache.removeAllFiles();
  const fetchImage = jest.spyOn(fileCache, 'fetchImage');

  source.getImageUri(item, 400);

  expect(fetchImage).not.toHaveBeenCalled();
});
