import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  GLOBAL_SEASON_BOARD,
  LEADERBOARDS_QUERY_KEY,
  useOwnRank,
} from '../leaderboards/useLeaderboard';
import { getProgress, useProgress } from '../progress/useProgress';
import { usePlatformGames } from './usePlatformGames';

/**
 * Refreshes the player's rank after a match with other people, and copies their badges and season
 * points to the platform. Each submission holds the whole state, so the next one repairs a failure.
 */
export function RankingsSync(): null {
  const queryClient = useQueryClient();
  const platformGames = usePlatformGames();
  const { badgeIds, counters } = useProgress();
  const badgeCount = badgeIds.length;
  const { seasonId, entry } = useOwnRank(GLOBAL_SEASON_BOARD).data ?? {};
  const points = entry?.points;
  const { mutate: submit } = useMutation({ mutationFn: (send: () => Promise<void>) => send() });

  useEffect(() => {
    void queryClient.invalidateQueries(
      { queryKey: LEADERBOARDS_QUERY_KEY },
      { cancelRefetch: false },
    );
  }, [queryClient, counters.socialMatches]);

  useEffect(() => {
    if (!platformGames || badgeCount === 0) return;
    submit(() => platformGames.submitAchievements(getProgress().badgeIds));
  }, [platformGames, badgeCount, submit]);

  useEffect(() => {
    if (!platformGames || seasonId === undefined || points === undefined) return;
    submit(() => platformGames.submitSeasonScore(seasonId, points));
  }, [platformGames, seasonId, points, submit]);

  return null;
}
