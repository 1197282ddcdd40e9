import { repeatItem } from '@card-table/engine';
import { isWithinQuota } from './rankingQuota';

test.each([
  ['a fifth match with one person', 4, ['luca'], true],
  ['a match with another person', 5, ['ines'], true],
  ['a match that includes the capped person', 5, ['ines', 'luca'], false],
])('%s, after %i with Luca, among %j: %s', (_, matchCount, opponentIds, isExpected) => {
  const quota = { matchCount, opponentIds: repeatItem('luca', matchCount) };

  expect(isWithinQuota(quota, opponentIds)).toBe(isExpected);
});

test('a 21st match does not count, whoever it is with', () => {
  expect(isWithinQuota({ matchCount: 20, opponentIds: [] }, ['luca'])).toBe(false);
});
