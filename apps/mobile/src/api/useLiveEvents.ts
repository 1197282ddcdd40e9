import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useApi } from './ApiProvider';
import type { LiveSocket, LiveSocketListener } from './liveSocket';

/**
 * Keeps the device's socket open while the component is mounted and the app is in the foreground.
 * Events are not replayed, so refetch on the `authenticated` message that starts each connection.
 */
export function useLiveEvents(
  onMessage: LiveSocketListener['onMessage'],
  onDisconnect?: () => void,
): void {
  const api = useApi();
  const handleMessage = useEffectEvent(onMessage);
  const handleDisconnect = useEffectEvent(() => onDisconnect?.());

  useEffect(() => {
    let socket: LiveSocket | null = null;

    function applyAppState(appState: AppStateStatus): void {
      if (appState === 'background') {
        socket?.close();
        socket = null;
        return;
      }
      socket ??= api.openSocket({
        onMessage: (message) => handleMessage(message),
        onDisconnect: () => handleDisconnect(),
      });
    }

    const subscription = AppState.addEventListener('change', applyAppState);
    applyAppState(AppState.currentState);
    return () => {
      subscription.remove();
      socket?.close();
    };
  }, [api]);
}
