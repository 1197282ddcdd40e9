import {
  createTestRound,
  getTestResult,
  playTestCards,
  playTestMove,
} from '../../../test/createTestRound';
import { PASS_MOVE, createPlayMove } from '../../round/move';
import { getCards, getSeatHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { crazyEights } from '.';
import { DRAW_MOVE } from './legalMoves';
import { turnStarter } from './round';

const OTHER_HANDS = ['KC KD', 'JC JD', '9C 9D'];

function createPosition({ hands, discard = '5H', stock = '3C 4C 6C 7C 3D', options = {} }) {
  return createTestRound(crazyEights, { hands, zones: { discard, stock }, options });
}

describe('the deal', () => {
  test.each([
    ['american', 2, 7],
    ['american', 3, 5],
    ['german', 2, 5],
    ['french', 4, 8],
  ])('gives each seat of %s cards with %i seats %i cards', (cardSet, seatCount, expectedSize) => {
    const round = createTestRound(crazyEights, { seatCount, options: { cardSet } });

    expect(getSeatHand(round, 0)).toHaveLength(expectedSize);
  });

  test.each([
    [5, 52],
    [6, 104],
  ])('with %i seats uses %i cards', (seatCount, expectedSize) => {
    expect(getDeck(crazyEights.defaultRules, seatCount)).toHaveLength(expectedSize);
  });

  test('covers a starter that is wild or has an effect', () => {
    const options = { skip: true };
    const round = createPosition({
      hands: OTHER_HANDS,
      discard: '',
      stock: '3C 4C QH 8S',
      options,
    });

    turnStarter(round);

    expect(getCards(round, 'discard')).toEqual(['8S', 'QH', '4C']);
  });
});

describe('drawing', () => {
  test('ends the turn even if the drawn card fits', () => {
    const round = createPosition({ hands: ['6S', 'KC'], stock: '3C 4H' });

    playTestMove(crazyEights, round, DRAW_MOVE);

    expect(round.state.currentSeatIndex).toBe(1);
  });

  test('ends the turn when it takes the last stock card', () => {
    const round = createPosition({ hands: ['6S', 'KC'], stock: '4H' });

    playTestMove(crazyEights, round, DRAW_MOVE);

    expect(round.state.currentSeatIndex).toBe(1);
  });

  test('shuffles all discards but the top one into an empty stock', () => {
    const round = createPosition({ hands: ['6S', 'KC'], discard: '2H 3H 5H', stock: '4C' });

    playTestMove(crazyEights, round, DRAW_MOVE);

    expect([...getCards(round, 'stock')].sort()).toEqual(['2H', '3H']);
  });

  test('stops at the first card that fits under the house rule', () => {
    const options = { drawRule: 'untilPlayable' };
    const round = createPosition({ hands: ['6S', 'KC'], stock: '2C 4H 3C 4C', options });

    playTestMove(crazyEights, round, DRAW_MOVE);

    expect(getSeatHand(round, 0)).toEqual(['6S', '4C', '3C', '4H']);
  });

  test('keeps the turn for a card that does not fit when the drawn card may be played', () => {
    const round = createPosition({ hands: ['6S', 'KC'], options: { drawRule: 'playDrawn' } });

    playTestMove(crazyEights, round, DRAW_MOVE);

    expect(round.state.currentSeatIndex).toBe(0);
  });
});

describe('special cards', () => {
  test('an eight sets the named suit', () => {
    const round = createPosition({ hands: ['8S 6S', 'KC'] });

    playTestMove(crazyEights, round, { ...createPlayMove('8S'), suit: 'D' });

    expect(round.state.namedSuit).toBe('D');
  });

  test.each([
    ['a queen has no effect by default', 'QH', {}, 1],
    ['a queen skips the next seat', 'QH', { skip: true }, 2],
    ['an ace reverses the direction', 'AH', { reverse: true }, 3],
    ['a ten keeps the turn', '10H', { playAgain: true }, 0],
    ['a seven skips with French cards', '7H', { skip: true, cardSet: 'french' }, 2],
    ['an eight skips with German cards', '8H', { skip: true, cardSet: 'german' }, 2],
  ])('%s', (_title, card, options, expectedSeatIndex) => {
    const round = createPosition({ hands: [`${card} 6S`, ...OTHER_HANDS], options });

    playTestCards(crazyEights, round, card);

    expect(round.state.currentSeatIndex).toBe(expectedSeatIndex);
  });

  test('a reverse skips with two seats', () => {
    const round = createPosition({ hands: ['AH 6S', 'KC'], options: { reverse: true } });

    playTestCards(crazyEights, round, 'AH');

    expect(round.state.currentSeatIndex).toBe(0);
  });

  function drawAfterTwoTwos() {
    const round = createPosition({ hands: ['2H 6S', '2S KC', 'JC'], options: { drawTwo: true } });
    playTestCards(crazyEights, round, '2H 2S');
    playTestMove(crazyEights, round, DRAW_MOVE);
    return round;
  }

  test('two stacked twos cost four cards', () => {
    expect(getSeatHand(drawAfterTwoTwos(), 2)).toHaveLength(5);
  });

  test('drawing the penalty clears it and ends the turn', () => {
    expect(drawAfterTwoTwos().state).toMatchObject({ currentSeatIndex: 0, pendingDrawCount: 0 });
  });
});

test('calls the last card for the seat', () => {
  const round = createPosition({ hands: ['9H 6S', 'KC'] });

  playTestCards(crazyEights, round, '9H');

  expect(round.events).toContainEqual({
    kind: 'call',
    seatIndex: 0,
    message: { code: 'americanLastCard' },
  });
});

describe('scoring', () => {
  function goOut(otherHands, options) {
    const round = createPosition({ hands: ['9H', ...otherHands], options });
    playTestCards(crazyEights, round, '9H');
    return getTestResult(crazyEights, round);
  }

  test('charges 50 for an eight, 10 for a court, 1 for an ace and the number otherwise', () => {
    expect(goOut(['8S', 'KC', 'AD 7S']).points).toEqual([0, 50, 10, 8]);
  });

  test('charges 20 for a jack, 11 for an ace and 4 for a king with German cards', () => {
    expect(goOut(['JS', 'AD', 'KC'], { cardSet: 'german' }).points).toEqual([0, 20, 11, 4]);
  });

  test('shows the cards of each hand on its score line', () => {
    expect(goOut(['KC 2D']).items).toEqual([
      { label: { code: 'handItem', seatIndex: 1, cards: ['2D', 'KC'] }, values: [null, 12] },
    ]);
  });

  test('charges every hand when nothing can be drawn and everyone passes', () => {
    const round = createPosition({ hands: ['6S', 'KC'], stock: '' });

    playTestMove(crazyEights, round, PASS_MOVE);
    playTestMove(crazyEights, round, PASS_MOVE);

    expect(getTestResult(crazyEights, round)).toMatchObject({
      points: [6, 10],
      headline: { code: 'blocked' },
    });
  });
});
