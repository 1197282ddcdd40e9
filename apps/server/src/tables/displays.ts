// Changes to a locked table's displays. Callers have already checked who is asking.
import { MAX_DISPLAY_COUNT, type Player } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { requireAdmission } from './admission';
import { requirePrivateTable, type Table } from './table';
import { findDisplay } from './viewer';

/** A session that is already a display, approved or not, stays as it is. */
export async function addDisplay(
  table: Table,
  { sessionId, owner }: { sessionId: string; owner: Player },
  database: Database,
): Promise<void> {
  if (table.status === 'closed') throw new ApiError('tableNotFound');
  requirePrivateTable(table);
  if (findDisplay(table, sessionId)) return;
  await requireAdmission(table, owner.id, database);
  if (table.displays.length >= MAX_DISPLAY_COUNT) {
    throw new ApiError('tooManyDisplays', { max: MAX_DISPLAY_COUNT });
  }
  const id = randomUUID();
  await database
    .insertInto('table_displays')
    .values({ id, table_id: table.id, session_id: sessionId, is_approved: false })
    .execute();
  table.displays.push({ id, sessionId, owner, isApproved: false });
}

export async function approveDisplay(
  table: Table,
  displayId: string,
  database: Database,
): Promise<void> {
  const display = table.displays.find(({ id }) => id === displayId);
  if (!display) throw new ApiError('requestWithdrawn');
  await database
    .updateTable('table_displays')
    .set({ is_approved: true })
    .where('id', '=', displayId)
    .execute();
  display.isApproved = true;
}

export async function removeDisplay(
  table: Table,
  displayId: string,
  database: Database,
): Promise<void> {
  await database
    .deleteFrom('table_displays')
    .where('table_id', '=', table.id)
    .where('id', '=', displayId)
    .execute();
  table.displays = table.displays.filter(({ id }) => id !== displayId);
}
