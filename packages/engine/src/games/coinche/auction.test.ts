import {
  createTestRound,
  getTestResult,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { PASS_MOVE as PASS } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { coinche } from '.';
import { createBidMove as bid, createDoubleMove, listOpenBidValues } from './bids';

const COINCHE = createDoubleMove('coinche');
const SURCOINCHE = createDoubleMove('surcoinche');

/** The seats speak in the order 0, 3, 2, 1. */
function playAuction(moves, options) {
  const round = createTestRound(coinche, { options });
  for (const move of moves) playTestMove(coinche, round, move);
  return round;
}

const validateAfter = (moves, move, options) =>
  validateTestMove(coinche, playAuction(moves, options), move);

describe('a bid', () => {
  test('runs from 80 to 160, and then to the capot', () => {
    expect(listOpenBidValues(playAuction([]))).toEqual([
      80, 90, 100, 110, 120, 130, 140, 150, 160, 250,
    ]);
  });

  test('must exceed the last one, whatever its suit', () => {
    expect(validateAfter([bid(90, 'C')], bid(90, 'S'))).toEqual({ code: 'bidTooLow', value: 100 });
  });

  test('must be a multiple of ten', () => {
    expect(validateAfter([], bid(85, 'S'))).toEqual({ code: 'moveUnavailable' });
  });

  test('may raise the partner', () => {
    expect(validateAfter([bid(80, 'H'), PASS], bid(90, 'H'))).toBeNull();
  });

  test('may come from a seat that passed earlier', () => {
    expect(validateAfter([PASS, bid(80, 'H'), PASS, PASS], bid(90, 'S'))).toBeNull();
  });

  test('cannot name no-trump by default', () => {
    expect(validateAfter([], bid(80, 'noTrump'))).toEqual({ code: 'moveUnavailable' });
  });

  test('may name all-trump under the house rule', () => {
    expect(validateAfter([], bid(80, 'allTrump'), { noTrumpAndAllTrump: true })).toBeNull();
  });
});

describe('the auction', () => {
  test('ends after three passes', () => {
    const round = playAuction([PASS, bid(80, 'H'), PASS, PASS, PASS]);

    expect(round.state.contract).toEqual({ takerIndex: 3, trump: 'H', bidValue: 80 });
  });

  test('gives the lead to the seat after the dealer', () => {
    const round = playAuction([PASS, bid(80, 'H'), PASS, PASS, PASS]);

    expect(coinche.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0 });
  });

  test('redeals after four opening passes', () => {
    expect(getTestResult(coinche, playAuction([PASS, PASS, PASS, PASS])).isRedeal).toBe(true);
  });

  test('asks only the opponents after a capot', () => {
    expect(playAuction([bid(250, 'H')]).state.pendingSeatIndexes).toEqual([3, 1]);
  });

  test('keeps showing the bid of a seat that has since passed', () => {
    const view = createSeatView(playAuction([bid(80, 'H'), PASS, PASS, bid(90, 'S'), PASS]), 2);

    expect(coinche.describeTable(view, { cards: [], choices: {} }).seats[0]).toEqual({
      bubble: { code: 'pass' },
      note: { code: 'pointBid', value: 80, term: 'suitIcon', suit: 'H' },
    });
  });
});

describe('a coinche', () => {
  test('is refused on the bid of the own team', () => {
    expect(validateAfter([bid(80, 'H'), PASS], COINCHE)).toEqual({ code: 'cannotCoincheOwnBid' });
  });

  test('is refused before any bid', () => {
    expect(validateAfter([], COINCHE)).toEqual({ code: 'moveUnavailable' });
  });

  test('ends the bidding', () => {
    expect(validateAfter([bid(80, 'H'), COINCHE], bid(90, 'S'))).toEqual({ code: 'biddingClosed' });
  });

  test('asks both takers for a surcoinche', () => {
    expect(playAuction([bid(80, 'H'), COINCHE]).state.pendingSeatIndexes).toEqual([2, 0]);
  });

  test('stands when both takers pass', () => {
    const { state } = playAuction([bid(80, 'H'), COINCHE, PASS, PASS]);

    expect(state).toMatchObject({ contract: { bidValue: 80 }, double: 'coinche' });
  });
});

describe('a surcoinche', () => {
  test('starts the play at once', () => {
    const { state } = playAuction([bid(80, 'H'), COINCHE, SURCOINCHE]);

    expect(state).toMatchObject({ contract: { bidValue: 80 }, double: 'surcoinche' });
  });

  test('is refused without a coinche', () => {
    expect(validateAfter([bid(80, 'H')], SURCOINCHE)).toEqual({ code: 'moveUnavailable' });
  });
});
