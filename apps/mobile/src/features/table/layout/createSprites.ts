// Turns a layout and the transfers of a frame into the cards to draw, each with where it flies from.
import {
  HIDDEN_CARD,
  STOCK_ZONE,
  getCards,
  getHandZone,
  getZoneOwner,
  type Card,
  type Frame,
  type TransferEvent,
  type ZoneId,
} from '@card-table/engine';

import { getCenter, type CardSlot, type Placement } from './geometry';
import type { TableLayout } from './layoutTable';

export interface Sprite {
  /** A known card keeps its key from zone to zone, so that it travels. */
  key: string;
  /** `HIDDEN_CARD` for a card that lies face down. */
  card: Card;
  placement: Placement;
  /** Where the sprite starts if it is new. Null makes it appear in position. */
  origin: Placement | null;
  delayMs: number;
  /** The card fades as it arrives, because its zone is not shown. */
  isLeaving: boolean;
  isHighlighted: boolean;
  isDimmed: boolean;
  /** Drawn as a `MiniatureCard`. */
  isMiniature: boolean;
  /** The seat whose card back it shows; null for the neutral back. */
  ownerIndex: number | null;
  /** The zone that the card leaves in this frame, if it moves. */
  sourceZoneId: ZoneId | null;
  /** Set for a card of the viewer's hand. */
  hand: { isMarked: boolean; pileSize: number } | null;
}

interface SpriteInput {
  layout: TableLayout;
  frame: Frame;
  frameId: number;
  seatIndex: number;
  selectedCards: readonly Card[];
  /** Cards that the viewer has played, and that have no position yet. */
  pendingCards: readonly Card[];
}

const STAGGER_MS = 40;
const MAX_DEAL_DELAY_MS = 800;
/** How many cards stand for a longer transfer whose destination is not shown. */
const MAX_LEAVING_CARD_COUNT = 5;
const SEAT_CARD_SCALE = 0.4;
const CENTER_CARD_SCALE = 0.8;
const PENDING_STEP = 24;

/** Returns where the cards of a zone are, whether or not the table shows it. */
function getAnchor(layout: TableLayout, zoneId: ZoneId): Placement {
  const shown = layout.areas.find(({ area }) => area.zoneId === zoneId);
  if (shown) return { ...getCenter(shown.rect), width: shown.cardWidth, rotation: 0 };
  const seatPoint = layout.seatPoints[getZoneOwner(zoneId) ?? -1];
  const { x, y } = seatPoint ?? getCenter(layout.center);
  const scale = seatPoint ? SEAT_CARD_SCALE : CENTER_CARD_SCALE;
  return { x, y, width: layout.regions.maxCardWidth * scale, rotation: 0 };
}

function findArrival(frame: Frame, slot: CardSlot): TransferEvent | undefined {
  const arrivals = frame.transfers.filter(({ from, to }) => to === slot.zoneId && from !== to);
  if (slot.card !== HIDDEN_CARD) return arrivals.find(({ cards }) => cards.includes(slot.card));
  const arrivedCount = arrivals.flatMap(({ cards }) => cards).length;
  const isNew = slot.index >= getCards(frame, slot.zoneId).length - arrivedCount;
  return isNew ? arrivals.at(-1) : undefined;
}

function createSlotSprite(input: SpriteInput, slot: CardSlot): Sprite {
  const { layout, frame } = input;
  const arrival = findArrival(frame, slot);
  const isOutlined = frame.hold
    ? frame.hold.highlightedCards.includes(slot.card)
    : slot.isHighlighted;
  return {
    key: slot.card === HIDDEN_CARD ? `${slot.zoneId}/${slot.index}` : slot.card,
    card: slot.isFaceDown ? HIDDEN_CARD : slot.card,
    placement: slot.placement,
    origin: arrival ? getAnchor(layout, arrival.from) : null,
    delayMs: 0,
    isLeaving: false,
    isHighlighted: isOutlined ?? false,
    isDimmed: slot.isDimmed ?? false,
    isMiniature: slot.isMiniature ?? false,
    ownerIndex: getZoneOwner(slot.zoneId),
    sourceZoneId: arrival?.from ?? null,
    hand: null,
  };
}

