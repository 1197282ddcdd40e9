import { isQuestClaimable, listReachableQuests } from '@card-table/progression';

import { usePlayerClock } from './playerClock';
import { useProgress } from './useProgress';

export function useHasClaimableQuest(): boolean {
  const progress = useProgress();
  const quests = listReachableQuests(usePlayerClock().today);
  return quests.some((quest) => isQuestClaimable(progress, quest));
}
