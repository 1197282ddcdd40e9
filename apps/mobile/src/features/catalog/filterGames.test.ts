import { getGame } from '@card-table/engine';

import { filterGames } from './filterGames';
import { formatSeatCounts } from './seatCounts';

const games = [
  { game: getGame('hearts'), name: 'Dame de cœur américaine', presetNames: ['Omnibus'] },
  { game: getGame('war'), name: 'Trente-et-un', presetNames: [] },
];

const listIds = (filterId, query) => filterGames(games, filterId, query).map(({ game }) => game.id);

test.each([
  ['AMERICAINE', ['hearts']],
  ['américaine', ['hearts']],
  [' trente et un ', ['war']],
  ['hearts', ['hearts']],
  ['omnibus', ['hearts']],
  ['w', []],
  ['(.*', []],
  ['', ['hearts', 'war']],
])('the query "%s" finds %j', (query, expectedIds) => {
  expect(listIds('all', query)).toEqual(expectedIds);
});

test.each([
  ['twoPlayers', ['war']],
  ['bigGroups', []],
  ['tricks', ['hearts']],
  ['quick', ['war']],
])('the filter %s keeps %j', (filterId, expectedIds) => {
  expect(listIds(filterId, '')).toEqual(expectedIds);
});

test.each([
  [[2], '2'],
  [[4, 3, 5], '3–5'],
  [[2, 3, 4, 6], '2–4, 6'],
  [[6, 4, 8], '4, 6, 8'],
])('formats the seat counts %j as "%s"', (seatCounts, expectedText) => {
  expect(formatSeatCounts(seatCounts)).toBe(expectedText);
});
