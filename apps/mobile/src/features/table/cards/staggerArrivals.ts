import { sortBy } from '@card-table/engine';

import type { Sprite } from '../layout/createSprites';

const FRAME_MS = 17;
/** Mounting this many cards takes up to half a frame of JavaScript. */
const MAX_ARRIVALS_PER_FRAME = 3;

/** Lengthens the delays of the cards that fly in, so that few of them are mounted in one frame. */
export function staggerArrivals(sprites: readonly Sprite[]): Sprite[] {
  const arrivals = sortBy(
    sprites.filter(({ origin }) => origin !== null),
    ({ delayMs }) => delayMs,
  );
  const delaysMs: number[] = [];
  for (const { delayMs } of arrivals) {
    const previousFrameDelayMs = delaysMs.at(-MAX_ARRIVALS_PER_FRAME) ?? -FRAME_MS;
    delaysMs.push(Math.max(delayMs, previousFrameDelayMs + FRAME_MS));
  }
  return sprites.map((sprite) => {
    const delayMs = delaysMs[arrivals.indexOf(sprite)];
    return delayMs === undefined ? sprite : { ...sprite, delayMs };
  });
}
