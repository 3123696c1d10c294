import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { toConnectionError, type ConnectionFailure } from '../service/ConnectionError';
import { useConnection } from './useConnection';

interface ServerSetup {
  address: string;
  failure: ConnectionFailure | null;
  isConnecting: boolean;
  changeAddress(address: string): void;
  submitAddress(): void;
}

export function useServerSetup(initialAddress: string): ServerSetup {
  const connection = useConnection();
  const [address, setAddress] = useState(connection.previousBaseUrl ?? initialAddress);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => connection.connectToServer(address),
  });

  return {
    address,
    failure: error && toConnectionError(error).failure,
    isConnecting: isPending,
    changeAddress(nextAddress) {
      setAddress(nextAddress);
      if (error !== null) {
        reset();
      }
    },
    submitAddress() {
      if (!isPending) {
        mutate();
      }
    },
  };
}
