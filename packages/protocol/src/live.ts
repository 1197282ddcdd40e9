import type { PrivateView, TableEvent, ViewPatch } from '@card-table/engine';
import type { EmojiId } from './cosmetics';
import type { ErrorDetail } from './errors';
import type { FriendsChangedEvent, FriendStatusEvent } from './friends';
import type { InviteEvent } from './invites';
import type { NoticeEvent } from './moderation';
import type { PublicMatchState, TurnTimer } from './match';
import type { QuickMatchEvent } from './quickMatch';
import type { TableView } from './table';

export const LIVE_PATH = '/live';

export const CLOSE_CODES = {
  invalidMessage: 4400,
  /** Get a new session before reconnecting. */
  unauthorized: 4401,
  heartbeatTimeout: 4408,
  /** The same device opened a newer socket. Do not reconnect automatically. */
  replaced: 4409,
  updateRequired: 4426,
  tooManySockets: 4429,
} as const;

/** `auth` comes first. A socket has one table subscription, which `subscribe` replaces. */
export type ClientMessage =
  | { type: 'auth'; token: string; protocolVersion?: number }
  | { type: 'subscribe'; tableId: string }
  | { type: 'unsubscribe' }
  | { type: 'ping' };

/** Any change to the table: seats, host, status, settings or the shuffle commitment. */
export interface SeatUpdateEvent {
  type: 'seat-update';
  table: TableView;
}

/** The public effects of the move `seq`, or of the first deal when `seq` is 0. */
export interface MoveEvent {
  type: 'move';
  tableId: string;
  matchId: string;
  seq: number;
  events: TableEvent[];
}

/** The last event of its `seq`: the client applies it together with that `hand` and `move`. */
export interface StateEvent extends PublicMatchState {
  type: 'state';
  tableId: string;
}

/** A `move` and its `state` in one, with only what differs from the view of the previous `seq`. */
export interface PatchEvent extends Omit<MoveEvent, 'type'> {
  type: 'patch';
  patch: ViewPatch;
  timer: TurnTimer | null;
}

export interface EmojiEvent {
  type: 'emoji';
  tableId: string;
  seatIndex: number;
  emojiId: EmojiId;
}

/**
 * Precedes the `move` or `patch` of its `seq`. Without one, the seat keeps its previous `hand` and
 * sees only the public events of that move.
 */
export interface HandEvent {
  type: 'hand';
  tableId: string;
  matchId: string;
  seq: number;
  hand: PrivateView;
  /** The move's events as this seat sees them. They replace those of the `move` event. */
  events: TableEvent[];
}

/** The player or the display is no longer at the table, and the subscription to it has ended. */
export interface UnseatedEvent {
  type: 'unseated';
  tableId: string;
  reason: 'left' | 'removed';
}

/** The host approved this device as a display, so it can now subscribe. */
export interface DisplayApprovedEvent {
  type: 'display-approved';
  tableId: string;
}

/** The committed position of the subscribed table. A client that is behind refetches the state. */
export interface TablePosition {
  tableId: string;
  version: number;
  /** Null until the match is dealt. */
  seq: number | null;
}

export type TableRoomEvent = SeatUpdateEvent | EmojiEvent;
export type ViewEvent = MoveEvent | StateEvent | PatchEvent;
export type SessionRoomEvent = DisplayApprovedEvent | UnseatedEvent;
export type UserRoomEvent =
  | HandEvent
  | UnseatedEvent
  | FriendsChangedEvent
  | FriendStatusEvent
  | InviteEvent
  | NoticeEvent
  | QuickMatchEvent;

export type ServerMessage =
  | TableRoomEvent
  | ViewEvent
  | UserRoomEvent
  | SessionRoomEvent
  | { type: 'authenticated'; userId: string }
  | { type: 'error'; error: ErrorDetail }
  | { type: 'subscribed'; tableId: string }
  | { type: 'subscribe-error'; tableId: string; error: ErrorDetail }
  | { type: 'pong'; position: TablePosition | null };
