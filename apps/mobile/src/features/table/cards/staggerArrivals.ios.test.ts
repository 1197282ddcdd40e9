import { staggerArrivals } from './staggerArrivals';

const ORIGIN = { x: 0, y: 0, width: 40, rotation: 0 };

function listStaggeredDelays(delaysMs, origin = ORIGIN) {
  const sprites = delaysMs.map((delayMs) => ({ origin, delayMs }));
  return staggerArrivals(sprites).map(({ delayMs }) => delayMs);
}

test('cards that arrive together start three in a frame', () => {
  expect(listStaggeredDelays([0, 0, 0, 0, 0, 0, 0])).toEqual([0, 0, 0, 17, 17, 17, 34]);
});

test('cards that are already spread out keep their delays', () => {
  expect(listStaggeredDelays([120, 80, 40, 0])).toEqual([120, 80, 40, 0]);
});

test('cards that appear in position are not delayed', () => {
  expect(listStaggeredDelays([0, 0, 0, 0], null)).toEqual([0, 0, 0, 0]);
});
