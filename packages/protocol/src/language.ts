export const LANGUAGES = ['en', 'fr', 'it', 'es', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

/** `system` follows the device. */
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** Returns the first supported language of `languageTags`, such as "de-CH", or else the default. */
export function findLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const [languageCode] = languageTag.split('-');
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}
