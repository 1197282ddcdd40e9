import type { EventResult } from '@card-table/progression';

import { useProgressData } from '../../state/progress';

/** Returns what the match earned, `pending` until the server has told, or null for no reward. */
export function useMatchResult(matchId?: string): EventResult | 'pending' | null {
  const { matchResults, pendingMatchIds } = useProgressData();
  const entry = matchResults.find((candidate) => candidate.matchId === matchId);
  if (entry) return entry.result;
  return pendingMatchIds.some((id) => id === matchId) ? 'pending' : null;
}
