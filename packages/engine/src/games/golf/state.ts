import { HIDDEN_CARD, type Card } from '../../cards/card';
import { countWhere, getItem } from '../../collections/arrays';
import type { Message } from '../../round/message';
import type { Round, RoundData, SeatView } from '../../round/round';
import { defineSeatZone, getCards, type ZoneId } from '../../round/zones';
import type { GolfOptions } from './rules';

export type Pile = 'stock' | 'discard';

export interface GolfState {
  phase: 'opening' | 'draw' | 'replace' | 'finished';
  currentSeatIndex: number;
  /** Indexed by seat: the slots that it has not seen. With six cards, they are the face-down ones. */
  unseenSlotIndexes: number[][];
  /** Where the drawn card came from, in the `replace` phase. */
  sourcePile: Pile;
  /** The seat that turned up its last card, or knocked. */
  closerIndex: number | null;
  turnCount: number;
  caption: Message | null;
}

type GolfData = RoundData<GolfState, GolfOptions>;
export type GolfRound = Round<GolfState, GolfOptions, null>;
export type GolfView = SeatView<GolfState, GolfOptions, null>;

/** How many of its cards each seat sees before the first turn. */
export const OPENING_CARD_COUNT = 2;

/** The top row, then the bottom row. */
export const getGridZone = defineSeatZone('grid');
export const DRAWN_ZONE: ZoneId = 'drawn';

export function getGrid(round: RoundData, seatIndex: number): readonly Card[] {
  return getCards(round, getGridZone(seatIndex));
}

export function getUnseenSlots(round: GolfData, seatIndex: number): number[] {
  return getItem(round.state.unseenSlotIndexes, seatIndex);
}

export function countHiddenCards(grid: readonly Card[]): number {
  return countWhere(grid, (card) => card === HIDDEN_CARD);
}

/** Returns how many cards `seatIndex` has yet to turn up before the first turn. */
export function countOpeningCardsLeft(round: GolfData, seatIndex: number): number {
  const unseenCount = round.state.unseenSlotIndexes[seatIndex]?.length ?? 0;
  return Math.max(0, OPENING_CARD_COUNT - (getGrid(round, seatIndex).length - unseenCount));
}

export function canKnock(round: GolfData): boolean {
  return round.rules.options.fourCards && round.state.closerIndex === null;
}

/** Returns how many turns each seat has had. */
export function countLaps(round: GolfData): number {
  return Math.floor(round.state.turnCount / round.seatCount);
}
