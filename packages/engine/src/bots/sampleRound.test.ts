import { createTestRound } from '../../test/createTestRound';
import { filterBySuit } from '../cards/card';
import { createRange } from '../collections/arrays';
import { hearts } from '../games/hearts';
import { createRandom } from '../random/random';
import { createSeatView } from '../round/seatView';
import { getSeatHand } from '../round/zones';
import { createRoundSampler } from './sampleRound';

const view = createSeatView(createTestRound(hearts), 0);

test('keeps the cards that the viewer knows', () => {
  const round = createRoundSampler(view, createRandom(1))();

  expect(getSeatHand(round, 0)).toEqual(getSeatHand(view, 0));
});

test('uses each card of the deck once', () => {
  const round = createRoundSampler(view, createRandom(1))();

  expect(new Set(Object.values(round.zones).flat()).size).toBe(52);
});

test('gives a seat no card of a suit in which it is void', () => {
  const canHold = (seatIndex, card) => seatIndex !== 2 || !card.endsWith('S');
  const sampleRound = createRoundSampler(view, createRandom(1), canHold);

  const spades = createRange(50).flatMap(() => filterBySuit(getSeatHand(sampleRound(), 2), 'S'));

  expect(spades).toEqual([]);
});
