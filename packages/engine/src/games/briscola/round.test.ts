import {
  createTestRound,
  playTestCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { getSuit } from '../../cards/card';
import { createPlayMove } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { revealCards } from '../../round/transferCards';
import { getDeck } from '../../rules/rules';
import { briscola } from '.';

function createRound(hands, stock = '') {
  return createTestRound(briscola, { hands, zones: { stock }, state: { trump: 'D' } });
}

describe('the deal', () => {
  test.each([
    [2, 34],
    [3, 30],
    [4, 28],
    [6, 18],
  ])('with %i seats leaves %i cards in the stock', (seatCount, expectedCount) => {
    expect(createTestRound(briscola, { seatCount }).zones.stock).toHaveLength(expectedCount);
  });

  test.each([
    [3, ['2S', '2H', '2D']],
    [6, []],
  ])('with %i seats keeps the twos %j', (seatCount, expectedCards) => {
    const deck = getDeck(briscola.defaultRules, seatCount);

    expect(deck.filter((card) => card.startsWith('2'))).toEqual(expectedCards);
  });

  test('makes the suit of the face-up bottom card trump', () => {
    const view = createSeatView(createTestRound(briscola), 0);

    expect(view.state.trump).toBe(getSuit(view.zones.stock[0]));
  });

  test('gives the lead to the seat on the right of the dealer', () => {
    const round = createTestRound(briscola, { seatCount: 4, context: { dealerIndex: 2 } });

    expect(briscola.getPrompt(round).seatIndex).toBe(1);
  });
});

describe('a trick', () => {
  test('accepts another suit although the hand holds the suit led', () => {
    const round = createRound(['KS', '4S 5H']);
    playTestCards(briscola, round, 'KS');

    expect(validateTestMove(briscola, round, createPlayMove('5H'))).toBeNull();
  });

  test.each([
    ['the three beats the king', 'KS', '3S', 1],
    ['the ace beats the three', '3S', 'AS', 1],
    ['the lowest trump beats a plain ace', 'AS', '2D', 1],
    ['an ace of another plain suit loses', '2S', 'AH', 0],
  ])('%s', (_title, leadCard, replyCard, expectedWinnerIndex) => {
    const round = createRound([leadCard, replyCard]);

    playTestCards(briscola, round, `${leadCard} ${replyCard}`);

    expect(round.state.completedTricks[0].winnerIndex).toBe(expectedWinnerIndex);
  });
});

describe('the draw', () => {
  test('gives the top card to the winner of the trick', () => {
    const round = createRound(['4S', 'KS'], 'AD 5C 6C 7C');

    playTestCards(briscola, round, '4S KS');

    expect(round.zones['hand:1']).toEqual(['7C']);
  });

  test('gives the face-up trump last, to the loser of the trick', () => {
    const round = createRound(['4S', 'KS'], 'AD 5C');

    playTestCards(briscola, round, '4S KS');

    expect(round.zones['hand:0']).toEqual(['AD']);
  });

  test.each([
    ['shows a hand to the partner after the last draw', 'AD 2C 4C 5C', 2, ['4H', '5C']],
    ['hides a hand from an opponent after the last draw', 'AD 2C 4C 5C', 1, ['?', '?']],
    [
      'hides a hand from the partner before the last draw',
      'AD 2D 3D 4D 2C 3C 4C 5C',
      2,
      ['?', '?'],
    ],
  ])('%s', (_title, stock, viewerIndex, expectedCards) => {
    const round = createRound(['AS 4H', '4S 5H', '5S 6H', '6S 7H'], stock);

    playTestCards(briscola, round, 'AS 6S 5S 4S');

    expect(createSeatView(round, viewerIndex).zones['hand:0']).toEqual(expectedCards);
  });
});

describe('the trump swap', () => {
  const createSwap = (card) => ({ action: 'declare', cards: [card] });

  function createSwapRound({ stock, winnerIndex = 0, trumpSwap = true }) {
    const round = createTestRound(briscola, {
      options: { trumpSwap },
      hands: ['7D 2D 7S', '4S 5S 6S'],
      zones: { stock },
      state: { trump: 'D', completedTricks: [{ seatIndexes: [], cards: [], winnerIndex }] },
    });
    revealCards(round, 'stock', round.zones.stock.slice(0, 1));
    return round;
  }

  test.each([
    ['7D', 'AD', null],
    ['7D', 'JD', null],
    ['2D', '6D', null],
    ['2D', 'AD', { code: 'moveUnavailable' }],
    ['7D', '6D', { code: 'moveUnavailable' }],
    ['7S', 'AD', { code: 'moveUnavailable' }],
  ])('of %s for %s gives the rejection %j', (card, upcard, expectedRejection) => {
    const round = createSwapRound({ stock: `${upcard} 4C` });

    expect(validateTestMove(briscola, round, createSwap(card))).toEqual(expectedRejection);
  });

  test.each([
    ['without the house rule', { stock: 'AD 4C', trumpSwap: false }, 'moveUnavailable'],
    ['before the side has won a trick', { stock: 'AD 4C', winnerIndex: 1 }, 'swapNeedsTrick'],
    ['once the stock is empty', { stock: '' }, 'moveUnavailable'],
  ])('is rejected %s', (_title, setup, code) => {
    expect(validateTestMove(briscola, createSwapRound(setup), createSwap('7D'))).toEqual({ code });
  });

  test('exchanges the card with the one under the stock', () => {
    const round = createSwapRound({ stock: 'AD 4C' });

    playTestMove(briscola, round, createSwap('7D'));

    expect(round.zones).toMatchObject({ stock: ['7D', '4C'], 'hand:0': ['2D', '7S', 'AD'] });
  });

  test('continues the same turn', () => {
    const round = createSwapRound({ stock: 'AD 4C' });

    playTestMove(briscola, round, createSwap('7D'));

    expect(briscola.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0, isContinuation: true });
  });
});
