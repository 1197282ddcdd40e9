import { normalizeSearchText, type CustomGame, type CustomGameContent } from '@card-table/protocol';
import { sql, type Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { PLAYER_JSON } from '../users/userRepository';
import type { GameDefRow } from './customGameTables';
import { requireCustomRules } from './requireCustomRules';
import { findWorkingVersion, WORKING_STATUSES, type StoredGame } from './storedGame';

type VersionKey = Pick<CustomGame, 'id' | 'version'>;

/** The columns of a version that can change. Its content never does. */
type VersionState = Pick<
  Updateable<GameDefRow>,
  'status' | 'reject_reason' | 'is_simulated' | 'submitted_at' | 'published_at' | 'hidden_at'
>;

/** The `CustomGame` of the current row of `game_defs`. */
export const CUSTOM_GAME = sql<CustomGame>`json_build_object(
  'id', game_defs.game_id,
  'version', game_defs.version,
  'name', game_defs.name,
  'notes', game_defs.table_notes,
  'tips', game_defs.tips,
  'rules', game_defs.rules,
  'author', (
    select ${PLAYER_JSON}
    from custom_games join users on users.id = author_id
    where custom_games.id = game_defs.game_id
  )
)`;

export function listGames(
  database: Database,
  column: 'id' | 'author_id',
  value: string,
): Promise<StoredGame[]> {
  return database
    .selectFrom('custom_games')
    .select((games) => [
      'id',
      'author_id as authorId',
      'last_version as lastVersion',
      'revision',
      'updated_at as updatedAt',
      jsonArrayFrom(
        games
          .selectFrom('game_defs')
          .select([
            CUSTOM_GAME.as('game'),
            'status',
            'reject_reason as rejectReason',
            'is_simulated as isSimulated',
          ])
          .whereRef('game_id', '=', 'custom_games.id')
          .orderBy('version', 'desc'),
      )
        .$castTo<StoredGame['versions']>()
        .as('versions'),
    ])
    .where(column, '=', value)
    .orderBy('updated_at', 'desc')
    .orderBy('id')
    .execute();
}

export async function loadGame(database: Database, gameId: string): Promise<StoredGame> {
  const [stored] = await listGames(database, 'id', gameId);
  if (!stored) throw new ApiError('customGameNotFound');
  return stored;
}

export async function lockGame(transaction: Database, gameId: string): Promise<StoredGame> {
  await transaction
    .selectFrom('custom_games')
    .select('id')
    .where('id', '=', gameId)
    .forUpdate()
    .execute();
  return loadGame(transaction, gameId);
}

/** Inserts a game without a version. Returns false when `gameId` is in use. */
export async function insertGame(
  transaction: Database,
  gameId: string,
  authorId: string,
  now: Date,
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('custom_games')
    .values({ id: gameId, author_id: authorId, updated_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export async function countGames(database: Database, authorId: string): Promise<number> {
  const rows = await database
    .selectFrom('custom_games')
    .select('id')
    .where('author_id', '=', authorId)
    .execute();
  return rows.length;
}

export async function deleteGame(
  database: Database,
  gameId: string,
  authorId: string,
): Promise<void> {
  await database
    .deleteFrom('custom_games')
    .where('id', '=', gameId)
    .where('author_id', '=', authorId)
    .execute();
}

export async function incrementRevision(
  transaction: Database,
  gameId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('custom_games')
    .set((game) => ({ revision: game('revision', '+', 1), updated_at: now }))
    .where('id', '=', gameId)
    .execute();
}

export async function deleteWorkingVersion(transaction: Database, gameId: string): Promise<void> {
  await transaction
    .deleteFrom('game_defs')
    .where('game_id', '=', gameId)
    .where('status', 'in', WORKING_STATUSES)
    .execute();
}

/** Replaces the working version. Only a draft passes on its number, since no moderator saw it. */
export async function writeDraft(
  transaction: Database,
  stored: StoredGame,
  { name, notes, tips, rules }: CustomGameContent,
): Promise<void> {
  const { seatCounts } = requireCustomRules(rules);
  const working = findWorkingVersion(stored);
  const version = working?.status === 'draft' ? working.game.version : stored.lastVersion + 1;
  await deleteWorkingVersion(transaction, stored.id);
  await transaction
    .insertInto('game_defs')
    .values({
      game_id: stored.id,
      version,
      base_id: rules.baseGameId,
      name,
      search_text: normalizeSearchText(name),
      min_players: Math.min(...seatCounts),
      max_players: Math.max(...seatCounts),
      rules: JSON.stringify(rules),
      table_notes: notes,
      tips,
    })
    .execute();
  await transaction
    .updateTable('custom_games')
    .set({ last_version: version })
    .where('id', '=', stored.id)
    .execute();
}

export async function updateVersion(
  transaction: Database,
  { id, version }: VersionKey,
  state: VersionState,
): Promise<void> {
  await transaction
    .updateTable('game_defs')
    .set(state)
    .where('game_id', '=', id)
    .where('version', '=', version)
    .execute();
}

/** Its reports go with it. A table that plays it has its own copy. */
export async function deleteVersion(
  transaction: Database,
  { id, version }: VersionKey,
): Promise<void> {
  await transaction
    .deleteFrom('game_defs')
    .where('game_id', '=', id)
    .where('version', '=', version)
    .execute();
}
