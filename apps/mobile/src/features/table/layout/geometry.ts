import type { Card, ZoneId } from '@card-table/engine';

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** Where a card lies. `x` and `y` are its centre, and `rotation` is in degrees. */
export interface Placement extends Point {
  width: number;
  rotation: number;
}

/** One card of a zone as the table shows it. */
export interface CardSlot {
  zoneId: ZoneId;
  index: number;
  card: Card;
  placement: Placement;
  isFaceDown?: boolean;
  isHighlighted?: boolean;
  isDimmed?: boolean;
  isMiniature?: boolean;
}

// All ratios in the layout are fractions of a card's width.
export const CARD_HEIGHT_RATIO = 7 / 5;
/** The left part of a card that holds its whole index. */
export const INDEX_WIDTH_RATIO = 0.36;

export function createRect(left: number, top: number, right: number, bottom: number): Rect {
  return { x: left, y: top, width: Math.max(0, right - left), height: Math.max(0, bottom - top) };
}

export function getRight(rect: Rect): number {
  return rect.x + rect.width;
}

export function getBottom(rect: Rect): number {
  return rect.y + rect.height;
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function getBoundingRect(rects: readonly Rect[]): Rect {
  return createRect(
    Math.min(...rects.map(({ x }) => x)),
    Math.min(...rects.map(({ y }) => y)),
    Math.max(...rects.map(getRight)),
    Math.max(...rects.map(getBottom)),
  );
}

export function isFlatRect(rect: Rect): boolean {
  return rect.width > rect.height * 2;
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= getRight(rect) && y >= rect.y && y <= getBottom(rect);
}

export function getCardRect({ x, y, width }: Placement): Rect {
  const height = width * CARD_HEIGHT_RATIO;
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Returns how many steps item `index` lies from the middle of `count` items. */
export function getCenteredOffset(index: number, count: number): number {
  return index - (count - 1) / 2;
}

/** Returns the style that positions a view at `rect`. */
export function getRectStyle(rect: Rect): {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
} {
  return {
    position: 'absolute',
    left: rect.x,
    top: rect.y,
    width: rect.width,
    height: rect.height,
  };
}
