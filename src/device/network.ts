import { addEventListener, configure } from '@react-native-community/netinfo';

// Otherwise NetInfo keeps polling a Google address on iOS to test reachability.
configure({ reachabilityShouldRun: () => false });

/** Reports the current state, then each change. An unknown state counts as online. */
export function watchNetwork(onChange: (isOnline: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
