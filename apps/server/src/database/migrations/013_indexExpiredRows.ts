import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index invites_sent on invites (sent_at);
    create index invites_table on invites (table_id);
    create index sessions_revoked on sessions (revoked_at) where revoked_at is not null;
    create index tables_closed_without_match on tables (created_at)
      where status = 'closed' and match_id is null;
    create index round_snapshots_created on round_snapshots (created_at);
  `.execute(database);
}
