import type { LivesState } from '../mechanics/lives';
import type { RoundData } from '../round/round';

/** Rates a finished playout: the life that `seatIndex` loses, against the share the others lose. */
export function evaluateShowdown(round: RoundData<LivesState>, seatIndex: number): number {
  const loserIndexes = round.state.loserIndexes ?? [];
  const ownLossCount = loserIndexes.includes(seatIndex) ? 1 : 0;
  const opponentCount = round.state.activeSeatIndexes.length - 1;
  return (loserIndexes.length - ownLossCount) / opponentCount - ownLossCount;
}
