import type { TableRoomEvent, UserRoomEvent } from '@card-table/protocol';
import type { PubSub } from '../pubSub';

export function getTableRoom(tableId: string): string {
  return `table:${tableId}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** Carries the id of each table that the user loses access to. Never forwarded to a client. */
export function getRevocationChannel(userId: string): string {
  return `revocation:${userId}`;
}

/** Carries the id of each socket that the session's device opens. Never forwarded to a client. */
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
  pubSub.publish(getTableRoom(tableId), JSON.stringify(event));
}

export function publishToUser(pubSub: PubSub, userId: string, event: UserRoomEvent): void {
  pubSub.publish(getUserRoom(userId), JSON.stringify(event));
}
