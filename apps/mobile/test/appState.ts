import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Makes the preset's inert AppState deliver events. Returns the function that changes the state. */
export function mockAppState(): (appState: AppStateStatus) => void {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventType, listener) => {
    if (eventType === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  beforeEach(() => {
    AppState.currentState = 'active';
  });

  return (appState) => {
    AppState.currentState = appState;
    act(() => {
      for (const listener of [...listeners]) listener(appState);
    });
  };
}
