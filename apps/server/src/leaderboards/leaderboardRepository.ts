import {
  LEADERBOARD_PAGE_SIZE,
  type LeaderboardEntry,
  type LeaderboardResponse,
  type Player,
} from '@card-table/protocol';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import { PLAYER_COLUMNS } from '../users/userRepository';

export interface Board {
  key: string;
  /** Restricts the board to these users. Null includes everyone. */
  userIds: string[] | null;
}

type EntryRow = Player & Pick<LeaderboardEntry, 'points' | 'matchCount' | 'winCount'>;

const ENTRY_COLUMNS = [
  ...PLAYER_COLUMNS,
  'points',
  'match_count as matchCount',
  'win_count as winCount',
] as const;

/** The order of the index `rankings_order`. */
const RANK_ORDER = sql`points desc, reached_at, user_id`;

function createBoardFilter({ key, userIds }: Board): RawBuilder<boolean> {
  return userIds ? sql`board_key = ${key} and user_id = any(${userIds})` : sql`board_key = ${key}`;
}

function toEntry(
  { points, matchCount, winCount, ...player }: EntryRow,
  rank: number,
): LeaderboardEntry {
  return { rank, player, points, matchCount, winCount };
}

export async function loadPage(
  database: Database,
  board: Board,
  offset: number,
): Promise<LeaderboardResponse> {
  // The skipped rows are read from the index alone. One extra row shows whether a page follows.
  const pageUserIds = database
    .selectFrom('rankings')
    .select('user_id')
    .where(createBoardFilter(board))
    .orderBy(RANK_ORDER)
    .offset(offset)
    .limit(LEADERBOARD_PAGE_SIZE + 1);
  const rows = await database
    .selectFrom('rankings')
    .innerJoin('users', 'users.id', 'user_id')
    .select(ENTRY_COLUMNS)
    .where('board_key', '=', board.key)
    .where(sql<boolean>`user_id = any(array${pageUserIds})`)
    .orderBy(RANK_ORDER)
    .execute();
  return {
    entries: rows
      .slice(0, LEADERBOARD_PAGE_SIZE)
      .map((row, index) => toEntry(row, offset + index + 1)),
    nextOffset: rows.length > LEADERBOARD_PAGE_SIZE ? offset + LEADERBOARD_PAGE_SIZE : null,
  };
}

export async function findEntry(
  database: Database,
  board: Board,
  userId: string,
): Promise<LeaderboardEntry | null> {
  // Two counts, because each is one range of the index and a single `or` is not.
  const countRows = (condition: RawBuilder<boolean>): RawBuilder<number> =>
    sql`(select count(*)::integer from rankings where ${createBoardFilter(board)} and ${condition})`;
  const higherCount = countRows(sql`points > own.points`);
  const earlierCount = countRows(
    sql`points = own.points and (reached_at, user_id) < (own.reached_at, own.user_id)`,
  );
  const row = await database
    .selectFrom('rankings as own')
    .innerJoin('users', 'users.id', 'user_id')
    .select([...ENTRY_COLUMNS, sql<number>`1 + ${higherCount} + ${earlierCount}`.as('rank')])
    .where('board_key', '=', board.key)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!row) return null;
  const { rank, ...entryRow } = row;
  return toEntry(entryRow, rank);
}
