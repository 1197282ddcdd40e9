import type { CardBackId } from '@card-table/protocol';

import type { Asset } from '../asset';
import { drawField } from './backs/frame';
import { drawDecoBack, drawFoilBack, drawStainedGlassBack } from './backs/ornamentBacks';
import {
  drawAzulejoBack,
  drawBotanicalBack,
  drawHarlequinBack,
  drawTartanBack,
} from './backs/patternBacks';
import { drawNightSkyBack, drawSunsetBack, drawWavesBack } from './backs/sceneBacks';
import { CARD_CANVAS } from './cardFaces';
import { repeatMarkup } from './patterns';
import { drawShape, type Shape } from './suits';
import { createImageAsset } from './svg';

const RAY_COUNT = 44;
const FULL_TURN_DEGREES = 360;

function drawScaleRow(rowIndex: number): string {
  const startX = rowIndex % 2 === 0 ? -4 : -13;
  return `<path d="M${startX} ${rowIndex * 9 + 7}${'a9 9 0 0 1 18 0'.repeat(7)}"/>`;
}

const PATTERNS = {
  lattice: repeatMarkup(25, (index) => `<path d="M${index * 10 - 140} 0l140 140m-140 0l140-140"/>`),
  scales: repeatMarkup(16, drawScaleRow),
  rays: repeatMarkup(RAY_COUNT, (index) => {
    const angle = (index * FULL_TURN_DEGREES) / RAY_COUNT;
    return `<path d="M50 70v-90" transform="rotate(${angle} 50 70)"/>`;
  }),
};

interface BackDesign {
  fill: string;
  ink: string;
  pattern: keyof typeof PATTERNS;
  emblem: Shape;
}

export const BACK_DESIGNS = {
  red: { fill: '#9E2A2B', ink: '#F2C877', pattern: 'lattice', emblem: 'hearts' },
  blue: { fill: '#1F4072', ink: '#BCD5F5', pattern: 'scales', emblem: 'diamonds' },
  green: { fill: '#175C47', ink: '#F2C877', pattern: 'lattice', emblem: 'clubs' },
  purple: { fill: '#4C2A68', ink: '#E9C3F2', pattern: 'rays', emblem: 'diamonds' },
  black: { fill: '#1A1C24', ink: '#F0C05A', pattern: 'rays', emblem: 'spades' },
  orange: { fill: '#C8702B', ink: '#FFF0D2', pattern: 'scales', emblem: 'hearts' },
} satisfies Record<string, BackDesign>;

/** Draws a back in card coordinates, leaving a margin for the card's paper. */
export function drawBack({ fill, ink, pattern, emblem }: BackDesign): string {
  const lines = `<g fill="none" stroke="${ink}" stroke-width="0.7" opacity="0.42">${PATTERNS[pattern]}</g>`;
  return `${drawField(fill, lines)}
    <rect x="10.5" y="10.5" width="79" height="119" rx="3" fill="none" stroke="${ink}" stroke-width="1.3"/>
    <circle cx="50" cy="70" r="21" fill="${fill}" stroke="${ink}" stroke-width="1.6"/>
    ${drawShape(emblem, ink, { centerX: 50, centerY: 70, size: 24 })}`;
}

const ILLUSTRATED_BACKS: Record<Exclude<CardBackId, keyof typeof BACK_DESIGNS>, () => string> = {
  tartan: drawTartanBack,
  harlequin: drawHarlequinBack,
  waves: drawWavesBack,
  azulejo: drawAzulejoBack,
  botanical: drawBotanicalBack,
  sunset: drawSunsetBack,
  deco: drawDecoBack,
  nightSky: drawNightSkyBack,
  stainedGlass: drawStainedGlassBack,
  foil: drawFoilBack,
};

export function listCardBacks(): Asset[] {
  return [
    ...Object.entries(BACK_DESIGNS).map(([name, design]) =>
      createImageAsset(name, CARD_CANVAS, drawBack(design)),
    ),
    ...Object.entries(ILLUSTRATED_BACKS).map(([name, draw]) =>
      createImageAsset(name, { ...CARD_CANVAS, hasGradient: true }, draw()),
    ),
  ];
}
