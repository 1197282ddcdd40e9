import { getGame } from '@card-table/engine';

import { i18n, setLanguage } from '../../../i18n';
import { getRankIndex } from '../../../ui';
import { formatMessage, formatNumber } from './formatMessage';

const players = [{ profile: { displayName: 'Camille' } }, { profile: { displayName: 'Luca' } }];

function formatInLanguage(language, message, gameId = 'hearts') {
  setLanguage(language);
  return formatMessage({ t: i18n.t, game: getGame(gameId), players, seatIndex: 0 }, message);
}

test.each([
  ['en', 'EX', 'Luca played the Excuse'],
  ['fr', 'QS', 'Luca joue la dame de pique'],
  ['fr', 'AH', 'Luca joue l’as de cœur'],
  ['it', 'KD', 'Luca gioca il re di quadri'],
  ['es', 'JH', 'Luca juega la jota de corazones'],
  ['de', 'JC', 'Luca spielt den Kreuz-Buben'],
])('in %s, the article agrees with %s', (language, card, expectedText) => {
  expect(formatInLanguage(language, { code: 'playedCard', seatIndex: 1, card })).toBe(expectedText);
});

test('a Latin-suited court card has its own name in Spanish', () => {
  const message = { code: 'playedCard', seatIndex: 1, card: 'JD' };

  expect(formatInLanguage('es', message, 'briscola')).toBe('Luca juega la sota de oros');
});

test('a message about the viewer is in the second person', () => {
  const message = { code: 'playedCard', seatIndex: 0, card: 'QS' };

  expect(formatInLanguage('fr', message)).toBe('Vous jouez la dame de pique');
});

test.each([
  ['en', 1001, '1,001'],
  ['de', 1001, '1.001'],
  ['fr', -30.5, '−30,5'],
])('in %s, %d is written %s', (language, value, expectedText) => {
  setLanguage(language);

  expect(formatNumber(value)).toBe(expectedText);
});

test.each([
  ['en', 'french', 'J Q K'],
  ['fr', 'french', 'V D R'],
  ['de', 'french', 'B D K'],
  ['it', 'latin', 'F C R'],
  ['es', 'latin', 'S C R'],
])('in %s, the courts of a %s deck show %s', (language, deckStyle, expectedIndexes) => {
  setLanguage(language);
  const ranks = deckStyle === 'latin' ? ['J', 'N', 'K'] : ['J', 'Q', 'K'];

  const indexes = ranks.map((rank) => getRankIndex(i18n.t, rank, deckStyle));

  expect(indexes.join(' ')).toBe(expectedIndexes);
});
