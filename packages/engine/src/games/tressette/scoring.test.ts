import { createTestRound, getTestResult } from '../../../test/createTestRound';
import { createWonZones } from '../../../test/createWonZones';
import { tressette } from '.';

const ROUND_SUITS = 'AD 2D 3D KD ND JD AH 2H 3H KH NH JH';
const LONG_SUITS = 'AS 2S 3S KS NS JS AC 2C 3C KC NC JC';

function scoreWonCards(wonCards, state = {}) {
  const zones = createWonZones(wonCards);
  const completedTricks = [{ seatIndexes: [], cards: [], winnerIndex: 1 }];
  const setup = { seatCount: wonCards.length, zones, state: { completedTricks, ...state } };
  return getTestResult(tressette, createTestRound(tressette, setup));
}

test('scores 1 for an ace, 1 for three lesser cards and 1 for the last trick', () => {
  expect(scoreWonCards(['AS AH 7D', '3S 2S JS']).items).toEqual([
    { label: { code: 'acesItem' }, values: [2, null] },
    { label: { code: 'thirdsItem' }, values: [null, 1] },
    { label: { code: 'lastTrickItem' }, values: [null, 1] },
  ]);
});

test('drops left-over thirds', () => {
  expect(scoreWonCards(['3S 2S KS NS JS', '4S']).points).toEqual([1, 1]);
});

test('pools the thirds of partners before it drops any', () => {
  expect(scoreWonCards(['KS NS', '4S', 'JS', '5S']).points).toEqual([1, 1]);
});

test('shares out 11 points', () => {
  expect(scoreWonCards([ROUND_SUITS, LONG_SUITS]).points).toEqual([5, 6]);
});

test('announces a cappotto when one side takes every point', () => {
  const { headline } = scoreWonCards(['', `${ROUND_SUITS} ${LONG_SUITS}`]);

  expect(headline).toEqual({ code: 'cappotto', value: 11 });
});

test.each([
  ['napoletana', ['AS', '2S', '3S'], 3],
  ['set', ['AD', 'AH', 'AS'], 3],
  ['set', ['3C', '3D', '3H', '3S'], 4],
])('credits the team for the %s %j with %i', (kind, cards, expectedPoints) => {
  const result = scoreWonCards(['', '4S', '', ''], {
    declarations: [{ kind, cards, seatIndex: 2 }],
  });

  expect(result.points[0]).toBe(expectedPoints);
});
