import { countLives, isEliminated, type LivesState } from '../mechanics/lives';
import type { Message } from '../round/message';
import type { RoundData, SeatView } from '../round/round';
import type { SeatDescription } from './tableDescription';

export function describeLivesSeat(
  round: RoundData<LivesState>,
  seatIndex: number,
): SeatDescription {
  if (isEliminated(round, seatIndex)) return { isOut: true, note: { code: 'eliminatedNote' } };
  const lifeCount = countLives(round, seatIndex);
  return lifeCount === 0 ? { note: { code: 'swimmingNote' } } : { lifeCount };
}

/** Returns what to tell a viewer who is out of the match, if they are. */
export function describeElimination(view: SeatView<LivesState>): Message | undefined {
  const isActive = view.state.activeSeatIndexes.includes(view.seatIndex);
  return isActive ? undefined : { code: 'watching' };
}
