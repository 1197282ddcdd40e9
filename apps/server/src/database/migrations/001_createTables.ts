import { sql, type Kysely } from 'kysely';

// Engine values use `json`, not `jsonb`, which would reorder their keys.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain hex_256 as text check (value ~ '^[0-9a-f]{64}$');
    create domain bot_level as text check (value in ('easy', 'hard'));

    create table users (
      id uuid primary key default gen_random_uuid(),
      display_name text not null check (char_length(display_name) between 3 and 20),
      avatar_id text not null,
      is_guest boolean not null default true,
      created_at timestamptz not null,
      last_seen_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      device_id_hash hex_256 not null,
      created_at timestamptz not null,
      revoked_at timestamptz
    );
    create unique index sessions_device on sessions (device_id_hash) where revoked_at is null;
    create index sessions_user on sessions (user_id);

    create table tables (
      id uuid primary key default gen_random_uuid(),
      version integer not null default 0,
      code text not null check (code ~ '^[A-HJ-NP-Z2-9]{6}$'),
      host_id uuid not null references users,
      game_id text not null,
      game_version integer not null,
      seat_count integer not null check (seat_count between 1 and 10),
      status text not null default 'lobby'
        check (status in ('lobby', 'playing', 'finished', 'closed')),
      house_rules json not null,
      turn_timeout_seconds integer check (turn_timeout_seconds > 0),
      match_id uuid,
      created_at timestamptz not null,
      last_activity_at timestamptz not null
    );
    create unique index tables_open_code on tables (code) where status <> 'closed';

    create table seats (
      table_id uuid not null references tables on delete cascade,
      seat_index integer not null check (seat_index between 0 and 9),
      user_id uuid references users unique deferrable initially deferred,
      bot_level bot_level,
      is_ready boolean not null,
      is_connected boolean not null,
      is_idle boolean not null,
      cosmetic_ids json not null,
      seated_at_version integer not null,
      primary key (table_id, seat_index)
    );

    create table matches (
      id uuid primary key default gen_random_uuid(),
      table_id uuid not null references tables,
      game_id text not null,
      rules_version integer not null,
      rules json not null,
      seat_count integer not null,
      status text not null default 'playing'
        check (status in ('playing', 'finished', 'abandoned')),
      seed hex_256 not null,
      seed_hash hex_256 not null,
      nonces json,
      deal_events json,
      scores double precision[],
      result json,
      created_at timestamptz not null,
      ended_at timestamptz
    );
    alter table tables add foreign key (match_id) references matches;

    create table match_seats (
      match_id uuid not null references matches on delete cascade,
      seat_index integer not null,
      user_id uuid references users on delete set null,
      bot_level bot_level,
      nonce hex_256,
      primary key (match_id, seat_index)
    );
    create index match_seats_user on match_seats (user_id);

    create table moves (
      match_id uuid not null references matches on delete cascade,
      seq integer not null check (seq > 0),
      seat_index integer not null,
      move_id text check (char_length(move_id) <= 64),
      source text not null check (source in ('player', 'bot', 'timeout')),
      action text not null check (action in ('play', 'pass', 'bid', 'draw', 'declare')),
      cards text[] not null,
      details json not null,
      events json not null,
      clock json not null,
      due_at timestamptz,
      table_version integer not null,
      created_at timestamptz not null,
      primary key (match_id, seq)
    );
    create unique index moves_move_id on moves (match_id, seat_index, move_id)
      where move_id is not null;

    create table round_snapshots (
      match_id uuid not null references matches on delete cascade,
      seq integer not null,
      state json not null,
      clock json not null,
      created_at timestamptz not null,
      primary key (match_id, seq)
    );

    create table match_results (
      match_id uuid not null references matches on delete cascade,
      user_id uuid not null references users on delete cascade,
      outcome text not null check (outcome in ('win', 'draw', 'loss')),
      score double precision,
      primary key (user_id, match_id)
    );

    create table uptime (
      is_singleton boolean primary key default true check (is_singleton),
      heartbeat_at timestamptz not null,
      resumed_at timestamptz not null
    );
  `.execute(database);
}
