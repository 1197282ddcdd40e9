import { createAnimationQueue } from './animationQueue';

const PLAY = { kind: 'transfer', from: 'hand:1', to: 'played:1', cards: ['KS'] };
const HOLD = { kind: 'hold', durationMs: 750, highlightedCards: [], caption: null };

const createUpdate = (seq, events) => ({
  view: { seq, round: { zones: {} } },
  events,
  timer: null,
});

function createQueue() {
  const scenes = [];
  const showScene = (scene) => scenes.push(`${scene.view.seq}${scene.previousView ? ' held' : ''}`);
  return { scenes, ...createAnimationQueue({ paceScale: 1, showScene, onIdle: () => {} }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [999, ['1 held']],
  [1000, ['1 held', '1']],
])('%i ms after the last card of a trick it has shown %j', (elapsedMs, expectedScenes) => {
  const { scenes, enqueue } = createQueue();

  enqueue(createUpdate(1, [PLAY, HOLD]));
  jest.advanceTimersByTime(elapsedMs);

  expect(scenes).toEqual(expectedScenes);
});

test('holds back an update until the previous one has landed', () => {
  const { scenes, enqueue } = createQueue();

  [1, 2].forEach((seq) => enqueue(createUpdate(seq, [PLAY])));

  expect(scenes).toEqual(['1']);
});

test('stops waiting between cards when it falls behind', () => {
  const { scenes, enqueue } = createQueue();

  [1, 2, 3, 4, 5].forEach((seq) => enqueue(createUpdate(seq, [PLAY])));
  jest.advanceTimersByTime(250);

  expect(scenes).toEqual(['1', '2', '3', '4']);
});

test('skips to the newest update when it is far behind', () => {
  const { scenes, enqueue } = createQueue();

  for (let seq = 1; seq <= 14; seq += 1) enqueue(createUpdate(seq, [PLAY, HOLD]));
  jest.runAllTimers();

  expect(scenes).toEqual(['1 held', '1', '14']);
});
