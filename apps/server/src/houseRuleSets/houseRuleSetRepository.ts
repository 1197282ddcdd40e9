import type { HouseRuleSet } from '@card-table/protocol';
import type { Database } from '../database/schema';

export function listHouseRuleSets(database: Database, userId: string): Promise<HouseRuleSet[]> {
  return database
    .selectFrom('house_rule_sets')
    .select(['id', 'game_id as gameId', 'name', 'overrides'])
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .orderBy('name')
    .execute();
}

export async function insertHouseRuleSet(
  database: Database,
  userId: string,
  { id, gameId, name, overrides }: HouseRuleSet,
  now: Date,
): Promise<void> {
  await database
    .insertInto('house_rule_sets')
    .values({
      user_id: userId,
      id,
      game_id: gameId,
      name,
      overrides: JSON.stringify(overrides),
      created_at: now,
    })
    .execute();
}

export async function renameHouseRuleSet(
  database: Database,
  userId: string,
  setId: string,
  name: string,
): Promise<void> {
  await database
    .updateTable('house_rule_sets')
    .set({ name })
    .where('user_id', '=', userId)
    .where('id', '=', setId)
    .execute();
}

export async function deleteHouseRuleSet(
  database: Database,
  userId: string,
  setId: string,
): Promise<void> {
  await database
    .deleteFrom('house_rule_sets')
    .where('user_id', '=', userId)
    .where('id', '=', setId)
    .execute();
}
