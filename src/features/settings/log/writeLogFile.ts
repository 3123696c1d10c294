import type { Logger } from '../../../shared/logging/logger';
import type { LocalFile } from '../../../shared/platform/files';
import type { PlatformServices } from '../../../shared/platform/types';

const LOG_FILE_NAME = 'inkhall-log.txt';

/** Replaces the log file with the current log. It is in `cacheDirectory`, from which Android can share. */
export async function writeLogFile(platform: PlatformServices, logger: Logger): Promise<LocalFile> {
  const { fileStorage, appVersion } = platform;
  const path = `${fileStorage.cacheDirectory}/${LOG_FILE_NAME}`;
  const text = `Inkhall ${appVersion}\n${logger.getLogText()}\n`;
  await fileStorage.removePath(path);
  await fileStorage.appendBytes(path, new TextEncoder().encode(text));
  return { path, fileName: LOG_FILE_NAME, mimeType: 'text/plain' };
}
