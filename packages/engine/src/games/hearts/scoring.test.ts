import { createTestRound, getTestResult } from '../../../test/createTestRound';
import { createWonZones } from '../../../test/createWonZones';
import { hearts } from '.';

const LOW_HEARTS = '2H 3H 4H 5H 6H 7H 8H 9H 10H';
const HIGH_HEARTS = 'JH QH KH AH';
const ALL_HEARTS = `${LOW_HEARTS} ${HIGH_HEARTS}`;

function scoreWonCards(wonCards, options) {
  const zones = createWonZones(wonCards);
  const round = createTestRound(hearts, { zones, options, state: { passingSeatIndexes: [] } });
  return getTestResult(hearts, round);
}

test('charges 1 for each heart and 13 for the queen of spades', () => {
  expect(scoreWonCards([LOW_HEARTS, HIGH_HEARTS, 'QS', 'AS']).points).toEqual([9, 4, 13, 0]);
});

test('itemizes the hearts and the queen', () => {
  expect(scoreWonCards([LOW_HEARTS, `${HIGH_HEARTS} QS`]).items).toEqual([
    { label: { code: 'heartsItem' }, values: [9, 4, null, null] },
    { label: { code: 'queenItem' }, values: [null, 13, null, null] },
  ]);
});

test('charges everyone else 26 when a seat shoots the moon', () => {
  expect(scoreWonCards(['AS', `${ALL_HEARTS} QS`]).points).toEqual([26, 0, 26, 26]);
});

test('does not count every heart without the queen as a moon', () => {
  expect(scoreWonCards([ALL_HEARTS, 'QS']).points).toEqual([13, 13, 0, 0]);
});

test('subtracts 26 from the shooter under the house rule', () => {
  const result = scoreWonCards([`${ALL_HEARTS} QS`], { moonSubtracts: true });

  expect(result.points).toEqual([-26, 0, 0, 0]);
});

test('subtracts 10 for the jack of diamonds under the house rule', () => {
  const result = scoreWonCards([ALL_HEARTS, 'QS JD'], { jackOfDiamonds: true });

  expect(result.points).toEqual([13, 3, 0, 0]);
});

test('lets a seat shoot the moon without the jack of diamonds', () => {
  const result = scoreWonCards([`${ALL_HEARTS} QS`, 'JD'], { jackOfDiamonds: true });

  expect(result.points).toEqual([0, 16, 26, 26]);
});
