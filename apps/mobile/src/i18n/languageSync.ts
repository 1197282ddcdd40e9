import { findLanguage } from '@card-table/protocol';
import { AppState } from 'react-native';
import { subscribeKey } from 'valtio/utils';

import type { Services } from '../services';
import { settings } from '../state/settings';
import { setLanguage } from '.';

/** Sets the language of the player's setting, or else the device's. */
export function applyLanguage(services: Services): void {
  const { language } = settings;
  setLanguage(language === 'system' ? findLanguage(services.getPreferredLanguages()) : language);
}

/**
 * Follows the setting and the device's language, which Android changes without restarting the
 * process. Returns the function that stops it.
 */
export function startLanguageSync(services: Services): () => void {
  const onChange = (): void => applyLanguage(services);
  // The setting and the text then change in one render.
  const isSynchronous = true;
  const unsubscribeFromSetting = subscribeKey(settings, 'language', onChange, isSynchronous);
  const appStateSubscription = AppState.addEventListener('change', onChange);

  return () => {
    unsubscribeFromSetting();
    appStateSubscription.remove();
  };
}
