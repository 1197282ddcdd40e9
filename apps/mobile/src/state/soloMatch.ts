import { BOT_LEVELS, findGame, type LoggedMove, type Match } from '@card-table/engine';
import { ref } from 'valtio';
import { z } from 'zod';

import { shuffleWitnessSchema } from '../features/fairness/witnessStorage';
import { createPersistedStore } from './createPersistedStore';

const matchHeaderSchema = z.object({
  config: z
    .object({ gameId: z.string(), rulesVersion: z.number() })
    .refine(({ gameId, rulesVersion }) => findGame(gameId)?.rulesVersion === rulesVersion),
  round: z.object({ zones: z.object({}) }),
});

// The engine's own data is checked only far enough to be sure that this app can open it.
const savedMatchSchema = z.object({
  botLevel: z.enum(BOT_LEVELS),
  /** The time spent at the table, without the breaks. */
  durationMs: z.number(),
  match: z.custom<Match>((value) => matchHeaderSchema.safeParse(value).success),
  moves: z.custom<LoggedMove[]>(Array.isArray),
  witness: shuffleWitnessSchema,
});

export type SavedMatch = z.infer<typeof savedMatchSchema>;

/** The one solo match, saved after every move. It is untracked, so valtio never proxies cards. */
export const soloStore = createPersistedStore({
  key: 'soloMatch',
  version: 1,
  schema: z.object({ saved: savedMatchSchema.transform((saved) => ref(saved)).nullable() }),
  initialState: { saved: null },
});

export function saveSoloMatch(saved: SavedMatch | null): void {
  soloStore.state.saved = saved && ref(saved);
}
