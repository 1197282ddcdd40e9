import { createRoundCountCondition, createTargetCondition } from '../rules/rules';
import { isMatchOver, listLeadingSides } from './winCondition';

const TO_100_LOWEST = createTargetCondition(100, 'lowest');

test.each([
  ['goes on below the target', [99, 20, 30], false],
  ['ends when any side reaches the target', [100, 20, 30], true],
  ['goes on at the target while the lead is tied', [100, 20, 20], false],
])('a match %s', (_title, scores, expected) => {
  expect(isMatchOver(TO_100_LOWEST, scores, [{}])).toBe(expected);
});

test('a match ends after its last round even in a tie', () => {
  expect(isMatchOver(createRoundCountCondition(2, 'highest'), [5, 5], [{}, {}])).toBe(true);
});

test('a round can end the match early', () => {
  expect(isMatchOver(TO_100_LOWEST, [1, 2], [{ endsMatch: true }])).toBe(true);
});

test.each([
  ['lowest', [1]],
  ['highest', [0, 2]],
])('where the %s score wins, the leaders are %j', (winningScore, expectedSides) => {
  expect(listLeadingSides(createTargetCondition(100, winningScore), [9, 2, 9])).toEqual(
    expectedSides,
  );
});
