import {
  createProgress,
  type ActivityEvent,
  type EventResult,
  type Progress,
} from '@card-table/progression';
import { ref, useSnapshot } from 'valtio';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

// These values may name badges and cosmetics of a newer server, so only their outline is checked.
const progressOutlineSchema = z.object({ xp: z.number(), badgeIds: z.array(z.string()) });
const eventOutlineSchema = z.object({ kind: z.string(), date: z.string() });
const resultOutlineSchema = z.object({ isApplied: z.boolean() });

function createCustomSchema<Value>(outlineSchema: z.ZodType): z.ZodType<Value> {
  return z.custom<Value>((value) => outlineSchema.safeParse(value).success);
}

export const activityEventsSchema = z.array(createCustomSchema<ActivityEvent>(eventOutlineSchema));

const dataSchema = z.object({
  /** The server's latest progress, or a guest's own, with every queued event applied. */
  progress: createCustomSchema<Progress>(progressOutlineSchema),
  /** The account's zone and the server's clock. Null for a guest, and until the first sync. */
  serverClock: z.object({ timeZone: z.string(), offsetMs: z.number() }).nullable(),
  /** The newest events that the server lacks. Older ones are in pages: see eventQueue.ts. */
  queuedEvents: activityEventsSchema,
  /** Pages from `firstPageIndex` up to `endPageIndex` are queued. */
  firstPageIndex: z.int(),
  endPageIndex: z.int(),
  /** Pages from here up to `firstPageIndex` are no longer needed, but still in storage. */
  obsoletePageIndex: z.int(),
  /** The online matches whose reward this device has yet to fetch. */
  pendingMatchIds: z.array(z.string()),
  /** What the latest matches earned, newest first. */
  matchResults: z.array(
    z.object({ matchId: z.string(), result: createCustomSchema<EventResult>(resultOutlineSchema) }),
  ),
  /** Increases at each sign-out, so that a sync in flight can tell that its user is gone. */
  generation: z.int(),
});

export type ProgressData = z.infer<typeof dataSchema>;

const INITIAL_DATA: ProgressData = {
  progress: createProgress(),
  serverClock: null,
  queuedEvents: [],
  firstPageIndex: 0,
  endPageIndex: 0,
  obsoletePageIndex: 0,
  pendingMatchIds: [],
  matchResults: [],
  generation: 0,
};

/** `data` is immutable and replaced whole, so each save is atomic and valtio proxies none of it. */
export const progressStore = createPersistedStore({
  key: 'progress',
  version: 1,
  schema: z.object({ data: dataSchema.transform((data) => ref(data)) }),
  initialState: { data: ref(INITIAL_DATA) },
});

export function getProgressData(): ProgressData {
  return progressStore.state.data;
}

export function useProgressData(): ProgressData {
  return useSnapshot(progressStore.state).data;
}

export function updateProgressData(changes: Partial<ProgressData>): void {
  progressStore.state.data = ref({ ...getProgressData(), ...changes });
}

/** Starts the device's next user from nothing. */
export function clearProgress(): void {
  const { endPageIndex, obsoletePageIndex, generation } = getProgressData();
  updateProgressData({
    ...INITIAL_DATA,
    firstPageIndex: endPageIndex,
    endPageIndex,
    obsoletePageIndex,
    generation: generation + 1,
  });
}
