import {
  COMMUNITY_PAGE_SIZE,
  parseSearchQuery,
  type CommunityGame,
  type CustomGame,
  type Page,
} from '@card-table/protocol';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import { CUSTOM_GAME } from '../customGames/gameRepository';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { createPage, filterAfterCursor, type Cursor } from './paging';

interface PublishedRow extends Cursor {
  game: CustomGame;
  isReported: boolean;
}

function toCommunityGame({ game, time, isReported }: PublishedRow, userId: string): CommunityGame {
  const isOwn = game.author?.id === userId;
  return { ...game, publishedAt: time.toISOString(), isOwn, isReported };
}

/** Selects the page from an index alone, and only then reads its rows. */
function listPublishedRows(
  database: Database,
  userId: string,
  conditions: RawBuilder<boolean>[],
): Promise<PublishedRow[]> {
  const page = database
    .selectFrom('game_defs')
    .select(['game_id as id', 'version', 'published_at as time'])
    .where('status', '=', sql.lit('published'))
    .where((row) => row.and(conditions))
    .orderBy('published_at', 'desc')
    .orderBy('game_id', 'desc')
    .limit(COMMUNITY_PAGE_SIZE + 1);
  const isReported = sql<boolean>`exists (
    select from game_reports
    where game_id = page.id and version = page.version and reporter_id = ${userId}
  )`;
  return database
    .selectFrom(page.as('page'))
    .innerJoin('game_defs', (join) =>
      join.onRef('game_id', '=', 'page.id').onRef('game_defs.version', '=', 'page.version'),
    )
    .select(['page.id', 'page.time', CUSTOM_GAME.as('game'), isReported.as('isReported')])
    .orderBy('page.time', 'desc')
    .orderBy('page.id', 'desc')
    .$narrowType<{ time: NotNull }>()
    .execute();
}

/** Leaves out the games of players whom the user has blocked. */
export async function listCommunityGames(
  database: Database,
  userId: string,
  { query, cursor }: { query: string; cursor: Cursor | null },
): Promise<Page<CommunityGame>> {
  // Only letters and digits remain, so the text holds no wildcard of `like`.
  const searchText = parseSearchQuery(query);
  if (searchText === null) return { entries: [], nextCursor: null };

  const rows = await listPublishedRows(database, userId, [
    filterAfterCursor(cursor, ['published_at', 'game_id'], 'desc'),
    sql<boolean>`search_text like ${`%${searchText}%`}`,
    sql<boolean>`game_id not in (
      select id from custom_games join blocks on blocked_id = author_id where blocker_id = ${userId}
    )`,
  ]);
  return createPage(rows, COMMUNITY_PAGE_SIZE, (row) => toCommunityGame(row, userId));
}

export async function getCommunityGame(
  database: Database,
  userId: string,
  gameId: string,
): Promise<CommunityGame> {
  const [row] = await listPublishedRows(database, userId, [sql<boolean>`game_id = ${gameId}`]);
  if (!row) throw new ApiError('customGameNotFound');
  return toCommunityGame(row, userId);
}
