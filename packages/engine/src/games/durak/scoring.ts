import { excludeItems, repeatItem, sortBy } from '../../collections/arrays';
import { createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import type { RoundResult } from '../../round/round';
import { listSeats } from '../../round/seats';
import { getSeatHand } from '../../round/zones';
import type { DurakCarryOver, DurakData } from './state';

/** The seat left with cards takes one penalty point. If the last seats go out together, none does. */
export function scoreRound(round: DurakData): RoundResult<DurakCarryOver> {
  const { seatCount, state } = round;
  // Several are left only where the first seat out ends the round. The largest hand then deals.
  const [loserIndex] = sortBy(
    excludeItems(listSeats(round), state.finishedSeatIndexes),
    (seatIndex) => -getSeatHand(round, seatIndex).length,
  );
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
