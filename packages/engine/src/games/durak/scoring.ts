import { excludeItems, repeatItem } from '../../collections/arrays';
import { createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import type { RoundResult } from '../../round/round';
import { listSeats } from '../../round/seats';
import { getSeatHand } from '../../round/zones';
import type { DurakCarryOver, DurakData } from './state';

/** The seat left with cards takes one penalty point. If the last seats go out together, none does. */
export function scoreRound(round: DurakData): RoundResult<DurakCarryOver> {
  const { seatCount, state } = round;
  const [loserIndex] = excludeItems(listSeats(round), state.finishedSeatIndexes);
  if (loserIndex === undefined) {
    const points = repeatItem(0, seatCount);
    return {
      points,
      items: [{ label: { code: 'drawItem' }, values: points }],
      headline: { code: 'noDurak' },
      carryOver: null,
      finishingOrder: [...state.finishedSeatIndexes],
    };
  }
  const label = { code: 'durakItem', count: getSeatHand(round, loserIndex).length };
  const items = [createSideItem(label, seatCount, loserIndex, 1)];
  return {
    points: sumScoreItems(items, seatCount),
    items,
    headline: { code: 'isDurak', seatIndex: loserIndex },
    carryOver: loserIndex,
    finishingOrder: [...state.finishedSeatIndexes, loserIndex],
  };
}
