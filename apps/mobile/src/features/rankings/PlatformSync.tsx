import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../services';
import { GLOBAL_SEASON_BOARD, useOwnRank } from '../leaderboards/useLeaderboard';
import { getProgress, useProgress } from '../progress/useProgress';

/**
 * Copies the player's badges and season points to the platform's service. Each submission holds the
 * whole state, so the next one repairs a failure.
 */
export function PlatformSync(): null {
  const { platformGames } = useServices();
  const badgeCount = useProgress().badgeIds.length;
  const { seasonId, entry } = useOwnRank(GLOBAL_SEASON_BOARD).data ?? {};
  const points = entry?.points;
  const { mutate: submit } = useMutation({ mutationFn: (send: () => Promise<void>) => send() });

  useEffect(() => {
    if (badgeCount === 0) return;
    submit(() => platformGames.submitAchievements(getProgress().badgeIds));
  }, [platformGames, badgeCount, submit]);

  useEffect(() => {
    if (seasonId === undefined || points === undefined) return;
    submit(() => platformGames.submitSeasonScore(seasonId, points));
  }, [platformGames, seasonId, points, submit]);

  return null;
}
