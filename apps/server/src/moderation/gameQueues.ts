import { QUEUE_PAGE_SIZE, type ModeratedGame, type Page } from '@card-table/protocol';
import { sql, type RawBuilder } from 'kysely';
import { createPage, filterAfterCursor, type Cursor } from '../community/paging';
import { CUSTOM_GAME } from '../customGames/gameRepository';
import type { GameReference } from '../customGames/OwnGameService';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import {
  FETCHED_ROW_COUNT,
  selectOpenReports,
  selectReportedPage,
  type ReportSource,
} from './openReports';

type GameRow = Cursor & Omit<ModeratedGame, 'isOwn' | 'submittedAt'> & { submittedAt: Date };

type ListGameQueue = (
  database: Database,
  moderatorId: string,
  cursor: Cursor | null,
) => Promise<Page<ModeratedGame>>;

interface GameQuery {
  /** Selects the `id` and the `time` of each game. */
  page: RawBuilder<Cursor>;
  /** Picks one version of each game. */
  versionCondition: RawBuilder<unknown>;
  direction: 'asc' | 'desc';
}

const GAME_REPORTS: ReportSource = {
  tableName: 'game_reports',
  subjectColumn: 'game_id',
  listedColumns: sql`reason, note`,
};

async function loadPage(
  database: Database,
  moderatorId: string,
  { page, versionCondition, direction }: GameQuery,
): Promise<Page<ModeratedGame>> {
  const { rows } = await sql<GameRow>`
    select page.id, page.time, ${CUSTOM_GAME} as game, status, submitted_at as "submittedAt",
      exists (
        select from game_defs as earlier
        where earlier.game_id = page.id and earlier.version < game_defs.version
      ) as "isUpdate",
      ${selectOpenReports(GAME_REPORTS, sql`game_id = page.id and version = game_defs.version`)}
    from (${page}) as page join game_defs on game_id = page.id and ${versionCondition}
    order by page.time ${sql.raw(direction)}, page.id ${sql.raw(direction)}
  `.execute(database);
  return createPage(rows, QUEUE_PAGE_SIZE, (row) => ({
    game: row.game,
    status: row.status,
    submittedAt: row.submittedAt.toISOString(),
    isUpdate: row.isUpdate,
    isOwn: row.game.author?.id === moderatorId,
    reportCount: row.reportCount,
    reports: row.reports,
  }));
}

function createStatusQueue(
  status: ModeratedGame['status'],
  timeColumn: 'submitted_at' | 'hidden_at',
  direction: GameQuery['direction'],
): ListGameQueue {
  const versionCondition = sql`status = ${sql.lit(status)}`;
  return (database, moderatorId, cursor) => {
    const page = sql<Cursor>`
      select game_id as id, ${sql.ref(timeColumn)} as time from game_defs
      where ${versionCondition} and ${filterAfterCursor(cursor, [timeColumn, 'game_id'], direction)}
      order by time ${sql.raw(direction)}, id ${sql.raw(direction)} limit ${FETCHED_ROW_COUNT}`;
    return loadPage(database, moderatorId, { page, versionCondition, direction });
  };
}

export const listReviews = createStatusQueue('pending', 'submitted_at', 'asc');
export const listHiddenGames = createStatusQueue('hidden', 'hidden_at', 'desc');

export const listReportedGames: ListGameQueue = (database, moderatorId, cursor) =>
  loadPage(database, moderatorId, {
    page: selectReportedPage(GAME_REPORTS, cursor),
    versionCondition: sql`status in ('published', 'hidden')`,
    direction: 'asc',
  });

/** A draft or a rejected version is private to its author. */
export async function getModeratedGame(
  database: Database,
  { userId: moderatorId, gameId }: GameReference,
  version: number,
): Promise<ModeratedGame> {
  const { entries } = await loadPage(database, moderatorId, {
    page: sql<Cursor>`select ${gameId}::uuid as id, now() as time`,
    versionCondition: sql`version = ${version} and status in ('pending', 'published', 'hidden')`,
    direction: 'asc',
  });
  const [entry] = entries;
  if (!entry) throw new ApiError('customGameNotFound');
  return entry;
}
