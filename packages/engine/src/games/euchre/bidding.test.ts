import {
  createTestRound,
  getTestResult,
  playTestCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createSuitBid, turnUpcard } from '../../mechanics/upcardBidding';
import { PASS_MOVE, createPlayMove } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { getSeatHand } from '../../round/zones';
import { euchre } from '.';
import { createAloneBid } from './legalMoves';

/** Seat 3 deals and turns up the jack of hearts. */
function createRoundAfter(passCount, bid, options) {
  const hands = ['9S 10S', '9D 10D', '9C 10C', 'AS AD'];
  const round = createTestRound(euchre, { hands, zones: { stock: 'JH' }, options });
  turnUpcard(round);
  for (let index = 0; index < passCount; index += 1) playTestMove(euchre, round, PASS_MOVE);
  if (bid) playTestMove(euchre, round, bid);
  return round;
}

test('deals five cards each and leaves a kitty of four', () => {
  const { zones } = createTestRound(euchre);

  expect(Object.values(zones).map((cards) => cards.length)).toEqual([4, 5, 5, 5, 5]);
});

describe('ordering up', () => {
  test('has the dealer exchange a card for the upcard', () => {
    const round = createRoundAfter(0, createSuitBid('H'));

    playTestCards(euchre, round, 'AS');

    expect(getSeatHand(round, 3)).toEqual(['AD', 'JH']);
  });

  test('does not let the dealer discard the upcard', () => {
    const round = createRoundAfter(0, createSuitBid('H'));

    expect(validateTestMove(euchre, round, createPlayMove('JH'))).toEqual({ code: 'cardNotHeld' });
  });

  test('keeps the discard secret', () => {
    const round = createRoundAfter(0, createSuitBid('H'));

    playTestCards(euchre, round, 'AS');

    expect(createSeatView(round, 1).zones.stock).toEqual(['?']);
  });

  test('skips the exchange when the dealer sits out', () => {
    expect(createRoundAfter(1, createAloneBid('H')).state.isDiscarding).toBe(false);
  });
});

describe('the second round', () => {
  test('rejects the suit that was turned down', () => {
    const rejection = validateTestMove(euchre, createRoundAfter(4), createSuitBid('H'));

    expect(rejection).toEqual({ code: 'upcardSuitRefused', suit: 'H' });
  });

  test('leads to play without an exchange', () => {
    const round = createRoundAfter(5, createSuitBid('D'));

    expect(euchre.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0 });
  });

  test('does not let the dealer pass', () => {
    expect(validateTestMove(euchre, createRoundAfter(7), PASS_MOVE)).toEqual({
      code: 'dealerMustCall',
    });
  });

  test('ends in a redeal without stick the dealer', () => {
    const round = createRoundAfter(8, null, { stickTheDealer: false });

    expect(getTestResult(euchre, round).isRedeal).toBe(true);
  });
});

describe('going alone', () => {
  test('passes the lead on when the seat after the dealer sits out', () => {
    const round = createRoundAfter(6, createAloneBid('C'));

    expect(euchre.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 1 });
  });

  test('plays tricks of three cards', () => {
    const round = createRoundAfter(4, createAloneBid('C'));

    playTestCards(euchre, round, '9S 9D AS');

    expect(round.state.completedTricks[0].seatIndexes).toEqual([0, 1, 3]);
  });
});
