import { AccessibilityInfo } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

import type { Services } from '../services';

/** Whether VoiceOver or TalkBack is running. */
export const screenReader = proxy({ isEnabled: false });

function setEnabled(isEnabled: boolean): void {
  screenReader.isEnabled = isEnabled;
}

/** Keeps `screenReader` up to date, and returns the function that stops doing so. */
export function startScreenReaderSync({ isScreenReaderEnabled }: Services): () => void {
  void isScreenReaderEnabled().then(setEnabled);
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  return () => subscription.remove();
}

export function useIsScreenReaderEnabled(): boolean {
  return useSnapshot(screenReader).isEnabled;
}
