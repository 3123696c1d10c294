import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { MIME_TYPE_BY_EXTENSION } from '@inkhall/core/protocol/assets';
import { MAX_FILE_BYTES } from '@inkhall/core/protocol/limits';
import { startStandInServer } from '../../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { buildPng } from '../../documents/fixtures/imageFiles';
import { PORTRAIT_PAGE, buildEncryptedPdf, buildPdf } from '../../documents/fixtures/pdfFiles';
import { waitUntil } from '../../support/waitUntil';
import { createFileClient } from './fileClient';

let server, client, projectId, pdf;

beforeAll(async () => {
  server = await startStandInServer();
  client = await createFileClient(server);
  projectId = (await server.seedProject()).project.id;
  pdf = await buildPdf([PORTRAIT_PAGE, PORTRAIT_PAGE]);
});

afterAll(() => server.close());

function padPdf(sizeBytes) {
  return Buffer.concat([pdf], sizeBytes);
}

function listTemporaryFiles() {
  return readdir(path.join(server.context.settings.assetDirectory, 'tmp'));
}

describe('upload', () => {
  test('answers with the asset and its page count', async () => {
    const response = await client.uploadFile(projectId, 'Plan.pdf', pdf);

    expect(response.status).toBe(201);
    expect(response.data).toMatchObject({
      projectId,
      fileName: 'Plan.pdf',
      mimeType: 'application/pdf',
      sizeBytes: pdf.length,
      pageCount: 2,
      uploadState: 'done',
    });
  });

  test('stores the file under its id, whatever its name', async () => {
    const { data } = await client.uploadFile(projectId, '..%2F..%2Fescape.pdf', pdf);

    expect(
      await readFile(path.join(server.context.settings.assetDirectory, projectId, data.id)),
    ).toEqual(pdf);
  });

  test.each([
    ['percent-encoded', encodeURIComponent('季度报告 100% 🎉.PDF'), '季度报告 100% 🎉.PDF'],
    ['UTF-8', 'تقرير 50%.pdf', 'تقرير 50%.pdf'],
    ['falsely percent-encoded', '50%DE.pdf', '50%DE.pdf'],
    ['control character', 'a%00b.pdf', 'ab.pdf'],
  ])('normalises a %s file name', async (_form, sentName, expectedName) => {
    const { data } = await client.uploadFile(projectId, sentName, pdf);

    expect(data.fileName).toBe(expectedName);
  });

  test('takes the type from the content, not the name', async () => {
    const { data } = await client.uploadFile(projectId, 'Photo.jpg', await buildPng());

    expect(data.mimeType).toBe(MIME_TYPE_BY_EXTENSION.png);
  });

  test.each([
    ['HTML', 'Page.pdf', Buffer.from('<html><body>Text</body></html>')],
    ['SVG', 'Logo.png', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['non-Office compound file', 'Setup.msi', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['empty', 'Empty.docx', Buffer.alloc(0)],
  ])('refuses %s content with 415', async (_kind, fileName, bytes) => {
    const response = await client.uploadFile(projectId, fileName, bytes);

    expect(response).toMatchObject({ status: 415, data: { code: 'unsupported_type' } });
  });

  test('accepts a PDF with bytes before its header, as PDF readers do', async () => {
    const { data } = await client.uploadFile(
      projectId,
      'Plan.pdf',
      Buffer.concat([Buffer.from('\r\n'), pdf]),
    );

    expect(data).toMatchObject({ mimeType: 'application/pdf', pageCount: 2 });
  });

  test('refuses a body that is not multipart with 415', async () => {
    expect((await client.httpClient.post(`/projects/${projectId}/assets`, {})).status).toBe(415);
  });

  test('accepts an encrypted PDF without a page count', async () => {
    const response = await client.uploadFile(projectId, 'Pay.pdf', await buildEncryptedPdf('1234'));

    expect(response).toMatchObject({ status: 201, data: { pageCount: null } });
  });

  test('accepts a file of exactly MAX_FILE_BYTES', async () => {
    const png = Buffer.concat([await buildPng()], MAX_FILE_BYTES);

    const { data } = await client.uploadFile(projectId, 'Scan.png', png);

    expect(data.sizeBytes).toBe(MAX_FILE_BYTES);
  });

  test('refuses one byte more and names the limit', async () => {
    const { data } = await client.uploadFile(projectId, 'Scan.pdf', padPdf(MAX_FILE_BYTES + 1));

    expect(data).toEqual({ code: 'too_large', message: expect.stringContaining('MAX_FILE_BYTES') });
  });

  test('refuses an id that is not a UUID', async () => {
    const response = await client.uploadFile(projectId, 'Plan.pdf', pdf, '../escape');

    expect(response.status).toBe(422);
  });

  test('refuses a multipart body that ends inside the file', async () => {
    const body =
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF';

    const response = await client.httpClient.post(`/projects/${projectId}/assets`, body, {
      headers: { 'Content-Type': 'multipart/form-data; boundary=edge' },
    });

    expect(response.status).toBe(422);
  });

  test('answers a repeated id with the first asset', async () => {
    const first = await client.uploadFile(projectId, 'Plan.pdf', pdf);

    const repeat = await client.uploadFile(projectId, 'Other.png', await buildPng(), first.data.id);

    expect(repeat.data).toEqual(first.data);
  });

  test('removes the partial file of an aborted upload', async () => {
    const body = new PassThrough();
    const controller = new AbortController();
    body.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
    body.write(padPdf(100_000));
    const upload = client.httpClient.post(`/projects/${projectId}/assets`, body, {
      headers: { 'Content-Type': 'multipart/form-data; boundary=edge' },
      signal: controller.signal,
    });
    await waitUntil(async () => (await listTemporaryFiles()).length === 1);

    controller.abort();

    await expect(upload).rejects.toThrow('canceled');
    await waitUntil(async () => (await listTemporaryFiles()).length === 0);
  });
});

describe('download', () => {
  let assetId;

  beforeAll(async () => {
    assetId = (await client.uploadFile(projectId, 'Plan.pdf', pdf)).data.id;
  });

  test('gives a viewer the whole file', async () => {
    const viewer = await createFileClient(server, TEST_ACCOUNTS.viewer);

    const { data } = await viewer.getFile(`/projects/${projectId}/assets/${assetId}`);

    expect(data).toEqual(pdf);
  });

  test('answers a Range request with those bytes', async () => {
    const response = await client.getFile(`/projects/${projectId}/assets/${assetId}`, {
      Range: 'bytes=10-19',
    });

    expect(response.status).toBe(206);
    expect(response.headers['content-range']).toBe(`bytes 10-19/${pdf.length}`);
    expect(response.data).toEqual(pdf.subarray(10, 20));
  });

  test('answers a range past the end with the size and a JSON error', async () => {
    const response = await client.httpClient.get(`/projects/${projectId}/assets/${assetId}`, {
      headers: { Range: `bytes=${pdf.length}-` },
    });

    expect(response).toMatchObject({
      status: 416,
      headers: { 'content-range': `bytes */${pdf.length}` },
      data: { code: 'invalid_request' },
    });
  });

  test('forbids caching and inline display', async () => {
    const { headers } = await client.getFile(`/projects/${projectId}/assets/${assetId}`);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-disposition': 'attachment',
    });
  });

  test("does not find an asset through the caller's own project", async () => {
    const stranger = await createFileClient(server, TEST_ACCOUNTS.new);
    const { project } = await server.seedProject({ owner: TEST_ACCOUNTS.new });

    const response = await stranger.getFile(`/projects/${project.id}/assets/${assetId}`);

    expect(response.status).toBe(404);
  });
});
