import { createMatch, createRange, createSeatView, getGame } from '@card-table/engine';
import path from 'node:path';
import { createTestConfig } from '../../../../packages/engine/test/simulateMatch';
import { createBotPool } from './botPool';

const WORKER_PATH = path.join(__dirname, '../../dev/botWorker.cjs');
/** The development worker compiles the engine when it starts. */
const WORKER_START_TIMEOUT_MS = 60_000;

const { match } = createMatch(createTestConfig(getGame('spades')));
const view = createSeatView(match.round, match.prompt.seatIndex);
const request = { gameId: 'spades', view, botSeed: 1 };

describe('with two cores', () => {
  const pool = createBotPool(WORKER_PATH, 1, 2);
  const startSearches = (count) => createRange(count).map(() => pool.searchMove(request));

  beforeAll(() => pool.searchMove(request), WORKER_START_TIMEOUT_MS);
  afterAll(() => pool.close());

  test('leaves the event loop idle during a search', async () => {
    const before = performance.eventLoopUtilization();

    await pool.searchMove(request);

    expect(performance.eventLoopUtilization(before).utilization).toBeLessThan(0.5);
  });

  test.each([
    [4, false],
    [5, true],
  ])('with %i searches for its one thread, is saturated: %s', async (count, expected) => {
    const searches = startSearches(count);

    const isSaturated = pool.isSaturated();

    await Promise.all(searches);
    expect(isSaturated).toBe(expected);
  });

  test('accepts searches again once its queue has drained', async () => {
    await Promise.all(startSearches(5));

    expect(pool.isSaturated()).toBe(false);
  });
});

test.each([
  [1, 5],
  [3, 10],
])('with %i cores, is saturated by %i searches', async (coreCount, expectedCount) => {
  const pool = createBotPool(WORKER_PATH, 1, coreCount);
  const searches = [];

  while (!pool.isSaturated()) searches.push(pool.searchMove(request));

  await Promise.allSettled([...searches, pool.close()]);
  expect(searches).toHaveLength(expectedCount);
});
