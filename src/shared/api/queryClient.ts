import {
  MutationCache,
  QueryCache,
  QueryClient,
  focusManager,
  notifyManager,
  onlineManager,
} from '@tanstack/react-query';
import type { Logger } from '../logging/logger';
import type { DeviceState } from '../platform/deviceState';

// With the default timer, a button is not yet disabled when the second press of a double tap arrives.
notifyManager.setScheduler(callback => queueMicrotask(callback));

/**
 * TanStack Query holds request state only. A request fails at once instead of pausing or
 * retrying, so that its screen can say why, and nothing outlives its screen or account.
 */
export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => logger.logError('Query failed', error) }),
    mutationCache: new MutationCache({
      onError: error => logger.logError('Mutation failed', error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Makes mounted queries refetch when the network or the foreground returns. */
export function reportDeviceStateToQueries({ hasNetwork, isForeground }: DeviceState): void {
  onlineManager.setOnline(hasNetwork);
  focusManager.setFocused(isForeground);
}
