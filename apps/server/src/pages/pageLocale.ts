import { findLanguage, LANGUAGES, type Language } from '@card-table/protocol';
import type { Context } from 'hono';
import { languageDetector } from 'hono/language';
import { de } from './text/de';
import { en } from './text/en';
import { es } from './text/es';
import { fr } from './text/fr';
import { it } from './text/it';
import type { PageText } from './text/pageText';

const LANGUAGE_PARAMETER = 'language';
export const PAGE_TEXT: Record<Language, PageText> = { en, fr, it, es, de };

export interface PageLocale {
  language: Language;
  text: PageText;
}

/** Reads the `language` query parameter, or else Accept-Language. It sets no cookie. */
export const detectLanguage = languageDetector({
  order: ['querystring', 'header'],
  lookupQueryString: LANGUAGE_PARAMETER,
  supportedLanguages: [...LANGUAGES],
  caches: false,
});

/** Requires the `detectLanguage` middleware. */
export function getPageLocale(context: Context): PageLocale {
  const language = findLanguage([context.get('language')]);
  return { language, text: PAGE_TEXT[language] };
}

export function getLocalizedPath(path: string, language: Language): string {
  return `${path}?${LANGUAGE_PARAMETER}=${language}`;
}
