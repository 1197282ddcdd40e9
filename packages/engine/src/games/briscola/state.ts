import type { Card, CardSuit } from '../../cards/card';
import { createRanking, type CardRanking } from '../../mechanics/cardRanking';
import { listWonCardsBySide } from '../../mechanics/sideCards';
import type { TrickState } from '../../mechanics/tricks';
import type { Round, RoundData, SeatView } from '../../round/round';
import { STOCK_ZONE, getCards } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import type { BriscolaOptions } from './rules';

export interface BriscolaState extends TrickState {
  trump: CardSuit | null;
  /** The seat in turn has swapped the upcard and has yet to play. */
  hasSwapped: boolean;
}

export type BriscolaRound = Round<BriscolaState, BriscolaOptions, null>;
export type BriscolaView = SeatView<BriscolaState, BriscolaOptions, null>;

export function getRanking(round: RoundData<BriscolaState>): CardRanking {
  return createRanking(round.rules, round.state.trump);
}

/** Returns the face-up card under the stock, or null once it has been drawn. */
export function getUpcard(round: RoundData): Card | null {
  return getCards(round, STOCK_ZONE)[0] ?? null;
}

/** Returns the card points that each side has taken so far. */
export function sumSidePoints(round: RoundData): number[] {
  return listWonCardsBySide(round).map((cards) => sumCardValues(round.rules, cards));
}
