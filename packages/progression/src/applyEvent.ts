import { excludeItems } from '@card-table/engine';
import type { CosmeticId } from '@card-table/protocol';
import { applyMatch } from './applyMatch';
import { listEarnedBadgeIds, type BadgeId } from './badges';
import type { LocalDate } from './calendar';
import {
  addCount,
  raiseCount,
  type Change,
  type QuestAdvance,
  type RejectionReason,
} from './change';
import { applyChest } from './chest';
import { COSMETICS } from './cosmetics';
import type { ActivityEvent, ClaimEvent } from './events';
import { getSeasonXp, isQuestClaimable, type Progress } from './progress';
import { listReachableQuests } from './quests';
import { getSeason, getTierStatus } from './seasons';

/** Everything that one event earned. */
export interface Reward {
  xp: number;
  /** The season's XP, with `xp` included. */
  seasonXp: number;
  questAdvances: QuestAdvance[];
  badgeIds: BadgeId[];
  cosmeticIds: CosmeticId[];
}

export type EventResult =
  { isApplied: true; reward: Reward } | { isApplied: false; reason: RejectionReason };

interface ProgressStep {
  progress: Progress;
  result: EventResult;
}

function applyClaim(progress: Progress, event: ClaimEvent): Change | RejectionReason {
  const quest = listReachableQuests(event.date).find(({ id }) => id === event.questId);
  if (!quest || !isQuestClaimable(progress, quest)) return 'questNotClaimable';
  const quests = { ...progress.quests, [quest.id]: { count: quest.goal.target, isClaimed: true } };
  const counters = addCount(progress.counters, 'quests', 1);
  return { progress: { ...progress, quests, counters }, xp: quest.xp, questAdvances: [] };
}

function getChange(
  progress: Progress,
  event: ActivityEvent,
  isVerified: boolean,
): Change | RejectionReason {
  switch (event.kind) {
    case 'matchFinished':
      return applyMatch(progress, event, isVerified);
    case 'chestOpened':
      return applyChest(progress, event.date);
    case 'rewardClaimed':
      return applyClaim(progress, event);
  }
}

function listUnlockedCosmeticIds(bestTier: number, badgeIds: BadgeId[]): CosmeticId[] {
  return COSMETICS.filter(
    ({ source }) =>
      (source.kind === 'tier' && source.tier <= bestTier) ||
      (source.kind === 'badge' && badgeIds.includes(source.badgeId)),
  ).map(({ id }) => id);
}

/** Adds `xp` to the season of `date`, then awards the badges and cosmetics that are due. */
function awardXp(progress: Progress, xp: number, date: LocalDate): Progress {
  const seasonXp = getSeasonXp(progress, date) + xp;
  const { tier } = getTierStatus(seasonXp);
  const counters = raiseCount(progress.counters, 'bestTier', tier);
  const badgeIds = [...new Set([...progress.badgeIds, ...listEarnedBadgeIds(counters)])];
  const unlockedIds = listUnlockedCosmeticIds(counters.bestTier ?? tier, badgeIds);
  return {
    ...progress,
    xp: progress.xp + xp,
    seasonXp: { ...progress.seasonXp, [getSeason(date).id]: seasonXp },
    counters,
    badgeIds,
    cosmeticIds: [...new Set([...progress.cosmeticIds, ...unlockedIds])],
  };
}

/**
 * Returns the progress after `event`, without changing `previous`. The caller applies each event id
 * once. `isVerified` exempts a match that the server ran from the daily limit.
 */
export function applyEvent(
  previous: Progress,
  event: ActivityEvent,
  { isVerified } = { isVerified: false },
): ProgressStep {
  const change = getChange(previous, event, isVerified);
  if (typeof change === 'string') {
    return { progress: previous, result: { isApplied: false, reason: change } };
  }
  const progress = awardXp(change.progress, change.xp, event.date);
  const reward = {
    xp: change.xp,
    seasonXp: getSeasonXp(progress, event.date),
    questAdvances: change.questAdvances,
    badgeIds: excludeItems(progress.badgeIds, previous.badgeIds),
    cosmeticIds: excludeItems(progress.cosmeticIds, previous.cosmeticIds),
  };
  return { progress, result: { isApplied: true, reward } };
}
