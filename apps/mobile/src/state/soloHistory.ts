import { BOT_LEVELS } from '@card-table/engine';
import { AVATAR_IDS, type PastMatch, type Profile } from '@card-table/protocol';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

const pastMatchSchema: z.ZodType<PastMatch> = z.object({
  id: z.string(),
  gameId: z.string(),
  customGameName: z.string().nullable(),
  endedAt: z.iso.datetime(),
  outcome: z.enum(['win', 'draw', 'loss']),
  seatIndex: z.int(),
  seats: z.array(
    z.object({
      profile: z.object({ displayName: z.string(), avatarId: z.enum(AVATAR_IDS) }).nullable(),
      botLevel: z.enum(BOT_LEVELS).nullable(),
    }),
  ),
  scores: z.array(z.number()),
});

/** The finished solo matches, newest first. Their move logs are stored apart. */
export const soloHistoryStore = createPersistedStore({
  key: 'soloHistory',
  version: 1,
  schema: z.object({ matches: z.array(pastMatchSchema) }),
  initialState: { matches: [] },
});

/** The history stays on the device when its user leaves, and must not keep their name. */
export function replaceSoloHistoryProfile({ displayName, avatarId }: Profile): void {
  for (const seat of soloHistoryStore.state.matches.flatMap(({ seats }) => seats)) {
    if (seat.profile) seat.profile = { displayName, avatarId };
  }
}
