import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { MIME_TYPE_BY_EXTENSION } from '@inkhall/core/protocol/assets';
import { convertOfficeToPdf } from '@inkhall/server/assets/convertOfficeToPdf';
import { PDFDocument } from 'pdf-lib';
import { startStandInServer } from '../../../dev/server/startStandInServer';
import { buildPng } from '../../documents/fixtures/imageFiles';
import { buildDocx, buildPptx, buildXlsx } from '../../documents/fixtures/officeFiles';
import { createFileClient } from './fileClient';

let server, client, projectId, png;

beforeAll(async () => {
  server = await startStandInServer();
  client = await createFileClient(server);
  projectId = (await server.seedProject()).project.id;
  png = await buildPng();
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => server.close());

async function fetchRendition(fileName, bytes) {
  const { data: asset } = await client.uploadFile(projectId, fileName, bytes);
  const response = await client.getFile(`/projects/${projectId}/assets/${asset.id}/pdf`);
  expect(response.status).toBe(200);
  return response.data;
}

async function writeTemporaryFile(fileName, bytes) {
  const filePath = path.join(await mkdtemp(path.join(tmpdir(), 'office-')), fileName);
  await writeFile(filePath, bytes);
  return filePath;
}

/** Returns `buildDocx(linkedImageUrl)` in the binary Word format. */
async function buildDoc(linkedImageUrl) {
  const directory = path.dirname(
    await writeTemporaryFile('linked.docx', buildDocx(linkedImageUrl)),
  );
  const profileArgument = `-env:UserInstallation=file://${directory}/profile`;
  await promisify(execFile)('soffice', [profileArgument, '--convert-to', 'doc', 'linked.docx'], {
    cwd: directory,
  });
  return readFile(path.join(directory, 'linked.doc'));
}

async function convertDocx(signal) {
  const sourcePath = await writeTemporaryFile('source', buildDocx());
  return convertOfficeToPdf({
    sourcePath,
    mimeType: MIME_TYPE_BY_EXTENSION.docx,
    outputPath: `${sourcePath}.pdf`,
    signal,
  });
}

test.each([
  ['Agenda.docx', buildDocx],
  ['Slides.pptx', buildPptx],
  ['Budget.xlsx', buildXlsx],
])('converts %s to a PDF', async (fileName, buildFile) => {
  const rendition = await fetchRendition(fileName, buildFile());

  expect((await PDFDocument.load(rendition)).getPageCount()).toBe(1);
});

describe.each([
  ['Linked.docx', buildDocx],
  ['Linked.doc', buildDoc],
])('%s', (fileName, buildLinkedFile) => {
  test('causes no request to the URL that it links to', async () => {
    const imageHost = createServer((_request, response) => response.end(png)).listen(
      0,
      '127.0.0.1',
    );
    await once(imageHost, 'listening');
    const bytes = await buildLinkedFile(`http://127.0.0.1:${imageHost.address().port}/logo.png`);
    const handleConnection = jest.fn();
    imageHost.on('connection', handleConnection);

    await fetchRendition(fileName, bytes).finally(() => imageHost.close());

    expect(handleConnection).not.toHaveBeenCalled();
  });

  test('does not embed the local file that it links to', async () => {
    const imagePath = await writeTemporaryFile('private.png', png);

    const rendition = await fetchRendition(fileName, await buildLinkedFile(`file://${imagePath}`));

    expect(rendition.toString('latin1')).not.toMatch(/\/Subtype\s*\/Image/);
  });
});

test('kills LibreOffice at its timeout', async () => {
  await expect(convertDocx(AbortSignal.timeout(100))).rejects.toMatchObject({ code: 'too_large' });
});

test('reports unsupported_type when LibreOffice is not installed', async () => {
  jest.replaceProperty(process, 'env', { PATH: server.context.settings.assetDirectory });

  await expect(convertDocx(new AbortController().signal)).rejects.toMatchObject({
    code: 'unsupported_type',
  });
});
