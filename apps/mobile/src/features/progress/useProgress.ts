import type { Progress } from '@card-table/progression';

import { getProgressData, useProgressData } from '../../state/progress';

/** Returns the player's progress, with the events that have yet to sync included. */
export function useProgress(): Progress {
  return useProgressData().progress;
}

export function getProgress(): Progress {
  return getProgressData().progress;
}
