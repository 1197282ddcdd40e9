import { LANGUAGES, validateDisplayName } from '@card-table/protocol';

import { loadTranslation } from './loadTranslation';

const VARIANT_SUFFIXES =
  /(_(self|otherSelf|latin|belote|coinche|tarot))?(_(zero|one|many|other))?$/;
const PLACEHOLDER = /{{([\w.]+)(?:, \w+)?}}/g;
/** A table message is given all of these together, so a translation may use any of them. */
const PLACEHOLDER_SOURCES = { ranks: 'rank', suitIcon: 'suit', signedValue: 'value' };

/** Returns every string of `value`, keyed by its dotted path. */
function flattenTexts(value, path = '') {
  if (typeof value === 'string') return { [path]: value };
  const children = Object.entries(value).map(([key, child]) =>
    flattenTexts(child, path === '' ? key : `${path}.${key}`),
  );
  return Object.assign({}, ...children);
}

/** Leaves out the articles, whose forms differ by language. */
function loadTexts(language) {
  const translation = loadTranslation(language);
  return flattenTexts({ ...translation, cards: { ...translation.cards, articles: {} } });
}

const getBaseKey = (key) => key.replace(VARIANT_SUFFIXES, '');
const listPlaceholders = (text) => [...text.matchAll(PLACEHOLDER)].map((match) => match[1]);
const isArticle = (name) => name.startsWith('article.');

/** Returns the values that the variants of each key use. A plural form may spell out its count. */
function getValueNames(texts) {
  const namesByKey = {};
  for (const [key, text] of Object.entries(texts)) {
    const names = listPlaceholders(text)
      .filter((name) => name !== 'count' && !isArticle(name))
      .map((name) => PLACEHOLDER_SOURCES[name] ?? name);
    const baseKey = getBaseKey(key);
    namesByKey[baseKey] = [...new Set([...(namesByKey[baseKey] ?? []), ...names])].sort();
  }
  return namesByKey;
}

const englishTexts = loadTexts('en');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = loadTexts(language);

  test('has every English key', () => {
    expect(Object.keys(englishTexts).filter((key) => !(key in texts))).toEqual([]);
  });

  test('uses the same values as English, under the same keys', () => {
    expect(getValueNames(texts)).toEqual(getValueNames(englishTexts));
  });

  test('leaves no long text in English', () => {
    const longKeys = Object.keys(texts).filter((key) => /[a-z]+( [a-z]+){4}/.test(texts[key]));

    expect(longKeys.filter((key) => texts[key] === englishTexts[key])).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s', (language) => {
  const { cards, profile } = loadTranslation(language);
  const texts = loadTexts(language);

  test('has the plural form for a million wherever a count is formatted', () => {
    const category = new Intl.PluralRules(language).select(1_000_000);
    const expectedKeys = Object.keys(texts)
      .filter((key) => key.endsWith('_other') && texts[key].includes('{{count, number}}'))
      .map((key) => key.replace(/other$/, category));

    expect(expectedKeys.filter((key) => !(key in texts))).toEqual([]);
  });

  test('defines each article that it uses for every rank', () => {
    const usedNames = new Set(Object.values(texts).flatMap(listPlaceholders).filter(isArticle));
    const articles = flattenTexts(cards.articles);
    const expectedKeys = Object.keys(cards.articles).flatMap((rank) =>
      [...usedNames].map((name) => name.replace('article', rank)),
    );

    expect(expectedKeys.filter((key) => !(key in articles))).toEqual([]);
  });

  test('generates only valid names', () => {
    const names = profile.adjectives.flatMap((adjective) =>
      Object.values(profile.animals).map((animal) =>
        profile.generatedName.replace('{{adjective}}', adjective).replace('{{animal}}', animal),
      ),
    );

    expect(names.filter((name) => validateDisplayName(name) !== null)).toEqual([]);
  });
});
