import {
  RANKS,
  SUITED_RANKS,
  SUITS,
  type Card,
  type DeckStyle,
  type Rank,
  type Suit,
  type SuitedRank,
} from '@card-table/engine';
import type { TFunction } from 'i18next';

import { getCardName, getSuitName } from '../../ui';

const FIRST_JOKER: Card = 'JK1';

export function isSuitedRank(rank: Rank): rank is SuitedRank {
  return SUITED_RANKS.some((suitedRank) => suitedRank === rank);
}

/** Returns a card of `rank`, in `suit` if the rank has suits. */
export function getCardOfRank(rank: Rank, suit: Suit): Card {
  if (rank === 'JK') return FIRST_JOKER;
  return isSuitedRank(rank) ? rank + suit : rank;
}

/** Returns the letter or number that a card of `rank` shows. */
export function getRankIndex(t: TFunction, rank: Rank, deckStyle: DeckStyle): string {
  if (rank === 'JK') return t('cards.joker');
  if (!isSuitedRank(rank)) return getCardName(t, rank);
  if (rank === 'A' && deckStyle === 'tarot') return t('cards.ranks.1');
  return t(`cards.indexes.${rank}`, { defaultValue: rank });
}

/** Names the cards that a rank, a suit or a face stands for: "queens", "hearts", "7 of clubs". */
export function getGroupName(t: TFunction, key: string, deckStyle: DeckStyle): string {
  const suit = SUITS.find((candidate) => candidate === key);
  if (suit) return getSuitName(t, suit, deckStyle);
  const rank = RANKS.find((candidate) => candidate === key);
  const isPlural = rank === 'JK' || (rank !== undefined && isSuitedRank(rank));
  return isPlural ? t(`table.pluralRanks.${rank}`) : getCardName(t, key, deckStyle);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
