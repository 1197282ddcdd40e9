import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const REDUCED_MOTION_MODES = ['system', 'on', 'off'] as const;

// Each field has a default, so that adding a setting keeps the stored ones.
const settingsSchema = z.object({
  sounds: z.boolean().default(true),
  vibration: z.boolean().default(true),
  fourColorDeck: z.boolean().default(false),
  latinSuits: z.boolean().default(true),
  reducedMotion: z.enum(REDUCED_MOTION_MODES).default('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsStore = createPersistedStore<Settings>({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: settingsSchema.parse({}),
});

export const settings = settingsStore.state;

export function updateSettings(changes: Partial<Settings>): void {
  Object.assign(settings, changes);
}
