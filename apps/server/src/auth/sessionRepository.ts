import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { acquireAdvisoryLock } from '../advisoryLock';
import type { Database } from '../database/schema';

export interface Session {
  id: string;
  userId: string;
  /** Constant, since signing in replaces the session. */
  isGuest: boolean;
}

const SESSION_COLUMNS = [
  'id',
  'user_id as userId',
  sql<boolean>`(select is_guest from users where users.id = sessions.user_id)`.as('isGuest'),
] as const;

export function hashDeviceId(deviceId: string): string {
  return createHash('sha256').update(deviceId).digest('hex');
}

/** Serializes concurrent sign-ins of one device until the transaction ends. */
export function lockDevice(transaction: Database, deviceIdHash: string): Promise<void> {
  return acquireAdvisoryLock(transaction, deviceIdHash);
}

export function findActiveSession(
  database: Database,
  column: 'id' | 'device_id_hash',
  value: string,
): Promise<Session | undefined> {
  return database
    .selectFrom('sessions')
    .select(SESSION_COLUMNS)
    .where(column, '=', value)
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
}

/** Returns those of `sessionIds` that are revoked or deleted. */
export async function listEndedSessionIds(
  database: Database,
  sessionIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${sessionIds}::uuid[]) as batch (id)
    where not exists (select from sessions where sessions.id = batch.id and revoked_at is null)
  `.execute(database);
  return rows.map((row) => row.id);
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
    .returning(SESSION_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns the ids of the sessions that were active. */
export async function revokeSessions(
  database: Database,
  column: 'id' | 'user_id',
  value: string,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .updateTable('sessions')
    .set({ revoked_at: now })
    .where(column, '=', value)
    .where('revoked_at', 'is', null)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}
