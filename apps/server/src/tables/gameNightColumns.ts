// Subqueries on a row of `tables`, so that a table is still read in one statement.
import type { Player, Tally, WaitingPlayer } from '@card-table/protocol';
import { sql } from 'kysely';
import { PLAYER_JSON } from '../users/userRepository';
import type { Display } from './table';

export const WAITING_PLAYERS = sql<WaitingPlayer[]>`to_json(array(
  select json_build_object(
    'player', ${PLAYER_JSON}, 'isConnected', is_connected, 'seatRequest', seat_request,
    'hasPlayedMatch', exists (
      select from match_seats where match_id = tables.match_id and user_id = users.id
    )
  )
  from waiting_players join users on users.id = user_id
  where table_id = tables.id order by position
))`;

export const DISPLAYS = sql<Display[]>`to_json(array(
  select json_build_object(
    'id', table_displays.id, 'sessionId', session_id, 'owner', ${PLAYER_JSON}, 'isApproved', is_approved
  )
  from table_displays
  join sessions on sessions.id = session_id
  join users on users.id = user_id
  where table_id = tables.id and revoked_at is null order by table_displays.created_at
))`;

export const REMOVED_PLAYERS = sql<Player[]>`to_json(array(
  select ${PLAYER_JSON} from removed_players join users on users.id = user_id
  where table_id = tables.id order by display_name
))`;

export const TALLY = sql<Tally>`json_build_object(
  'matchCount', (select count(*) from matches where table_id = tables.id and status = 'finished'),
  'entries', array(
    select json_build_object('player', ${PLAYER_JSON}, 'winCount', win_count)
    from (
      select user_id, count(*) filter (where outcome = 'win') as win_count
      from matches join match_results on match_results.match_id = matches.id
      where table_id = tables.id and matches.status = 'finished' group by user_id
    ) as wins
    join users on users.id = user_id
    order by win_count desc, display_name
  )
)`;

export const MATCH_DURATION_MS = sql<number | null>`(
  select (extract(epoch from ended_at - created_at) * 1000 - paused_ms)::float8
  from matches where matches.id = tables.match_id and matches.status = 'finished'
)`;
