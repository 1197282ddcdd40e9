import type { Card } from '../../cards/card';
import { listTableMelds, type TableMeld } from '../../mechanics/layOffs';
import type { MeldTurnState } from '../../mechanics/meldTurn';
import type { Round, RoundData, SeatView } from '../../round/round';
import { getSeatHand, type ZoneId } from '../../round/zones';
import { hasOpeningRule, type RummyOptions } from './rules';

export interface RummyState extends MeldTurnState {
  /** The seats that have melded or laid off. */
  openedSeatIndexes: number[];
  /** The seat in turn laid its first card on this turn. */
  hasJustOpened: boolean;
  refillCount: number;
  isBlocked: boolean;
}

export type RummyRound = Round<RummyState, RummyOptions, null>;
export type RummyView = SeatView<RummyState, RummyOptions, null>;
type RummyData = RoundData<RummyState, RummyOptions>;

/** How often the discards become a new stock before the round is blocked. */
export const MAX_REFILL_COUNT = 3;

export function getMeldZone(meldIndex: number): ZoneId {
  return `meld${meldIndex}`;
}

export function getTableMelds(round: RummyData): TableMeld[] {
  return listTableMelds(round, getMeldZone);
}

export function mustOpen(round: RummyData, seatIndex: number): boolean {
  return hasOpeningRule(round.rules) && !round.state.openedSeatIndexes.includes(seatIndex);
}

/** Returns the card that the viewer's next move must meld or lay off. */
export function getRequiredCard(view: RummyView): Card | null {
  return view.rules.options.meldTakenCard ? view.state.takenCard : null;
}

/** The turn stays with a seat that has gone out. */
export function isRoundOver(round: RummyData): boolean {
  return round.state.isBlocked || getSeatHand(round, round.state.currentSeatIndex).length === 0;
}
