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

test('itemizes each seat’s bid and tricks, and the bonus', () => {
  expect(scoreTricks().items).toEqual([
    { label: { code: 'bidAndTricks', total: 2, value: 2 }, values: [2, null, null, null] },
    { label: { code: 'bidAndTricks', total: 0, value: 0 }, values: [null, 0, null, null] },
    { label: { code: 'bidAndTricks', total: 1, value: 3 }, values: [null, null, 3, null] },
    { label: { code: 'bidAndTricks', total: 2, value: 1 }, values: [null, null, null, 1] },
    { label: { code: 'exactBidItem' }, values: [10, 10, null, null] },
  ]);
});

test.each([
  [8, false],
  [9, true],
])('round index %i of a ten-card match has endsMatch %s', (roundIndex, expectedValue) => {
  expect(scoreTricks({}, roundIndex).endsMatch).toBe(expectedValue);
});
