// The difference between two public views of one deal.
import { dequal } from 'dequal/lite';
import type { Zones } from '../round/zones';
import type { MatchStatus, PublicMatchView } from './matchView';

export interface ViewPatch {
  status: Partial<MatchStatus>;
  /** Each changed zone in full. An emptied zone is `[]`. */
  zones: Zones;
  /** Each changed field of the game's state in full. A state never loses a field during a deal. */
  state: object;
}

function getChangedFields<Fields extends object>(previous: Fields, next: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in next) {
    if (!dequal(previous[key], next[key])) changedFields[key] = next[key];
  }
  return changedFields;
}

function getState({ round }: PublicMatchView): object {
  if (typeof round.state === 'object' && round.state !== null) return round.state;
  throw new TypeError(`round.state is ${typeof round.state}, expected an object`);
}

/** Returns null when `next` belongs to another deal, where nearly everything differs. */
export function createViewPatch(
  previous: PublicMatchView,
  next: PublicMatchView,
): ViewPatch | null {
  if (previous.dealIndex !== next.dealIndex) return null;
  const zones = getChangedFields(previous.round.zones, next.round.zones);
  for (const zoneId in previous.round.zones) {
    if (!(zoneId in next.round.zones)) zones[zoneId] = [];
  }
  const status = getChangedFields(previous, { ...next, round: previous.round });
  return { status, zones, state: getChangedFields(getState(previous), getState(next)) };
}

export function applyViewPatch(view: PublicMatchView, patch: ViewPatch): PublicMatchView {
  const zoneEntries = Object.entries({ ...view.round.zones, ...patch.zones });
  const zones = Object.fromEntries(zoneEntries.filter(([, cards = []]) => cards.length > 0));
  const state = { ...getState(view), ...patch.state };
  return { ...view, ...patch.status, round: { ...view.round, zones, state } };
}
