import {
  MAX_LISTED_REPORT_COUNT,
  QUEUE_PAGE_SIZE,
  type QueuePage,
  type ReportedGameEntry,
  type ReportedPlayerEntry,
  type ReviewEntry,
} from '@card-table/protocol';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import { createPage, filterAfterCursor, type Cursor } from '../community/paging';
import { CUSTOM_GAME } from '../customGames/gameRepository';
import type { Database } from '../database/schema';

export type ListQueue<Entry> = (
  database: Database,
  moderatorId: string,
  cursor: Cursor | null,
) => Promise<QueuePage<Entry>>;

const FETCHED_ROW_COUNT = QUEUE_PAGE_SIZE + 1;

/** A table of reports, and its column that names what is reported. */
interface ReportSource {
  table: RawBuilder<unknown>;
  subjectColumn: string;
}

const GAME_REPORTS = { table: sql.table('game_reports'), subjectColumn: 'game_id' };
const PLAYER_REPORTS = { table: sql.table('player_reports'), subjectColumn: 'reported_id' };

/** Selects a page of subjects, as `id`, by the `time` of their oldest open report. */
function selectReportedPage(source: ReportSource, cursor: Cursor | null): RawBuilder<Cursor> {
  const { table, subjectColumn } = source;
  const subject = sql.ref(subjectColumn);
  return sql<Cursor>`
    select ${subject} as id, created_at as time from ${table} as report
    where status = 'open'
      and ${filterAfterCursor(cursor, ['created_at', subjectColumn], 'asc')}
      and not exists (
        select from ${table}
        where ${subject} = report.${subject} and status = 'open'
          and (created_at, reporter_id) < (report.created_at, report.reporter_id)
      )
    order by created_at, ${subject} limit ${FETCHED_ROW_COUNT}`;
}

/** Selects `reportCount` and the latest `reports` of the subject `page.id`. */
function selectOpenReports(
  source: ReportSource,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const openReports = sql`
    ${source.table} where ${sql.ref(source.subjectColumn)} = page.id and status = 'open'`;
  return sql`
    (select count(*)::integer from ${openReports}) as "reportCount",
    (
      select coalesce(json_agg(report), '[]') from (
        select ${columns}, created_at as "createdAt" from ${openReports}
        order by created_at desc limit ${MAX_LISTED_REPORT_COUNT}
      ) as report
    ) as reports`;
}

export const listReviews: ListQueue<ReviewEntry> = async (database, moderatorId, cursor) => {
  const isUpdate = sql<boolean>`exists (
    select from game_defs as live
    where live.game_id = game_defs.game_id and live.status in ('published', 'hidden')
  )`;
  const rows = await database
    .selectFrom('game_defs')
    .select([
      'game_id as id',
      'submitted_at as time',
      CUSTOM_GAME.as('game'),
      isUpdate.as('isUpdate'),
    ])
    .where('status', '=', sql.lit('pending'))
    .where(filterAfterCursor(cursor, ['submitted_at', 'game_id'], 'asc'))
    .orderBy('submitted_at')
    .orderBy('game_id')
    .limit(FETCHED_ROW_COUNT)
    .$narrowType<{ time: NotNull }>()
    .execute();
  return createPage(rows, QUEUE_PAGE_SIZE, (row) => ({
    game: row.game,
    submittedAt: row.time.toISOString(),
    isUpdate: row.isUpdate,
    isOwn: row.game.author?.id === moderatorId,
  }));
};

type GameRow = Cursor & Omit<ReportedGameEntry, 'isOwn'>;

async function listLiveGames(
  database: Database,
  moderatorId: string,
  page: RawBuilder<Cursor>,
  direction: RawBuilder<unknown>,
): Promise<QueuePage<ReportedGameEntry>> {
  const { rows } = await sql<GameRow>`
    select page.id, page.time, ${CUSTOM_GAME} as game, game_defs.status,
      ${selectOpenReports(GAME_REPORTS, sql`reason, note`)}
    from (${page}) as page
    join game_defs on game_id = page.id and status in ('published', 'hidden')
    order by page.time ${direction}, page.id ${direction}
  `.execute(database);
  return createPage(rows, QUEUE_PAGE_SIZE, ({ game, status, reportCount, reports }) => ({
    game,
    status,
    isOwn: game.author?.id === moderatorId,
    reportCount,
    reports,
  }));
}

export const listReportedGames: ListQueue<ReportedGameEntry> = (database, moderatorId, cursor) =>
  listLiveGames(database, moderatorId, selectReportedPage(GAME_REPORTS, cursor), sql`asc`);

export const listHiddenGames: ListQueue<ReportedGameEntry> = (database, moderatorId, cursor) => {
  const page = sql<Cursor>`
    select game_id as id, hidden_at as time from game_defs
    where status = 'hidden' and ${filterAfterCursor(cursor, ['hidden_at', 'game_id'], 'desc')}
    order by hidden_at desc, game_id desc limit ${FETCHED_ROW_COUNT}`;
  return listLiveGames(database, moderatorId, page, sql`desc`);
};

export const listReportedPlayers: ListQueue<ReportedPlayerEntry> = async (
  database,
  moderatorId,
  cursor,
) => {
  const { rows } = await sql<Cursor & Omit<ReportedPlayerEntry, 'isOwn'>>`
    select page.id, page.time,
      json_build_object('id', users.id, 'displayName', display_name, 'avatarId', avatar_id) as player,
      ${selectOpenReports(PLAYER_REPORTS, sql`reason, note, reported_name as "reportedName"`)}
    from (${selectReportedPage(PLAYER_REPORTS, cursor)}) as page join users on users.id = page.id
    order by page.time, page.id
  `.execute(database);
  return createPage(rows, QUEUE_PAGE_SIZE, ({ player, reportCount, reports }) => ({
    player,
    isOwn: player.id === moderatorId,
    reportCount,
    reports,
  }));
};
