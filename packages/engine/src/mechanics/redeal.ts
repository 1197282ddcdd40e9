import { repeatItem } from '../collections/arrays';
import type { RoundContext } from '../round/createRound';
import type { Message } from '../round/message';
import type { RoundData, RoundResult } from '../round/round';
import { getNextSeat } from '../round/seats';

/** Returns the result of a deal that scores nothing, by default because every seat passed. */
export function createRedealResult<CarryOver>(
  round: RoundData,
  carryOver: CarryOver,
  headline: Message = { code: 'passedOut' },
): RoundResult<CarryOver> {
  return {
    points: repeatItem(0, round.scores.length),
    items: [],
    headline,
    carryOver,
    isRedeal: true,
  };
}

/** Returns the dealer in a game where a redeal is made by the same seat, not by the next. */
export function getRepeatingDealer(context: RoundContext): number {
  const { previousResult, dealerIndex } = context;
  return previousResult?.isRedeal ? getNextSeat(context, dealerIndex, -1) : dealerIndex;
}
