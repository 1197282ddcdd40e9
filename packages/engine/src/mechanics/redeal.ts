import { repeatItem } from '../collections/arrays';
import type { RoundData, RoundResult } from '../round/round';

/** Returns the result of a deal that is thrown in because every seat passed. */
export function createPassedOutResult<CarryOver>(
  round: RoundData,
  carryOver: CarryOver,
): RoundResult<CarryOver> {
  return {
    points: repeatItem(0, round.scores.length),
    items: [],
    headline: { code: 'passedOut' },
    carryOver,
    isRedeal: true,
  };
}
