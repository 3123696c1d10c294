import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { fileStorage } from '../../src/native/files/fileStorage';
import { shareFile } from '../../src/native/files/shareFile';

jest.mock('react-native-blob-util', () => require('./blobUtilStandIn').blobUtil);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const DIRECTORY = `${fileStorage.dataDirectory}/account`;
const FILE_PATH = `${DIRECTORY}/asset`;

beforeEach(async () => {
  await fileStorage.removePath(DIRECTORY);
  await fileStorage.appendBytes(FILE_PATH, Buffer.from('content'));
});

describe('fileStorage', () => {
  test.each([0, 1, 12_288, 12_289, 100_000])('appends %i bytes unchanged', async byteCount => {
    const bytes = Uint8Array.from({ length: byteCount }, (_, index) => index * 7);

    await fileStorage.appendBytes(`${DIRECTORY}/download`, bytes);

    expect(readFileSync(`${DIRECTORY}/download`).equals(bytes)).toBe(true);
  });

  test('lists files with numeric attributes, and no directories', async () => {
    await fileStorage.appendBytes(`${DIRECTORY}/nested/file`, Buffer.from('nested'));

    expect(await fileStorage.listFiles(DIRECTORY)).toEqual([
      { path: FILE_PATH, sizeBytes: 7, modifiedAtMs: expect.any(Number) },
    ]);
  });

  test.each([
    ['getFileInfo', null],
    ['listFiles', []],
    ['removePath', undefined],
  ])('%s accepts a missing path', async (methodName, expectedResult) => {
    expect(await fileStorage[methodName](`${DIRECTORY}/missing`)).toEqual(expectedResult);
  });

  test('moves a file into a new directory', async () => {
    await fileStorage.moveFile(FILE_PATH, `${DIRECTORY}/new/asset`);

    expect(readFileSync(`${DIRECTORY}/new/asset`, 'utf8')).toBe('content');
  });

  test('moves a file over an existing one', async () => {
    await fileStorage.appendBytes(`${DIRECTORY}/replacement`, Buffer.from('new content'));

    await fileStorage.moveFile(`${DIRECTORY}/replacement`, FILE_PATH);

    expect(readFileSync(FILE_PATH, 'utf8')).toBe('new content');
  });
});

describe('shareFile', () => {
  test('opens the share sheet so that cancelling is no error', async () => {
    await shareFile({ path: FILE_PATH, fileName: 'Plan.pdf', mimeType: 'application/pdf' });

    expect(Share.open).toHaveBeenLastCalledWith({
      url: `file://${DIRECTORY}/share/Plan.pdf`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test.each([
    ['Übersicht 计划 #1 100%.PDF', 'Übersicht 计划 #1 100%.PDF'],
    ['Q1/Q2: plan?.csv', 'Q1_Q2_ plan_.csv'],
    ['../../inkhall.db', '_._.._inkhall.db'],
    ['..', '_.'],
    ['', '_'],
    [`${'🎨'.repeat(80)}.png`, `${'🎨'.repeat(60)}.png`],
  ])('shares fileName %j as %j', async (fileName, expectedName) => {
    await shareFile({ path: FILE_PATH, fileName, mimeType: 'application/pdf' });

    expect(fileURLToPath(Share.open.mock.lastCall[0].url)).toBe(
      `${DIRECTORY}/share/${expectedName}`,
    );
  });

  test('keeps only the latest copy', async () => {
    await shareFile({ path: FILE_PATH, fileName: 'first.pdf', mimeType: 'application/pdf' });

    await shareFile({ path: FILE_PATH, fileName: 'second.pdf', mimeType: 'application/pdf' });

    expect(await fileStorage.listFiles(`${DIRECTORY}/share`)).toMatchObject([
      { path: `${DIRECTORY}/share/second.pdf`, sizeBytes: 7 },
    ]);
  });
});
