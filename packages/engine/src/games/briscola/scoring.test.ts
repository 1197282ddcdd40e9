import { createTestRound, getTestResult } from '../../../test/createTestRound';
import { createWonZones } from '../../../test/createWonZones';
import { briscola } from '.';

const ROUND_SUITS = 'AD 3D KD ND JD AH 3H KH NH JH';
const LONG_SUITS = 'AS 3S KS NS JS AC 3C KC NC JC';

function scoreWonCards(wonCards, matchLength) {
  const zones = createWonZones(wonCards);
  const setup = { seatCount: wonCards.length, zones, options: { matchLength } };
  return getTestResult(briscola, createTestRound(briscola, setup));
}

test('itemizes the card points by rank', () => {
  expect(scoreWonCards(['AS AH KD 7D', '3S KS NS JS'], 1).items).toEqual([
    { label: { code: 'rankItem', rank: 'A' }, values: [22, null] },
    { label: { code: 'rankItem', rank: '3' }, values: [null, 10] },
    { label: { code: 'rankItem', rank: 'K' }, values: [4, 4] },
    { label: { code: 'rankItem', rank: 'N' }, values: [null, 3] },
    { label: { code: 'rankItem', rank: 'J' }, values: [null, 2] },
  ]);
});

test('scores a single round in card points', () => {
  expect(scoreWonCards([ROUND_SUITS, LONG_SUITS], 1).points).toEqual([60, 60]);
});

test('gives the round to the highest total in a longer match', () => {
  expect(scoreWonCards(['KS', 'AS', '3S'], 3).points).toEqual([0, 1, 0]);
});

test('gives nobody the round at 60 to 60', () => {
  expect(scoreWonCards([ROUND_SUITS, LONG_SUITS], 3)).toMatchObject({
    points: [0, 0],
    headline: { code: 'drawnRound', value: 60 },
  });
});

test.each([
  [4, ['AS', 'KS', '3S', 'JS'], [21, 6]],
  [6, ['AS', 'KS', '3S', 'JS', 'KH', 'NH'], [25, 9]],
])('adds up alternate seats as two teams with %i seats', (_seatCount, wonCards, expectedPoints) => {
  expect(scoreWonCards(wonCards, 1).points).toEqual(expectedPoints);
});

test.each([
  [3, 2],
  [5, 3],
])('ends a best of %i at %i wins', (matchLength, expectedTarget) => {
  const rules = briscola.createRules({ matchLength, trumpSwap: false });

  expect(rules.winCondition.targetScore).toBe(expectedTarget);
});
