import { getRank, type Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import type { LivesState } from '../../mechanics/lives';
import type { Message } from '../../round/message';
import type { Round, RoundData, SeatView } from '../../round/round';
import { getCards, getPlayedZone, getSeatHand } from '../../round/zones';
import type { Rules } from '../../rules/rules';
import type { CuckooOptions } from './rules';

/** How a seat's turn went. `refused` met a king; `blocked` showed one. */
type TurnOutcome = 'kept' | 'swapped' | 'refused' | 'blocked';

export interface CuckooState extends LivesState {
  /** One for each seat of `activeSeatIndexes` that has had its turn. */
  outcomes: TurnOutcome[];
  caption: Message | null;
}

type CuckooData = RoundData<CuckooState, CuckooOptions>;
export type CuckooRound = Round<CuckooState, CuckooOptions, null>;
export type CuckooView = SeatView<CuckooState, CuckooOptions, null>;

/** Returns null once the dealer has had their turn. */
export function getCurrentSeat(round: CuckooData): number | null {
  return round.state.activeSeatIndexes[round.state.outcomes.length] ?? null;
}

/** A king that has blocked a swap lies face up in front of its holder. */
export function getSeatCard(round: RoundData, seatIndex: number): Card {
  return getSeatHand(round, seatIndex)[0] ?? getItem(getCards(round, getPlayedZone(seatIndex)), 0);
}

export function isTopRank(rules: Rules, card: Card): boolean {
  return getRank(card) === rules.rankOrder.at(-1);
}

/** On the viewer's turn, returns the card that the previous seat has just taken from them. */
export function findGivenCard(view: CuckooView): Card | null {
  const { outcomes, activeSeatIndexes } = view.state;
  if (outcomes.at(-1) !== 'swapped') return null;
  return getSeatCard(view, getItem(activeSeatIndexes, outcomes.length - 1));
}
