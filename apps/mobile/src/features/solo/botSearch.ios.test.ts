import { getGame } from '@card-table/engine';

import { startBotSearch } from './botSearch';

const createMove = (bidValue) => ({ action: 'bid', cards: [], bidValue });

let nowMs;

beforeEach(() => {
  nowMs = 0;
  jest.useFakeTimers({ doNotFake: ['performance'] });
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts a search whose steps each take `stepMs`, and whose best move is its step count. */
function startSearch(stepCount, stepMs) {
  function* chooseHardMove() {
    for (let stepNumber = 1; stepNumber < stepCount; stepNumber += 1) {
      nowMs += stepMs;
      yield createMove(stepNumber);
    }
    return createMove(stepCount);
  }
  const onMove = jest.fn();
  const game = { ...getGame('spades'), chooseHardMove };
  const cancel = startBotSearch({ game, view: {}, level: 'hard', playoutBudgetScale: 1, onMove });
  return { onMove, cancel };
}

test.each([0.25, 3.9, 8])('keeps a slice of %d ms steps within 8 ms', (stepMs) => {
  startSearch(100, stepMs);

  jest.runOnlyPendingTimers();

  expect(nowMs).toBeLessThanOrEqual(8);
});

test('delivers the result of a search that takes many slices', () => {
  const { onMove } = startSearch(100, 1);

  jest.runAllTimers();

  expect(onMove.mock.calls).toEqual([[createMove(100)]]);
});

test('delivers the best move so far after 1.5 s on a slow phone', () => {
  const { onMove } = startSearch(1000, 5);

  jest.runAllTimers();

  expect(onMove.mock.calls).toEqual([[createMove(300)]]);
});

test('delivers nothing once cancelled', () => {
  const { onMove, cancel } = startSearch(100, 1);
  jest.runOnlyPendingTimers();

  cancel();
  jest.runAllTimers();

  expect(onMove).not.toHaveBeenCalled();
});
