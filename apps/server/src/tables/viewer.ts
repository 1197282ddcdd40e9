import type { WaitingPlayer } from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { findPlayerSeat, type Display, type Table } from './table';
import type { SeatReference } from './tableQueries';

/** A display belongs to a session, so that a seated player's second device can be one. */
export interface Viewer extends SeatReference {
  sessionId: string;
}

export interface ViewerRole {
  /** Null for a viewer who receives public state only. */
  seatIndex: number | null;
  isDisplay: boolean;
}

export function findDisplay(table: Table, sessionId: string): Display | undefined {
  return table.displays.find((display) => display.sessionId === sessionId);
}

export function findWaitingPlayer(table: Table, userId: string): WaitingPlayer | undefined {
  return table.waitingPlayers.find(({ player }) => player.id === userId);
}

/** Throws unless the viewer is an approved display, a seated player or a waiting player. */
export function requireViewerRole(table: Table, { userId, sessionId }: Viewer): ViewerRole {
  if (table.status === 'closed') throw new ApiError('tableNotFound');
  const display = findDisplay(table, sessionId);
  if (display) {
    if (!display.isApproved) throw new ApiError('approvalPending');
    return { seatIndex: null, isDisplay: true };
  }
  const seat = findPlayerSeat(table, userId);
  if (!seat && !findWaitingPlayer(table, userId)) throw new ApiError('notMember');
  return { seatIndex: seat?.index ?? null, isDisplay: false };
}
