// Changes to an account's games and house-rule sets that were unsent when its session was revoked.
import { ref } from 'valtio';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { isHouseRuleSetWrite } from './houseRuleSets';
import {
  editSchema,
  getLibrary,
  getWorkingCopies,
  setWorkingCopies,
  unsentDraftSchema,
  updateLibrary,
} from './myGames';
import { writeQueue, writeSchema } from './writeQueue';

const accountEditsSchema = z.object({
  /** Identifies the account: unlike its email address, it never passes to a later account. */
  friendCode: z.string(),
  unsentDrafts: z.array(unsentDraftSchema),
  deletedIds: z.array(z.string()),
  workingCopies: z.array(editSchema),
  setWrites: z.array(writeSchema),
});

type AccountEdits = z.infer<typeof accountEditsSchema>;

/** No screen reads this store. */
export const retainedEditsStore = createPersistedStore({
  key: 'retainedEdits',
  version: 1,
  schema: z.object({ accounts: z.array(accountEditsSchema).transform((value) => ref(value)) }),
  initialState: { accounts: ref<AccountEdits[]>([]) },
});

/** Copies the unsent and unsaved changes, so that they outlast `clearMyGames`. */
export function retainEdits(friendCode: string): void {
  const { unsentDrafts, deletedIds } = getLibrary();
  const workingCopies = getWorkingCopies();
  const setWrites = writeQueue.writes.filter(isHouseRuleSetWrite);
  const edits = { unsentDrafts, deletedIds, workingCopies, setWrites };
  if (Object.values(edits).every((changes) => changes.length === 0)) return;
  const { state } = retainedEditsStore;
  state.accounts = ref([...state.accounts, { friendCode, ...edits }]);
}

/** Adds the changes retained for `friendCode` to those that the device has now. */
export function restoreEdits(friendCode: string): void {
  const { state } = retainedEditsStore;
  const edits = state.accounts.find((account) => account.friendCode === friendCode);
  if (!edits) return;
  const { unsentDrafts, deletedIds } = getLibrary();
  updateLibrary({
    unsentDrafts: [...unsentDrafts, ...edits.unsentDrafts],
    deletedIds: [...deletedIds, ...edits.deletedIds],
  });
  setWorkingCopies([...getWorkingCopies(), ...edits.workingCopies]);
  writeQueue.writes.push(...edits.setWrites);
  state.accounts = ref(state.accounts.filter((account) => account !== edits));
}
