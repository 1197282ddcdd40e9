import { getItem } from '../collections/arrays';
import {
  getContractRanking,
  validateBelotePlay,
  type BelotePlayView,
} from '../mechanics/belotePlay';
import { sumCardPoints } from '../mechanics/beloteScoring';
import { getContract } from '../mechanics/contract';
import { isTeamRound } from '../mechanics/sideCards';
import { getSeatSide, listSeats } from '../round/seats';
import { describeTrickPlay } from './describeTrick';
import type { SeatDescription, TableDescription } from './tableDescription';

/** Marks the taker. Teams have their scores in the header, which leaves room for its card points. */
function describeSeat(view: BelotePlayView, seatIndex: number): SeatDescription {
  if (seatIndex !== getContract(view).takerIndex) return {};
  const sideIndex = getSeatSide(view, seatIndex);
  const value = getItem(isTeamRound(view) ? sumCardPoints(view) : view.scores, sideIndex);
  if (value === 0) return { note: { code: 'taker' } };
  return { note: { code: isTeamRound(view) ? 'takerNote' : 'loneTakerNote', value } };
}

/** Describes the card play of Belote and Coinche. Each game adds its contract as the status. */
export function describeBelotePlay(view: BelotePlayView): Omit<TableDescription, 'status'> {
  return {
    ...describeTrickPlay(view, getContractRanking(view), validateBelotePlay),
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
  };
}
