import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table progress (
      user_id uuid primary key references users on delete cascade,
      totals json not null,
      time_zone text not null default 'UTC',
      time_zone_changed_at timestamptz
    );

    create table progress_days (
      user_id uuid not null references users on delete cascade,
      date date not null,
      offline_match_count integer not null,
      custom_match_count integer not null,
      primary key (user_id, date)
    );

    create table quests (
      user_id uuid not null references users on delete cascade,
      id text not null,
      period text not null check (period in ('daily', 'weekend', 'weekly')),
      goal json not null,
      target integer not null,
      progress integer not null check (progress between 0 and target),
      is_claimed boolean not null,
      primary key (user_id, id)
    );

    create table chests (
      user_id uuid primary key references users on delete cascade,
      last_opened_date date not null,
      streak integer not null check (streak > 0)
    );

    create table activity_events (
      user_id uuid not null references users on delete cascade,
      id text not null,
      kind text not null check (kind in ('matchFinished', 'chestOpened', 'rewardClaimed')),
      event json not null,
      result json not null,
      game_id text,
      outcome text check (outcome in ('win', 'draw', 'loss')),
      is_online boolean,
      occurred_at timestamptz not null,
      primary key (user_id, id)
    );
    create index activity_events_matches on activity_events (user_id, occurred_at)
      where kind = 'matchFinished';
  `.execute(database);
}
