import type { App } from './types';

/** Runs `task` every `intervalMs` until the server closes. Runs never overlap, and a failure is logged. */
export function schedulePeriodicTask(
  app: App,
  intervalMs: number,
  task: () => Promise<void>,
): void {
  let activeRun: Promise<void> | null = null;
  const timer = setInterval(() => {
    activeRun ??= task()
      .catch((error: unknown) => app.log.error({ err: error }, 'Periodic task failed'))
      .finally(() => {
        activeRun = null;
      });
  }, intervalMs).unref();

  app.addHook('onClose', async () => {
    clearInterval(timer);
    await activeRun;
  });
}
