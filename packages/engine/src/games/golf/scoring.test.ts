import { createTestRound, getTestResult } from '../../../test/createTestRound';
import { golf } from '.';

function scoreGrid(grid, options) {
  const zones = { 'grid:0': grid, 'grid:1': '9C 10C JC QC 9D 10D' };
  const state = { phase: 'finished' };
  return getTestResult(golf, createTestRound(golf, { seatCount: 2, zones, options, state }));
}

test.each([
  ['an ace 1, a king 0, a jack and a queen 10', 'AS KS JS QS 3S 10S', {}, 34],
  ['a 2 as minus 2', '2S 2H KS KH AS KD', {}, -3],
  ['a pair in a column as 0', 'QS 3S 4S QH KS KH', {}, 7],
  ['a pair in a row in full', 'QS QH KS KH AS KD', {}, 21],
  ['a 10 above a jack in full', '10S KS KH JS KD KC', {}, 20],
  ['a pair of 2s in a column as 0', '2S KS KH 2H KD KC', {}, 0],
  ['a joker as minus 2', 'JK1 KS KH AS KD KC', { jokers: true }, -1],
  ['a 2 as 2 with jokers', '2S KS KH AS KD KC', { jokers: true }, 3],
  ['a 2 as 2 and a column pair as 0 with four cards', '2S 7S KS 7H', { fourCards: true }, 2],
])('scores %s', (_title, grid, options, expectedPoints) => {
  expect(scoreGrid(grid, options).points[0]).toBe(expectedPoints);
});

test('lists the cards that count apart from the pairs', () => {
  expect(scoreGrid('QS 3S 4S QH KS KH').items.slice(0, 2)).toMatchObject([
    { label: { code: 'handItem', cards: ['3S', 'KS', '4S', 'KH'] }, values: [7, null] },
    { label: { code: 'pairsItem', cards: ['QS', 'QH'] }, values: [0, null] },
  ]);
});

test('names the seat with the lowest score', () => {
  expect(scoreGrid('QS 3S 4S QH KS KH').headline).toEqual({
    code: 'wonHole',
    seatIndex: 0,
    value: 7,
  });
});
