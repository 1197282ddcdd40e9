import { findGame, resolveRules } from '@card-table/engine';
import { MAX_HOUSE_RULE_SETS_PER_GAME, type HouseRuleSet } from '@card-table/protocol';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { markPlayerSeen } from '../users/userRepository';
import { insertHouseRuleSet, listHouseRuleSets } from './houseRuleSetRepository';

/** Does nothing when the user already has a set with this id, so the request can be repeated. */
export async function createHouseRuleSet(
  database: Database,
  userId: string,
  set: HouseRuleSet,
  now: Date,
): Promise<void> {
  const game = findGame(set.gameId);
  if (!game) throw new ApiError('gameNotFound');
  const resolution = resolveRules(game, set.overrides);
  if (!resolution.isValid) {
    throw new ApiError('invalidHouseRules', { optionId: resolution.invalidOptionId });
  }

  await database.transaction().execute(async (transaction) => {
    // The lock on the user's row keeps concurrent requests within the limit.
    await markPlayerSeen(transaction, userId, now);
    const sets = await listHouseRuleSets(transaction, userId);
    if (sets.some(({ id }) => id === set.id)) return;
    if (sets.filter(({ gameId }) => gameId === set.gameId).length >= MAX_HOUSE_RULE_SETS_PER_GAME) {
      throw new ApiError('houseRuleSetLimitReached', { max: MAX_HOUSE_RULE_SETS_PER_GAME });
    }
    await insertHouseRuleSet(transaction, userId, set, now);
  });
}
