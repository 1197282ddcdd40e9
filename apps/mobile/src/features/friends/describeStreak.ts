import type { TFunction } from 'i18next';

const MIN_STREAK_LENGTH = 2;

/** `streak` is negative for losses. Returns null when it is too short to mention. */
export function describeStreak(t: TFunction, streak: number): string | null {
  const count = Math.abs(streak);
  if (count < MIN_STREAK_LENGTH) return null;
  return t(streak > 0 ? 'friends.record.winStreak' : 'friends.record.lossStreak', { count });
}
