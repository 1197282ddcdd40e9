import { excludeItems, getItem, sortBy } from '../../collections/arrays';
import { createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import type { RoundResult } from '../../round/round';
import { listSeats } from '../../round/seats';
import { getSeatHand } from '../../round/zones';
import type { PresidentData } from './state';
import { getTitle } from './titles';

/** Lists the seats from first to last. The seats that still hold cards rank above the demoted. */
export function listFinishingOrder(round: PresidentData): number[] {
  const { finishedSeatIndexes, demotedSeatIndexes } = round.state;
  const outSeatIndexes = [...finishedSeatIndexes, ...demotedSeatIndexes];
  const playingSeatIndexes = sortBy(
    excludeItems(listSeats(round), outSeatIndexes),
    (seatIndex) => getSeatHand(round, seatIndex).length,
  );
  return [...finishedSeatIndexes, ...playingSeatIndexes, ...demotedSeatIndexes];
}

/** Each seat scores one point for every seat that finished after it. */
export function scoreRound(round: PresidentData): RoundResult<null> {
  const { seatCount } = round;
  const finishingOrder = listFinishingOrder(round);
  const items = finishingOrder.map((seatIndex, orderIndex) => {
    const label = {
      code: 'titleItem',
      value: orderIndex + 1,
      term: getTitle(orderIndex, seatCount),
    };
    return createSideItem(label, seatCount, seatIndex, seatCount - 1 - orderIndex);
  });
  return {
    points: sumScoreItems(items, seatCount),
    items,
    headline: { code: 'isPresident', seatIndex: getItem(finishingOrder, 0) },
    carryOver: null,
    finishingOrder,
  };
}
