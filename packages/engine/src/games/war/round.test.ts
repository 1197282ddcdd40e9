import { createTestRound, getTestResult, playTestMove } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { getCards } from '../../round/zones';
import { war } from '.';
import { FLIP_MOVE, countReserveCards } from './state';

/** Each pile is written from its top card down. */
function createWarRound(piles, setup = {}) {
  const reverseCards = (text) => text.split(' ').reverse().join(' ');
  return createTestRound(war, {
    ...setup,
    zones: { 'pile:0': reverseCards(piles[0]), 'pile:1': reverseCards(piles[1]), ...setup.zones },
    hiddenZoneIds: ['pile:0', 'pile:1'],
  });
}

function flipCards(round, flipCount) {
  for (let index = 0; index < flipCount; index += 1) playTestMove(war, round, FLIP_MOVE);
}

const countCards = (round) => [countReserveCards(round, 0), countReserveCards(round, 1)];

test.each([
  [false, 26],
  [true, 16],
])('with shortDeck %s deals %i cards each', (shortDeck, cardCount) => {
  const round = createTestRound(war, { options: { shortDeck } });

  expect(countCards(round)).toEqual([cardCount, cardCount]);
});

test('hides a pile from its owner', () => {
  const round = createTestRound(war);

  expect(new Set(getCards(createSeatView(round, 0), 'pile:0'))).toEqual(new Set(['?']));
});

test('gives both cards to the higher rank, with aces high', () => {
  const round = createWarRound(['KS 2C', 'AD 3C']);

  flipCards(round, 2);

  expect(getCards(round, 'won:1')).toEqual(['KS', 'AD']);
});

test('starts a war on equal ranks, whatever the suits', () => {
  const round = createWarRound(['9S 2C 3C', '9D 4C 5C']);

  flipCards(round, 2);

  expect(round.state).toEqual({ battleCount: 0, isAtWar: true, flippingSeatIndexes: [0, 1] });
});

test('stakes one card face down in a war', () => {
  const round = createWarRound(['9S 2C 3C', '9D 4C 5C']);

  flipCards(round, 3);

  expect(getCards(createSeatView(round, 0), 'played:0')).toEqual(['9S', '?', '3C']);
});

test('stakes three cards face down under the house rule', () => {
  const round = createWarRound(['9S 2C 3C 4C 5C', '9D 2D'], { options: { threeFaceDown: true } });

  flipCards(round, 3);

  expect(getCards(createSeatView(round, 0), 'played:0')).toEqual(['9S', '?', '?', '?', '5C']);
});

test('gives every card of a war to the higher new card', () => {
  const round = createWarRound(['9S 2C KC 3H', '9D AC 5C 4H']);

  flipCards(round, 4);

  expect(countCards(round)).toEqual([7, 1]);
});

test('turns up the last card of a player who runs out during a war', () => {
  const round = createWarRound(['9S AC', '9D 4C 5C 6C']);

  flipCards(round, 4);

  expect(countCards(round)).toEqual([5, 1]);
});

test('lets the tying card stand for a player who has no other', () => {
  const round = createWarRound(['9S', '9D 4C 5C 6C']);

  flipCards(round, 3);

  expect(countCards(round)).toEqual([4, 1]);
});

test('returns the cards when both players run out in a tie', () => {
  const round = createWarRound(['9S', '9D']);

  flipCards(round, 2);

  expect(countCards(round)).toEqual([1, 1]);
});

test('shuffles the won cards into a new hidden pile when the pile is empty', () => {
  const round = createWarRound(['', '2C'], { zones: { 'won:0': '5S 6S 7S' } });

  flipCards(round, 1);

  expect(getCards(createSeatView(round, 0), 'pile:0')).toEqual(['?', '?']);
});

test('ends when one player has every card', () => {
  const round = createWarRound(['KS 2C', '3D']);

  flipCards(round, 2);

  expect(getTestResult(war, round).points).toEqual([3, 0]);
});

test('ends at the battle limit and scores the cards held', () => {
  const round = createWarRound(['KS 2C', '3D 4D'], { state: { battleCount: 49 } });

  flipCards(round, 2);

  expect(getTestResult(war, round).points).toEqual([3, 1]);
});
