import { randomUUID } from 'node:crypto';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { NOTE_COLORS } from '@inkhall/core/design/palettes';
import { MAX_COORDINATE } from '@inkhall/core/protocol/limits';
import { MAX_BOARD_BYTES } from '@inkhall/server/rendering/BoardRenderer';
import sharp from 'sharp';
import { startStandInServer } from '../../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { buildPng, readImageSize, readPixelColor } from '../../documents/fixtures/imageFiles';
import {
  buildCreateEdit,
  buildDocument,
  buildFrame,
  buildNote,
  buildStroke,
  buildText,
} from '../../support/factories';
import { createFileClient } from '../assets/fileClient';

let server, client, pdfium;

beforeAll(async () => {
  server = await startStandInServer();
  client = await createFileClient(server);
  pdfium = await PDFiumLibrary.init();
});

afterAll(() => server.close());

async function exportItems(items, query) {
  const { project } = await server.seedProject({ items });
  return client.getFile(`/projects/${project.id}/export?${query}`);
}

async function readPageTexts(pdf) {
  return [...(await pdfium.loadDocument(pdf)).pages()].map(page => page.getText());
}

async function uploadImageItem(projectId) {
  const { data } = await client.uploadFile(projectId, 'Photo.png', await buildPng());
  const { id: assetId, fileName, mimeType, sizeBytes, uploadState } = data;
  return buildDocument({
    w: 300,
    h: 200,
    content: { assetId, fileName, mimeType, sizeBytes, uploadState },
  });
}

describe('PNG', () => {
  test('shows only the requested frame', async () => {
    const frame = buildFrame({ x: 5000 });
    const note = buildNote({
      x: 5100,
      y: 100,
      w: 200,
      h: 200,
      style: { fillColor: NOTE_COLORS.blue },
    });

    const { data } = await exportItems(
      [buildFrame(), frame, note],
      `format=png&frameId=${frame.id}`,
    );

    expect(await readPixelColor(data, 0.5, 0.5)).toBe(NOTE_COLORS.blue);
  });

  test('bounds its size for items at opposite ends of the world', async () => {
    const items = [buildNote({ x: -MAX_COORDINATE }), buildNote({ x: MAX_COORDINATE })];

    const { data } = await exportItems(items, 'format=png');

    expect((await readImageSize(data)).width).toBeLessThan(16_384);
  });

  test('draws emoji in colour', async () => {
    const { data } = await exportItems(
      [buildText({ w: 30, h: 30, content: { text: '🟥' } })],
      'format=png',
    );

    const [red, , blue] = (await sharp(data).stats()).channels;
    expect(red.mean - blue.mean).toBeGreaterThan(40);
  });

  test('shows an uploaded image', async () => {
    const { project } = await server.seedProject();
    const item = await uploadImageItem(project.id);
    await server.commitEdits(project.id, TEST_ACCOUNTS.owner, [buildCreateEdit(item)]);

    const { data } = await client.getFile(`/projects/${project.id}/export?format=png`);

    expect(await readPixelColor(data, 0.25, 0.25)).toBe('#FF0000');
  });

  test("does not show another project's asset", async () => {
    const { project: otherProject } = await server.seedProject();

    const { data } = await exportItems([await uploadImageItem(otherProject.id)], 'format=png');

    expect(await readPixelColor(data, 0.25, 0.25)).not.toBe('#FF0000');
  });

  test.each([
    ['a NUL and a lone surrogate in text', buildNote({ content: { text: 'a\0b\uD800c' } })],
    ['an invalid colour', buildNote({ style: { fillColor: 'url(#a)\0' } })],
    ['an empty box', buildStroke({ w: 0, h: 0 })],
    ['a negative size', buildNote({ w: -50, h: -50 })],
    ['a huge font size', buildText({ style: { fontSize: 1e30 } })],
  ])('succeeds for an item with %s', async (_oddity, item) => {
    const response = await exportItems([item], 'format=png');

    expect(response.status).toBe(200);
  });
});

describe('PDF', () => {
  test('has a page per frame, in presentation order', async () => {
    const frames = [
      buildFrame({ content: { title: 'Actions', presentationIndex: 1 } }),
      buildFrame({ x: 1000, content: { title: 'Went well', presentationIndex: 0 } }),
    ];

    const { data } = await exportItems(frames, 'format=pdf');

    expect(await readPageTexts(data)).toEqual(['Went well', 'Actions']);
  });

  test('has one page for a board without frames', async () => {
    const { data } = await exportItems([buildNote(), buildNote({ x: 2000 })], 'format=pdf');

    expect(await readPageTexts(data)).toHaveLength(1);
  });

  test('refuses more than MAX_PDF_ITEMS items over all pages and names the limit', async () => {
    const overlappingFrames = Array.from({ length: 130 }, () => buildFrame());

    const { data } = await exportItems(overlappingFrames, 'format=pdf');

    expect(JSON.parse(data)).toEqual({
      code: 'too_large',
      message: expect.stringContaining('MAX_PDF_ITEMS'),
    });
  });

  test.each(['</text><b>&amp;', 'Größe Привет', '回顾会议', '안녕하세요'])(
    'keeps %s as text',
    async text => {
      const { data } = await exportItems([buildText({ w: 400, content: { text } })], 'format=pdf');

      expect(await readPageTexts(data)).toEqual([text]);
    },
  );
});

describe('after an edit during a download', () => {
  let url, firstResponse;

  beforeEach(async () => {
    const { project } = await server.seedProject({ items: [buildNote()] });
    url = `/projects/${project.id}/export?format=pdf`;
    firstResponse = await client.getFile(url);
    const edit = buildCreateEdit(buildNote({ x: 500, content: { text: 'Added' } }));
    await server.commitEdits(project.id, TEST_ACCOUNTS.editor, [edit]);
  });

  test('the next range comes from the same file', async () => {
    const headers = { Range: 'bytes=100-', 'If-Range': firstResponse.headers.etag };

    const { data } = await client.getFile(url, headers);

    expect(data.equals(firstResponse.data.subarray(100))).toBe(true);
  });

  test('a new download shows the edit', async () => {
    const { data } = await client.getFile(url, { Range: 'bytes=0-' });

    expect(await readPageTexts(data)).toEqual([expect.stringContaining('Added')]);
  });
});

test('refuses a board over MAX_BOARD_BYTES and names the limit', async () => {
  const itemJson = JSON.stringify('a'.repeat(MAX_BOARD_BYTES / 64));
  jest
    .spyOn(server.store.items, 'scanLiveJson')
    .mockImplementationOnce((_projectId, handlePage) => handlePage(Array(64).fill(itemJson)));

  const { data } = await exportItems([buildNote()], 'format=png');

  expect(JSON.parse(data)).toEqual({
    code: 'too_large',
    message: expect.stringContaining('MAX_BOARD_BYTES'),
  });
});

test('answers 422 for an empty board', async () => {
  const response = await exportItems([], 'format=png');

  expect(response.status).toBe(422);
});

test('answers 404 for an unknown frameId', async () => {
  const response = await exportItems([buildFrame()], `format=pdf&frameId=${randomUUID()}`);

  expect(response.status).toBe(404);
});
