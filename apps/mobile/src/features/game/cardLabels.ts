import { RANKS, SUITS, type Card, type DeckStyle, type Rank, type Suit } from '@card-table/engine';
import type { TFunction } from 'i18next';

import { getCardName, getPluralRankName, getRankIndex, getSuitName, isSuitedRank } from '../../ui';

const FIRST_JOKER: Card = 'JK1';

/** Returns a card of `rank`, in `suit` if the rank has suits. */
export function getCardOfRank(rank: Rank, suit: Suit): Card {
  if (rank === 'JK') return FIRST_JOKER;
  return isSuitedRank(rank) ? rank + suit : rank;
}

/** Returns the index of a suited rank, and the card's name for any other. */
export function getRankLabel(t: TFunction, rank: Rank, deckStyle: DeckStyle): string {
  if (isSuitedRank(rank)) return getRankIndex(t, rank, deckStyle);
  return getCardName(t, rank === 'JK' ? FIRST_JOKER : rank);
}

/** Names the cards that a rank, a suit or a face stands for: "queens", "hearts", "7 of clubs". */
export function getGroupName(t: TFunction, key: string, deckStyle: DeckStyle): string {
  const suit = SUITS.find((candidate) => candidate === key);
  if (suit) return getSuitName(t, suit, deckStyle);
  const rank = RANKS.find((candidate) => candidate === key);
  return rank ? getPluralRankName(t, rank, deckStyle) : getCardName(t, key, deckStyle);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
