import { sql } from 'kysely';
import type { Database } from './database/schema';

/** Blocks every other transaction that acquires `key`, until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
