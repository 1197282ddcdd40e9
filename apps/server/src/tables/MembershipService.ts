import { createRange, findGame, getItem } from '@card-table/engine';
import {
  DEFAULT_TURN_TIMEOUT_SECONDS,
  type CreateTableRequest,
  type Player,
  type Profile,
} from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { mergeProfile } from '../users/profile';
import { markPlayerSeen, updateProfile } from '../users/userRepository';
import { seatPlayer, vacateSeat } from './seating';
import {
  createSeat,
  findPlayerSeat,
  requirePlayerSeat,
  requireRules,
  setSeatPlayer,
  type Table,
} from './table';
import { findActiveTable } from './tableQueries';
import { insertTable } from './tableRepository';
import type { TableStore, TableTransaction } from './TableStore';

/** Leaving a match is a loss, so creating or joining a table never does it implicitly. */
export async function leavePreviousTable(
  table: Table,
  userId: string,
  transaction: TableTransaction,
): Promise<void> {
  const seat = findPlayerSeat(table, userId);
  if (!seat) return;
  if (table.status === 'playing') throw new ApiError('alreadyInMatch', { tableId: table.id });
  await vacateSeat(table, seat, transaction);
}

/** Locks `tableId`, after taking the user out of any other table. */
export async function lockNextTable(
  tableId: string,
  userId: string,
  transaction: TableTransaction,
): Promise<Table> {
  const previousId = (await findActiveTable(transaction.database, userId))?.id;
  if (previousId === undefined || previousId === tableId) return transaction.lockTable(tableId);

  // Lock in id order, so that two players who trade tables cannot deadlock.
  const earlyTable = tableId < previousId ? await transaction.lockTable(tableId) : null;
  const previousTable = await transaction.lockTable(previousId);
  await leavePreviousTable(previousTable, userId, transaction);
  return earlyTable ?? transaction.lockTable(tableId);
}

/** Keeps each user at one table at most. Every entry locks the user's row before any table. */
export class MembershipService {
  constructor(private readonly tables: TableStore) {}

  createTable(userId: string, request: CreateTableRequest): Promise<Table> {
    const { gameId, houseRules = {}, turnTimeoutSeconds = DEFAULT_TURN_TIMEOUT_SECONDS } = request;
    const game = findGame(gameId);
    if (!game) throw new ApiError('gameNotFound');
    const { seatCounts } = requireRules(game, houseRules);
    const seatCount = request.seatCount ?? getItem(seatCounts, 0);
    if (!seatCounts.includes(seatCount)) throw new ApiError('invalidSeatCount', { seatCounts });

    return this.tables.runTransaction(userId, async (transaction) => {
      const { database, now } = transaction;
      const host = await markPlayerSeen(database, userId, now);
      const newTable = { hostId: userId, game, seatCount, houseRules, turnTimeoutSeconds };
      const tableId = await insertTable(database, newTable, now);
      const table = await lockNextTable(tableId, userId, transaction);
      table.seats = createRange(seatCount).map((index) => createSeat(index));
      seatPlayer(table, host);
      return table;
    });
  }

  /** A player who already has a seat at the table keeps it. */
  async joinTable(userId: string, tableId: string): Promise<void> {
    await this.tables.runTransaction(userId, async (transaction) => {
      const player = await markPlayerSeen(transaction.database, userId, transaction.now);
      const table = await lockNextTable(tableId, userId, transaction);
      if (table.status === 'closed') throw new ApiError('tableNotFound');
      if (!findPlayerSeat(table, userId)) seatPlayer(table, player);
      table.lastActivityAt = transaction.now;
    });
  }

  async leaveTable(userId: string, tableId: string): Promise<void> {
    await this.tables.updateAsMember(tableId, userId, (table, transaction) =>
      vacateSeat(table, requirePlayerSeat(table, userId), transaction),
    );
  }

  /** Saves the profile, and shows it at the user's table. */
  changeProfile(userId: string, changes: Partial<Profile>): Promise<Player> {
    return this.tables.runTransaction(userId, async (transaction) => {
      const { database, now } = transaction;
      const profile = mergeProfile(await markPlayerSeen(database, userId, now), changes);
      const activeTable = await findActiveTable(database, userId);
      const seat =
        activeTable && findPlayerSeat(await transaction.lockTable(activeTable.id), userId);
      const player = await updateProfile(database, userId, profile);
      if (seat) setSeatPlayer(seat, player);
      return player;
    });
  }
}
