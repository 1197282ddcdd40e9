import { HAND_SORTS, type HandSort } from '@card-table/engine';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

/** The order in which the player last chose to hold their hand, by game id. */
export const handSortsStore = createPersistedStore<Partial<Record<string, HandSort>>>({
  key: 'handSorts',
  version: 1,
  schema: z.record(z.string(), z.enum(HAND_SORTS)),
  initialState: {},
});
