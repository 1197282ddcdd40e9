import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table server_processes (
      id uuid primary key,
      heartbeat_at timestamptz not null
    );

    create table online_users (
      process_id uuid not null references server_processes on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (process_id, user_id)
    );
    create index online_users_user_id on online_users (user_id);
  `.execute(database);
}
