import sharp from 'sharp';
import { startStandInServer } from '../../../dev/server/startStandInServer';
import {
  EXIF_ORIENTATIONS,
  UPRIGHT_SIZE,
  buildOrientedJpeg,
  buildPng,
  readImageSize,
  readPixelColor,
} from '../../documents/fixtures/imageFiles';
import {
  DAMAGED_PDF,
  LANDSCAPE_PAGE,
  PORTRAIT_PAGE,
  buildEncryptedPdf,
  buildPdf,
} from '../../documents/fixtures/pdfFiles';
import { createFileClient } from './fileClient';

const RED_PATTERN = /^#F.0.0.$/;

let server, client, projectId;

beforeAll(async () => {
  server = await startStandInServer();
  client = await createFileClient(server);
  projectId = (await server.seedProject()).project.id;
});

afterAll(() => server.close());

async function fetchPage(bytes, { pageNumber = 1, width = 512 } = {}) {
  const { data: asset } = await client.uploadFile(projectId, 'Document', bytes);
  return client.getFile(
    `/projects/${projectId}/assets/${asset.id}/pages/${pageNumber}?width=${width}`,
  );
}

test.each(EXIF_ORIENTATIONS)(
  'shows EXIF orientation %i upright and unmirrored',
  async orientation => {
    const { data } = await fetchPage(await buildOrientedJpeg(orientation));

    expect(await readImageSize(data)).toEqual(UPRIGHT_SIZE);
    expect(await readPixelColor(data, 0.25, 0.25)).toMatch(RED_PATTERN);
  },
);

test('omits the EXIF data, so that no decoder rotates the image again', async () => {
  const { data } = await fetchPage(await buildOrientedJpeg(6));

  expect((await sharp(data).metadata()).exif).toBeUndefined();
});

test.each([
  [1, { width: 512, height: 768 }],
  [2, { width: 512, height: 256 }],
])(
  'keeps the aspect ratio of page %i in a PDF with mixed orientations',
  async (pageNumber, expectedSize) => {
    const { data } = await fetchPage(await buildPdf([PORTRAIT_PAGE, LANDSCAPE_PAGE]), {
      pageNumber,
    });

    expect(await readImageSize(data)).toEqual(expectedSize);
  },
);

test("applies a PDF page's rotation", async () => {
  const { data } = await fetchPage(await buildPdf([{ ...LANDSCAPE_PAGE, rotationDegrees: 90 }]));

  expect(await readImageSize(data)).toEqual({ width: 512, height: 1024 });
});

test('rounds up a fractional width', async () => {
  const { data } = await fetchPage(await buildPdf([LANDSCAPE_PAGE]), { width: 390 * 2.625 });

  expect((await readImageSize(data)).width).toBe(1024);
});

test('caps the width', async () => {
  const { data } = await fetchPage(await buildPdf([LANDSCAPE_PAGE]), { width: 1_000_000 });

  expect(await readImageSize(data)).toEqual({ width: 2048, height: 1024 });
});

test('caps the height of a very tall page', async () => {
  const { data } = await fetchPage(await buildPdf([{ width: 100, height: 12_800 }]));

  expect(await readImageSize(data)).toEqual({ width: 8, height: 1024 });
});

test.each([
  ['a PDF', buildPdf],
  ['an image', buildPng],
])('answers 404 after the last page of %s', async (_kind, buildFile) => {
  const response = await fetchPage(await buildFile(), { pageNumber: 2 });

  expect(response.status).toBe(404);
});

test.each([
  ['a damaged PDF', async () => DAMAGED_PDF],
  ['an encrypted PDF', () => buildEncryptedPdf('1234')],
  ['a truncated PNG', async () => (await buildPng()).subarray(0, 100)],
])('answers 422 for %s', async (_kind, buildFile) => {
  const response = await fetchPage(await buildFile());

  expect(response.status).toBe(422);
});
