// A guest's queue grows for as long as they play, so all but its newest events are kept in pages
// that are written once and read only to be sent.
import { SYNC_BATCH_SIZE, type ActivityEvent } from '@card-table/progression';

import { createStorageItem, type KeyValueStorage, type StorageItem } from '../../services';
import {
  activityEventsSchema,
  getProgressData,
  updateProgressData,
  type ProgressData,
} from '../../state/progress';

interface EventBatch {
  events: ActivityEvent[];
  /** Takes the batch out of the queue. */
  remove: () => void;
}

function createPageItem(pageIndex: number): StorageItem<ActivityEvent[]> {
  const key = `progress.page.${pageIndex}`;
  return createStorageItem({ key, version: 1, schema: activityEventsSchema });
}

export function isQueueEmpty(data: ProgressData): boolean {
  return data.queuedEvents.length === 0 && data.firstPageIndex === data.endPageIndex;
}

/** A page is written before the events leave the store, so a crash in between loses none. */
export async function writeFullPages(storage: KeyValueStorage): Promise<void> {
  while (getProgressData().queuedEvents.length >= SYNC_BATCH_SIZE) {
    const { queuedEvents, endPageIndex, generation } = getProgressData();
    await createPageItem(endPageIndex).write(storage, queuedEvents.slice(0, SYNC_BATCH_SIZE));
    if (generation !== getProgressData().generation) return;
    updateProgressData({
      queuedEvents: getProgressData().queuedEvents.slice(SYNC_BATCH_SIZE),
      endPageIndex: endPageIndex + 1,
    });
  }
}

export async function removeObsoletePages(storage: KeyValueStorage): Promise<void> {
  while (getProgressData().obsoletePageIndex < getProgressData().firstPageIndex) {
    const { obsoletePageIndex } = getProgressData();
    await createPageItem(obsoletePageIndex).remove(storage);
    updateProgressData({ obsoletePageIndex: obsoletePageIndex + 1 });
  }
}

/** Returns the oldest queued events, which may be none. */
export async function readNextBatch(storage: KeyValueStorage): Promise<EventBatch> {
  const { firstPageIndex, endPageIndex, queuedEvents } = getProgressData();
  if (firstPageIndex < endPageIndex) {
    return {
      events: (await createPageItem(firstPageIndex).read(storage)) ?? [],
      remove: () => updateProgressData({ firstPageIndex: firstPageIndex + 1 }),
    };
  }
  const events = queuedEvents.slice(0, SYNC_BATCH_SIZE);
  return {
    events,
    remove: () =>
      updateProgressData({ queuedEvents: getProgressData().queuedEvents.slice(events.length) }),
  };
}
