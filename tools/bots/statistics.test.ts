import { createRange } from '@card-table/engine';
import { estimateMean, getPercentile } from './statistics';

test('weights each cluster by its observation count', () => {
  const clusters = [
    { total: 1, count: 1 },
    { total: 9, count: 3 },
  ];

  expect(estimateMean(clusters).mean).toBe(2.5);
});

test('reports no error when the replays of every deal cancel out', () => {
  const splitDeal = { total: 1, count: 2 };

  expect(estimateMean([splitDeal, splitDeal, splitDeal]).standardError).toBe(0);
});

test('counts the replays of one deal as a single sample', () => {
  const clusters = [
    { total: 0, count: 4 },
    { total: 4, count: 4 },
  ];

  expect(estimateMean(clusters).standardError).toBe(0.5);
});

test('returns the nearest-rank percentile', () => {
  expect(getPercentile(createRange(20).reverse(), 95)).toBe(18);
});
