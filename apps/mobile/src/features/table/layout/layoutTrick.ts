// Lays each seat's played cards in a ring that mirrors the seats.
import { getCards, getPlayedZone, sortBy, type Card, type Zones } from '@card-table/engine';

import {
  CARD_HEIGHT_RATIO,
  INDEX_WIDTH_RATIO,
  getBottom,
  getCenter,
  getCenteredOffset,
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

export interface TrickInput {
  /** Clockwise from the viewer, with the centre of each seat's avatar. */
  seats: { seatIndex: number; point: Point }[];
  zones: Zones;
  highlightedCards: readonly Card[];
  rect: Rect;
  maxCardWidth: number;
}

const MAX_RING_SEAT_COUNT = 7;
const RING_ROTATION = 7;
/** Shown hands lie over their seats' avatars, at this share of the largest card width. */
const SHOWN_HAND_SCALE = 0.52;
const MAX_PILE_SPAN_RATIO = 1.7;
/** How much a step down outweighs a step left in drawing order, which keeps every index clear. */
const DEPTH_PER_Y = 0.6;

/** Returns the ring's radii as fractions of the card's width. */
function getRadii(seatCount: number, rect: Rect): Point {
  const isFlat = rect.width > rect.height * 2;
  if (isFlat) return { x: Math.max(1.2, 0.3 * seatCount), y: seatCount === 2 ? 0.1 : 0.38 };
  if (seatCount === 2) return { x: 0.6, y: 0.76 };
  return seatCount <= 4 ? { x: 0.66, y: 0.76 } : { x: 0.14 * seatCount + 0.1, y: 0.16 * seatCount };
}

function listRingPlacements({ seats, rect, maxCardWidth }: TrickInput): Placement[] {
  const radii = getRadii(seats.length, rect);
  const width = Math.min(
    maxCardWidth,
    rect.width / (1.1 + 2 * radii.x),
    rect.height / (CARD_HEIGHT_RATIO + 2 * radii.y),
  );
  const center = getCenter(rect);
  // Two flat seats would overlap one above the other, so they lie side by side.
  const skew = seats.length === 2 && radii.x > 1 ? 1.45 : 0;
  return seats.map((_seat, index) => {
    const angle = (2 * Math.PI * index) / seats.length;
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    return {
      x: center.x + (cosine * skew - sine * radii.x) * width,
      y: center.y + cosine * radii.y * width,
      width,
      rotation: -sine * RING_ROTATION,
    };
  });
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
