// Lays each seat's played cards in a ring that mirrors the seats.
import {
  createRange,
  getCards,
  getItem,
  getPlayedZone,
  sortBy,
  type Card,
  type Zones,
} from '@card-table/engine';

import {
  CARD_HEIGHT_RATIO,
  INDEX_WIDTH_RATIO,
  getBottom,
  getCenter,
  getCenteredOffset,
  isFlatRect,
  type CardSlot,
  type Placement,
  type Point,
  type Rect,
} from './geometry';

export interface TrickLayout {
  slots: CardSlot[];
  /** Where the viewer's card goes, while it is empty and the cards form a ring. */
  ownPlacement: Placement | null;
}

interface TrickInput {
  /** Clockwise from the viewer, with the centre of each seat's avatar. */
  seats: { seatIndex: number; point: Point }[];
  zones: Zones;
  highlightedCards: readonly Card[];
  rect: Rect;
  maxCardWidth: number;
}

export const MAX_RING_SEAT_COUNT = 7;
const RING_ROTATION = 7;
const ROTATED_WIDTH_RATIO = 1.15;
const ARCH_HEIGHT = 0.3;
/** A ring of narrower cards gives way to an arch of wider ones. */
const MIN_RING_CARD_WIDTH = 38;
/** Far enough apart for the piles of a war. */
const FLAT_PAIR_OFFSETS = [
  { x: 1.2, y: 0 },
  { x: -1.2, y: 0 },
];
/** Shown hands lie over their seats' avatars, at this share of the largest card width. */
const SHOWN_HAND_SCALE = 0.52;
const MAX_PILE_SPAN_RATIO = 1.7;
/** How much a step down outweighs a step left in drawing order, which keeps every index clear. */
const DEPTH_PER_Y = 0.6;

/** Returns each card's offset from the centre in card widths, clockwise from the viewer's. */
function listRingOffsets(seatCount: number): Point[] {
  const isLarge = seatCount > 4;
  const radiusX = isLarge ? 0.12 * seatCount + 0.15 : 0.66;
  const radiusY = isLarge ? 0.17 * seatCount : 0.76;
  return createRange(seatCount).map((index) => {
    const angle = (2 * Math.PI * index) / seatCount;
    return { x: -Math.sin(angle) * radiusX, y: Math.cos(angle) * radiusY };
  });
}

/** Like `listRingOffsets` for a flat centre: the opponents' cards arch over the viewer's. */
function listArchOffsets(seatCount: number): Point[] {
  if (seatCount === 2) return FLAT_PAIR_OFFSETS;
  const halfSpan = Math.max(1.3, 0.6 * (seatCount - 2));
  const opponentOffsets = createRange(seatCount - 1).map((index) => {
    const position = (2 * index) / (seatCount - 2) - 1;
    return { x: position * halfSpan, y: ARCH_HEIGHT * (position ** 2 - 1) };
  });
  // The viewer's card overlaps the one above it, so it lies to the right of that card's index.
  const x = seatCount % 2 === 0 ? INDEX_WIDTH_RATIO : 0;
  return [{ x, y: ARCH_HEIGHT }, ...opponentOffsets];
}

function fitOffsets({ seats, rect, maxCardWidth }: TrickInput, offsets: Point[]): Placement[] {
  const halfWidth = Math.max(...offsets.map(({ x }) => x));
  const ys = offsets.map(({ y }) => y);
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const width = Math.min(
    maxCardWidth,
    rect.width / (ROTATED_WIDTH_RATIO + 2 * halfWidth),
    rect.height / (CARD_HEIGHT_RATIO + bottom - top),
  );
  const center = getCenter(rect);
  return offsets.map(({ x, y }) => ({
    x: center.x + x * width,
    y: center.y + (y - (top + bottom) / 2) * width,
    width,
    rotation: seats.length === 2 ? 0 : (x / halfWidth) * RING_ROTATION,
  }));
}

function listRingPlacements(input: TrickInput): Placement[] {
  const arch = fitOffsets(input, listArchOffsets(input.seats.length));
  if (isFlatRect(input.rect)) return arch;
  const ring = fitOffsets(input, listRingOffsets(input.seats.length));
  const minWidth = Math.min(MIN_RING_CARD_WIDTH, getItem(arch, 0).width);
  return getItem(ring, 0).width < minWidth ? arch : ring;
}

function listSeatPlacements({ seats, rect, maxCardWidth }: TrickInput): Placement[] {
  const width = maxCardWidth * SHOWN_HAND_SCALE;
  const ownPoint = { x: getCenter(rect).x, y: getBottom(rect) - (width * CARD_HEIGHT_RATIO) / 2 };
  return seats.map(({ point }, index) => {
    const { x, y } = index === 0 ? ownPoint : { x: point.x, y: point.y - width / 4 };
    return { x, y, width, rotation: 0 };
  });
}

export function layoutTrick(input: TrickInput): TrickLayout {
  const { seats, zones, highlightedCards } = input;
  const piles = seats.map(({ seatIndex }) => getCards({ zones }, getPlayedZone(seatIndex)));
  const hasShownHands = seats.length > 2 && piles.some((cards) => cards.length > 1);
  const isRing = seats.length <= MAX_RING_SEAT_COUNT && !hasShownHands;
  const placements = isRing ? listRingPlacements(input) : listSeatPlacements(input);

  const slots = seats.flatMap(({ seatIndex }, position) => {
    const [cards = [], placement] = [piles[position], placements[position]];
    if (!placement) return [];
    const stepRatio = Math.min(INDEX_WIDTH_RATIO + 0.04, MAX_PILE_SPAN_RATIO / cards.length);
    return cards.map((card, index) => {
      const x = placement.x + getCenteredOffset(index, cards.length) * stepRatio * placement.width;
      const isHighlighted = highlightedCards.includes(card);
      const zoneId = getPlayedZone(seatIndex);
      return { zoneId, index, card, placement: { ...placement, x }, isHighlighted };
    });
  });
  return {
    slots: sortBy(slots, ({ placement }) => placement.x + DEPTH_PER_Y * placement.y),
    ownPlacement: isRing && piles[0]?.length === 0 ? (placements[0] ?? null) : null,
  };
}
