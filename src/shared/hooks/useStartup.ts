import { useEffect, useState } from 'react';
import { useLogger } from '../logging/logger';

interface Stoppable {
  stop(): void;
}

export type Startup<Services> =
  | { status: 'starting' }
  | { status: 'failed'; retryStart: () => void }
  | { status: 'running'; services: Services };

/** Runs the services that the memoised `startServices` returns while the caller is mounted. */
export function useStartup<Services extends Stoppable>(
  startServices: () => Promise<Services>,
): Startup<Services> {
  const logger = useLogger();
  const [startup, setStartup] = useState<Startup<Services>>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCancelled = false;
    let runningServices: Services | null = null;

    function handleStart(services: Services): void {
      if (isCancelled) {
        services.stop();
        return;
      }
      runningServices = services;
      setStartup({ status: 'running', services });
    }

    function handleFailure(error: unknown): void {
      logger.logError(`Starting services failed at attemptCount ${attemptCount}`, error);
      if (!isCancelled) {
        setStartup({ status: 'failed', retryStart: () => setAttemptCount(attemptCount + 1) });
      }
    }

    startServices().then(handleStart, handleFailure);
    return () => {
      isCancelled = true;
      runningServices?.stop();
      setStartup({ status: 'starting' });
    };
  }, [startServices, logger, attemptCount]);

  return startup;
}
