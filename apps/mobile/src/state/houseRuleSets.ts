import type { HouseRuleSet } from '@card-table/protocol';
import { deepClone } from 'valtio/utils';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { optionSelectionSchema } from './setups';
import { enqueueWrite, type QueuedWrite } from './writeQueue';

export const HOUSE_RULE_SETS_PATH = '/me/house-rule-sets';

const houseRuleSetSchema = z.object({
  id: z.string(),
  gameId: z.string(),
  name: z.string(),
  overrides: optionSelectionSchema,
});

/** The server's list, with the queued writes already applied. */
export const houseRuleSetsStore = createPersistedStore<{ sets: HouseRuleSet[] }>({
  key: 'houseRuleSets',
  version: 1,
  schema: z.object({ sets: z.array(houseRuleSetSchema) }),
  initialState: { sets: [] },
});

export const houseRuleSets = houseRuleSetsStore.state;

export function isHouseRuleSetWrite({ path }: Pick<QueuedWrite, 'path'>): boolean {
  return path.startsWith(HOUSE_RULE_SETS_PATH);
}

export function createHouseRuleSet(set: HouseRuleSet): void {
  houseRuleSets.sets.push(deepClone(set));
  enqueueWrite({ method: 'POST', path: HOUSE_RULE_SETS_PATH, body: deepClone({ ...set }) });
}

export function renameHouseRuleSet(setId: string, name: string): void {
  houseRuleSets.sets = houseRuleSets.sets.map((set) => (set.id === setId ? { ...set, name } : set));
  enqueueWrite({ method: 'PATCH', path: `${HOUSE_RULE_SETS_PATH}/${setId}`, body: { name } });
}

export function deleteHouseRuleSet(setId: string): void {
  houseRuleSets.sets = houseRuleSets.sets.filter((set) => set.id !== setId);
  enqueueWrite({ method: 'DELETE', path: `${HOUSE_RULE_SETS_PATH}/${setId}`, body: {} });
}
