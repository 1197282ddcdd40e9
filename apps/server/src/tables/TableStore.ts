import { excludeItems } from '@card-table/engine';
import type { UnseatedEvent } from '@card-table/protocol';
import type { Clock } from '../clock';
import type { Database } from '../database/schema';
import { getRevocationChannel, publishToTable, publishToUser } from '../live/rooms';
import type { PubSub } from '../pubSub';
import { listPlayerIds, requirePlayerSeat, toTableView, type Table } from './table';
import { loadTable, lockTableRow, saveTable } from './tableRepository';

export interface TableTransaction {
  database: Database;
  now: Date;
  /** Locks and loads a table. Changes to the returned object are saved and published. */
  lockTable(tableId: string): Promise<Table>;
  /** Runs `callback` after the commit, before the table changes are published. */
  onCommit(callback: () => void): void;
}

interface LockedTable {
  table: Table;
  originalJson: string;
  originalPlayerIds: string[];
}

export type ChangeTable = (table: Table, transaction: TableTransaction) => void | Promise<void>;

/** The only writer of tables and seats: it locks, saves, increments `version` and publishes. */
export class TableStore {
  private readonly changeListeners: ((table: Table) => void)[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly pubSub: PubSub,
  ) {}

  /** Reports the changes that this process commits. */
  addChangeListener(listener: (table: Table) => void): void {
    this.changeListeners.push(listener);
  }

  /** `actorId` is the user whose request this is, or null for the server's own action. */
  async runTransaction<Result>(
    actorId: string | null,
    work: (transaction: TableTransaction) => Promise<Result>,
  ): Promise<Result> {
    const lockedTables: LockedTable[] = [];
    const commitCallbacks: (() => void)[] = [];
    const { result, changes } = await this.database.transaction().execute(async (database) => {
      const result = await work({
        database,
        now: new Date(this.clock.now()),
        onCommit: (callback) => commitCallbacks.push(callback),
        async lockTable(tableId) {
          await lockTableRow(database, tableId);
          const table = await loadTable(database, tableId);
          const originalJson = JSON.stringify(table);
          lockedTables.push({ table, originalJson, originalPlayerIds: listPlayerIds(table) });
          return table;
        },
      });
      const changes = lockedTables.filter(
        ({ table, originalJson }) => JSON.stringify(table) !== originalJson,
      );
      for (const { table } of changes) {
        table.version += 1;
        await saveTable(database, table);
      }
      return { result, changes };
    });
    for (const callback of commitCallbacks) callback();
    for (const change of changes) this.publishChange(change, actorId);
    return result;
  }

  /** Applies a change that does not count as table activity. */
  update(tableId: string, changeTable: ChangeTable): Promise<Table> {
    return this.runTransaction(null, async (transaction) => {
      const table = await transaction.lockTable(tableId);
      await changeTable(table, transaction);
      return table;
    });
  }

  /** Applies a member's action, which counts as table activity. */
  updateAsMember(tableId: string, userId: string, changeTable: ChangeTable): Promise<Table> {
    return this.runTransaction(userId, async (transaction) => {
      const table = await transaction.lockTable(tableId);
      requirePlayerSeat(table, userId);
      table.lastActivityAt = transaction.now;
      await changeTable(table, transaction);
      return table;
    });
  }

  private publishChange({ table, originalPlayerIds }: LockedTable, actorId: string | null): void {
    const playerIds = listPlayerIds(table);
    for (const userId of excludeItems(originalPlayerIds, playerIds)) {
      const reason: UnseatedEvent['reason'] = userId === actorId ? 'left' : 'removed';
      this.revokeAccess(userId, table.id);
      publishToUser(this.pubSub, userId, { type: 'unseated', tableId: table.id, reason });
    }
    publishToTable(this.pubSub, table.id, { type: 'seat-update', table: toTableView(table) });
    if (table.status === 'closed') {
      for (const userId of playerIds) this.revokeAccess(userId, table.id);
    }
    for (const listener of this.changeListeners) listener(table);
  }

  private revokeAccess(userId: string, tableId: string): void {
    this.pubSub.publish(getRevocationChannel(userId), tableId);
  }
}
