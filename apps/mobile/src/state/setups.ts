import { BOT_LEVELS } from '@card-table/engine';
import { TURN_TIMEOUT_CHOICES } from '@card-table/protocol';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const optionSelectionSchema = z.record(
  z.string(),
  z.union([z.boolean(), z.number(), z.string()]),
);

const setupSchema = z.object({
  seatCount: z.number(),
  houseRules: optionSelectionSchema,
  turnTimeoutSeconds: z.literal(TURN_TIMEOUT_CHOICES),
  botLevel: z.enum(BOT_LEVELS),
});

/** The choices of the form that starts a table or a solo match. */
export type Setup = z.infer<typeof setupSchema>;

export const setupsStore = createPersistedStore({
  key: 'setups',
  version: 1,
  schema: z.object({ byGameId: z.record(z.string(), setupSchema) }),
  initialState: { byGameId: {} },
});

/** The last choices for each game. */
export const setups = setupsStore.state;
