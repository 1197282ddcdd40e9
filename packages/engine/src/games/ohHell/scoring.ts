import { getItem } from '../../collections/arrays';
import { createScoreItem, omitBlankItems, sumScoreItems } from '../../mechanics/scoreItems';
import { getBid } from '../../mechanics/trickBidding';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult } from '../../round/round';
import { listSeats } from '../../round/seats';
import { listHandSizes } from './rules';
import type { OhHellData } from './state';

function describeHeadline(exactSeatIndexes: readonly number[]): Message {
  const count = exactSeatIndexes.length;
  if (count === 1) return { code: 'onlyExactBid', seatIndex: getItem(exactSeatIndexes, 0) };
  return { code: 'exactBidCount', count };
}

export function scoreRound(round: OhHellData): RoundResult<null> {
  const { rules, seatCount } = round;
  const { exactBidBonus, pointsPerTrick, missedBidScoring } = rules.options;
  const trickCounts = countTricks(round);
  const errors = trickCounts.map((count, seatIndex) => Math.abs(count - getBid(round, seatIndex)));

  const trickPoints = trickCounts.map((count, seatIndex) =>
    errors[seatIndex] === 0 || missedBidScoring === 'tricks' ? count * pointsPerTrick : 0,
  );
  const bonuses = errors.map((error) => (error === 0 ? exactBidBonus : 0));
  const penalties = errors.map((error) =>
    missedBidScoring === 'penalty' ? -error * pointsPerTrick : 0,
  );
  const items = omitBlankItems([
    createScoreItem({ code: 'tricksItem' }, trickPoints),
    createScoreItem({ code: 'exactBidItem' }, bonuses),
    createScoreItem({ code: 'missedBidItem' }, penalties),
  ]);
  return {
    points: sumScoreItems(items, seatCount),
    items,
    headline: describeHeadline(listSeats(round).filter((seatIndex) => errors[seatIndex] === 0)),
    carryOver: null,
    trickCounts,
    endsMatch: round.roundIndex === listHandSizes(rules, seatCount).length - 1,
  };
}
