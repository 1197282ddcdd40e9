import { hashRules, sumBy, type CustomRules } from '@card-table/engine';
import type { TestMatch } from '@card-table/protocol';
import { ref } from 'valtio';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { savedMatchSchema, type SavedMatch } from './soloMatch';

/** Keeps the stored records well below the 2 MB that Android reads as one value. */
const MAX_RECORDED_MOVE_COUNT = 15_000;

/** The test match in progress. It has a slot of its own, so it never replaces the solo match. */
export const testMatchStore = createPersistedStore({
  key: 'testMatch',
  version: 1,
  schema: z.object({ saved: savedMatchSchema.transform((saved) => ref(saved)).nullable() }),
  initialState: { saved: null },
});

const recordOutline = z.object({ rulesHash: z.string(), moves: z.custom(Array.isArray) });
const recordSchema = z.custom<TestMatch>((value) => recordOutline.safeParse(value).success);

/** The finished test matches, newest first, and one at most for each hash of rules. */
export const testRecordsStore = createPersistedStore({
  key: 'testRecords',
  version: 1,
  schema: z.object({ records: z.array(recordSchema).transform((records) => ref(records)) }),
  initialState: { records: ref<TestMatch[]>([]) },
});

function addTestRecord(record: TestMatch): void {
  const others = testRecordsStore.state.records.filter(
    ({ rulesHash }) => rulesHash !== record.rulesHash,
  );
  const records = [record, ...others];
  const countMoves = (): number => sumBy(records, ({ moves }) => moves.length);
  while (records.length > 1 && countMoves() > MAX_RECORDED_MOVE_COUNT) records.pop();
  testRecordsStore.state.records = ref(records);
}

export function findTestRecord(rules: CustomRules): TestMatch | null {
  const expectedHash = hashRules(rules);
  return testRecordsStore.state.records.find(({ rulesHash }) => rulesHash === expectedHash) ?? null;
}

export function removeTestRecord(rules: CustomRules): void {
  const record = findTestRecord(rules);
  testRecordsStore.state.records = ref(
    testRecordsStore.state.records.filter((other) => other !== record),
  );
}

export function isTestInProgress(rules: CustomRules): boolean {
  const { saved } = testMatchStore.state;
  if (!saved?.customGame || saved.match.phase === 'finished') return false;
  return hashRules(saved.customGame.rules) === hashRules(rules);
}

/** Saves the test match, and records it once it has finished. */
export function saveTestMatch(saved: SavedMatch | null): void {
  testMatchStore.state.saved = saved && ref(saved);
  if (!saved?.customGame || saved.match.phase !== 'finished') return;
  const { seatCount, seed, nonces } = saved.match.config;
  const rulesHash = hashRules(saved.customGame.rules);
  addTestRecord({ rulesHash, seatCount, seed, nonces, moves: saved.moves });
}

export function clearTestMatches(): void {
  saveTestMatch(null);
  testRecordsStore.state.records = ref([]);
}
