import { isJoker } from '../../cards/card';
import { isSingleRank } from '../../mechanics/rankSets';
import { isSameSide } from '../../mechanics/sideCards';
import type { Round, RoundData, SeatView } from '../../round/round';
import { listSeats } from '../../round/seats';
import { getSeatHand, type ZoneId } from '../../round/zones';
import type { KemsOptions } from './rules';

export const GESTURES = ['wink', 'snooze', 'stare', 'thumb', 'kiss', 'wave'] as const;
export type Gesture = (typeof GESTURES)[number];

export interface Call {
  kind: 'kems' | 'counterKems';
  callerIndex: number;
  /** The seats that the call found with four of a kind; empty for a wrong call. */
  holderIndexes: number[];
}

export interface KemsState {
  /** The seats that have yet to confirm their team's signal; empty once play has begun. */
  choosingSeatIndexes: number[];
  /** The number of layouts so far. A layout is one set of centre cards from the stock. */
  layoutCount: number;
  /** The number of swaps and gestures so far. */
  revision: number;
  /** The seats that want none of the centre cards. A swap empties the list. */
  passedSeatIndexes: number[];
  /** The passed seats that have not reacted to the latest gesture. */
  notifiedSeatIndexes: number[];
  /** Indexed by seat: the distinct gestures made since the seat's last swap. */
  recentGestures: Gesture[][];
  /** Indexed by seat, for the current layout. */
  gestureCounts: number[];
  swapCounts: number[];
  call: Call | null;
}

/** The secret signal of the seat's team. */
export type KemsPrivateState = Gesture;

export type KemsData = RoundData<KemsState, KemsOptions>;
export type KemsRound = Round<KemsState, KemsOptions, KemsPrivateState>;
export type KemsView = SeatView<KemsState, KemsOptions, KemsPrivateState>;

export const CENTER_ZONE: ZoneId = 'center';
/** Holds the hands that a call exposes. */
export const SHOWN_ZONE: ZoneId = 'shown';

export function findGesture(value: unknown): Gesture | undefined {
  return GESTURES.find((gesture) => gesture === value);
}

/** Returns the signal of the viewer's team, or null if it has none. */
export function getSignal(view: KemsView): Gesture | null {
  return view.privateStates[view.seatIndex] ?? null;
}

export function isChoosingSignals(round: KemsData): boolean {
  return round.state.choosingSeatIndexes.length > 0;
}

export function listOpponents(round: KemsData, seatIndex: number): number[] {
  return listSeats(round).filter((index) => !isSameSide(round, index, seatIndex));
}

/** Says whether the whole hand is one rank, with jokers wild. The hand must be known. */
export function hasFourOfAKind(round: KemsData, seatIndex: number): boolean {
  const hand = getSeatHand(round, seatIndex);
  const cards = hand.filter((card) => !isJoker(card));
  return isSingleRank(cards.length > 0 ? cards : hand);
}
