import { de, es, fr, it } from 'naughty-words';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { ORDINARY_FRAGMENTS, ORDINARY_SPELLING_PATTERN, ORDINARY_WORDS } from './allowedWords';

/** The lists lack these, or an exception would hide them. */
// prettier-ignore
const EXTRA_PHRASES = [
  'joder', 'nique', 'scheisse', 'asses', 'ass hole', 'big ass', 'dumb ass', 'fat ass', 'my ass',
  'your ass',
];

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** "GrosChat_75" becomes " gros chat ", so that a search for a padded phrase finds whole words. */
function separateWords(text: string): string {
  const spacedText = text.normalize('NFKC').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  return ` ${spacedText} `.toLowerCase().replace(/\P{L}+/gu, ' ');
}

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const englishMatcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ORDINARY_FRAGMENTS],
});

// These match whole words only, since a text's language is unknown and many occur inside ordinary
// words of another.
const refusedPhrases = [...fr, ...it, ...es, ...de, ...EXTRA_PHRASES]
  .map((phrase) => phrase.toLowerCase())
  .filter((phrase) => !ORDINARY_WORDS.has(phrase))
  .flatMap((phrase) => [phrase, removeAccents(phrase)])
  .filter((phrase) => !ORDINARY_WORDS.has(phrase))
  .map((phrase) => separateWords(phrase).trim());
const refusedPhrasePattern = new RegExp(` (${refusedPhrases.join('|')})s? `);

export function containsProfanity(text: string): boolean {
  const englishText = removeAccents(text).replace(ORDINARY_SPELLING_PATTERN, '');
  if (englishMatcher.hasMatch(englishText)) return true;
  // In lowercase too, because capitals in the middle of a word would split it.
  return [text, text.toLowerCase()].some((variant) =>
    refusedPhrasePattern.test(separateWords(variant)),
  );
}
