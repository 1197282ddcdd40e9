import { sql, type Insertable } from 'kysely';
import type { GameReportRow } from '../customGames/customGameTables';
import type { Database } from '../database/schema';

/** Returns false when the reporter has already reported this version. */
export async function insertGameReport(
  transaction: Database,
  report: Insertable<GameReportRow>,
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('game_reports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .returning('game_id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

/** Each account counts once, and guests count once per network. */
export async function countOpenReporters(database: Database, gameId: string): Promise<number> {
  const { reporterCount } = await database
    .selectFrom('game_reports')
    .select(
      sql<number>`count(distinct coalesce(guest_network_hash, reporter_id::text))::integer`.as(
        'reporterCount',
      ),
    )
    .where('game_id', '=', gameId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return reporterCount;
}

/** Returns whether any report was open. */
export async function resolveGameReports(transaction: Database, gameId: string): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('game_reports')
    .set({ status: 'resolved', guest_network_hash: null })
    .where('game_id', '=', gameId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
