import {
  countWhere,
  createRange,
  getRank,
  groupBy,
  type Card,
  type HandCard,
  type HandDescription,
} from '@card-table/engine';

import {
  CARD_HEIGHT_RATIO,
  INDEX_WIDTH_RATIO,
  getBottom,
  getCenter,
  type Placement,
  type Rect,
} from './geometry';

export interface HandSizing {
  maxCardWidth: number;
  /** How much of the lowest row's height is on screen, as a fraction of the card's width. */
  visibleHeightRatio: number;
  /** The distance between rows. At 0.74 a card shows just its index and the suit beneath it. */
  rowStepRatio: number;
}

export interface HandSlot {
  handCard: HandCard;
  placement: Placement;
  /** On the top card of a pile of one rank: the number of cards in it. Otherwise 1. */
  pileSize: number;
}

export const LIFT_RATIO = 0.28;
/** Lifts less, so that a card does not hide the suits of the row behind it. */
const MULTI_ROW_LIFT_RATIO = 0.2;
const MIN_CARD_WIDTH = 60;
const MIN_EXPOSED_WIDTH = 22;
const MAX_STEP_RATIO = 0.66;
/** So few cards barely overlap. */
const MAX_OPEN_CARD_COUNT = 4;
const OPEN_STEP_RATIO = 0.92;
/** Several rows take height from the table, so their cards stay this much smaller. */
const MULTI_ROW_SCALE = 0.8;
/** The gap between groups, in steps. */
const GROUP_GAP = 0.6;
const MAX_UNGROUPED_CARD_COUNT = 26;
const EDGE_ROTATION = 6;

export function isPiledByRank(hand: HandDescription): boolean {
  return hand.canGroupByRank === true && hand.cards.length > MAX_UNGROUPED_CARD_COUNT;
}

/** Piles each rank of a very large hand. A selected card leaves its pile. */
function createPiles(hand: HandDescription, selectedCards: readonly Card[]): HandCard[][] {
  if (!isPiledByRank(hand)) return hand.cards.map((handCard) => [handCard]);
  const piles = groupBy(hand.cards, ({ card }) =>
    selectedCards.includes(card) ? card : getRank(card),
  );
  return [...piles.values()];
}

function startsGroup(piles: readonly HandCard[][], index: number): boolean {
  return index > 0 && piles[index]?.[0]?.groupIndex !== piles[index - 1]?.[0]?.groupIndex;
}

function countGaps(piles: readonly HandCard[][]): number {
  return countWhere(createRange(piles.length), (index) => startsGroup(piles, index));
}

/** Returns the most positions that the hand can take, whatever is selected. */
export function countHandPositions(hand: HandDescription): number {
  return Math.min(hand.cards.length, createPiles(hand, []).length + hand.maxSelectionCount);
}

/** Shrinks the cards toward the minimum width, then adds rows, so that every index shows. */
function fitRows(
  positionCount: number,
  width: number,
  maxCardWidth: number,
): { rowCount: number; cardWidth: number } {
  for (let rowCount = 1; ; rowCount += 1) {
    const stepCount = Math.max(0, Math.ceil(positionCount / rowCount) - 1);
    const cardWidth = Math.min(
      rowCount === 1 ? maxCardWidth : Math.max(MIN_CARD_WIDTH, maxCardWidth * MULTI_ROW_SCALE),
      width / (1 + INDEX_WIDTH_RATIO * stepCount),
      width - MIN_EXPOSED_WIDTH * stepCount,
    );
    if (cardWidth >= MIN_CARD_WIDTH || stepCount === 0) return { rowCount, cardWidth };
  }
}

/** Returns the height that a hand of at most `positionCount` positions needs. */
export function measureHandHeight(
  positionCount: number,
  width: number,
  sizing: HandSizing,
): number {
  const { rowCount, cardWidth } = fitRows(positionCount, width, sizing.maxCardWidth);
  const height = ((rowCount - 1) * sizing.rowStepRatio + sizing.visibleHeightRatio) * cardWidth;
  return Math.max(height, sizing.visibleHeightRatio * sizing.maxCardWidth);
}

function layoutRow(piles: HandCard[][], rect: Rect, cardWidth: number, y: number): HandSlot[] {
  const stepCount = piles.length - 1;
  const gapCount = countGaps(piles);
  const maxSpan = rect.width - cardWidth;
  const minStep = Math.max(MIN_EXPOSED_WIDTH, INDEX_WIDTH_RATIO * cardWidth);
  const evenStep = maxSpan / Math.max(1, stepCount + gapCount * GROUP_GAP);
  const maxStepRatio = piles.length <= MAX_OPEN_CARD_COUNT ? OPEN_STEP_RATIO : MAX_STEP_RATIO;
  const step = Math.min(maxStepRatio * cardWidth, Math.max(minStep, evenStep));
  const gap = Math.min(step * GROUP_GAP, (maxSpan - step * stepCount) / Math.max(1, gapCount));
  const span = step * stepCount + gap * gapCount;

  let offset = -span / 2 - step;
  return piles.flatMap((pile, index) => {
    offset += step + (startsGroup(piles, index) ? gap : 0);
    const rotation = (offset / (maxSpan / 2)) * EDGE_ROTATION;
    // On a circle, the chord from the top makes half the angle of the tangent.
    const drop = offset * Math.tan((rotation * Math.PI) / 360);
    const placement = { x: getCenter(rect).x + offset, y: y + drop, width: cardWidth, rotation };
    return pile.map((handCard, pileIndex) => ({
      handCard,
      placement,
      pileSize: pileIndex === pile.length - 1 ? pile.length : 1,
    }));
  });
}

/** Fans the hand along the bottom of `rect`. The slots are in drawing order. */
export function layoutHand(
  hand: HandDescription,
  selectedCards: readonly Card[],
  rect: Rect,
  sizing: HandSizing,
): HandSlot[] {
  const piles = createPiles(hand, selectedCards);
  const plainFit = fitRows(piles.length, rect.width, sizing.maxCardWidth);
  // The cards shrink to make room for the gaps between groups, but gaps never cost a row.
  const gappedFit = fitRows(
    piles.length + countGaps(piles) * GROUP_GAP,
    rect.width,
    sizing.maxCardWidth,
  );
  const { rowCount } = plainFit;
  const cardWidth = gappedFit.rowCount === rowCount ? gappedFit.cardWidth : MIN_CARD_WIDTH;
  const rowLength = Math.ceil(piles.length / rowCount);
  const lowestY = getBottom(rect) + (CARD_HEIGHT_RATIO / 2 - sizing.visibleHeightRatio) * cardWidth;
  const slots = createRange(rowCount).flatMap((rowIndex) => {
    const rowPiles = piles.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    const y = lowestY - (rowCount - 1 - rowIndex) * sizing.rowStepRatio * cardWidth;
    return layoutRow(rowPiles, rect, cardWidth, y);
  });
  return slots.map((slot) => {
    if (!selectedCards.includes(slot.handCard.card)) return slot;
    const y = slot.placement.y - (rowCount > 1 ? MULTI_ROW_LIFT_RATIO : LIFT_RATIO) * cardWidth;
    return { ...slot, placement: { ...slot.placement, y } };
  });
}
