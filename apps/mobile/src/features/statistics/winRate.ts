import type { MatchCounts } from '@card-table/protocol';
import type { TFunction } from 'i18next';

/** Returns a value from 0 to 1, and 0 without a match. */
export function getWinRate({ matchCount, winCount }: MatchCounts): number {
  return matchCount === 0 ? 0 : winCount / matchCount;
}

export function formatRate(t: TFunction, rate: number): string {
  return t('statistics.percent', { rate, formatParams: { rate: { style: 'percent' } } });
}
