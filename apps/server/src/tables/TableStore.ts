import type { Clock } from '../clock';
import type { Database } from '../database/schema';
import type { PubSub } from '../pubSub';
import { publishTableChange, type TableChange } from './publishTableChange';
import { requireHost, requirePlayerSeat, type Table } from './table';
import type { SeatReference } from './tableQueries';
import { loadTable, lockTableRow, saveTable } from './tableRepository';

export interface TableTransaction {
  database: Database;
  now: Date;
  /** Locks and loads a table. Changes to the returned object are saved and published. */
  lockTable(tableId: string): Promise<Table>;
  /** Runs `callback` after the commit, before the table changes are published. */
  onCommit(callback: () => void): void;
}

type ChangeTable = (table: Table, transaction: TableTransaction) => void | Promise<void>;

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
    const lockedTables: TableChange[] = [];
    const commitCallbacks: (() => void)[] = [];
    const { result, changes } = await this.database.transaction().execute(async (database) => {
      const result = await work({
        database,
        now: new Date(this.clock.now()),
        onCommit: (callback) => commitCallbacks.push(callback),
        async lockTable(tableId) {
          await lockTableRow(database, tableId);
          const table = await loadTable(database, tableId);
          lockedTables.push({ table, original: structuredClone(table) });
          return table;
        },
      });
      const changes = lockedTables.filter(
        ({ table, original }) => JSON.stringify(table) !== JSON.stringify(original),
      );
      for (const { table, original } of changes) {
        table.version = original.version + 1;
        await saveTable(database, table, original);
      }
      return { result, changes };
    });
    for (const callback of commitCallbacks) callback();
    for (const change of changes) {
      publishTableChange(this.pubSub, change, actorId);
      for (const listener of this.changeListeners) listener(change.table);
    }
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

  /** Publishes a new version after a change to a row that the table joins, such as a session. */
  republish(tableId: string): Promise<Table> {
    return this.update(tableId, (table) => {
      table.version += 1;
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

  updateAsHost({ tableId, userId }: SeatReference, changeTable: ChangeTable): Promise<Table> {
    return this.updateAsMember(tableId, userId, (table, transaction) => {
      requireHost(table, userId);
      return changeTable(table, transaction);
    });
  }
}
