import { createFrames, getAnimationDurationMs } from './frames';

const PLAY = { kind: 'transfer', from: 'hand:1', to: 'played:1', cards: ['KS'] };
const HOLD = { kind: 'hold', durationMs: 750, highlightedCards: ['KS'], caption: null };
const COLLECT = {
  kind: 'transfer',
  from: 'played:1',
  to: 'won:1',
  cards: ['KS'],
  fromIndexes: [0],
};

test('splits the events at a hold and replays each part', () => {
  const frames = createFrames({ 'hand:1': ['?', '?'] }, [PLAY, HOLD, COLLECT]);

  expect(frames.map((frame) => frame.zones)).toEqual([
    { 'hand:1': ['?'], 'played:1': ['KS'] },
    { 'hand:1': ['?'], 'played:1': [], 'won:1': ['KS'] },
  ]);
});

test('starts a deal from a full hidden stock', () => {
  const [frame] = createFrames({ 'won:1': ['KS'] }, [{ kind: 'deal', cardCount: 2 }]);

  expect(frame.zones).toEqual({ stock: ['?', '?'] });
});

test('adds up the transfers and the holds', () => {
  expect(getAnimationDurationMs([PLAY, HOLD, COLLECT])).toBe(1250);
});
