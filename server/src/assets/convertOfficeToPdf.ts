import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { findExtensionByMimeType } from '@inkhall/core/documents/documentTypes';
import { addMemoryLimit } from '../conversion/memoryLimit';
import { HttpError } from '../http/HttpError';

const COMMAND_NOT_FOUND_EXIT_CODE = 127;
const SETTINGS_PATH = path.join(__dirname, 'libreOfficeSettings.xcu');

interface OfficeConversion {
  sourcePath: string;
  mimeType: string;
  /** In an empty directory, which also receives the LibreOffice profile. */
  outputPath: string;
  /** Kills LibreOffice when it aborts. */
  signal: AbortSignal;
}

/** Resolves with the exit code, which is null after a kill. */
async function runLibreOffice(
  directory: string,
  commandArguments: string[],
  signal: AbortSignal,
): Promise<number | null> {
  if (signal.aborted) {
    return null;
  }
  const [executable, ...spawnArguments] = addMemoryLimit(['soffice', ...commandArguments]);
  const child = spawn(executable, spawnArguments, {
    cwd: directory,
    env: { PATH: process.env.PATH, HOME: directory, TMPDIR: directory },
    stdio: 'ignore',
    // `soffice` is a launcher. Its own process group lets one kill reach the converter too.
    detached: true,
  });
  function killProcessGroup(): void {
    if (child.pid !== undefined) {
      process.kill(-child.pid, 'SIGKILL');
    }
  }
  signal.addEventListener('abort', killProcessGroup);
  try {
    await once(child, 'exit');
    return child.exitCode;
  } finally {
    signal.removeEventListener('abort', killProcessGroup);
  }
}

/** Throws 415 without LibreOffice, 413 when `signal` aborts, and 422 for an unreadable file. */
export async function convertOfficeToPdf(conversion: OfficeConversion): Promise<void> {
  const { sourcePath, mimeType, outputPath, signal } = conversion;
  const directory = path.dirname(outputPath);
  const profileDirectory = path.join(directory, 'profile');
  const inputFileName = `document.${findExtensionByMimeType(mimeType)}`;
  const pdfFileName = 'document.pdf';
  await cp(SETTINGS_PATH, path.join(profileDirectory, 'user', 'registrymodifications.xcu'));
  await cp(sourcePath, path.join(directory, inputFileName));

  const profileArgument = `-env:UserInstallation=${pathToFileURL(profileDirectory).href}`;
  const exitCode = await runLibreOffice(
    directory,
    [profileArgument, '--headless', '--norestore', '--convert-to', 'pdf', inputFileName],
    signal,
  );

  if (exitCode === COMMAND_NOT_FOUND_EXIT_CODE) {
    throw new HttpError('unsupported_type', 'Office previews need LibreOffice (soffice) on PATH');
  }
  if (signal.aborted) {
    throw new HttpError('too_large', 'LibreOffice exceeded its timeout');
  }
  // LibreOffice exits with 0 also when it cannot load the file.
  if (exitCode !== 0 || !(await readdir(directory)).includes(pdfFileName)) {
    throw new HttpError('invalid_request', `LibreOffice wrote no PDF (exit code ${exitCode})`);
  }
  await rename(path.join(directory, pdfFileName), outputPath);
}
