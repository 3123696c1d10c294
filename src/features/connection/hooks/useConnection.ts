import { useStore } from 'zustand';
import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { ConnectionService, ConnectionState } from '../service/ConnectionService';

export const [ConnectionProvider, useConnection] =
  createRequiredContext<ConnectionService>('Connection');

export function useConnectionState(): ConnectionState {
  return useStore(useConnection().state);
}
