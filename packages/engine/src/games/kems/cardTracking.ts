// What a seat can tell from the cards that it has seen: every swap and every cleared layout.
import {
  HIDDEN_CARD,
  filterByRank,
  getRank,
  isJoker,
  type Card,
  type Rank,
} from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { isSingleRank } from '../../mechanics/rankSets';
import { DISCARD_ZONE, getCards, getSeatHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import type { KemsView } from './state';

export function listKnownCards(view: KemsView, seatIndex: number): Card[] {
  return getSeatHand(view, seatIndex).filter((card) => card !== HIDDEN_CARD);
}

/** Says whether enough cards of `rank` have escaped the discard pile to fill a hand. */
export function isRankLive(view: KemsView, rank: Rank): boolean {
  const deckCount = filterByRank(getDeck(view.rules, view.seatCount), rank).length;
  const discardedCount = filterByRank(getCards(view, DISCARD_ZONE), rank).length;
  return deckCount - discardedCount >= getSeatHand(view, view.seatIndex).length;
}

/**
 * Returns the number of cards that the viewer has seen in the hand of `seatIndex` if they can be
 * part of four of a kind, and 0 if the cards seen anywhere rule that out.
 */
export function countProvenCards(view: KemsView, seatIndex: number): number {
  const knownCards = listKnownCards(view, seatIndex).filter((card) => !isJoker(card));
  if (!isSingleRank(knownCards)) return 0;
  const rank = getRank(getItem(knownCards, 0));
  const seenCards = Object.values(view.zones)
    .flatMap((cards) => cards ?? [])
    .filter((card) => card !== HIDDEN_CARD);
  const deckCount = filterByRank(getDeck(view.rules, view.seatCount), rank).length;
  const elsewhereCount = filterByRank(seenCards, rank).length - knownCards.length;
  const isPossible = deckCount - elsewhereCount >= getSeatHand(view, seatIndex).length;
  return isPossible ? knownCards.length : 0;
}
