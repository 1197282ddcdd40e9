import type { CardFaceId } from '@card-table/protocol';
import type { TextStyle } from 'react-native';

import { fonts } from '../tokens';

interface IndexFont {
  fontFamily: string;
  /** The font's own metrics, as fractions of the font size. */
  ascent: number;
  lineHeight: number;
  /** Fractions of the card's width. Two digits are smaller, so that they end within the left 36%. */
  oneCharacterSize: number;
  twoCharacterSize: number;
}

const INDEX_FONTS: Record<CardFaceId, IndexFont> = {
  classic: {
    fontFamily: fonts.extraBold,
    ascent: 0.95,
    lineHeight: 1.2,
    oneCharacterSize: 0.37,
    twoCharacterSize: 0.29,
  },
  modern: {
    fontFamily: fonts.condensed,
    ascent: 1.193,
    lineHeight: 1.482,
    oneCharacterSize: 0.35,
    twoCharacterSize: 0.31,
  },
  heritage: {
    fontFamily: fonts.display,
    ascent: 0.978,
    lineHeight: 1.233,
    oneCharacterSize: 0.36,
    twoCharacterSize: 0.27,
  },
  midnight: {
    fontFamily: fonts.geometric,
    ascent: 0.985,
    lineHeight: 1.242,
    oneCharacterSize: 0.37,
    twoCharacterSize: 0.28,
  },
};

// Fractions of the card's width.
const TWO_CHARACTER_SPACING = -0.02;
const INDEX_CENTER_X = 0.185;
const INDEX_BASELINE = 0.36;
/** Wider than any index, so that the text never wraps. */
const INDEX_BOX_WIDTH = 0.6;

export function getIndexStyle(index: string, width: number, faceId: CardFaceId): TextStyle {
  const font = INDEX_FONTS[faceId];
  const isOneCharacter = index.length <= 1;
  const fontSize = (isOneCharacter ? font.oneCharacterSize : font.twoCharacterSize) * width;
  return {
    top: INDEX_BASELINE * width - font.ascent * fontSize,
    left: (INDEX_CENTER_X - INDEX_BOX_WIDTH / 2) * width,
    width: INDEX_BOX_WIDTH * width,
    fontFamily: font.fontFamily,
    fontSize,
    lineHeight: font.lineHeight * fontSize,
    letterSpacing: isOneCharacter ? 0 : TWO_CHARACTER_SPACING * width,
  };
}
