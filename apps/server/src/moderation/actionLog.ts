import type { Insertable } from 'kysely';
import type { ModerationActionRow } from '../customGames/customGameTables';
import type { Database } from '../database/schema';

const LISTED_ACTION_COUNT = 100;

export async function logAction(
  transaction: Database,
  action: Insertable<ModerationActionRow>,
): Promise<void> {
  await transaction.insertInto('moderation_actions').values(action).execute();
}

/** Returns the latest actions as lines of JSON, which escapes the users' text. Oldest first. */
export async function listActionLines(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('moderation_actions')
    .leftJoin('users', 'users.id', 'moderator_id')
    .select([
      'moderation_actions.created_at as time',
      'email as moderator',
      'action',
      'subject_name as subject',
      'reason',
      'game_id as gameId',
      'game_version as version',
      'player_id as playerId',
    ])
    .orderBy('moderation_actions.id', 'desc')
    .limit(LISTED_ACTION_COUNT)
    .execute();
  return rows.reverse().map((row) => JSON.stringify(row));
}
