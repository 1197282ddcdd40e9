import { BOT_LEVELS, findGame, type LoggedMove, type Match } from '@card-table/engine';
import type { CustomGame } from '@card-table/protocol';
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
export const savedMatchSchema = z.object({
  botLevel: z.enum(BOT_LEVELS),
  /** The time spent at the table, without the breaks. */
  durationMs: z.number(),
  match: z.custom<Match>((value) => matchHeaderSchema.safeParse(value).success),
  moves: z.custom<LoggedMove[]>(Array.isArray),
  witness: shuffleWitnessSchema,
  /** Whether the player has used a hint or undo. */
  isAssisted: z.boolean().default(false),
  /** The `seq` before each of the player's decisions in this deal. */
  undoSeqs: z.array(z.int()).default([]),
  customGame: z
    .custom<CustomGame>((value) => z.object({ name: z.string() }).safeParse(value).success)
    .nullable()
    .default(null),
  /** Whether `customGame` is another player's, which takes the pass. */
  isCommunityGame: z.boolean().default(false),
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
