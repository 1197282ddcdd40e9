import { LANGUAGES } from '@card-table/protocol';
import { loadTranslation } from '../apps/mobile/src/i18n/loadTranslation';
import { PAGE_TEXT } from '../apps/server/src/pages/pageLocale';
import { containsProfanity } from '../apps/server/src/users/wordFilter';

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);

describe.each(LANGUAGES)('the app’s text in %s', (language) => {
  const { games, profile } = loadTranslation(language);

  test('every generated guest name passes the word filter', () => {
    const names = profile.adjectives.flatMap((adjective) =>
      Object.values(profile.animals).map((animal) =>
        profile.generatedName.replace('{{adjective}}', adjective).replace('{{animal}}', animal),
      ),
    );

    expect(names.filter(containsProfanity)).toEqual([]);
  });

  test('the rules and tips of every game pass the word filter', () => {
    expect(listStrings(games).filter(containsProfanity)).toEqual([]);
  });

  test('the web pages use the same game names', () => {
    const expectedEntries = Object.entries(games).map(([gameId, { name }]) => [gameId, name]);

    expect(PAGE_TEXT[language].gameNames).toEqual(Object.fromEntries(expectedEntries));
  });
});
