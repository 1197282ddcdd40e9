import {
  getCopyNumber,
  getRank,
  getSuit,
  HIDDEN_CARD,
  type Card,
  type DeckStyle,
  type Rank,
  type Suit,
} from '@card-table/engine';
import type { CardFaceId } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import {
  cardFaces,
  heritageCardFaces,
  midnightCardFaces,
  modernCardFaces,
} from '../../../generated';
import { cards } from '../../i18n/en/cards';
import { settings } from '../../state/settings';
import { FACE_PALETTES, SUIT_INKS } from './facePalettes';
import type { SuitSet } from './suitDesign';

const FACE_IMAGES: Record<CardFaceId, typeof cardFaces> = {
  classic: cardFaces,
  modern: modernCardFaces,
  heritage: heritageCardFaces,
  midnight: midnightCardFaces,
};

export interface CardFace {
  image: number;
  /** Empty when the image has a symbol in place of the index. */
  index: string;
  inkColor: string;
  paperColor: string;
}

function isKeyOf<Target extends object>(target: Target, key: PropertyKey): key is keyof Target {
  return key in target;
}

function getFaceImage(faceId: CardFaceId, faceName: string): number {
  if (!isKeyOf(cardFaces, faceName)) throw new Error(`faceName "${faceName}" has no image`);
  return FACE_IMAGES[faceId][faceName];
}

function getTrumpNumber(rank: string): string {
  return rank.slice('T'.length);
}

/** In a Tarot deck the ace is the lowest card of its suit, and is printed and spoken as "1". */
function getPrintedRank(card: Card, deckStyle: DeckStyle): Rank | '1' {
  const rank = getRank(card);
  return rank === 'A' && deckStyle === 'tarot' ? '1' : rank;
}

export function getCardFace(
  t: TFunction,
  card: Card,
  deckStyle: DeckStyle,
  suitSet: SuitSet,
  faceId: CardFaceId,
): CardFace {
  const palette = FACE_PALETTES[faceId];
  const rank = getPrintedRank(card, deckStyle);
  const suit = getSuit(card);

  if (rank === 'JK') {
    const image = getFaceImage(faceId, getCopyNumber(card) % 2 === 0 ? 'blackJoker' : 'redJoker');
    return { image, index: '', inkColor: palette.black, paperColor: palette.paper };
  }
  if (suit === 'T' || suit === 'none') {
    return {
      image: getFaceImage(faceId, rank),
      index: rank === 'EX' ? '' : getTrumpNumber(rank),
      inkColor: palette.trump,
      paperColor: palette.trumpPaper,
    };
  }

  const designId = suitSet[suit];
  const hasLetterIndex = isKeyOf(cards.indexes, rank);
  const isCourt = hasLetterIndex && rank !== 'A';
  return {
    image: getFaceImage(faceId, designId + (isCourt ? rank : 'Pip')),
    index: hasLetterIndex ? t(`cards.indexes.${rank}`) : rank,
    inkColor: palette[SUIT_INKS[designId]],
    paperColor: palette.paper,
  };
}

/** Returns the plural name of a suit as the player sees it, such as "hearts" or "cups". */
export function getSuitName(
  t: TFunction,
  suit: Suit | 'T',
  deckStyle: DeckStyle = 'french',
): string {
  const isLatin = deckStyle === 'latin' && settings.latinSuits;
  return isLatin ? t(`cards.latinSuits.${suit}`) : t(`cards.suits.${suit}`);
}

/** Returns the spoken name of a card, such as "queen of spades". */
export function getCardName(t: TFunction, card: Card, deckStyle: DeckStyle = 'french'): string {
  if (card === HIDDEN_CARD) return t('cards.hidden');

  const rank = getPrintedRank(card, deckStyle);
  const suit = getSuit(card);
  if (rank === 'EX') return t('cards.excuse');
  if (suit === 'none') return t('cards.joker');

  const rankName = isKeyOf(cards.ranks, rank) ? t(`cards.ranks.${rank}`) : getTrumpNumber(rank);
  return t('cards.name', { rank: rankName, suit: getSuitName(t, suit, deckStyle) });
}
