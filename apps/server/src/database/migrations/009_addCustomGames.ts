import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table custom_games (
      id uuid primary key,
      author_id uuid references users on delete set null,
      last_version integer not null default 0,
      revision integer not null default 0,
      updated_at timestamptz not null
    );
    create index custom_games_author on custom_games (author_id);

    create function get_max_length(texts text[]) returns integer language sql immutable
      as 'select max(char_length(item)) from unnest(texts) as item';

    create table game_defs (
      game_id uuid not null references custom_games on delete cascade,
      version integer not null check (version > 0),
      base_id text not null,
      name text not null check (char_length(name) between 3 and 40),
      search_text text not null,
      min_players integer not null check (min_players >= 2),
      max_players integer not null check (max_players between min_players and 10),
      rules json not null,
      table_notes text not null check (char_length(table_notes) <= 500),
      tips text[] not null check (cardinality(tips) <= 5 and get_max_length(tips) <= 160),
      status text not null default 'draft'
        check (status in ('draft', 'pending', 'published', 'rejected', 'hidden')),
      reject_reason text check (char_length(reject_reason) between 1 and 300),
      is_simulated boolean not null default false,
      submitted_at timestamptz,
      published_at timestamptz,
      hidden_at timestamptz,
      primary key (game_id, version),
      check ((status = 'rejected') = (reject_reason is not null))
    );
    create unique index game_defs_live on game_defs (game_id)
      where status in ('published', 'hidden');
    create unique index game_defs_working on game_defs (game_id)
      where status in ('draft', 'pending', 'rejected');
    create index game_defs_published on game_defs (published_at, game_id)
      include (version, search_text) where status = 'published';
    create index game_defs_search on game_defs using gin (search_text gin_trgm_ops)
      where status = 'published';
    create index game_defs_pending on game_defs (submitted_at, game_id) where status = 'pending';
    create index game_defs_hidden on game_defs (hidden_at, game_id) where status = 'hidden';

    create table game_reports (
      game_id uuid not null,
      version integer not null,
      reporter_id uuid not null references users on delete cascade,
      guest_network_hash hex_256,
      reason text not null check (reason in ('offensive', 'broken', 'copyright', 'other')),
      note text not null check (char_length(note) <= 300),
      status text not null default 'open' check (status in ('open', 'resolved')),
      created_at timestamptz not null,
      primary key (game_id, version, reporter_id),
      foreign key (game_id, version) references game_defs on delete cascade
    );
    create index game_reports_reporter on game_reports (reporter_id);
    create index game_reports_open on game_reports (created_at, game_id) where status = 'open';
    create index player_reports_open on player_reports (created_at, reported_id)
      where status = 'open';

    create table removed_names (
      user_id uuid not null references users on delete cascade,
      search_text text not null,
      primary key (user_id, search_text)
    );

    create table moderation_actions (
      id bigint generated always as identity primary key,
      moderator_id uuid references users on delete set null,
      action text not null,
      game_id uuid,
      game_version integer,
      player_id uuid references users on delete cascade,
      subject_name text not null,
      reason text,
      created_at timestamptz not null
    );
    create index moderation_actions_moderator on moderation_actions (moderator_id);
    create index moderation_actions_player on moderation_actions (player_id);

    create table notices (
      id uuid primary key default gen_random_uuid(),
      recipient_id uuid not null references users on delete cascade,
      kind text not null,
      game_id uuid references custom_games on delete cascade,
      base_id text,
      name text not null,
      reason text,
      is_read boolean not null default false,
      sent_at timestamptz not null
    );
    create index notices_recipient on notices (recipient_id, sent_at);
    create index notices_game on notices (game_id);
  `.execute(database);
}
