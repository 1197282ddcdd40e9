import { pruneProgress, type ActivityEvent } from '@card-table/progression';

import { applyEvents } from '../../../packages/progression/test/events';
import type { ProgressData } from '../src/state/progress';

/** Returns the device storage of a guest whose history is `events`. */
export function createProgressStorage(events: ActivityEvent[]): Record<string, unknown> {
  const progress = applyEvents(events);
  const lastDate = events.at(-1)?.date;
  const data: ProgressData = {
    progress: lastDate === undefined ? progress : pruneProgress(progress, lastDate),
    serverClock: null,
    queuedEvents: events,
    firstPageIndex: 0,
    endPageIndex: 0,
    obsoletePageIndex: 0,
    pendingMatchIds: [],
    matchResults: [],
    generation: 0,
  };
  return { progress: { version: 1, value: { data } } };
}
