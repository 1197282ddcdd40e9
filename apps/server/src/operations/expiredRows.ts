// Lists only rows that no user can open any more. History, progress and guests never expire.
import { sql, type RawBuilder } from 'kysely';
import type { Database, Schema } from '../database/schema';
import { INVITE_RETENTION_MS } from '../invites/inviteRepository';

const RETENTION_MS = 7 * 24 * 3_600_000;

export interface ExpiryRule {
  table: keyof Schema;
  /** The indexed column from which `retentionMs` counts. */
  timeColumn: string;
  retentionMs: number;
  condition?: RawBuilder<unknown>;
}

/** Invites come before tables, since an invite keeps its table. */
export const EXPIRY_RULES: ExpiryRule[] = [
  { table: 'invites', timeColumn: 'sent_at', retentionMs: INVITE_RETENTION_MS },
  { table: 'sessions', timeColumn: 'revoked_at', retentionMs: RETENTION_MS },
  {
    table: 'tables',
    timeColumn: 'created_at',
    retentionMs: RETENTION_MS,
    condition: sql`status = 'closed' and match_id is null
      and not exists (select from matches where table_id = tables.id)
      and not exists (select from invites where table_id = tables.id)`,
  },
  {
    // A snapshot only shortens the loading of an open table. A replay starts from the seed.
    table: 'round_snapshots',
    timeColumn: 'created_at',
    retentionMs: RETENTION_MS,
    condition: sql`(
      select tables.status from matches join tables on tables.id = matches.table_id
      where matches.id = round_snapshots.match_id
    ) = 'closed'`,
  },
];

/** Skips locked rows, so that processes share the work and none waits. Returns the row count. */
export async function deleteExpiredBatch(
  database: Database,
  { table, timeColumn, retentionMs, condition = sql`true` }: ExpiryRule,
  now: number,
  batchSize: number,
): Promise<number> {
  const { numAffectedRows = 0n } = await sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)}
      where ${sql.ref(timeColumn)} <= ${new Date(now - retentionMs)} and ${condition}
      order by ${sql.ref(timeColumn)} limit ${batchSize}
      for update skip locked
    ))
  `.execute(database);
  return Number(numAffectedRows);
}
