import { hearts } from '../games/hearts';
import { memoizeByRules } from './memoizeByRules';

const describeSeating = memoizeByRules((rules, seatCount) => [rules.direction, seatCount]);

test('returns the cached value after a call with another key', () => {
  const value = describeSeating(hearts.defaultRules, 4);
  describeSeating(hearts.defaultRules, 3);

  expect(describeSeating(hearts.defaultRules, 4)).toBe(value);
});

test('computes a new value for other rules', () => {
  describeSeating(hearts.defaultRules, 4);

  const value = describeSeating({ ...hearts.defaultRules, direction: 'counterClockwise' }, 4);

  expect(value).toEqual(['counterClockwise', 4]);
});
