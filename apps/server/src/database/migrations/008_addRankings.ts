import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rankings (
      user_id uuid not null references users on delete cascade,
      board_key text not null,
      points integer not null check (points > 0),
      match_count integer not null,
      win_count integer not null,
      reached_at timestamptz not null,
      primary key (user_id, board_key)
    );
    create index rankings_order on rankings (board_key, points desc, reached_at, user_id);

    create table ranking_quotas (
      user_id uuid primary key references users on delete cascade,
      date date not null,
      match_count integer not null,
      opponent_ids uuid[] not null
    );
  `.execute(database);
}
