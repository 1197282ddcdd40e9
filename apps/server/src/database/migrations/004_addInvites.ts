import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table invites (
      id uuid primary key default gen_random_uuid(),
      recipient_id uuid not null references users on delete cascade,
      sender_id uuid not null references users on delete cascade,
      table_id uuid not null references tables on delete cascade,
      is_read boolean not null,
      sent_at timestamptz not null,
      unique (recipient_id, sender_id, table_id)
    );
    create index invites_sender on invites (sender_id);

    create table push_tokens (
      token text primary key,
      session_id uuid not null references sessions on delete cascade
    );
    create index push_tokens_session on push_tokens (session_id);

    create table quick_match_entries (
      user_id uuid primary key references users on delete cascade,
      game_id text,
      queued_at timestamptz not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
