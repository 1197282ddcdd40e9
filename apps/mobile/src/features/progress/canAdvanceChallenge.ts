import type { MatchConfig } from '@card-table/engine';
import { hasCustomRules, listOpenChallenges } from '@card-table/progression';

import { readPlayerClock } from './playerClock';
import { getProgress } from './useProgress';

/** Returns whether a match with `config` could count toward a challenge that is still open. */
export function canAdvanceChallenge(config: MatchConfig): boolean {
  if (hasCustomRules(config)) return false;
  return listOpenChallenges(getProgress(), readPlayerClock().today).some(
    ({ goal }) => goal.gameId === null || goal.gameId === config.gameId,
  );
}
