// A face holds everything but the index, which the app draws as text in the player's language.
import { readFileSync } from 'node:fs';

import { icons as gameIcons } from '@iconify-json/game-icons';

import { cardColors } from '../../src/ui/tokens';
import type { Asset } from '../asset';
import { drawShape, SUIT_DESIGNS, type SuitDesign } from './suits';
import { createImageAsset, drawGameIcon, type Canvas } from './svg';

/** 400 pixels cover the widest card, 130 points, on a 3x screen. */
export const CARD_CANVAS: Canvas = { width: 100, height: 140, scale: 4 };

const INDEX_SYMBOL = { centerX: 19, centerY: 23, size: 29 };
const CORNER_SYMBOL = { centerX: 19, centerY: 54, size: 24 };
const CORNER_STAR = { ...CORNER_SYMBOL, size: 20 };
const LARGE_SYMBOL = { centerX: 64, centerY: 102, size: 57 };
const TRUMP_PICTURE = { centerX: 60, centerY: 96, size: 68 };
const KNIGHT_PICTURE = { centerX: 65, centerY: 44, size: 52 };
const COURT_FRAME = 'x="36" y="6" width="58" height="128"';
const COURT_LINE_COLOR = '#27466E';
const COURT_OUTLINE = `<rect ${COURT_FRAME} rx="2" fill="none" stroke="${COURT_LINE_COLOR}" stroke-width="0.7"/>`;

const COURT_COLORS = {
  '#FC4': '#E6B450',
  red: cardColors.red,
  '#44F': COURT_LINE_COLOR,
  black: cardColors.black,
};

const OUDLER_NUMBERS = [1, 21];

/** Returns the recoloured double-ended figure, without the source card's indexes and pips. */
function drawCourtFigure(rank: 'J' | 'Q' | 'K', suit: SuitDesign['suit']): string {
  const source = readFileSync(
    require.resolve(`@heruka_urgyen/react-playing-cards/src/images/2color/${rank}${suit}.svg`),
    'utf8',
  );
  const symbols = source.match(/<symbol.*?<\/symbol>/gs) ?? [];
  const figureLayers = source.match(/<use[^>]* width="164.8".*?<\/use>/gs) ?? [];
  let figure = [...symbols, ...figureLayers].join('');
  for (const [sourceColor, color] of Object.entries(COURT_COLORS)) {
    figure = figure.replaceAll(`"${sourceColor}"`, `"${color}"`);
  }
  return `<svg ${COURT_FRAME} viewBox="-82.4 -130.4 164.8 260.8" preserveAspectRatio="xMidYMid slice">
    ${figure}</svg>${COURT_OUTLINE}`;
}

function drawKnight(color: string): string {
  const half = drawGameIcon('chess-knight', color, KNIGHT_PICTURE);
  return `<rect ${COURT_FRAME} rx="2" fill="#F6E7C4"/>
    ${half}<g transform="rotate(180 65 70)">${half}</g>${COURT_OUTLINE}`;
}

function createFace(name: string, ...layers: string[]): Asset {
  return createImageAsset(name, CARD_CANVAS, layers.join(''));
}

function drawPipFace(design: SuitDesign): string {
  return design.drawSymbol(CORNER_SYMBOL) + design.drawSymbol(LARGE_SYMBOL);
}

function listSuitFaces(designName: string, design: SuitDesign): Asset[] {
  const corner = design.drawSymbol(CORNER_SYMBOL);
  return [
    createFace(`${designName}Pip`, drawPipFace(design)),
    createFace(`${designName}N`, corner, drawKnight(design.color)),
    ...(['J', 'Q', 'K'] as const).map((rank) =>
      createFace(`${designName}${rank}`, corner, drawCourtFigure(rank, design.suit)),
    ),
  ];
}

/** Icon names are "tarot-NN-title"; number 0, the Fool, is the Excuse. */
function createTrumpFace(iconName: string): Asset {
  const trumpNumber = Number(iconName.split('-')[1]);
  const star = drawShape('star', cardColors.oudler, CORNER_STAR);
  const oudlerPicture = drawGameIcon(iconName, cardColors.oudler, TRUMP_PICTURE);

  if (trumpNumber === 0) {
    return createFace('EX', drawShape('star', cardColors.trump, INDEX_SYMBOL), star, oudlerPicture);
  }
  if (OUDLER_NUMBERS.includes(trumpNumber)) {
    return createFace(`T${trumpNumber}`, star, oudlerPicture);
  }
  const dot = `<circle cx="19" cy="52" r="5" fill="${cardColors.trump}"/>`;
  const picture = drawGameIcon(iconName, cardColors.trump, TRUMP_PICTURE);
  return createFace(`T${trumpNumber}`, dot, picture);
}

function createJokerFace(name: string, color: string): Asset {
  return createFace(
    name,
    drawShape('star', color, INDEX_SYMBOL),
    drawGameIcon('jester-hat', color, CORNER_SYMBOL),
    drawGameIcon('jester-hat', color, TRUMP_PICTURE),
  );
}

export function listCardFaces(): Asset[] {
  const trumpIconNames = Object.keys(gameIcons.icons).filter((name) => name.startsWith('tarot-'));
  return [
    ...Object.entries(SUIT_DESIGNS).flatMap(([name, design]) => listSuitFaces(name, design)),
    ...trumpIconNames.map(createTrumpFace),
    createJokerFace('redJoker', cardColors.red),
    createJokerFace('blackJoker', cardColors.black),
  ];
}

export function listSuitSymbols(): Asset[] {
  const canvas = { width: 100, height: 100, scale: 1.5 };
  const square = { centerX: 50, centerY: 50, size: 96 };
  return [
    ...Object.entries(SUIT_DESIGNS).map(([name, design]) =>
      createImageAsset(name, canvas, design.drawSymbol(square)),
    ),
    createImageAsset('trumps', canvas, drawShape('star', cardColors.trump, square)),
  ];
}
