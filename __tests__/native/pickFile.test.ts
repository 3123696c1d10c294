import { existsSync, readFileSync } from 'node:fs';
import { NativeModules, Platform } from 'react-native';
import { fileStorage } from '../../src/native/files/fileStorage';

jest.mock('react-native-blob-util', () => require('./blobUtilStandIn').blobUtil);

// The library's own JavaScript runs over this native module, which it looks up when it loads.
const nativePicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
NativeModules.RNDocumentPicker = nativePicker;
const { pickFile } = require('../../src/native/files/pickFile');

const DESTINATION_PATH = `${fileStorage.dataDirectory}/uploads/asset`;

function pickDocument(overrides = {}) {
  const response = { uri: 'content://files/1', name: 'Plan.pdf', type: 'application/pdf', size: 3 };
  nativePicker.pick.mockResolvedValue([{ ...response, error: null, ...overrides }]);
  return pickFile();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', ['public.png', 'public.jpeg']],
  ['android', ['image/png', 'image/jpeg']],
])('offers PNG and JPEG as the only image types on %s', async (operatingSystem, expectedTypes) => {
  jest.replaceProperty(Platform, 'OS', operatingSystem);

  await pickDocument();

  const offeredTypes = nativePicker.pick.mock.lastCall[0].type;
  expect(offeredTypes.filter(type => /^(image|public)/.test(type))).toEqual(expectedTypes);
});

test('returns the attributes that the picker reports, including a missing size', async () => {
  expect(await pickDocument({ size: null })).toMatchObject({
    status: 'picked',
    file: { fileName: 'Plan.pdf', mimeType: 'application/pdf', sizeBytes: null },
  });
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('reports %s as cancelled', async code => {
  nativePicker.pick.mockRejectedValue({ code });

  expect(await pickFile()).toEqual({ status: 'cancelled' });
});

test.each(['UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])('rejects with %s', async code => {
  nativePicker.pick.mockRejectedValue({ code });

  await expect(pickFile()).rejects.toEqual({ code });
});

test('reports a provider that refuses the metadata as denied', async () => {
  expect(await pickDocument({ error: 'Permission Denial: reading' })).toEqual({ status: 'denied' });
});

test('moves the local copy to destinationPath and removes its directory', async () => {
  const copyDirectory = `${fileStorage.dataDirectory}/copy 1`;
  await fileStorage.appendBytes(`${copyDirectory}/file`, Buffer.from('PDF'));
  const localUri = fileStorage.getFileUri(`${copyDirectory}/file`);
  nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);
  const { file } = await pickDocument();

  await file.copyTo(DESTINATION_PATH);

  expect(readFileSync(DESTINATION_PATH, 'utf8')).toBe('PDF');
  expect(existsSync(copyDirectory)).toBe(false);
});

test.each([
  ['open failed: EACCES (Permission denied)', 'FileAccessError'],
  ['write failed: ENOSPC (No space left on device)', 'Error'],
])('rejects the copy error %j as %s', async (copyError, expectedName) => {
  nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
  const { file } = await pickDocument();

  await expect(file.copyTo(DESTINATION_PATH)).rejects.toMatchObject({ name: expectedName });
});
