import { normalizeSearchText } from '@card-table/protocol';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';

export async function insertRemovedNames(
  transaction: Database,
  userId: string,
  names: string[],
): Promise<void> {
  await transaction
    .insertInto('removed_names')
    .values(names.map((name) => ({ user_id: userId, search_text: normalizeSearchText(name) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Ignores case, accents, spaces and punctuation. */
export async function requireNameNotRemoved(
  database: Database,
  userId: string,
  displayName: string,
): Promise<void> {
  const row = await database
    .selectFrom('removed_names')
    .select('user_id')
    .where('user_id', '=', userId)
    .where('search_text', '=', normalizeSearchText(displayName))
    .executeTakeFirst();
  if (row) throw new ApiError('nameNotAllowed');
}
