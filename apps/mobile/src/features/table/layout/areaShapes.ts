// The size of each kind of area and the position of its cards, for a given card width.
import { HIDDEN_CARD, type Card, type SpreadArea, type StackArea } from '@card-table/engine';

import { CARD_HEIGHT_RATIO, type CardSlot, type Point } from './geometry';

export type ZoneArea = StackArea | SpreadArea;

export interface AreaShape {
  width: number;
  height: number;
  /** In drawing order, with placements relative to the area's top left corner. */
  slots: CardSlot[];
}

export const OVERLAP_STEP_RATIO = 0.42;
const GAP_RATIO = 0.08;
/** How far a crosswise card shows beside its stack. */
const BOTTOM_CARD_RATIO = 0.75;
/** The printed index of a narrower card is under 12 points. */
const MIN_PRINTED_CARD_WIDTH = 32;
const SPREAD_ROTATION = 5;
/** The cards just under the top of a stack, from the nearest to the deepest. */
const FACE_DOWN_LAYERS = [
  { x: -0.025, y: 0.025, rotation: 0 },
  { x: -0.05, y: 0.05, rotation: 0 },
];
const FACE_UP_LAYERS = [
  { x: 0.04, y: -0.09, rotation: 7 },
  { x: -0.06, y: -0.06, rotation: -8 },
];

function createSlot(
  area: ZoneArea,
  cards: readonly Card[],
  index: number,
  placement: CardSlot['placement'],
): CardSlot {
  const card = cards[index] ?? HIDDEN_CARD;
  const isHighlighted = area.highlightedCards?.includes(card);
  return {
    zoneId: area.zoneId,
    index,
    card,
    placement,
    isFaceDown: area.isFaceDown,
    isHighlighted,
  };
}

function shapeStack(area: StackArea, cards: readonly Card[], width: number): AreaShape {
  const firstIndex = area.showsBottomCard ? 1 : 0;
  const spreadCount = Math.min(area.spreadCount ?? 1, Math.max(0, cards.length - firstIndex));
  const spreadIndex = cards.length - spreadCount;
  const height = CARD_HEIGHT_RATIO * width;
  const spreadWidth = width * (1 + OVERLAP_STEP_RATIO * Math.max(0, spreadCount - 1));
  const center: Point = { x: spreadWidth / 2, y: height / 2 };
  const slots: CardSlot[] = [];

  if (area.showsBottomCard && cards.length > 0) {
    const x = spreadWidth + BOTTOM_CARD_RATIO * width - height / 2;
    const placement = { x, y: center.y, width, rotation: 90 };
    slots.push({ ...createSlot(area, cards, 0, placement), isFaceDown: false });
  }
  const isFaceDown = area.isFaceDown === true || cards.at(-1) === HIDDEN_CARD;
  const layers = (isFaceDown ? FACE_DOWN_LAYERS : FACE_UP_LAYERS).map((layer, depth) => ({
    ...layer,
    index: spreadIndex - 1 - depth,
  }));
  for (const { x, y, rotation, index } of layers.reverse()) {
    if (index < firstIndex) continue;
    const placement = { x: center.x + x * width, y: center.y + y * width, width, rotation };
    slots.push({
      ...createSlot(area, cards, index, placement),
      isDimmed: !isFaceDown && cards[index] !== HIDDEN_CARD,
    });
  }
  for (let offset = 0; offset < spreadCount; offset += 1) {
    const x = width / 2 + offset * OVERLAP_STEP_RATIO * width;
    const rotation = (offset - (spreadCount - 1) / 2) * SPREAD_ROTATION;
    slots.push(createSlot(area, cards, spreadIndex + offset, { x, y: center.y, width, rotation }));
  }
  const extraWidth = area.showsBottomCard && cards.length > 0 ? BOTTOM_CARD_RATIO * width : 0;
  return { width: spreadWidth + extraWidth, height, slots };
}

function shapeSpread(
  area: SpreadArea,
  cards: readonly Card[],
  width: number,
  maxWidth: number,
): AreaShape {
  const step = width * (area.kind === 'meld' ? OVERLAP_STEP_RATIO : 1 + GAP_RATIO);
  const rowStep = width * (CARD_HEIGHT_RATIO + GAP_RATIO);
  const fittingCount = Math.max(1, Math.floor((maxWidth - width) / step) + 1);
  // A row wraps into lines of equal length; a meld never wraps.
  const wrappedCount = Math.ceil(cards.length / Math.ceil(cards.length / fittingCount));
  const columnCount = area.columnCount ?? (area.kind === 'meld' ? cards.length : wrappedCount);
  const rowCount = Math.ceil(cards.length / columnCount);
  const isMiniature = area.kind !== 'meld' && width < MIN_PRINTED_CARD_WIDTH;
  const slots = cards.map((_card, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, cards.length - rowIndex * columnCount);
    const x = width / 2 + ((index % columnCount) + (columnCount - rowLength) / 2) * step;
    const y = (CARD_HEIGHT_RATIO * width) / 2 + rowIndex * rowStep;
    return { ...createSlot(area, cards, index, { x, y, width, rotation: 0 }), isMiniature };
  });
  return {
    width: width + (columnCount - 1) * step,
    height: CARD_HEIGHT_RATIO * width + (rowCount - 1) * rowStep,
    slots,
  };
}

/** `maxWidth` is where a row wraps. */
export function shapeArea(
  area: ZoneArea,
  cards: readonly Card[],
  cardWidth: number,
  maxWidth: number,
): AreaShape {
  if (area.kind === 'stack') return shapeStack(area, cards, cardWidth);
  return shapeSpread(area, cards, cardWidth, maxWidth);
}
