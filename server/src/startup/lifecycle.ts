/** A failure that the operator can correct, so its message is printed without a stack trace. */
export class UsageError extends Error {
  override name = 'UsageError';
}

/** Runs the entry point of a command, and exits with status 1 when it fails. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof UsageError ? error.message : error);
    process.exit(1);
  });
}

/** The listeners stay attached, because a terminal and npm each deliver the same signal. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
