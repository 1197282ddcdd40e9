import type { Player } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { WORKING_STATUSES } from './storedGame';

/** Rewrites the tables' copies of the user's games. Call it before loading any of those tables. */
export async function replaceAuthorAtTables(
  transaction: Database,
  userId: string,
  author: Player | null,
): Promise<void> {
  await sql`
    update tables
    set custom_game = (custom_game::jsonb || ${JSON.stringify({ author })}::jsonb)::json,
      version = version + 1
    where custom_game is not null and custom_game->'author'->>'id' = ${userId}
  `.execute(transaction);
}

/** Prepares the deletion of an author. What stays loses its author with the user's row. */
export async function removeAuthor(
  transaction: Database,
  userId: string,
  removesPublishedGames: boolean,
): Promise<void> {
  await replaceAuthorAtTables(transaction, userId, null);
  const ownGames = transaction.deleteFrom('custom_games').where('author_id', '=', userId);
  if (removesPublishedGames) {
    await ownGames.execute();
    return;
  }

  const gameIds = transaction
    .selectFrom('custom_games')
    .select('id')
    .where('author_id', '=', userId);
  await gameIds.forUpdate().execute();
  await transaction
    .deleteFrom('game_defs')
    .where('game_id', 'in', gameIds)
    .where('status', 'in', WORKING_STATUSES)
    .execute();
  await ownGames
    .where(sql<boolean>`not exists (select from game_defs where game_id = custom_games.id)`)
    .execute();
}
