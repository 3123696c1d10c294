import type { DeviceState } from '../../../shared/platform/deviceState';

/** Returns whether the network came back, or the app returned to the foreground with a network. */
export function hasDeviceResumed(state: DeviceState, previous: DeviceState): boolean {
  return (
    state.hasNetwork && (!previous.hasNetwork || (state.isForeground && !previous.isForeground))
  );
}
