import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table friendships (
      id uuid primary key default gen_random_uuid(),
      user_a uuid not null references users on delete cascade,
      user_b uuid not null references users on delete cascade,
      status text not null default 'pending' check (status in ('pending', 'accepted')),
      wins_a integer not null default 0,
      wins_b integer not null default 0,
      streak_a integer not null default 0,
      created_at timestamptz not null,
      check (user_a <> user_b)
    );
    create unique index friendships_pair
      on friendships (least(user_a, user_b), greatest(user_a, user_b));
    create index friendships_user_a on friendships (user_a);
    create index friendships_user_b on friendships (user_b);

    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index blocks_blocked on blocks (blocked_id);

    create table player_reports (
      reporter_id uuid not null references users on delete cascade,
      reported_id uuid not null references users on delete cascade,
      reported_name text not null,
      reason text not null check (reason in ('offensiveName', 'harassment', 'cheating', 'other')),
      note text not null check (char_length(note) <= 300),
      status text not null check (status in ('open', 'resolved')),
      created_at timestamptz not null,
      primary key (reporter_id, reported_id)
    );
    create index player_reports_reported on player_reports (reported_id);
  `.execute(database);
}
