import { CARD_BACK_IDS, CARD_FACE_IDS, MAT_IDS } from '@card-table/protocol';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

const equippedSchema = z.object({
  back: z.enum(CARD_BACK_IDS).nullable(),
  face: z.enum(CARD_FACE_IDS).nullable(),
  mat: z.enum(MAT_IDS).nullable(),
});

const collectionSchema = z.object({
  /** The player's choices, including any that have been locked since. */
  equipped: equippedSchema,
  /** The choices that are not in the write queue yet. */
  pendingChanges: equippedSchema.partial(),
  /** The `earnedIds` of the latest queued write. */
  declaredIds: z.array(z.string()),
});

type CollectionState = z.infer<typeof collectionSchema>;

function createInitialState(): CollectionState {
  return { equipped: { back: null, face: null, mat: null }, pendingChanges: {}, declaredIds: [] };
}

export const collectionStore = createPersistedStore({
  key: 'collection',
  version: 1,
  schema: collectionSchema,
  initialState: createInitialState(),
});

export const collectionState = collectionStore.state;

export function equipCosmetics(changes: CollectionState['pendingChanges']): void {
  Object.assign(collectionState.equipped, changes);
  Object.assign(collectionState.pendingChanges, changes);
}

export function resetCollection(): void {
  Object.assign(collectionState, createInitialState());
}
