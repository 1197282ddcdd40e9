import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Only the connection type is used, so the library need not poll a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls `listener` when the app returns to the foreground or the network changes. After either, a
 * socket may look open for minutes although it is dead. Returns the function that unsubscribes.
 */
export function subscribeToResume(listener: () => void): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });

  // NetInfo reports the current network first, and repeats it when only its details change.
  let previousNetwork: string | null = null;
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}:${String(isConnected)}`;
    const hasChanged = previousNetwork !== null && network !== previousNetwork;
    previousNetwork = network;
    if (hasChanged) listener();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetInfo();
  };
}
