import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileAccessError, type FilePickResult } from '../../shared/platform/files';
import { fileStorage, getParentDirectory } from './fileStorage';

/**
 * The picker has no error code for denied access; these are the texts of Android's exceptions.
 * iOS hands over a copy that the app owns.
 */
const ACCESS_DENIED_PATTERN = /permission|no access|EACCES|EPERM/i;
/** A second tap while the picker opens rejects with IN_PROGRESS. */
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function getDocumentTypes(): string[] {
  // `types.images` would also offer HEIC, GIF and SVG.
  const imageTypes =
    Platform.OS === 'ios' ? ['public.png', 'public.jpeg'] : ['image/png', 'image/jpeg'];
  const { pdf, doc, docx, xls, xlsx, ppt, pptx } = types;
  return [pdf, ...imageTypes, doc, docx, xls, xlsx, ppt, pptx];
}

async function copyPickedFile(uri: string, destinationPath: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'documentDirectory',
  });
  if (copy.status === 'error') {
    // `copyError` names the user's file, so it stays out of the message, which is logged.
    throw ACCESS_DENIED_PATTERN.test(copy.copyError)
      ? new FileAccessError('keepLocalCopy was denied access to the picked file')
      : new Error('keepLocalCopy could not copy the picked file');
  }
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    await fileStorage.moveFile(copyPath, destinationPath);
  } finally {
    // Each call of `keepLocalCopy` creates its own directory.
    await fileStorage.removePath(getParentDirectory(copyPath));
  }
}

function toPickResult({ uri, name, type, size, error }: DocumentPickerResponse): FilePickResult {
  if (ACCESS_DENIED_PATTERN.test(error ?? '')) {
    return { status: 'denied' };
  }
  return {
    status: 'picked',
    file: {
      fileName: name,
      mimeType: type,
      sizeBytes: size,
      copyTo: destinationPath => copyPickedFile(uri, destinationPath),
    },
  };
}

/** An Android provider may ignore the type filter, so the caller checks the type again. */
export async function pickFile(): Promise<FilePickResult> {
  try {
    const [response] = await pick({ mode: 'import', type: getDocumentTypes() });
    return toPickResult(response);
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}
