import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { transferEntitlements } from '../entitlements/entitlementRepository';
import { deleteBlockedFriendships } from '../friends/blockRepository';
import { ApiError } from '../http/ApiError';
import { findMatchSeat } from '../matches/matchSeatRepository';
import { leavePreviousTable, lockNextTable } from '../tables/MembershipService';
import { replacePlayer } from '../tables/seating';
import type { Table } from '../tables/table';
import { findActiveTable } from '../tables/tableQueries';
import type { TableTransaction } from '../tables/TableStore';
import { markPlayerSeen } from '../users/userRepository';
import { deleteUserRow } from './accountRepository';

/** A user has one result per match, so one who left a match cannot take another seat in it. */
async function requireNewToMatch(database: Database, table: Table, userId: string): Promise<void> {
  if (table.status !== 'playing' || !table.match) return;
  const previousSeat = await findMatchSeat(database, table.match.id, userId);
  if (previousSeat) throw new ApiError('alreadyInMatch', { tableId: table.id });
}

async function transferSeat(
  guestId: string,
  accountId: string,
  transaction: TableTransaction,
): Promise<void> {
  const { database, now } = transaction;
  const player = await markPlayerSeen(database, accountId, now);
  const activeTable = await findActiveTable(database, guestId);
  if (!activeTable) return;

  const table = await lockNextTable(activeTable.id, accountId, transaction);
  await requireNewToMatch(database, table, accountId);
  // The account may sit at this same table, on another device.
  await leavePreviousTable(table, accountId, transaction);
  replacePlayer(table, guestId, player);
  if (table.hostId === guestId) table.hostId = accountId;
}

/** Moves the guest's rows, except those whose `keyColumn` the account already has a row for. */
async function transferRows(
  database: Database,
  [tableName, userColumn, keyColumn]: readonly [string, string, string],
  { guestId, accountId }: { guestId: string; accountId: string },
): Promise<void> {
  const [table, user, key] = [sql.table(tableName), sql.ref(userColumn), sql.ref(keyColumn)];
  await sql`
    update ${table} set ${user} = ${accountId}
    where ${user} = ${guestId}
      and ${key} <> ${accountId}
      and ${key} not in (select ${key} from ${table} where ${user} = ${accountId})
  `.execute(database);
}

/** What an account inherits: the table, its user column, and the column unique per user. */
const INHERITED_ROWS = [
  ['match_seats', 'user_id', 'match_id'],
  ['match_results', 'user_id', 'match_id'],
  ['removed_players', 'user_id', 'table_id'],
  ['house_rule_sets', 'user_id', 'id'],
  ['custom_games', 'author_id', 'id'],
  ['game_reports', 'reporter_id', 'game_id'],
  ['notices', 'recipient_id', 'id'],
  ['removed_names', 'user_id', 'search_text'],
  ['moderation_actions', 'player_id', 'subject_name'],
  ['blocks', 'blocker_id', 'blocked_id'],
  ['blocks', 'blocked_id', 'blocker_id'],
  ['player_reports', 'reporter_id', 'reported_id'],
  ['player_reports', 'reported_id', 'reporter_id'],
] as const;

/** Gives the account the guest's seat and history, then deletes the guest, whose row is locked. */
export async function mergeGuest(
  guestId: string,
  accountId: string,
  transaction: TableTransaction,
): Promise<void> {
  await transferSeat(guestId, accountId, transaction);
  for (const rows of INHERITED_ROWS) {
    await transferRows(transaction.database, rows, { guestId, accountId });
  }
  await transferEntitlements(transaction.database, guestId, accountId);
  await deleteBlockedFriendships(transaction.database, accountId);
  await deleteUserRow(transaction.database, guestId);
}
