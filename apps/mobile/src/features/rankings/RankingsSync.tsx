import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { LEADERBOARDS_QUERY_KEY } from '../leaderboards/useLeaderboard';
import { useProgress } from '../progress/useProgress';
import { PlatformSync } from './PlatformSync';
import { usePlatformSignIn } from './usePlatformSignIn';

/** Refreshes the leaderboards after a match with other people, and runs `PlatformSync`. */
export function RankingsSync(): ReactNode {
  const queryClient = useQueryClient();
  const { data: isSignedIn } = usePlatformSignIn();
  const { socialMatches } = useProgress().counters;

  useEffect(() => {
    void queryClient.invalidateQueries(
      { queryKey: LEADERBOARDS_QUERY_KEY },
      { cancelRefetch: false },
    );
  }, [queryClient, socialMatches]);

  return isSignedIn && <PlatformSync />;
}
