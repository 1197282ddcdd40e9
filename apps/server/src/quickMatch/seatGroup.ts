import { createRange, getItem, type BotLevel } from '@card-table/engine';
import { DEFAULT_TURN_TIMEOUT_SECONDS } from '@card-table/protocol';
import { startMatch } from '../matches/matchLifecycle';
import { leavePreviousTable } from '../tables/MembershipService';
import { seatBots, seatPlayer } from '../tables/seating';
import { createSeat, findPlayerSeat, type Table } from '../tables/table';
import { findActiveTable } from '../tables/tableQueries';
import { insertTable } from '../tables/tableRepository';
import type { TableTransaction } from '../tables/TableStore';
import { markPlayerSeen } from '../users/userRepository';
import type { Group } from './planGroups';
import { deleteEntries, lockEntries } from './queueRepository';

const BOT_LEVEL: BotLevel = 'easy';

/** Locks each table once and in id order, like every other change of table. */
async function lockPreviousTables(
  userIds: string[],
  transaction: TableTransaction,
): Promise<Table[]> {
  const tableIds = new Set<string>();
  for (const userId of userIds) {
    const activeTable = await findActiveTable(transaction.database, userId);
    if (activeTable) tableIds.add(activeTable.id);
  }
  const tables: Table[] = [];
  for (const tableId of [...tableIds].sort()) tables.push(await transaction.lockTable(tableId));
  return tables;
}

/** Starts the group's match and returns its table id, or null if the group is out of date. */
export async function seatGroup(
  { game, seatCount, entries }: Group,
  transaction: TableTransaction,
): Promise<string | null> {
  const { database, now } = transaction;
  const userIds = entries.map((entry) => entry.userId);
  if (!(await lockEntries(database, entries))) return null;
  const previousTables = await lockPreviousTables(userIds, transaction);
  const isAnyoneInMatch = previousTables.some(
    (table) => table.status === 'playing' && userIds.some((id) => findPlayerSeat(table, id)),
  );
  if (isAnyoneInMatch) return null;

  await deleteEntries(database, userIds);
  for (const previousTable of previousTables) {
    for (const userId of userIds) await leavePreviousTable(previousTable, userId, transaction);
  }

  const newTable = {
    hostId: getItem(userIds, 0),
    game,
    seatCount,
    houseRules: {},
    isQuickMatch: true,
    turnTimeoutSeconds: DEFAULT_TURN_TIMEOUT_SECONDS,
  };
  const tableId = await insertTable(database, newTable, now);
  const table = await transaction.lockTable(tableId);
  table.seats = createRange(seatCount).map((index) => createSeat(index));
  for (const userId of userIds) seatPlayer(table, await markPlayerSeen(database, userId, now));
  seatBots(table, BOT_LEVEL);
  await startMatch(table, transaction);
  return tableId;
}
