// Keyset paging over lists that are ordered by a time, then by a UUID.
import type { Page } from '@card-table/protocol';
import type { Context } from 'hono';
import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '../http/ApiError';

const CURSOR = /^(?<time>\d{1,14})_(?<id>[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export interface Cursor {
  time: Date;
  id: string;
}

/** Returns null for the first page. */
export function readCursor(context: Context): Cursor | null {
  const cursor = context.req.query('cursor');
  if (!cursor) return null;
  const { time, id } = CURSOR.exec(cursor)?.groups ?? {};
  if (time !== undefined && id !== undefined) return { time: new Date(Number(time)), id };
  throw new ApiError('invalidRequest', { field: 'cursor', reason: '"cursor" is malformed' });
}

/** Returns the condition that selects the rows after `cursor`, in `direction`. */
export function filterAfterCursor(
  cursor: Cursor | null,
  [timeColumn, idColumn]: readonly [string, string],
  direction: 'asc' | 'desc',
): RawBuilder<boolean> {
  if (!cursor) return sql<boolean>`true`;
  const position = sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)})`;
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql<boolean>`${position} ${operator} (${cursor.time}, ${cursor.id})`;
}

/** `rows` is the result of a query for `pageSize + 1` rows. */
export function createPage<Row extends Cursor, Entry>(
  rows: Row[],
  pageSize: number,
  toEntry: (row: Row) => Entry,
): Page<Entry> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    entries: rows.slice(0, pageSize).map(toEntry),
    nextCursor: lastRow ? `${lastRow.time.getTime()}_${lastRow.id}` : null,
  };
}
