// What a card, a rank and a suit are called in the player's language.
import {
  getRank,
  getSuit,
  HIDDEN_CARD,
  SUITED_RANKS,
  type Card,
  type DeckStyle,
  type Rank,
  type Suit,
  type SuitedRank,
} from '@card-table/engine';
import type { TFunction } from 'i18next';

import type { Articles } from '../../i18n/articles';
import { settings } from '../../state/settings';

const LETTER_RANKS = ['A', 'J', 'N', 'Q', 'K'] as const;

/** `T` stands for every numbered Tarot trump. */
type RankKey = SuitedRank | '1' | 'JK' | 'EX' | 'T';

export function isSuitedRank(rank: Rank): rank is SuitedRank {
  return SUITED_RANKS.some((suitedRank) => suitedRank === rank);
}

function getRankKey(rank: Rank, deckStyle: DeckStyle): RankKey {
  // In a Tarot deck the ace is the lowest card of its suit, and is printed and spoken as "1".
  if (rank === 'A' && deckStyle === 'tarot') return '1';
  return isSuitedRank(rank) || rank === 'JK' || rank === 'EX' ? rank : 'T';
}

function getTrumpNumber(rank: Rank): string {
  return rank.slice('T'.length);
}

function showsLatinSuits(deckStyle: DeckStyle): boolean {
  return deckStyle === 'latin' && settings.latinSuits;
}

/** Selects the `_latin` variant of a key, in the languages that name those courts differently. */
function getDeckOptions(deckStyle: DeckStyle): { context: string | undefined } {
  return { context: showsLatinSuits(deckStyle) ? 'latin' : undefined };
}

/** Returns the letter or number in a card's corner. A joker and the Excuse have none. */
export function getRankIndex(t: TFunction, rank: Rank, deckStyle: DeckStyle): string {
  const rankKey = getRankKey(rank, deckStyle);
  if (rankKey === 'JK' || rankKey === 'EX') return '';
  if (rankKey === 'T') return getTrumpNumber(rank);
  const letterRank = LETTER_RANKS.find((candidate) => candidate === rankKey);
  return letterRank ? t(`cards.indexes.${letterRank}`, getDeckOptions(deckStyle)) : rankKey;
}

/** Returns the name of a rank, such as "queen". */
export function getRankName(t: TFunction, rank: Rank, deckStyle: DeckStyle): string {
  const rankKey = getRankKey(rank, deckStyle);
  if (rankKey === 'T') return getTrumpNumber(rank);
  return t(`cards.ranks.${rankKey}`, getDeckOptions(deckStyle));
}

/** Returns "queens", or the singular for a rank that only one card has. */
export function getPluralRankName(t: TFunction, rank: Rank, deckStyle: DeckStyle): string {
  const rankKey = getRankKey(rank, deckStyle);
  if (rankKey === 'T' || rankKey === 'EX') return getCardName(t, rank, deckStyle);
  return t(`cards.pluralRanks.${rankKey}`, getDeckOptions(deckStyle));
}

export function getRankArticles(t: TFunction, rank: Rank, deckStyle: DeckStyle): Articles {
  return t(`cards.articles.${getRankKey(rank, deckStyle)}`, { returnObjects: true });
}

/** Returns the name of a suit as the player sees it, such as "hearts" or "cups". */
export function getSuitName(
  t: TFunction,
  suit: Suit | 'T',
  deckStyle: DeckStyle = 'french',
): string {
  const isLatin = suit !== 'T' && showsLatinSuits(deckStyle);
  return isLatin ? t(`cards.latinSuits.${suit}`) : t(`cards.suits.${suit}`);
}

/** Returns the name of a card without an article, such as "queen of spades". */
export function getCardName(t: TFunction, card: Card, deckStyle: DeckStyle = 'french'): string {
  if (card === HIDDEN_CARD) return t('cards.hidden');

  const rank = getRankName(t, getRank(card), deckStyle);
  const suit = getSuit(card);
  if (suit === 'none') return rank;
  const isLatin = suit !== 'T' && showsLatinSuits(deckStyle);
  return isLatin ? t(`cards.latinNames.${suit}`, { rank }) : t(`cards.names.${suit}`, { rank });
}
