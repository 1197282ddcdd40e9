import type { Card } from '../cards/card';
import { createRange, getItem } from '../collections/arrays';

export const MAX_SEAT_COUNT = 10;

/**
 * The `seatIndex` of a viewer without a seat. Its zones are empty, and it knows only public cards.
 * @alias
 */
export const SPECTATOR_SEAT_INDEX = MAX_SEAT_COUNT;

/** Names an ordered list of cards. `name:seatIndex` belongs to that seat; any other is shared. */
export type ZoneId = string;

/** The last card of a zone is its top. A missing zone is empty. */
export type Zones = Partial<Record<ZoneId, Card[]>>;

export const STOCK_ZONE: ZoneId = 'stock';
export const DISCARD_ZONE: ZoneId = 'discard';

const NO_CARDS: readonly Card[] = [];

/** Declares a zone that every seat has, and returns the function that gives a seat's id. */
export function defineSeatZone(name: string): (seatIndex: number) => ZoneId {
  const zoneIds = createRange(SPECTATOR_SEAT_INDEX + 1).map((seatIndex) => `${name}:${seatIndex}`);
  return (seatIndex) => getItem(zoneIds, seatIndex);
}

/** The holder always knows these cards, and their order is nobody else's to see. */
export const getHandZone = defineSeatZone('hand');
/** The cards in front of a seat: its card in the current trick, or a hand that it shows. */
export const getPlayedZone = defineSeatZone('played');
export const getWonZone = defineSeatZone('won');

export function getZoneOwner(zoneId: ZoneId): number | null {
  const separatorIndex = zoneId.indexOf(':');
  return separatorIndex === -1 ? null : Number(zoneId.slice(separatorIndex + 1));
}

/** Returns the zone of `seatIndex` that has the same name as the seat zone `zoneId`. */
export function replaceZoneOwner(zoneId: ZoneId, seatIndex: number): ZoneId {
  return zoneId.replace(/\d+$/, String(seatIndex));
}

const HOLDERS_BY_HAND_ZONE = new Map(
  createRange(SPECTATOR_SEAT_INDEX + 1).map((seatIndex) => [getHandZone(seatIndex), seatIndex]),
);

export function getHandHolder(zoneId: ZoneId): number | null {
  return HOLDERS_BY_HAND_ZONE.get(zoneId) ?? null;
}

export function getCards(table: { zones: Zones }, zoneId: ZoneId): readonly Card[] {
  return table.zones[zoneId] ?? NO_CARDS;
}

export function getTopCard(table: { zones: Zones }, zoneId: ZoneId): Card | null {
  return getCards(table, zoneId).at(-1) ?? null;
}

export function getSeatHand(table: { zones: Zones }, seatIndex: number): readonly Card[] {
  return getCards(table, getHandZone(seatIndex));
}

/** Returns the viewer's own hand. */
export function getHand(view: { zones: Zones; seatIndex: number }): readonly Card[] {
  return getSeatHand(view, view.seatIndex);
}

export function cloneZones(zones: Zones): Zones {
  const clone: Zones = {};
  for (const zoneId in zones) clone[zoneId] = zones[zoneId]?.slice();
  return clone;
}
