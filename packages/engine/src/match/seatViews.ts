// Every seat's view of a match, kept current without redacting every zone again for each move.
import { dequal } from 'dequal/lite';
import { getItem } from '../collections/arrays';
import { listChangedZones } from '../round/events';
import type { SeatView } from '../round/round';
import { listSeats } from '../round/seats';
import { createSeatView, getPrivateZone, updatePublicZones } from '../round/seatView';
import type { ZoneId, Zones } from '../round/zones';
import type { Match, MatchStep } from './match';
import {
  createPrivateView,
  createPublicView,
  type PrivateView,
  type PublicMatchView,
} from './matchView';

export interface SeatViews {
  match: Match;
  publicView: PublicMatchView;
  /** Indexed by seat. */
  privateViews: PrivateView[];
}

export function createSeatViews(match: Match): SeatViews {
  const publicView = createPublicView(match);
  const privateViews = listSeats(match.config).map((seatIndex) =>
    createPrivateView(match, seatIndex, publicView),
  );
  return { match, publicView, privateViews };
}

export function getSeatView(views: SeatViews, seatIndex: number): SeatView {
  const { match, publicView, privateViews } = views;
  const zones = { ...publicView.round.zones, ...getItem(privateViews, seatIndex).zones };
  return createSeatView(match.round, seatIndex, zones);
}

interface ViewChange extends Omit<SeatViews, 'privateViews'> {
  changedZoneIds: ZoneId[];
}

function updatePrivateZones(previousZones: Zones, seatIndex: number, change: ViewChange): Zones {
  const { match, publicView, changedZoneIds } = change;
  const zones: Zones = {};
  let hasChanged = false;
  for (const zoneId of changedZoneIds) {
    const cards = getPrivateZone(match.round, zoneId, seatIndex, publicView.round.zones);
    if (cards) zones[zoneId] = cards;
    hasChanged ||= !dequal(cards, previousZones[zoneId]);
  }
  if (!hasChanged) return previousZones;

  for (const zoneId in previousZones) {
    if (!changedZoneIds.includes(zoneId)) zones[zoneId] = previousZones[zoneId];
  }
  return zones;
}

/**
 * Equals `createSeatViews(step.match)`, where `step` follows `previous.match`. A private view that
 * the step leaves unchanged keeps its identity.
 */
export function updateSeatViews(previous: SeatViews, { match, events }: MatchStep): SeatViews {
  if (events.some((event) => event.kind === 'deal')) return createSeatViews(match);

  const changedZoneIds = listChangedZones(events);
  const previousZones = previous.publicView.round.zones;
  const publicZones = updatePublicZones(match.round, previousZones, changedZoneIds);
  const publicView = createPublicView(match, publicZones);
  const change = { match, publicView, changedZoneIds };
  const privateViews = previous.privateViews.map((view, seatIndex) => {
    const zones = updatePrivateZones(view.zones, seatIndex, change);
    const privateState = match.round.privateStates[seatIndex] ?? null;
    const isUnchanged = zones === view.zones && dequal(privateState, view.privateState);
    return isUnchanged ? view : { zones, privateState };
  });
  return { match, publicView, privateViews };
}
