// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';
import type { GameText } from './gameText';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DEFAULT_LANGUAGE = 'en';
const resources: Record<string, { translation: typeof en }> = { en: { translation: en } };

export const i18n = createInstance();

/** Starts i18next in the first of `preferredLanguages` that the app is translated into. */
export async function initializeI18n(preferredLanguages: string[]): Promise<void> {
  const language = preferredLanguages
    .map((languageTag) => languageTag.replace(/-.*/, ''))
    .find((languageCode) => languageCode in resources);

  await i18n.init({
    resources,
    lng: language ?? DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    showSupportNotice: false,
    // React renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}

/** Returns a game's text in the current language. */
export function getGameText(gameId: string): GameText {
  const text = resources[i18n.language]?.translation.games[gameId];
  if (!text) throw new Error(`gameId "${gameId}" has no text in language "${i18n.language}"`);
  return text;
}
