import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { useWindowLayout } from './useWindowLayout';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** True on a phone in landscape with the keyboard open, which leaves room for about one field. */
export function useIsTypingInLandscape(): boolean {
  const { isShort } = useWindowLayout();
  return useIsKeyboardVisible() && isShort;
}
