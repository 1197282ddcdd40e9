// A face holds everything but the index, which the app draws as text in the player's language.
import type { CardFaceId } from '@card-table/protocol';
import { icons as gameIcons } from '@iconify-json/game-icons';

import { FACE_PALETTES, type FacePalette } from '../../src/ui/cards/facePalettes';
import { cardColors } from '../../src/ui/tokens';
import type { Asset } from '../asset';
import { classicTheme } from './faces/classicTheme';
import type { CourtRank, FaceTheme } from './faces/faceTheme';
import { heritageTheme } from './faces/heritageTheme';
import { midnightTheme } from './faces/midnightTheme';
import { modernTheme } from './faces/modernTheme';
import { drawShape, listSuitDesigns, type SuitDesign } from './suits';
import { createImageAsset, drawGameIcon, type Canvas } from './svg';

/** 400 pixels cover the widest card, 130 points, on a 3x screen. */
export const CARD_CANVAS: Canvas = { width: 100, height: 140, scale: 4 };

const INDEX_SYMBOL = { centerX: 19, centerY: 23, size: 29 };
const CORNER_SYMBOL = { centerX: 19, centerY: 54, size: 24 };
const CORNER_STAR = { ...CORNER_SYMBOL, size: 20 };

const COURT_RANKS: CourtRank[] = ['N', 'J', 'Q', 'K'];
const OUDLER_NUMBERS = [1, 21];

const THEMES: Record<CardFaceId, FaceTheme> = {
  classic: classicTheme,
  modern: modernTheme,
  heritage: heritageTheme,
  midnight: midnightTheme,
};

function createFace(theme: FaceTheme, name: string, ...layers: string[]): Asset {
  return createImageAsset(name, CARD_CANVAS, theme.paper + layers.join(''));
}

function listSuitFaces(theme: FaceTheme, suit: SuitDesign): Asset[] {
  const corner = suit.drawSymbol(CORNER_SYMBOL);
  return [
    createFace(theme, `${suit.id}Pip`, corner, theme.drawPip(suit)),
    ...COURT_RANKS.map((rank) =>
      createFace(theme, `${suit.id}${rank}`, corner, theme.drawCourt(rank, suit)),
    ),
  ];
}

/** Icon names are "tarot-NN-title"; number 0, the Fool, is the Excuse. */
function createTrumpFace(theme: FaceTheme, palette: FacePalette, iconName: string): Asset {
  const trumpNumber = Number(iconName.split('-')[1]);
  const star = drawShape('star', palette.oudler, CORNER_STAR);
  const oudlerPicture = theme.drawPicture(iconName, palette.oudler);

  if (trumpNumber === 0) {
    const index = drawShape('star', palette.trump, INDEX_SYMBOL);
    return createFace(theme, 'EX', index, star, oudlerPicture);
  }
  if (OUDLER_NUMBERS.includes(trumpNumber)) {
    return createFace(theme, `T${trumpNumber}`, star, oudlerPicture);
  }
  const dot = `<circle cx="19" cy="52" r="5" fill="${palette.trump}"/>`;
  return createFace(theme, `T${trumpNumber}`, dot, theme.drawPicture(iconName, palette.trump));
}

function createJokerFace(theme: FaceTheme, name: string, color: string): Asset {
  return createFace(
    theme,
    name,
    drawShape('star', color, INDEX_SYMBOL),
    drawGameIcon('jester-hat', color, CORNER_SYMBOL),
    theme.drawPicture('jester-hat', color),
  );
}

/** Every design has the same asset names. */
export function listCardFaces(faceId: CardFaceId): Asset[] {
  const theme = THEMES[faceId];
  const palette = FACE_PALETTES[faceId];
  const trumpIconNames = Object.keys(gameIcons.icons).filter((name) => name.startsWith('tarot-'));
  return [
    ...listSuitDesigns(palette).flatMap((suit) => listSuitFaces(theme, suit)),
    ...trumpIconNames.map((iconName) => createTrumpFace(theme, palette, iconName)),
    createJokerFace(theme, 'redJoker', palette.red),
    createJokerFace(theme, 'blackJoker', palette.black),
  ];
}

export function listSuitSymbols(): Asset[] {
  const canvas = { width: 100, height: 100, scale: 1.5 };
  const square = { centerX: 50, centerY: 50, size: 96 };
  return [
    ...listSuitDesigns(cardColors).map((suit) =>
      createImageAsset(suit.id, canvas, suit.drawSymbol(square)),
    ),
    createImageAsset('trumps', canvas, drawShape('star', cardColors.trump, square)),
  ];
}
