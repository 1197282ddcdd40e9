import { DAY_MS, TIER_COUNT, type Goal, type TierStatus } from '@card-table/progression';
import type { TFunction } from 'i18next';

import { getGameText } from '../../i18n';
import { MINUTE_MS } from './playerClock';

const MINUTES_PER_HOUR = 60;

export function describeGoal(t: TFunction, { metric, target: count, gameId }: Goal): string {
  if (gameId === null) return t(`progress.goals.anyGame.${metric}`, { count });
  return t(`progress.goals.oneGame.${metric}`, { count, game: getGameText(gameId).name });
}

function splitDuration(durationMs: number): { hours: number; minutes: number } {
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  return {
    hours: Math.floor(minuteCount / MINUTES_PER_HOUR),
    minutes: minuteCount % MINUTES_PER_HOUR,
  };
}

/** Such as "5 h 12 min". */
export function formatCountdown(t: TFunction, remainingMs: number): string {
  const parts = splitDuration(remainingMs);
  return t(parts.hours > 0 ? 'progress.countdown.hours' : 'progress.countdown.minutes', parts);
}

/** Names only the largest unit, such as "4 days left". */
export function formatTimeLeft(t: TFunction, remainingMs: number): string {
  const dayCount = Math.floor(remainingMs / DAY_MS);
  if (dayCount > 0) return t('progress.timeLeft.days', { count: dayCount });
  const parts = splitDuration(remainingMs);
  return t(parts.hours > 0 ? 'progress.timeLeft.hours' : 'progress.timeLeft.minutes', parts);
}

export function describeNextTier(t: TFunction, { tier, remainingXp }: TierStatus): string {
  if (tier === TIER_COUNT) return t('progress.lastTier');
  return t('progress.toNextTier', { xp: remainingXp, tier: tier + 1 });
}
