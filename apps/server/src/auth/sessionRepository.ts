import { sql } from 'kysely';
import type { Database } from '../database/schema';

export interface Session {
  id: string;
  userId: string;
}

/** Serializes concurrent sign-ins of one device until the transaction ends. */
export async function lockDevice(transaction: Database, deviceIdHash: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${deviceIdHash}, 0))`.execute(
    transaction,
  );
}

export function findActiveSession(
  database: Database,
  column: 'id' | 'device_id_hash',
  value: string,
): Promise<Session | undefined> {
  return database
    .selectFrom('sessions')
    .select(['id', 'user_id as userId'])
    .where(column, '=', value)
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
}

export function insertSession(
  database: Database,
  userId: string,
  deviceIdHash: string,
  now: Date,
): Promise<Session> {
  return database
    .insertInto('sessions')
    .values({ user_id: userId, device_id_hash: deviceIdHash, created_at: now })
    .returning(['id', 'user_id as userId'])
    .executeTakeFirstOrThrow();
}
