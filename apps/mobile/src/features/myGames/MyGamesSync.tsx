import { useEffect, type ReactNode } from 'react';

import { useAccount } from '../../state';
import { hasChangesToSend } from './syncMyGames';
import { useLibrary, useMyGamesSync } from './useMyGames';

const RETRY_INTERVAL_MS = 15_000;

/** Sends saved drafts from any screen, and keeps an account's games on the device for offline use. */
export function MyGamesSync(): ReactNode {
  const library = useLibrary();
  const hasAccount = useAccount() !== null;
  const hasChanges = hasChangesToSend(library);
  const { refetch } = useMyGamesSync({
    enabled: hasAccount || hasChanges || library.serverGames !== null,
    refetchInterval: hasChanges && RETRY_INTERVAL_MS,
  });

  useEffect(() => {
    // A sync that is already running picks the change up.
    if (hasChangesToSend(library)) void refetch({ cancelRefetch: false });
  }, [library, refetch]);

  return null;
}
