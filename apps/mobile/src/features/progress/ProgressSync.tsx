import { useEffect } from 'react';

import { useApi } from '../../api';
import { useServices } from '../../services';
import { useAccount } from '../../state';
import { startPlayerClock } from './playerClock';
import { startSyncScheduler } from './syncScheduler';
import { requestSync } from './syncState';

/** Keeps progress and its countdowns current on every screen. */
export function ProgressSync(): null {
  const api = useApi();
  const { storage } = useServices();
  const email = useAccount()?.email;

  useEffect(() => startPlayerClock(), []);
  useEffect(() => startSyncScheduler({ api, storage }), [api, storage]);
  // Runs at launch, at sign-in and at sign-out.
  useEffect(() => requestSync(), [email]);
  return null;
}
