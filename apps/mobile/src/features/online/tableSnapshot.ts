import { applyViewPatch, type TableEvent } from '@card-table/engine';
import {
  EMPTY_HAND,
  type HandEvent,
  type MoveEvent,
  type PatchEvent,
  type PublicMatchState,
  type TablePosition,
  type TableView,
  type ViewerStateResponse,
} from '@card-table/protocol';

/** Everything that the server has told this device about its table. */
export type TableSnapshot = ViewerStateResponse;

/** A snapshot, and the events that led to it. A fetched snapshot has none. */
export interface SnapshotUpdate {
  snapshot: TableSnapshot;
  events: TableEvent[];
}

/** The latest parts of a move, which wait for their `state` event. */
export interface PendingEvents {
  hand?: HandEvent;
  move?: MoveEvent;
}

/** After a `gap`, fetch the state. */
export type EventOutcome = SnapshotUpdate | 'duplicate' | 'gap';

const SEQ_BEFORE_DEAL = -1;

function getSeq(snapshot: TableSnapshot): number {
  return snapshot.match?.seq ?? SEQ_BEFORE_DEAL;
}

/** Returns `snapshot` itself when `table` is not newer. */
export function applyTableView(snapshot: TableSnapshot, table: TableView): TableSnapshot {
  if (table.version <= snapshot.table.version) return snapshot;
  const ownSeat = table.seats.find((seat) => seat.player?.id === snapshot.userId);
  const isSameMatch = table.match?.id === snapshot.match?.matchId;
  return {
    ...snapshot,
    table,
    seatIndex: snapshot.isDisplay ? null : (ownSeat?.index ?? snapshot.seatIndex),
    match: isSameMatch ? snapshot.match : null,
  };
}

/** The viewer has taken over a seat in the match that they watched, and lacks its hand. */
export function isTakeover(previous: TableSnapshot, next: TableSnapshot): boolean {
  return previous.seatIndex === null && next.seatIndex !== null && next.match !== null;
}

/** Applies a `state` event together with its `hand` and `move`. */
export function applyStateEvent(
  snapshot: TableSnapshot,
  { matchId, seq, view, timer }: PublicMatchState,
  pending: PendingEvents,
): EventOutcome {
  if (matchId !== snapshot.table.match?.id) return 'gap';
  if (seq <= getSeq(snapshot)) return 'duplicate';

  const isPartOfMove = (event?: HandEvent | MoveEvent): boolean =>
    event?.matchId === matchId && event.seq === seq;
  const move = isPartOfMove(pending.move) ? pending.move : undefined;
  const hand = isPartOfMove(pending.hand) ? pending.hand : undefined;
  if (seq > getSeq(snapshot) + 1 || move === undefined) return 'gap';

  // A move without a `hand` event leaves the private view unchanged.
  const privateView = hand?.hand ?? snapshot.match?.hand ?? EMPTY_HAND;
  const match = { matchId, seq, view, timer, hand: privateView };
  return { snapshot: { ...snapshot, match }, events: hand?.events ?? move.events };
}

/** Applies a `patch` event as the `move` and the `state` that it stands for. */
export function applyPatchEvent(
  snapshot: TableSnapshot,
  event: PatchEvent,
  { hand }: PendingEvents,
): EventOutcome {
  if (!snapshot.match) return 'gap';
  const view = applyViewPatch(snapshot.match.view, event.patch);
  return applyStateEvent(snapshot, { ...event, view }, { hand, move: { ...event, type: 'move' } });
}

export function isSnapshotBehind(snapshot: TableSnapshot, position: TablePosition): boolean {
  const committedSeq = position.seq ?? SEQ_BEFORE_DEAL;
  return position.version > snapshot.table.version || committedSeq > getSeq(snapshot);
}
