import { createRequiredContext } from '../hooks/createRequiredContext';

const MAX_LOG_ENTRIES = 500;
const MAX_ENTRY_LENGTH = 400;
const CREDENTIAL_PATTERN = /(Bearer |[?&][\w-]+=)[^\s&]+/g;

/** The bounded in-memory log that a user can attach to feedback. Messages name ids and counts, never board content. */
export interface Logger {
  logInfo(message: string): void;
  logError(message: string, error: unknown): void;
  getLogText(): string;
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return `non-Error value of type ${typeof error}`;
  }
  // The message of a JSON SyntaxError quotes its input, which may be board content.
  return error.name === 'SyntaxError' ? error.name : `${error.name}: ${error.message}`;
}

export function createLogger(): Logger {
  const entries: string[] = [];

  function appendEntry(level: 'INFO' | 'ERROR', message: string): void {
    const redactedMessage = message.replace(CREDENTIAL_PATTERN, '$1[redacted]');
    entries.push(
      `${new Date().toISOString()} ${level} ${redactedMessage}`.slice(0, MAX_ENTRY_LENGTH),
    );
    if (entries.length > MAX_LOG_ENTRIES) {
      entries.shift();
    }
  }

  return {
    logInfo: message => appendEntry('INFO', message),
    logError: (message, error) => appendEntry('ERROR', `${message}: ${describeError(error)}`),
    getLogText: () => entries.join('\n'),
  };
}

export const [LoggerProvider, useLogger] = createRequiredContext<Logger>('Logger');
