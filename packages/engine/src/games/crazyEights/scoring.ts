import { listSeatsWithCards } from '../../mechanics/hands';
import { createHandItem } from '../../mechanics/handScores';
import { sumScoreItems } from '../../mechanics/scoreItems';
import type { Message } from '../../round/message';
import type { RoundResult } from '../../round/round';
import { hasSeatGoneOut, type CrazyEightsRound } from './state';

export function describeOutcome(round: CrazyEightsRound): Message {
  if (!hasSeatGoneOut(round)) return { code: 'blocked' };
  return { code: 'wentOut', seatIndex: round.state.currentSeatIndex };
}

/** Charges each seat the value of its own hand, also in a blocked round. */
export function scoreRound(round: CrazyEightsRound): RoundResult<null> {
  const items = listSeatsWithCards(round).map((index) => createHandItem(round, index, index));
  return {
    points: sumScoreItems(items, round.seatCount),
    items,
    headline: describeOutcome(round),
    carryOver: null,
  };
}
