import { getCosmetic, listEquippedCosmetics } from '@card-table/progression';
import { COSMETIC_TYPES, type CosmeticId, type EquippedCosmetics } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

export interface EquippedRow {
  userId: string;
  cosmeticId: CosmeticId;
  /** Earned, or declared by a guest. */
  isEarned: boolean;
}

/** Records `cosmeticIds` as earned. Repeating a grant changes nothing. */
export async function grantCosmetics(
  database: Database,
  userId: string,
  cosmeticIds: readonly CosmeticId[],
): Promise<void> {
  if (cosmeticIds.length === 0) return;
  const rows = cosmeticIds
    .map(getCosmetic)
    .map(({ id, type }) => ({ user_id: userId, cosmetic_id: id, type, is_earned: true }));
  await database
    .insertInto('user_cosmetics')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'cosmetic_id']).doUpdateSet({ is_earned: true }),
    )
    .execute();
}

export function listEquippedRows(database: Database, userIds: string[]): Promise<EquippedRow[]> {
  return database
    .selectFrom('user_cosmetics')
    .innerJoin('users', 'users.id', 'user_id')
    .select([
      'user_id as userId',
      'cosmetic_id as cosmeticId',
      sql<boolean>`is_earned or (is_declared and is_guest)`.as('isEarned'),
    ])
    .where('user_id', '=', sql<string>`any(${userIds})`)
    .where(sql<boolean>`is_equipped`)
    .execute();
}

/** Replaces the choice of each type in `changes`. The caller holds the lock on the user's row. */
export async function saveChoices(
  transaction: Database,
  userId: string,
  changes: Partial<EquippedCosmetics>,
): Promise<void> {
  const changedTypes = COSMETIC_TYPES.filter((type) => changes[type] !== undefined);
  await transaction
    .updateTable('user_cosmetics')
    .set({ is_equipped: false })
    .where('user_id', '=', userId)
    .where(sql<boolean>`type = any(${changedTypes})`)
    .execute();
  for (const { id, type } of listEquippedCosmetics(changes)) {
    await transaction
      .insertInto('user_cosmetics')
      .values({ user_id: userId, cosmetic_id: id, type, is_equipped: true })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'cosmetic_id']).doUpdateSet({ is_equipped: true }),
      )
      .execute();
  }
}

/** Locks only the rows that change, since `grantCosmetics` may be writing the others. */
export async function saveDeclaredIds(
  transaction: Database,
  userId: string,
  declaredIds: CosmeticId[],
): Promise<void> {
  const isDeclared = sql<boolean>`(cosmetic_id = any(${declaredIds}))`;
  await transaction
    .updateTable('user_cosmetics')
    .set({ is_declared: isDeclared })
    .where('user_id', '=', userId)
    .where('is_declared', '<>', isDeclared)
    .execute();
}
