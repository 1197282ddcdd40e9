import { GAMES, getGame, resolveCustomRules } from '@card-table/engine';

import { getGameText, i18n, setLanguage } from '../../i18n';
import { describeMatchLength, listCustomRuleSections } from './ruleSections';

const resolve = (baseGameId, overrides, options = {}) =>
  resolveCustomRules({ baseGameId, options, overrides }).rules;

function writePage(gameId, overrides, options) {
  const sections = listCustomRuleSections(
    i18n.t,
    getGame(gameId),
    resolve(gameId, overrides, options),
  );
  return sections.map(({ body }) => body).join('\n');
}

beforeAll(() => setLanguage('en'));

describe.each(GAMES.map((game) => [game.id, game]))('the custom rules of %s', (gameId, game) => {
  test('leave no placeholder or key on the page', () => {
    expect(writePage(gameId, { roundCount: 4 })).not.toMatch(/{{|customRules|undefined/);
  });

  test('depend only on option values that exist', () => {
    const { play, scoring } = getGameText(gameId).customRules;
    const conditions = Object.keys({ ...play, ...scoring }).map((key) => key.split('='));

    const unknownConditions = conditions.filter(
      ([id, value]) =>
        value !== undefined && id !== 'trump' && !game.optionValues[id].map(String).includes(value),
    );

    expect(unknownConditions).toEqual([]);
  });
});

test.each([
  ['the trump', 'hearts', { trump: 'S' }, 'The trump suit is always spades.'],
  [
    'the decks',
    'hearts',
    { copyCount: 2 },
    '4 players: everything is dealt, from 2 decks, 104 cards in all.',
  ],
  ['the card values', 'briscola', { cardValues: { 7: 20 } }, 'Worth 20: 7s.\nWorth 11: aces.'],
  ['equal values together', 'briscola', { cardValues: { 7: 11 } }, 'Worth 11: 7s and aces.'],
  ['a match of one round', 'briscola', { mostTricks: true }, 'One round decides the match.'],
  ['a scaled threshold', 'thirtyOne', { cardValues: { A: 20 } }, 'A hand of 40 ends the round'],
])('the page states %s', (_title, gameId, overrides, expectedText) => {
  expect(writePage(gameId, overrides)).toContain(expectedText);
});

test('the page leaves out a scoring that is replaced', () => {
  expect(writePage('hearts', { mostTricks: true })).not.toContain('moon');
});

test('the page leaves out a rule that an option turns off', () => {
  expect(writePage('hearts', {}, { noPassing: true })).not.toContain('passes');
});

test.each([
  ['hearts', {}, 'To 100'],
  ['hearts', { targetScore: 70 }, 'To 70'],
  ['hearts', { targetScore: null, roundCount: 3 }, '3 rounds'],
  ['hearts', { mostTricks: true }, 'Most tricks'],
  ['ohHell', { dealSize: 6 }, '6 cards'],
])('the match length of %s with %j is "%s"', (gameId, overrides, expectedLabel) => {
  expect(describeMatchLength(i18n.t, getGame(gameId), resolve(gameId, overrides))).toBe(
    expectedLabel,
  );
});
