// Who may come to a table: the host's removals and blocks.
import type { Player } from '@card-table/protocol';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import type { Table } from './table';

/** One error covers a removal and a block, so that it does not reveal a block. */
export async function requireAdmission(
  table: Table,
  userId: string,
  database: Database,
): Promise<void> {
  const isRemoved = table.removedPlayers.some((player) => player.id === userId);
  const block = await database
    .selectFrom('blocks')
    .select('blocked_id')
    .where('blocker_id', '=', table.hostId)
    .where('blocked_id', '=', userId)
    .executeTakeFirst();
  if (isRemoved || block) throw new ApiError('joinNotAllowed');
}

export async function addRemovedPlayer(
  table: Table,
  player: Player,
  database: Database,
): Promise<void> {
  await database
    .insertInto('removed_players')
    .values({ table_id: table.id, user_id: player.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  table.removedPlayers = [...table.removedPlayers.filter(({ id }) => id !== player.id), player];
}

export async function readmitPlayer(
  table: Table,
  userId: string,
  database: Database,
): Promise<void> {
  await database
    .deleteFrom('removed_players')
    .where('table_id', '=', table.id)
    .where('user_id', '=', userId)
    .execute();
  table.removedPlayers = table.removedPlayers.filter((player) => player.id !== userId);
}