function listHandSprites(input: SpriteInput): Sprite[] {
  const zoneId = getHandZone(input.seatIndex);
  return input.layout.hand.map(({ handCard, placement, pileSize }, index) => ({
    ...createSlotSprite(input, { zoneId, index, card: handCard.card, placement }),
    isHighlighted: input.selectedCards.includes(handCard.card),
    isDimmed: handCard.rejection !== null,
    hand: { isMarked: handCard.isMarked ?? false, pileSize },
  }));
}

function listPendingSlots({ layout, pendingCards }: SpriteInput): CardSlot[] {
  const anchor = getAnchor(layout, 'pending');
  return pendingCards.map((card, index) => {
    const placement = { ...anchor, x: anchor.x + index * PENDING_STEP };
    return { zoneId: 'pending', index, card, placement };
  });
}

/** Returns the cards that fly to a zone where they have no slot, such as an opponent's hand. */
function listLeavingSprites(input: SpriteInput, shownSprites: readonly Sprite[]): Sprite[] {
  const { layout, frame, frameId } = input;
  const usedKeys = new Set(shownSprites.map((sprite) => sprite.key));
  const shownZoneIds = layout.areas.map(({ area }) => area.zoneId);
  const slotZoneIds = (layout.trick?.slots ?? []).map((slot) => slot.zoneId);
  return frame.transfers.flatMap(({ from, to, cards }, transferIndex) => {
    const showsHiddenCards = shownZoneIds.includes(to) || slotZoneIds.includes(to);
    return cards.slice(-MAX_LEAVING_CARD_COUNT).flatMap((card, index): Sprite[] => {
      const isHidden = card === HIDDEN_CARD;
      const key = isHidden ? `${frameId}/${transferIndex}/${index}` : card;
      if (from === to || usedKeys.has(key) || (isHidden && showsHiddenCards)) return [];
      usedKeys.add(key);
      const slot = { zoneId: to, index, card, placement: getAnchor(layout, to) };
      const origin = getAnchor(layout, from);
      const ownerIndex = getZoneOwner(from);
      return [{ ...createSlotSprite(input, slot), key, origin, ownerIndex, isLeaving: true }];
    });
  });
}

/** Deals the arriving cards of all seats in turn, one after another. */
function staggerDeal(sprites: Sprite[], input: SpriteInput): Sprite[] {
  const origin = getAnchor(input.layout, STOCK_ZONE);
  const getDestination = ({ hand, placement }: Sprite): string =>
    hand ? 'hand' : `${placement.x}/${placement.y}`;
  const dealtSprites = sprites.filter((sprite) => sprite.origin !== null);
  const durationMs = Math.min(MAX_DEAL_DELAY_MS, STAGGER_MS * dealtSprites.length);
  return sprites.map((sprite) => {
    const group = dealtSprites.filter((other) => getDestination(other) === getDestination(sprite));
    const index = group.indexOf(sprite);
    return index === -1
      ? sprite
      : { ...sprite, origin, delayMs: (durationMs * index) / group.length };
  });
}

/** The sprites are in drawing order. */
export function createSprites(input: SpriteInput): Sprite[] {
  const { layout, frame } = input;
  const slots = [
    ...layout.areas.flatMap((area) => area.slots),
    ...(layout.trick?.slots ?? []),
    ...listPendingSlots(input),
  ];
  const tableSprites = slots.map((slot) => createSlotSprite(input, slot));
  const handSprites = listHandSprites(input);
  const leavingSprites = listLeavingSprites(input, [...tableSprites, ...handSprites]);
  const sprites = [...tableSprites, ...leavingSprites, ...handSprites];
  return frame.isDeal ? staggerDeal(sprites, input) : sprites;
}
