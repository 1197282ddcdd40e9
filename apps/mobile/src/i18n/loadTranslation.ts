import type { Language } from '@card-table/protocol';

import type { Translation } from './translation';

declare function require(path: string): Record<Language, Translation>;

/** Evaluates the modules of `language` on first use. Imports would evaluate all five at launch. */
export function loadTranslation(language: Language): Translation {
  switch (language) {
    case 'en':
      return require('./en').en;
    case 'fr':
      return require('./fr').fr;
    case 'it':
      return require('./it').it;
    case 'es':
      return require('./es').es;
    case 'de':
      return require('./de').de;
  }
}
