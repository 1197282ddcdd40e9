import { sql, type Kysely } from 'kysely';

/** A player's rows are scattered over the heap, so statistics read them from indexes alone. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index match_results_history;
    create index match_results_history on match_results (user_id, recorded_at, match_id)
      include (outcome, score);

    create index matches_statistics on matches (id) include (game_id, created_at, ended_at);

    drop index activity_events_matches;
    create index activity_events_matches on activity_events (user_id, occurred_at)
      include (game_id, outcome, is_online) where kind = 'matchFinished';
  `.execute(database);
}
