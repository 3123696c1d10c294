import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo polls a Google host on iOS. `configure` drops earlier listeners, so it runs once.
configure({ reachabilityShouldRun: () => false });

/** Ignores `isInternetReachable`, which is false on an intranet. An unknown state counts as connected. */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => listener(isConnected ?? true));
}
