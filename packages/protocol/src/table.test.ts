import { countMissingPlayers } from './table';

test.each([
  [1, 3],
  [4, 0],
  [5, 1],
  [8, 0],
])('with seat counts 4, 6 and 8, %i occupied seats need %i more', (occupiedCount, expected) => {
  expect(countMissingPlayers([4, 6, 8], occupiedCount)).toBe(expected);
});
