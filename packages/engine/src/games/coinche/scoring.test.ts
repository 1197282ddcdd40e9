import { createTestRound, getTestResult } from '../../../test/createTestRound';
import { BELOTE_TRICKS as TRICKS, createWonTricks } from '../../../test/createWonTricks';
import { coinche } from '.';

const TAKER_BELOTE = { belotes: [{ seatIndex: 0, suit: 'H' }] };

/** Seat 0 has bid `bidValue` in hearts. */
function scoreBid(bidValue, tricks, state = {}, options = {}) {
  const contract = { takerIndex: 0, trump: 'H', bidValue };
  const completedTricks = createWonTricks(tricks);
  const setup = { zones: {}, options, state: { contract, completedTricks, ...state } };
  return getTestResult(coinche, createTestRound(coinche, setup));
}

describe('a contract', () => {
  test('adds the bid to the points of the takers when it is made', () => {
    expect(scoreBid(90, TRICKS.won92To70).points).toEqual([182, 70]);
  });

  test('gives the defenders 162 and the bid when it fails', () => {
    expect(scoreBid(100, TRICKS.won92To70).points).toEqual([0, 262]);
  });

  test('counts the belote toward the bid', () => {
    expect(scoreBid(110, TRICKS.won92To70, TAKER_BELOTE).points).toEqual([222, 70]);
  });

  test('leaves the takers their belote when it fails', () => {
    expect(scoreBid(120, TRICKS.won92To70, TAKER_BELOTE).points).toEqual([20, 282]);
  });

  test('of 80 fails at 81 points each', () => {
    expect(scoreBid(80, TRICKS.tied81To81).points).toEqual([0, 242]);
  });

  test('scores 252 and the bid for a capot that was not bid', () => {
    expect(scoreBid(100, TRICKS.capot).points).toEqual([352, 0]);
  });

  test('itemizes the cards, the forfeit, the bid and the coinche', () => {
    const { items } = scoreBid(100, TRICKS.won92To70, { double: 'coinche' });

    expect(items.map(({ label, values }) => [label.code, ...values])).toEqual([
      ['cardPointsItem', 92, 60],
      ['lastTrickItem', null, 10],
      ['failedContractItem', -92, 92],
      ['bidItem', null, 100],
      ['doubleItem', null, 100],
    ]);
  });
});

describe('a capot bid', () => {
  test('scores 250 and the 252 of the tricks', () => {
    expect(scoreBid(250, TRICKS.capot).points).toEqual([502, 0]);
  });

  test('fails to a trick without points', () => {
    expect(scoreBid(250, TRICKS.won162To0).points).toEqual([0, 412]);
  });
});

describe('a double', () => {
  test.each([
    ['coinche', 90, [342, 0]],
    ['coinche', 100, [0, 362]],
    ['surcoinche', 90, [522, 0]],
    ['surcoinche', 100, [0, 562]],
  ])('by %s of a bid of %i that makes 92 scores %j', (double, bidValue, expectedPoints) => {
    expect(scoreBid(bidValue, TRICKS.won92To70, { double }).points).toEqual(expectedPoints);
  });

  test('does not multiply the belote', () => {
    const state = { ...TAKER_BELOTE, double: 'coinche' };

    expect(scoreBid(90, TRICKS.won92To70, state).points).toEqual([362, 0]);
  });
});

describe('the scoring method', () => {
  test.each([
    ['bidOnly', 90, null, [90, 0]],
    ['bidOnly', 100, null, [0, 100]],
    ['bidOnly', 90, 'coinche', [180, 0]],
    ['cardsOnly', 90, null, [92, 70]],
    ['cardsOnly', 100, null, [0, 162]],
    ['cardsOnly', 90, 'coinche', [324, 0]],
  ])('%s scores a bid of %i with double %s as %j', (scoringMethod, bidValue, double, expected) => {
    expect(scoreBid(bidValue, TRICKS.won92To70, { double }, { scoringMethod }).points).toEqual(
      expected,
    );
  });
});
