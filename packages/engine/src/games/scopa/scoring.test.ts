import { createTestRound, getTestResult } from '../../../test/createTestRound';
import { createWonZones } from '../../../test/createWonZones';
import { isMatchOver } from '../../match/winCondition';
import { scopa } from '.';

function scoreWonCards(wonCards, setup = {}) {
  const zones = createWonZones(wonCards);
  return getTestResult(
    scopa,
    createTestRound(scopa, { seatCount: wonCards.length, zones, ...setup }),
  );
}

function findItem(result, code) {
  return result.items.find(({ label }) => (label.term ?? label.code) === code);
}

test.each([
  ['the most cards score 1', 'cards', ['2S 3S', '4S'], [1, null]],
  ['a tie for cards scores nothing', 'cards', ['2S', '4S'], [null, null]],
  [
    'a tie for the most of three scores nothing',
    'cards',
    ['2S 3S', '4S 5S', '6S'],
    [null, null, null],
  ],
  ['partners pool their cards', 'cards', ['2S 3S', '4S 5S 6S', 'JS NS', ''], [1, null]],
  ['the most coins score 1', 'suitName', ['2D 3S 4S', '4D 5D'], [null, 1]],
  ['the seven of coins scores 1', 'settebelloItem', ['7S', '7D'], [null, 1]],
  ['a primiera needs all four suits', 'primiera', ['7S 7H 7D', 'KS KH KD KC'], [null, 1]],
  ['equal primieras score nothing', 'primiera', ['7S 7H 6D 6C', '6S 6H 7D 7C'], [null, null]],
])('%s', (_title, code, wonCards, expectedValues) => {
  expect(findItem(scoreWonCards(wonCards), code).values).toEqual(expectedValues);
});

test('three sevens and a court lose the primiera to a seven and three sixes', () => {
  const item = findItem(scoreWonCards(['7S 7H 7D KC', '6S 6H 6D 7C']), 'primiera');

  expect(item).toMatchObject({ label: { value: 75, total: 73 }, values: [null, 1] });
});

test.each([
  ['AS 5H 4D 3C', 58],
  ['2S JH ND KC', 42],
  ['7S 6S 2H 2D 2C', 57],
])('the primiera of %s is %i', (cards, expectedValue) => {
  expect(findItem(scoreWonCards([cards, '']), 'primiera').label.value).toBe(expectedValue);
});

test('each scopa scores 1', () => {
  expect(scoreWonCards(['', ''], { state: { sweepCounts: [2, 1] } }).points).toEqual([2, 1]);
});

test.each([
  ['AD 2D 3D', [3, null]],
  ['AD 2D 3D 4D 5D 7D', [5, null]],
  ['AD 2D 3D 4D 5D 6D 7D JD ND KD', [10, null]],
  ['AD 2D 4D 5D', undefined],
])('the napola of %s scores %j', (cards, expectedValues) => {
  const result = scoreWonCards([cards, ''], { options: { napola: true } });

  expect(findItem(result, 'napolaItem')?.values).toEqual(expectedValues);
});

test('a napola scores nothing without the house rule', () => {
  expect(findItem(scoreWonCards(['AD 2D 3D', '']), 'napolaItem')).toBeUndefined();
});

test('a tie at the target plays another round', () => {
  expect(isMatchOver(scopa.defaultRules.winCondition, [11, 11], [])).toBe(false);
});
