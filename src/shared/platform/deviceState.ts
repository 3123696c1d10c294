import { useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../hooks/createRequiredContext';

export interface DeviceState {
  /** Whether any network is attached. The server may still be unreachable. */
  hasNetwork: boolean;
  isForeground: boolean;
}

export type DeviceStateStore = StoreApi<DeviceState>;

const [DeviceStateProvider, useDeviceStateStore] =
  createRequiredContext<DeviceStateStore>('DeviceState');
export { DeviceStateProvider };

export function useHasNetwork(): boolean {
  return useStore(useDeviceStateStore(), state => state.hasNetwork);
}
