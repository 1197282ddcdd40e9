import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table matches add custom_game_name text;

    alter table match_results add recorded_at timestamptz not null default clock_timestamp();
    update match_results set recorded_at = coalesce(matches.ended_at, matches.created_at)
    from matches where matches.id = match_results.match_id;
    create index match_results_history on match_results (user_id, recorded_at, match_id);
  `.execute(database);
}
