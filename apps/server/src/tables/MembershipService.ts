import { createRange, getItem } from '@card-table/engine';
import { DEFAULT_TURN_TIMEOUT_SECONDS, type Player, type Profile } from '@card-table/protocol';
import type { Session } from '../auth/sessionRepository';
import { ApiError } from '../http/ApiError';
import { mergeProfile } from '../users/profile';
import { getPlayer, markPlayerSeen, updateProfile } from '../users/userRepository';
import { addDisplay, removeDisplay } from './displays';
import { requireHostAccess, type GameChoice } from './gameChoice';
import { admitPlayer } from './latecomers';
import { removeMember, replacePlayer, seatPlayer } from './seating';
import { createSeat, findPlayerSeat, listMemberIds, type Table } from './table';
import { findActiveTable } from './tableQueries';
import { insertTable } from './tableRepository';
import type { TableStore, TableTransaction } from './TableStore';
import { findDisplay, requireViewerRole, type Viewer } from './viewer';

interface JoinOptions {
  /** Join without a seat when the table's match has started. */
  canWait?: boolean;
  /** The joining device, which stops being a display of the table. */
  sessionId?: string;
}

/** Leaving a match is a loss, so creating or joining a table never does it implicitly. */
export async function leavePreviousTable(
  table: Table,
  userId: string,
  transaction: TableTransaction,
): Promise<void> {
  if (table.status === 'playing' && findPlayerSeat(table, userId)) {
    throw new ApiError('alreadyInMatch', { tableId: table.id });
  }
  await removeMember(table, userId, transaction);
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

  createTable(userId: string, choice: GameChoice): Promise<Table> {
    const { game, houseRules, turnTimeoutSeconds = DEFAULT_TURN_TIMEOUT_SECONDS } = choice;
    const seatCount = choice.seatCount ?? getItem(choice.seatCounts, 0);

    return this.tables.runTransaction(userId, async (transaction) => {
      const { database, now } = transaction;
      const host = await markPlayerSeen(database, userId, now);
      const newTable = { hostId: userId, game, seatCount, houseRules, turnTimeoutSeconds };
      const tableId = await insertTable(database, newTable, now);
      const table = await lockNextTable(tableId, userId, transaction);
      table.customGame = choice.customGame;
      table.houseRuleSetName = choice.houseRuleSetName;
      table.seats = createRange(seatCount).map((index) => createSeat(index));
      seatPlayer(table, host);
      await requireHostAccess(table, transaction);
      return table;
    });
  }

  /** A player who already sits or waits at the table stays as they are. */
  async joinTable(userId: string, tableId: string, options: JoinOptions = {}): Promise<void> {
    const { canWait = false, sessionId } = options;
    await this.tables.runTransaction(userId, async (transaction) => {
      const { database, now } = transaction;
      const player = await markPlayerSeen(database, userId, now);
      const table = await lockNextTable(tableId, userId, transaction);
      if (table.status === 'closed') throw new ApiError('tableNotFound');
      if (!listMemberIds(table).includes(userId)) {
        await admitPlayer(table, player, canWait, database);
      }
      const display = sessionId === undefined ? undefined : findDisplay(table, sessionId);
      if (display) await removeDisplay(table, display.id, database);
      table.lastActivityAt = now;
    });
  }

  async joinAsDisplay({ id: sessionId, userId }: Session, tableId: string): Promise<void> {
    await this.tables.update(tableId, async (table, { database }) =>
      addDisplay(table, { sessionId, owner: await getPlayer(database, userId) }, database),
    );
  }

  /** A display leaves by itself: a seat of the same user stays. */
  async leaveTable(viewer: Viewer): Promise<void> {
    await this.tables.runTransaction(viewer.userId, async (transaction) => {
      const table = await transaction.lockTable(viewer.tableId);
      const display = findDisplay(table, viewer.sessionId);
      if (display && table.status !== 'closed') {
        return removeDisplay(table, display.id, transaction.database);
      }
      requireViewerRole(table, viewer);
      table.lastActivityAt = transaction.now;
      await removeMember(table, viewer.userId, transaction);
    });
  }

  /** Saves the profile, and shows it at the user's table. */
  changeProfile(userId: string, changes: Partial<Profile>): Promise<Player> {
    return this.tables.runTransaction(userId, async (transaction) => {
      const { database, now } = transaction;
      const profile = mergeProfile(await markPlayerSeen(database, userId, now), changes);
      const activeTable = await findActiveTable(database, userId);
      const table = activeTable && (await transaction.lockTable(activeTable.id));
      const player = await updateProfile(database, userId, profile);
      if (table) replacePlayer(table, userId, player);
      return player;
    });
  }
}
