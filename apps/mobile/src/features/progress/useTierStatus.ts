import { getSeasonXp, getTierStatus, type TierStatus } from '@card-table/progression';

import { usePlayerClock } from './playerClock';
import { useProgress } from './useProgress';

export function useTierStatus(): TierStatus {
  return getTierStatus(getSeasonXp(useProgress(), usePlayerClock().today));
}
