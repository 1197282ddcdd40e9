import { getItem } from '../../collections/arrays';
import {
  createScoreItem,
  createSideItem,
  omitBlankItems,
  sumScoreItems,
} from '../../mechanics/scoreItems';
import { getBid } from '../../mechanics/trickBidding';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult } from '../../round/round';
import { listSeats } from '../../round/seats';
import { listHandSizes, type OhHellOptions } from './rules';
import type { OhHellData } from './state';

function describeHeadline(exactSeatIndexes: readonly number[]): Message {
  const count = exactSeatIndexes.length;
  if (count === 1) return { code: 'onlyExactBid', seatIndex: getItem(exactSeatIndexes, 0) };
  return { code: 'exactBidCount', count };
}

function getTrickPoints(options: OhHellOptions, bid: number, trickCount: number): number {
  const { missedBidScoring, pointsPerTrick } = options;
  if (trickCount === bid || missedBidScoring === 'tricks') return trickCount * pointsPerTrick;
  return missedBidScoring === 'penalty' ? -Math.abs(trickCount - bid) * pointsPerTrick : 0;
}

/** With a target or a round count, the sequence of hands repeats until that ends the match. */
function isLastRound({ rules, seatCount, roundIndex }: OhHellData): boolean {
  const { targetScore, roundCount } = rules.winCondition;
  if (targetScore !== null || roundCount !== null) return false;
  return roundIndex === listHandSizes(rules, seatCount).length - 1;
}

export function scoreRound(round: OhHellData): RoundResult<null> {
  const { rules, seatCount } = round;
  const trickCounts = countTricks(round);
  const isExact = (seatIndex: number): boolean =>
    trickCounts[seatIndex] === getBid(round, seatIndex);
  const trickItems = trickCounts.map((trickCount, seatIndex) => {
    const bid = getBid(round, seatIndex);
    const label = { code: 'bidAndTricks', total: bid, value: trickCount };
    return createSideItem(
      label,
      seatCount,
      seatIndex,
      getTrickPoints(rules.options, bid, trickCount),
    );
  });
  const bonuses = listSeats(round).map((seatIndex) =>
    isExact(seatIndex) ? rules.options.exactBidBonus : 0,
  );
  const items = omitBlankItems([...trickItems, createScoreItem({ code: 'exactBidItem' }, bonuses)]);
  return {
    points: sumScoreItems(items, seatCount),
    items,
    headline: describeHeadline(listSeats(round).filter(isExact)),
    carryOver: null,
    trickCounts,
    endsMatch: isLastRound(round),
  };
}
