import { createCompletedTricks } from '../../../test/createCompletedTricks';
import { createTestRound, getTestResult } from '../../../test/createTestRound';
import { ohHell } from '.';

/** Seat 0 makes its bid of 2, seat 1 its bid of 0, seat 2 is two over and seat 3 one under. */
function scoreTricks(options, roundIndex = 0) {
  const state = { bids: [2, 0, 1, 2], completedTricks: createCompletedTricks([2, 0, 3, 1]) };
  const setup = { hands: ['', '', '', ''], options, state, context: { roundIndex } };
  return getTestResult(ohHell, createTestRound(ohHell, setup));
}

test.each([
  [{}, [12, 10, 3, 1]],
  [{ exactBidBonus: 5 }, [7, 5, 3, 1]],
  [{ pointsPerTrick: 2 }, [14, 10, 6, 2]],
  [{ missedBidScoring: 'nothing' }, [12, 10, 0, 0]],
  [{ missedBidScoring: 'penalty' }, [12, 10, -2, -1]],
])('the house rules %j score %j', (options, expectedPoints) => {
  expect(scoreTricks(options).points).toEqual(expectedPoints);
});

test('itemizes the tricks and the bonus', () => {
  expect(scoreTricks().items).toEqual([
    { label: { code: 'tricksItem' }, values: [2, null, 3, 1] },
    { label: { code: 'exactBidItem' }, values: [10, 10, null, null] },
  ]);
});

test.each([
  [8, false],
  [9, true],
])('round index %i of a ten-card match has endsMatch %s', (roundIndex, expectedValue) => {
  expect(scoreTricks({}, roundIndex).endsMatch).toBe(expectedValue);
});
