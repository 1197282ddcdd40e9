import {
  getCopyNumber,
  getRank,
  getSuit,
  type Card,
  type DeckStyle,
  type Rank,
} from '@card-table/engine';
import type { CardFaceId } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import {
  cardFaces,
  heritageCardFaces,
  midnightCardFaces,
  modernCardFaces,
} from '../../../generated';
import { getRankIndex } from './cardNames';
import { FACE_PALETTES, SUIT_INKS } from './facePalettes';
import type { SuitSet } from './suitDesign';

const FACE_IMAGES: Record<CardFaceId, typeof cardFaces> = {
  classic: cardFaces,
  modern: modernCardFaces,
  heritage: heritageCardFaces,
  midnight: midnightCardFaces,
};

const COURT_RANKS: readonly Rank[] = ['J', 'N', 'Q', 'K'];

interface CardFace {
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

export function getCardFace(
  t: TFunction,
  card: Card,
  deckStyle: DeckStyle,
  suitSet: SuitSet,
  faceId: CardFaceId,
): CardFace {
  const palette = FACE_PALETTES[faceId];
  const rank = getRank(card);
  const suit = getSuit(card);
  const index = getRankIndex(t, rank, deckStyle);

  if (rank === 'JK') {
    const image = getFaceImage(faceId, getCopyNumber(card) % 2 === 0 ? 'blackJoker' : 'redJoker');
    return { image, index, inkColor: palette.black, paperColor: palette.paper };
  }
  if (suit === 'T' || suit === 'none') {
    return {
      image: getFaceImage(faceId, rank),
      index,
      inkColor: palette.trump,
      paperColor: palette.trumpPaper,
    };
  }

  const designId = suitSet[suit];
  return {
    image: getFaceImage(faceId, designId + (COURT_RANKS.includes(rank) ? rank : 'Pip')),
    index,
    inkColor: palette[SUIT_INKS[designId]],
    paperColor: palette.paper,
  };
}
