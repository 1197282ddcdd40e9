import { sumBy } from '@card-table/engine';
import {
  addCount,
  raiseCount,
  type Change,
  type QuestAdvance,
  type RejectionReason,
} from './change';
import type { MatchEvent, Opposition } from './events';
import { MATCH_METRICS, ROUND_METRICS, type Metric } from './metrics';
import { getQuestState, type DayUsage, type Progress } from './progress';
import { isChallenge, listActiveQuests } from './quests';

/** The matches per day that count unverified: solo ones, and all of a guest's. */
export const OFFLINE_MATCH_LIMIT = 20;
const CUSTOM_MATCH_LIMIT = 5;

const CUSTOM_MATCH_XP = 10;
const MATCH_XP = 20;
const ROUND_XP = 10;
const MAX_PAID_ROUND_COUNT = 6;
const OUTCOME_XP: Record<MatchEvent['outcome'], number> = { win: 40, draw: 20, loss: 0 };
const OPPOSITION_XP: Record<Opposition, number> = { easyBots: 0, hardBots: 10, people: 20 };

function getMatchXp({ roundCount, outcome, opposition }: MatchEvent): number {
  const roundXp = Math.min(roundCount, MAX_PAID_ROUND_COUNT) * ROUND_XP;
  return MATCH_XP + roundXp + OUTCOME_XP[outcome] + OPPOSITION_XP[opposition];
}

function countMetric(event: MatchEvent, metric: Metric): number {
  switch (metric) {
    case 'matches':
      return 1;
    case 'wins':
      return Number(event.outcome === 'win');
    case 'hardWins':
      return Number(event.outcome === 'win' && event.opposition === 'hardBots');
    case 'socialMatches':
      return Number(event.opposition === 'people');
    default:
      return event.tally[metric] ?? 0;
  }
}

function listQuestAdvances(progress: Progress, event: MatchEvent): QuestAdvance[] {
  return listActiveQuests(event.date).flatMap((quest) => {
    const { metric, target, gameId } = quest.goal;
    if (gameId !== null && gameId !== event.gameId) return [];
    if (event.isAssisted && isChallenge(quest)) return [];
    const previousCount = getQuestState(progress, quest).count;
    const count = Math.min(previousCount + countMetric(event, metric), target);
    return count > previousCount ? [{ quest, previousCount, count }] : [];
  });
}

function applyStandardMatch(progress: Progress, event: MatchEvent): Change {
  const questAdvances = listQuestAdvances(progress, event);
  const completedChallenges = questAdvances
    .filter(({ quest, count }) => isChallenge(quest) && count === quest.goal.target)
    .map(({ quest }) => quest);
  const quests = { ...progress.quests };
  for (const { quest, count } of questAdvances) {
    quests[quest.id] = { count, isClaimed: completedChallenges.includes(quest) };
  }

  const playedGameIds = [...new Set([...progress.playedGameIds, event.gameId])];
  let counters = raiseCount(progress.counters, 'distinctGames', playedGameIds.length);
  counters = addCount(counters, 'challenges', completedChallenges.length);
  for (const metric of [...MATCH_METRICS, ...ROUND_METRICS]) {
    counters = addCount(counters, metric, countMetric(event, metric));
  }

  const xp = getMatchXp(event) + sumBy(completedChallenges, (quest) => quest.xp);
  return { progress: { ...progress, counters, playedGameIds, quests }, xp, questAdvances };
}

/** `isVerified` is true for a match that the server itself ran for an account. */
export function applyMatch(
  progress: Progress,
  event: MatchEvent,
  isVerified: boolean,
): Change | RejectionReason {
  const usage = progress.days[event.date] ?? { offlineMatchCount: 0, customMatchCount: 0 };
  const withUsage = (changes: Partial<DayUsage>): Progress => ({
    ...progress,
    days: { ...progress.days, [event.date]: { ...usage, ...changes } },
  });

  // An edited game can make any feat trivial, so it counts toward no goal and no badge.
  if (event.isCustom) {
    if (usage.customMatchCount >= CUSTOM_MATCH_LIMIT) return 'customLimit';
    const customMatchCount = usage.customMatchCount + 1;
    return { progress: withUsage({ customMatchCount }), xp: CUSTOM_MATCH_XP, questAdvances: [] };
  }
  if (isVerified) return applyStandardMatch(progress, event);
  if (usage.offlineMatchCount >= OFFLINE_MATCH_LIMIT) return 'offlineLimit';
  return applyStandardMatch(withUsage({ offlineMatchCount: usage.offlineMatchCount + 1 }), event);
}
