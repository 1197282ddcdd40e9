import { createCompletedTricks } from '../../../test/createCompletedTricks';
import { createTestRound, getTestResult } from '../../../test/createTestRound';
import { spades } from '.';

function scoreTricks(bids, trickCounts, { options, ...state } = {}) {
  const completedTricks = createCompletedTricks(trickCounts);
  const round = createTestRound(spades, {
    hands: ['', '', '', ''],
    options,
    state: { bids, completedTricks, ...state },
  });
  return getTestResult(spades, round);
}

test.each([
  ['10 for each trick of a made contract', [4, 3, 3, 3], [4, 3, 3, 3], 70],
  ['the partners’ tricks together', [4, 3, 3, 3], [7, 3, 0, 3], 70],
  ['1 for each bag', [3, 3, 2, 3], [4, 3, 3, 3], 52],
  ['minus 10 for each trick of a failed contract', [4, 3, 4, 3], [4, 3, 3, 3], -80],
  ['100 for a nil', [0, 4, 4, 5], [0, 4, 4, 5], 140],
  ['a nil beside a failed contract', [0, 4, 5, 5], [0, 4, 4, 5], 50],
  ['minus 100 and bags for a failed nil', [0, 4, 4, 3], [2, 4, 4, 3], -58],
  ['a failed nil’s tricks as bags only', [0, 4, 4, 4], [2, 4, 3, 4], -138],
  ['each of two nils', [0, 6, 0, 6], [0, 6, 1, 6], 1],
])('a team scores %s', (_title, bids, trickCounts, expectedPoints) => {
  expect(scoreTricks(bids, trickCounts).points[0]).toBe(expectedPoints);
});

test('a failed nil’s tricks help the contract under the house rule', () => {
  const options = { nilTricksCountForTeam: true };

  expect(scoreTricks([0, 4, 4, 4], [2, 4, 3, 4], { options }).points[0]).toBe(-59);
});

test.each([
  [[0, 4, 4, 5], 240],
  [[1, 4, 4, 4], -159],
])('a blind nil is worth 200: tricks of %j score %i', (trickCounts, expectedPoints) => {
  const result = scoreTricks([0, 4, 4, 4], trickCounts, { blindNilSeatIndex: 0 });

  expect(result.points[0]).toBe(expectedPoints);
});

test('the tenth bag costs 100', () => {
  expect(scoreTricks([3, 3, 3, 3], [4, 3, 3, 3], { bags: [9, 9] }).points).toEqual([-39, 60]);
});

test('bags carry past ten', () => {
  expect(scoreTricks([2, 3, 2, 3], [4, 3, 3, 3], { bags: [9, 4] }).carryOver).toEqual([2, 4]);
});

test('itemizes the contracts, the nil and the bags', () => {
  expect(scoreTricks([0, 4, 4, 5], [0, 4, 5, 4]).items).toEqual([
    { label: { code: 'bidAndTricks', total: 4, value: 5 }, values: [40, null] },
    { label: { code: 'bidAndTricks', total: 9, value: 8 }, values: [null, -90] },
    { label: { code: 'nilMadeItem', seatIndex: 0, term: 'nil' }, values: [100, null] },
    { label: { code: 'bagsItem' }, values: [1, null] },
  ]);
});
