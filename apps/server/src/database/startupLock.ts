import { sql } from 'kysely';
import type { Database } from './schema';

const LOCK_KEY = sql`hashtextextended('card-table-startup', 0)`;

/**
 * Runs `task` in one process at a time. The lock belongs to a connection, so PostgreSQL releases
 * it when the process dies.
 */
export function runWithStartupLock(database: Database, task: () => Promise<void>): Promise<void> {
  return database.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(${LOCK_KEY})`.execute(connection);
    try {
      await task();
    } finally {
      await sql`select pg_advisory_unlock(${LOCK_KEY})`.execute(connection);
    }
  });
}
