// The SQL that the queues of reported games and of reported players share.
import { MAX_LISTED_REPORT_COUNT, QUEUE_PAGE_SIZE } from '@card-table/protocol';
import { sql, type RawBuilder } from 'kysely';
import { filterAfterCursor, type Cursor } from '../community/paging';

export const FETCHED_ROW_COUNT = QUEUE_PAGE_SIZE + 1;

export interface ReportSource {
  tableName: 'game_reports' | 'player_reports';
  /** Names what is reported. */
  subjectColumn: string;
  /** The columns of a listed report, apart from its time. */
  listedColumns: RawBuilder<unknown>;
}

/** Selects a page of subjects, as `id`, by the `time` of their oldest open report. */
export function selectReportedPage(
  source: ReportSource,
  cursor: Cursor | null,
): RawBuilder<Cursor> {
  const table = sql.table(source.tableName);
  const subject = sql.ref(source.subjectColumn);
  return sql<Cursor>`
    select ${subject} as id, created_at as time from ${table} as report
    where status = 'open'
      and ${filterAfterCursor(cursor, ['created_at', source.subjectColumn], 'asc')}
      and not exists (
        select from ${table}
        where ${subject} = report.${subject} and status = 'open'
          and (created_at, reporter_id) < (report.created_at, report.reporter_id)
      )
    order by created_at, ${subject} limit ${FETCHED_ROW_COUNT}`;
}

/** Selects `reportCount` and the latest `reports`, of the open reports that meet `condition`. */
export function selectOpenReports(
  source: ReportSource,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const openReports = sql`${sql.table(source.tableName)} where ${condition} and status = 'open'`;
  return sql`
    (select count(*)::integer from ${openReports}) as "reportCount",
    (
      select coalesce(json_agg(report), '[]') from (
        select ${source.listedColumns}, created_at as "createdAt" from ${openReports}
        order by created_at desc limit ${MAX_LISTED_REPORT_COUNT}
      ) as report
    ) as reports`;
}
