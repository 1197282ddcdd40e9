import type { Card, Suit } from '../../cards/card';
import type { Message } from '../../round/message';
import type { Round, RoundData, SeatView } from '../../round/round';
import { getCards, type ZoneId } from '../../round/zones';
import type { ScopaOptions } from './rules';

export interface ScopaState {
  currentSeatIndex: number;
  /** The seat that takes the cards left on the table at the end. */
  lastCapturerIndex: number | null;
  /** Indexed by side. */
  sweepCounts: number[];
  /** What the previous seat did; null before the first card. */
  lastAction: Message | null;
}

export type ScopaRound = Round<ScopaState, ScopaOptions, null>;
export type ScopaView = SeatView<ScopaState, ScopaOptions, null>;

export const COINS: Suit = 'D';
export const SETTEBELLO: Card = '7D';

/** The face-up cards that can be captured. */
export const LAYOUT_ZONE: ZoneId = 'layout';

export function getLayout(round: RoundData): readonly Card[] {
  return getCards(round, LAYOUT_ZONE);
}
