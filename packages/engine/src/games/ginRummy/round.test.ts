import {
  createTestRound,
  getTestResult,
  playTestCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE } from '../../mechanics/meldTurn';
import { PASS_MOVE, createPlayMove } from '../../round/move';
import { ginRummy } from '.';
import { BIG_GIN_MOVE, createKnockMove } from './legalMoves';

const THREE_MELDS = '4H 5H 6H 9S 9D 9C JS QS KS';

const validateMove = (round, move) => validateTestMove(ginRummy, round, move);

function createDiscardPosition({ hand, stock = '2D 3D 4D', options = {}, state = {} }) {
  return createTestRound(ginRummy, {
    hands: [hand, 'KH'],
    zones: { stock, discard: 'QH' },
    options,
    state: { phase: 'playing', hasDrawn: true, ...state },
  });
}

describe('the first upcard', () => {
  function createOffer(passCount) {
    const zones = { stock: '2D 3D 4D 5D', discard: 'QH' };
    const round = createTestRound(ginRummy, { hands: ['2S 3C', 'KH 4C'], zones });
    for (let index = 0; index < passCount; index += 1) playTestMove(ginRummy, round, PASS_MOVE);
    return round;
  }

  test('must be taken or passed before anyone draws from the stock', () => {
    expect(validateMove(createOffer(0), DRAW_STOCK_MOVE)).toEqual({
      code: 'takeUpcardOrPass',
    });
  });

  test('goes to the dealer once the other seat passes', () => {
    expect(validateTestMove(ginRummy, createOffer(1), TAKE_DISCARD_MOVE, 1)).toBeNull();
  });

  test('cannot be taken after both seats pass', () => {
    expect(validateMove(createOffer(2), TAKE_DISCARD_MOVE)).toEqual({
      code: 'upcardRefused',
    });
  });

  test('leaves the first stock card to the non-dealer after both seats pass', () => {
    expect(validateTestMove(ginRummy, createOffer(2), DRAW_STOCK_MOVE, 0)).toBeNull();
  });

  test('cannot be discarded on the turn it is taken', () => {
    const round = createOffer(0);
    playTestMove(ginRummy, round, TAKE_DISCARD_MOVE);

    expect(validateMove(round, createPlayMove('QH'))).toEqual({ code: 'cardJustTaken' });
  });
});

describe('a knock', () => {
  test('is accepted with 10 deadwood', () => {
    const round = createDiscardPosition({ hand: `${THREE_MELDS} 10C KD` });

    expect(validateMove(round, createKnockMove('KD'))).toBeNull();
  });

  test('is rejected with 11 deadwood', () => {
    const round = createDiscardPosition({ hand: '4H 5H 6H 7H 8H JS QS KS AC 10C KD' });

    expect(validateMove(round, createKnockMove('KD'))).toEqual({
      code: 'tooMuchDeadwood',
      value: 11,
      total: 10,
    });
  });

  test('cannot discard the card just taken', () => {
    const state = { takenCard: 'KD' };
    const round = createDiscardPosition({ hand: `${THREE_MELDS} 2C KD`, state });

    expect(validateMove(round, createKnockMove('KD'))).toEqual({ code: 'cardJustTaken' });
  });

  test.each([
    ['5C', null],
    ['4C', { code: 'tooMuchDeadwood', value: 5, total: 4 }],
    ['AC', { code: 'ginRequired', value: 5, total: 0 }],
  ])('with 5 deadwood in Oklahoma after upcard %s gives %j', (firstUpcard, expectedRejection) => {
    const round = createDiscardPosition({
      hand: `${THREE_MELDS} 5D KD`,
      options: { oklahoma: true },
      state: { firstUpcard },
    });

    expect(validateMove(round, createKnockMove('KD'))).toEqual(expectedRejection);
  });
});

describe('big gin', () => {
  test('is rejected without the house rule', () => {
    const round = createDiscardPosition({ hand: `${THREE_MELDS} 7H 8H` });

    expect(validateMove(round, BIG_GIN_MOVE)).toEqual({ code: 'selectOneDiscard' });
  });

  test('is rejected with any deadwood', () => {
    const round = createDiscardPosition({
      hand: `${THREE_MELDS} 7H AC`,
      options: { bigGin: true },
    });

    expect(validateMove(round, BIG_GIN_MOVE)).toEqual({ code: 'notBigGin' });
  });
});

describe('with two cards left in the stock', () => {
  const createLastTurn = () =>
    createDiscardPosition({ hand: `${THREE_MELDS} 2C KD`, stock: '2D 3D' });

  test('a discard voids the deal', () => {
    const round = createLastTurn();

    playTestCards(ginRummy, round, 'KD');

    expect(getTestResult(ginRummy, round).isRedeal).toBe(true);
  });

  test('a knock is still played out', () => {
    const round = createLastTurn();

    playTestMove(ginRummy, round, createKnockMove('KD'));

    expect(round.state.phase).toBe('layOff');
  });
});

test('the same seat deals again after a void deal', () => {
  const context = { dealerIndex: 0, previousResult: { isRedeal: true } };

  expect(createTestRound(ginRummy, { context }).dealerIndex).toBe(1);
});
