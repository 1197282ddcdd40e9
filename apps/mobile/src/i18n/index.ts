// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { findLanguage, type Language } from '@card-table/protocol';
import { createInstance, type BackendModule } from 'i18next';

import type { en } from './en';
import type { GameText } from './gameText';
import { loadTranslation } from './loadTranslation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const bundledTranslations: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, onRead) => onRead(null, loadTranslation(findLanguage([language]))),
};

export const i18n = createInstance().use(bundledTranslations);

// With a synchronous backend, `init` and `changeLanguage` finish before they return.
void i18n.init({
  initAsync: false,
  fallbackLng: false,
  showSupportNotice: false,
  // React renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function getLanguage(): Language {
  return findLanguage([i18n.language]);
}

/** Renders every component that calls `useTranslation` again, in `language`. */
export function setLanguage(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Returns a game's text in the current language. */
export function getGameText(gameId: string): GameText {
  const language = getLanguage();
  const text = loadTranslation(language).games[gameId];
  if (!text) throw new Error(`gameId "${gameId}" has no text in language "${language}"`);
  return text;
}
