import { getBoxCenter } from '@inkhall/core/geometry/boxes';
import { MAX_FILE_BYTES } from '@inkhall/core/protocol/limits';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { FileAccessError } from '../../src/shared/platform/files';
import { EXIF_ORIENTATIONS, UPRIGHT_SIZE, buildOrientedJpeg } from './fixtures/imageFiles';
import { buildPdf } from './fixtures/pdfFiles';
import { openTestDocuments } from './openTestDocuments';

let server, project, phone, pdf;

beforeAll(async () => {
  server = await startStandInServer();
  server.faults.addRule({ kind: 'dropRequest', path: '/assets' });
  pdf = await buildPdf();
});

beforeEach(async () => {
  ({ project } = await server.seedProject());
  phone = await openTestDocuments(server, project);
});

afterAll(() => server.close());

function getNotice() {
  return phone.documents.state.getState().notice;
}

test('adds the item at the centre of the view', async () => {
  phone.canvas.moveCamera({ x: 900, y: -300, zoom: 0.5 }, 0);

  const item = await phone.insertFile('Plan.pdf', pdf);

  expect(getBoxCenter(item)).toEqual({ x: 900, y: -300 });
});

test('offsets a second document so that it does not hide the first', async () => {
  const firstItem = await phone.insertFile('Plan.pdf', pdf);

  const secondItem = await phone.insertFile('Plan.pdf', pdf);

  expect(secondItem.x).toBeGreaterThan(firstItem.x);
});

test.each(EXIF_ORIENTATIONS)(
  'gives a JPEG of EXIF orientation %i its upright proportions',
  async orientation => {
    const { w, h } = await phone.insertFile('Photo.jpg', await buildOrientedJpeg(orientation));

    expect(w / h).toBeCloseTo(UPRIGHT_SIZE.width / UPRIGHT_SIZE.height);
  },
);

test('accepts a name in another script with an upper-case extension', async () => {
  const item = await phone.insertFile('季度/报告.PDF', pdf, {
    mimeType: 'application/octet-stream',
  });

  expect(item.content).toMatchObject({ fileName: '季度/报告.PDF', mimeType: 'application/pdf' });
});

test('names a file from its type when the picker reports no name', async () => {
  const item = await phone.insertFile(null, pdf, { mimeType: 'application/pdf' });

  expect(item.content.fileName).toBe('document.pdf');
});

test('keeps the tool that the user chose while the file was being copied', async () => {
  async function copyTo(path) {
    phone.editor.setTool('pen');
    await phone.platform.fileStorage.appendBytes(path, pdf);
  }

  await phone.insertFile('Plan.pdf', pdf, { copyTo });

  expect(phone.editor.state.getState().toolName).toBe('pen');
});

test('refuses an oversized file without copying it', async () => {
  const copyTo = jest.fn();

  await phone.insertFile('Scan.pdf', pdf, { sizeBytes: MAX_FILE_BYTES + 1, copyTo });

  expect(getNotice()).toEqual({ reason: 'tooLarge', sizeBytes: MAX_FILE_BYTES + 1 });
  expect(copyTo).not.toHaveBeenCalled();
});

test('refuses an oversized file for which the picker reports no size', async () => {
  await phone.insertFile('Scan.pdf', Buffer.alloc(MAX_FILE_BYTES + 1), { sizeBytes: null });

  expect(getNotice()).toEqual({ reason: 'tooLarge', sizeBytes: MAX_FILE_BYTES + 1 });
  expect(await phone.uploadQueue.listStagedFiles(project.id)).toEqual([]);
});

test.each([
  ['Archive.zip', 'PK', 'unsupportedType'],
  ['Empty.pdf', '', 'damaged'],
  ['Photo.png', 'not an image', 'damaged'],
])('refuses %s and adds no item', async (fileName, text, reason) => {
  await phone.insertFile(fileName, Buffer.from(text));

  expect(getNotice()).toEqual({ reason });
  expect(phone.getItems()).toEqual([]);
});

test.each([
  ['accessDenied', new FileAccessError('Permission denied')],
  ['unreadable', new Error('No space left on device')],
])('reports a failed copy as %s', async (reason, error) => {
  await phone.insertFile('Plan.pdf', pdf, { copyTo: () => Promise.reject(error) });

  expect(getNotice()).toEqual({ reason });
});

test('shows nothing when the user cancels the picker', async () => {
  await phone.documents.insertDocument();

  expect(getNotice()).toBeNull();
});

test('adds nothing offline and says why', async () => {
  phone.deviceState.setState({ hasNetwork: false });

  await phone.insertFile('Plan.pdf', pdf);

  expect(getNotice()).toEqual({ reason: 'offline' });
  expect(phone.getItems()).toEqual([]);
});
