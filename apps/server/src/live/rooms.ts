import type {
  SessionRoomEvent,
  TableRoomEvent,
  UserRoomEvent,
  ViewEvent,
} from '@card-table/protocol';
import type { PubSub } from '../pubSub';

const VIEW_FORMATS = ['whole', 'patch'] as const;

/** How a socket receives the public view after a move: whole, or as what has changed. */
export type ViewFormat = (typeof VIEW_FORMATS)[number];

/**
 * A table has one room for each format. During a rolling upgrade, a process of release 1.1 expects
 * whole views in `table:{id}`.
 */
export function getTableRoom(tableId: string, format: ViewFormat): string {
  return format === 'whole' ? `table:${tableId}` : `table:${tableId}:${format}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** The part of a user's room that only a socket at the table joins, and never a display's. */
export function getHandChannel(userId: string): string {
  return `${getUserRoom(userId)}:hand`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/**
 * Carries the id of each table that the holder loses access to. Never forwarded to a client.
 * `holderId` is a player's user id, or a display's session id.
 */
export function getRevocationChannel(holderId: string): string {
  return `revocation:${holderId}`;
}

/** Carries the opening time of each socket of the session's device. Never forwarded to a client. */
export function getDeviceChannel(sessionId: string): string {
  return `device:${sessionId}`;
}

/** Carries the id of every revoked session, to each process's token cache. */
export const SESSION_REVOCATIONS_CHANNEL = 'session-revocations';

/** Tells the session's socket that the session is revoked. */
export function getSessionEndChannel(sessionId: string): string {
  return `session-end:${sessionId}`;
}

export function publishToTable(pubSub: PubSub, tableId: string, event: TableRoomEvent): void {
  const message = JSON.stringify(event);
  for (const format of VIEW_FORMATS) pubSub.publish(getTableRoom(tableId, format), message);
}

/** Serializes `events` only if a socket may be subscribed to `tableRoom`. */
export function publishView(pubSub: PubSub, tableRoom: string, events: ViewEvent[]): void {
  if (!pubSub.mayHaveListeners(tableRoom)) return;
  for (const event of events) pubSub.publish(tableRoom, JSON.stringify(event));
}

export function publishToUser(pubSub: PubSub, userId: string, event: UserRoomEvent): void {
  const channel = event.type === 'hand' ? getHandChannel(userId) : getUserRoom(userId);
  pubSub.publish(channel, JSON.stringify(event));
}

export function publishToSession(pubSub: PubSub, sessionId: string, event: SessionRoomEvent): void {
  pubSub.publish(getSessionRoom(sessionId), JSON.stringify(event));
}
