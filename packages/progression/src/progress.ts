import type { CosmeticId } from '@card-table/protocol';
import type { BadgeId } from './badges';
import { addDays, type LocalDate } from './calendar';
import type { Counters } from './metrics';
import { isChallenge, listActiveQuests, listReachableQuests, type Quest } from './quests';
import { getSeason } from './seasons';

interface QuestState {
  /** At most the goal's target. */
  count: number;
  isClaimed: boolean;
}

/** The matches of one day that count toward a daily limit. */
export interface DayUsage {
  offlineMatchCount: number;
  customMatchCount: number;
}

interface ChestState {
  lastOpenedDate: LocalDate;
  /** The number of consecutive days that end with `lastOpenedDate`. */
  streak: number;
}

/** The part of a player's progress that no day or week resets. */
export interface ProgressTotals {
  xp: number;
  /** Keyed by season id. */
  seasonXp: Partial<Record<string, number>>;
  counters: Counters;
  playedGameIds: string[];
  badgeIds: BadgeId[];
  /** Earned from tiers, badges and chests. Starter cosmetics are not listed. */
  cosmeticIds: CosmeticId[];
}

/**
 * What a player's activity events add up to. `quests` and `days` need only the entries of the dates
 * in use, so its size does not depend on the number of events.
 */
export interface Progress extends ProgressTotals {
  chest: ChestState | null;
  /** Keyed by quest id. */
  quests: Partial<Record<string, QuestState>>;
  days: Partial<Record<LocalDate, DayUsage>>;
}

export function createProgress(): Progress {
  return {
    xp: 0,
    seasonXp: {},
    counters: {},
    playedGameIds: [],
    badgeIds: [],
    cosmeticIds: [],
    chest: null,
    quests: {},
    days: {},
  };
}

export function getSeasonXp(progress: ProgressTotals, date: LocalDate): number {
  return progress.seasonXp[getSeason(date).id] ?? 0;
}

export function getQuestState(progress: Progress, quest: Quest): QuestState {
  return progress.quests[quest.id] ?? { count: 0, isClaimed: false };
}

export function isQuestClaimable(progress: Progress, quest: Quest): boolean {
  const { count, isClaimed } = getQuestState(progress, quest);
  return count >= quest.goal.target && !isClaimed;
}

/** Lists the challenges that run on `date` and are not completed, the daily one first. */
export function listOpenChallenges(progress: Progress, date: LocalDate): Quest[] {
  return listActiveQuests(date).filter(
    (quest) => isChallenge(quest) && !getQuestState(progress, quest).isClaimed,
  );
}

/** Lists the dates that a phone keeps. Tomorrow and yesterday are a change of time zone away. */
export function listCurrentDates(today: LocalDate): LocalDate[] {
  return [addDays(today, -1), today, addDays(today, 1)];
}

function pickEntries<Value>(record: Record<string, Value>, keys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}

/** Drops the quests and days that no event around `today` can read. */
export function pruneProgress(progress: Progress, today: LocalDate): Progress {
  const dates = listCurrentDates(today);
  const questIds = dates.flatMap(listReachableQuests).map((quest) => quest.id);
  return {
    ...progress,
    quests: pickEntries(progress.quests, questIds),
    days: pickEntries(progress.days, dates),
  };
}
