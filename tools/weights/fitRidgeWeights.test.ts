import { createRange } from '@card-table/engine';

import { fitRidgeWeights } from './fitRidgeWeights';

const createTurns = (getBaseValue) =>
  createRange(2000).map((index) => [
    { features: {}, value: getBaseValue(index) },
    { features: { trump: 1 }, value: getBaseValue(index) - 2 },
    { features: { points: 10 }, value: getBaseValue(index) + 5 },
  ]);

test('recovers the effect of each feature', () => {
  const weights = fitRidgeWeights(
    createTurns(() => 0),
    ['trump', 'points'],
  );

  expect(weights).toEqual([expect.closeTo(-2, 1), expect.closeTo(0.5, 1)]);
});

test('ignores what all candidates of a turn have in common', () => {
  const weights = fitRidgeWeights(
    createTurns((index) => index),
    ['trump', 'points'],
  );

  expect(weights).toEqual([expect.closeTo(-2, 1), expect.closeTo(0.5, 1)]);
});

test('gives no weight to a feature that never occurs', () => {
  const weights = fitRidgeWeights(
    createTurns(() => 0),
    ['trump', 'points', 'excuse'],
  );

  expect(weights[2]).toBeCloseTo(0);
});
