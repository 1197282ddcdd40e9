import { BOT_SPEEDS } from '@card-table/engine';
import { LANGUAGE_SETTINGS, REDUCED_MOTION_MODES, type Settings } from '@card-table/protocol';
import { z } from 'zod';

import { accountState } from './account';
import { createPersistedStore } from './createPersistedStore';
import { enqueueUserChange } from './writeQueue';

// Each field has a default, so that adding a setting keeps the stored ones.
const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).default('system'),
  // Several phones in one room would each play the loop at their own offset.
  music: z.boolean().default(false),
  sounds: z.boolean().default(true),
  vibration: z.boolean().default(true),
  fourColorDeck: z.boolean().default(false),
  latinSuits: z.boolean().default(true),
  botSpeed: z.enum(BOT_SPEEDS).default('normal'),
  reducedMotion: z.enum(REDUCED_MOTION_MODES).default('system'),
});

export const settingsStore = createPersistedStore<Settings>({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: settingsSchema.parse({}),
});

export const settings = settingsStore.state;

/** A guest's settings stay on the device. */
export function updateSettings(changes: Partial<Settings>): void {
  Object.assign(settings, changes);
  if (accountState.account) enqueueUserChange({ settings: changes });
}
