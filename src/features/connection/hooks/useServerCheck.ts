import { useMutation } from '@tanstack/react-query';
import { toConnectionError, type ConnectionFailure } from '../service/ConnectionError';
import { useConnection } from './useConnection';

interface ServerCheck {
  failure: ConnectionFailure | null;
  isChecking: boolean;
  hasPassed: boolean;
  startCheck(): void;
}

export function useServerCheck(): ServerCheck {
  const connection = useConnection();
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: () => connection.checkServer(),
  });
  return {
    failure: error && toConnectionError(error).failure,
    isChecking: isPending,
    hasPassed: isSuccess,
    startCheck: mutate,
  };
}
