import { accountStore } from './account';
import { collectionStore } from './collection';
import type { PersistedStore } from './createPersistedStore';
import { handSortsStore } from './handSorts';
import { houseRuleSetsStore } from './houseRuleSets';
import { entitlementsStore } from './entitlements';
import { libraryStore, workingCopiesStore } from './myGames';
import { profileStore } from './profile';
import { progressStore } from './progress';
import { retainedEditsStore } from './retainedEdits';
import { setupsStore } from './setups';
import { soloHistoryStore } from './soloHistory';
import { soloStore } from './soloMatch';
import { testMatchStore, testRecordsStore } from './testMatches';
import { writeQueueStore } from './writeQueue';

/** Hydrated after the settings, which hold the language, and before the first screen renders. */
export const persistedStores: PersistedStore<object>[] = [
  accountStore,
  handSortsStore,
  houseRuleSetsStore,
  entitlementsStore,
  libraryStore,
  workingCopiesStore,
  collectionStore,
  profileStore,
  progressStore,
  retainedEditsStore,
  setupsStore,
  soloHistoryStore,
  soloStore,
  testMatchStore,
  testRecordsStore,
  writeQueueStore,
];
