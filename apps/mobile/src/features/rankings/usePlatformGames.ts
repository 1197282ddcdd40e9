import { useQuery } from '@tanstack/react-query';

import { useServices, type PlatformGames } from '../../services';

/** Returns null unless a player is signed in to the platform's service. Checks again on resume. */
export function usePlatformGames(): PlatformGames | null {
  const { platformGames } = useServices();
  const { data: isSignedIn } = useQuery({
    queryKey: ['platformGames'],
    queryFn: () => platformGames.signIn(),
  });
  return isSignedIn ? platformGames : null;
}
