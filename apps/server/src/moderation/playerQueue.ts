import { QUEUE_PAGE_SIZE, type Page, type ReportedPlayer } from '@card-table/protocol';
import { sql } from 'kysely';
import { createPage, type Cursor } from '../community/paging';
import type { Database } from '../database/schema';
import { PLAYER_JSON } from '../users/userRepository';
import { selectOpenReports, selectReportedPage, type ReportSource } from './openReports';

const PLAYER_REPORTS: ReportSource = {
  tableName: 'player_reports',
  subjectColumn: 'reported_id',
  listedColumns: sql`reason, note, reported_name as "reportedName"`,
};

export async function listReportedPlayers(
  database: Database,
  moderatorId: string,
  cursor: Cursor | null,
): Promise<Page<ReportedPlayer>> {
  const { rows } = await sql<Cursor & Omit<ReportedPlayer, 'isOwn'>>`
    select page.id, page.time, ${PLAYER_JSON} as player,
      ${selectOpenReports(PLAYER_REPORTS, sql`reported_id = page.id`)}
    from (${selectReportedPage(PLAYER_REPORTS, cursor)}) as page join users on users.id = page.id
    order by page.time, page.id
  `.execute(database);
  return createPage(rows, QUEUE_PAGE_SIZE, ({ player, reportCount, reports }) => ({
    player,
    isOwn: player.id === moderatorId,
    reportCount,
    reports,
  }));
}
