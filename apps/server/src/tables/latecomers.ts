// How a player joins a locked table whose first match has started.
import { MAX_WAITING_PLAYER_COUNT, type Player, type WaitingPlayer } from '@card-table/protocol';
import { applySeatCosmetics } from '../cosmetics/equipped';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { findMatchSeat, insertTakeover } from '../matches/matchSeatRepository';
import { addRemovedPlayer, requireAdmission } from './admission';
import { occupySeat, seatPlayer, seatWaitingPlayer } from './seating';
import { requireSeat, requireStatus, type Table } from './table';
import type { TableTransaction } from './TableStore';
import { findWaitingPlayer } from './viewer';

function addWaitingPlayer(table: Table, player: Player, hasPlayedMatch: boolean): void {
  if (table.waitingPlayers.length >= MAX_WAITING_PLAYER_COUNT) throw new ApiError('tableFull');
  table.waitingPlayers.push({ player, isConnected: false, seatRequest: null, hasPlayedMatch });
}

/** A player who left after finishing the table's match gets that seat back from its bot. */
export async function admitPlayer(
  table: Table,
  player: Player,
  canWait: boolean,
  database: Database,
): Promise<void> {
  await requireAdmission(table, player.id, database);
  const matchSeat = table.match && (await findMatchSeat(database, table.match.id, player.id));
  const waits = canWait && table.status !== 'lobby' && !table.isQuickMatch;
  if (matchSeat?.hasFinished) occupySeat(table, matchSeat.seatIndex, player);
  else if (waits) addWaitingPlayer(table, player, Boolean(matchSeat));
  else seatPlayer(table, player);
}

/** A player who has seen one hand of a match must not see another. */
function requireTakeover(table: Table, waitingPlayer: WaitingPlayer, seatIndex: number): void {
  if (waitingPlayer.hasPlayedMatch || waitingPlayer.seatRequest?.status === 'declined') {
    throw new ApiError('takeoverNotAllowed');
  }
  if (requireSeat(table, seatIndex).player) throw new ApiError('seatTaken', { seatIndex });
}

/** A `seatIndex` of null withdraws a pending request. */
export function requestTakeover(table: Table, userId: string, seatIndex: number | null): void {
  const waitingPlayer = findWaitingPlayer(table, userId);
  if (!waitingPlayer) throw new ApiError('notMember');
  requireStatus(table, 'playing');
  if (seatIndex !== null) {
    requireTakeover(table, waitingPlayer, seatIndex);
    waitingPlayer.seatRequest = { seatIndex, status: 'pending' };
  } else if (waitingPlayer.seatRequest?.status === 'pending') {
    waitingPlayer.seatRequest = null;
  }
}

export async function answerTakeover(
  table: Table,
  userId: string,
  isApproved: boolean,
  transaction: TableTransaction,
): Promise<void> {
  const waitingPlayer = findWaitingPlayer(table, userId);
  const request = waitingPlayer?.seatRequest;
  if (!waitingPlayer || request?.status !== 'pending') throw new ApiError('requestWithdrawn');
  if (!isApproved) {
    request.status = 'declined';
    return;
  }
  // The nonces belong to the players who start the match.
  if (!table.match?.nonces) throw new ApiError('matchNotInProgress', { status: table.status });
  const { seatIndex } = request;
  requireTakeover(table, waitingPlayer, seatIndex);
  await insertTakeover(transaction.database, table.match.id, seatIndex, userId);
  seatWaitingPlayer(table, seatIndex, waitingPlayer);
  await applySeatCosmetics([requireSeat(table, seatIndex)], transaction);

  for (const other of table.waitingPlayers) {
    const isForSameSeat = other.seatRequest?.seatIndex === seatIndex;
    if (isForSameSeat && other.seatRequest?.status === 'pending') other.seatRequest = null;
  }
}

export async function removeWaitingPlayer(
  table: Table,
  userId: string,
  database: Database,
): Promise<void> {
  const waitingPlayer = findWaitingPlayer(table, userId);
  if (!waitingPlayer) throw new ApiError('playerNotFound');
  table.waitingPlayers = table.waitingPlayers.filter((other) => other !== waitingPlayer);
  await addRemovedPlayer(table, waitingPlayer.player, database);
}
