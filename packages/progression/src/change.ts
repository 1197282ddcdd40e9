import type { CounterId, Counters } from './metrics';
import type { Progress } from './progress';
import type { Quest } from './quests';

/** Why an event earns nothing. */
export type RejectionReason =
  | 'duplicate'
  | 'futureDate'
  | 'expired'
  | 'unknownGame'
  | 'offlineLimit'
  | 'customLimit'
  | 'chestAlreadyOpened'
  | 'questNotClaimable';

export interface QuestAdvance {
  quest: Quest;
  previousCount: number;
  count: number;
}

/** The direct effect of one event, before the tiers, badges and cosmetics that follow from it. */
export interface Change {
  progress: Progress;
  xp: number;
  questAdvances: QuestAdvance[];
}

export function addCount(counters: Counters, counterId: CounterId, count: number): Counters {
  return count === 0 ? counters : { ...counters, [counterId]: (counters[counterId] ?? 0) + count };
}

/** Raises a counter that holds a record to `value`, if that is higher. */
export function raiseCount(counters: Counters, counterId: CounterId, value: number): Counters {
  return { ...counters, [counterId]: Math.max(counters[counterId] ?? 0, value) };
}
