import { createTestRound, parseCards, validateTestMove } from '../../../test/createTestRound';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { president } from '.';
import { createSetMove } from './legalMoves';

function createRoundAfter(pile, hand, { options = {}, isReversed = false } = {}) {
  const lastPlay = pile ? { seatIndex: 2, cards: parseCards(pile) } : null;
  const hands = [hand, 'QC', 'QD'];
  const state = { lastPlay, isReversed };
  return createTestRound(president, { hands, zones: { pile }, state, options });
}

function validateSet(pile, cards, setup) {
  const round = createRoundAfter(pile, cards, setup);
  return validateTestMove(president, round, createSetMove(parseCards(cards)))?.code ?? 'accepted';
}

test.each([
  ['leads a set of one rank', '', '7S 7H 7D', 'accepted'],
  ['leads mixed ranks', '', '7S 8S', 'mustBeOneRank'],
  ['plays a higher pair on a pair', '9S 9H', 'JS JH', 'accepted'],
  ['plays a two on an ace', 'AS', '2H', 'accepted'],
  ['plays a lower card', '9S', '8H', 'mustPlayHigher'],
  ['plays an equal rank', '9S', '9H', 'mustPlayHigher'],
  ['plays one two on a pair', '9S 9H', '2H', 'wrongCardCount'],
  ['plays a pair on one card', '9S', 'JS JH', 'wrongCardCount'],
])('a player who %s (pile "%s", cards %s) gets: %s', (_title, pile, cards, expectedCode) => {
  expect(validateSet(pile, cards)).toBe(expectedCode);
});

test('accepts an equal rank under the house rule', () => {
  expect(validateSet('9S', '9H', { options: { equalRankSkips: true } })).toBe('accepted');
});

test.each([
  ['8H', 'accepted'],
  ['10H', 'mustPlayLower'],
])('in a revolution, %s on a nine gets: %s', (card, expectedCode) => {
  expect(validateSet('9S', card, { isReversed: true })).toBe(expectedCode);
});

test('rejects a pass from the leader', () => {
  const round = createRoundAfter('', '7S');

  expect(validateTestMove(president, round, PASS_MOVE)).toEqual({ code: 'mustLead' });
});

test('accepts a pass from a player who could play', () => {
  expect(validateTestMove(president, createRoundAfter('5S', 'KS'), PASS_MOVE)).toBeNull();
});

test('the table dims the cards that belong to no playable set', () => {
  const view = createSeatView(createRoundAfter('9S 9H', '5S 5H JD JC 2H'), 0);

  const { hand } = president.describeTable(view, { cards: [], choices: {} });

  const dimmedCards = hand.cards.filter((item) => item.rejection).map((item) => item.card);
  expect(dimmedCards).toEqual(['5S', '5H', '2H']);
});

test('the table completes a pair from one selected card', () => {
  const view = createSeatView(createRoundAfter('9S 9H', 'JD JC KH'), 0);

  const { buttons } = president.describeTable(view, { cards: ['JC'], choices: {} });

  expect(buttons.at(-1).move.cards).toEqual(['JC', 'JD']);
});
