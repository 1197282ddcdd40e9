import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table tables
      add is_quick_match boolean not null default false,
      add house_rule_set_name text,
      add custom_game json,
      add paused_at timestamptz,
      add paused_by_seat_index integer,
      add resumed_at timestamptz,
      add saved_clock json,
      add check ((paused_at is null) = (paused_by_seat_index is null));

    create index tables_custom_game_author on tables ((custom_game -> 'author' ->> 'id'))
      where custom_game is not null;

    alter table seats add is_vacated boolean not null default false;

    alter table matches add paused_ms double precision not null default 0;
    create index matches_table on matches (table_id);
    create index match_results_match on match_results (match_id);

    -- Only quick match creates a table and its first match in one transaction.
    update tables set is_quick_match = true
    where exists (select from matches where table_id = tables.id and created_at = tables.created_at);

    alter table match_seats
      add takeover_number integer not null default 0,
      drop constraint match_seats_pkey,
      add primary key (match_id, seat_index, takeover_number);

    create table waiting_players (
      table_id uuid not null references tables on delete cascade,
      position integer not null,
      user_id uuid not null references users on delete cascade
        unique deferrable initially deferred,
      is_connected boolean not null,
      seat_request json,
      primary key (table_id, position)
    );

    create table table_displays (
      id uuid primary key,
      table_id uuid not null references tables on delete cascade,
      session_id uuid not null references sessions on delete cascade,
      is_approved boolean not null,
      created_at timestamptz not null default clock_timestamp(),
      unique (table_id, session_id)
    );
    create index table_displays_session on table_displays (session_id);

    create table removed_players (
      table_id uuid not null references tables on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (table_id, user_id)
    );
    create index removed_players_user on removed_players (user_id);
  `.execute(database);
}
