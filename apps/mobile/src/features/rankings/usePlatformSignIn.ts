import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../services';

/** Its data is whether a player is signed in to the platform's service. Checks again on resume. */
export function usePlatformSignIn(): UseQueryResult<boolean> {
  const { platformGames } = useServices();
  return useQuery({ queryKey: ['platformSignIn'], queryFn: () => platformGames.checkSignIn() });
}
