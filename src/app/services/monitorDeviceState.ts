import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { DeviceState, DeviceStateStore } from '../../shared/platform/deviceState';
import type { PlatformServices } from '../../shared/platform/types';

interface DeviceStateMonitor {
  deviceState: DeviceStateStore;
  stop(): void;
}

export function monitorDeviceState(platform: PlatformServices): DeviceStateMonitor {
  // iOS reports `inactive` under a system sheet, where the app still runs.
  const deviceState = createStore<DeviceState>(() => ({
    hasNetwork: true,
    isForeground: AppState.currentState !== 'background',
  }));

  function updateState(change: Partial<DeviceState>): void {
    const currentState = deviceState.getState();
    if (!shallow(currentState, { ...currentState, ...change })) {
      deviceState.setState(change);
    }
  }

  const unsubscribeFromNetwork = platform.subscribeToNetwork(hasNetwork =>
    updateState({ hasNetwork }),
  );
  const appStateSubscription = AppState.addEventListener('change', status =>
    updateState({ isForeground: status !== 'background' }),
  );

  return {
    deviceState,
    stop() {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    },
  };
}
