import { AVATAR_IDS, type AvatarId } from '@card-table/protocol';
import { z } from 'zod';

import { i18n } from '../i18n';
import { createPersistedStore } from './createPersistedStore';
import { enqueueUserChange } from './writeQueue';

const profileSchema = z.object({ displayName: z.string(), avatarId: z.enum(AVATAR_IDS) });

export type Profile = z.infer<typeof profileSchema>;

function pickRandomItem<Item>(items: readonly [Item, ...Item[]]): Item {
  return items[Math.floor(Math.random() * items.length)] ?? items[0];
}

/** Returns a name that matches the avatar, such as "Lucky Fox". */
export function generateDisplayName(avatarId: AvatarId): string {
  return i18n.t('profile.generatedName', {
    adjective: pickRandomItem(i18n.t('profile.adjectives', { returnObjects: true })),
    animal: i18n.t(`profile.animals.${avatarId}`),
  });
}

export function generateProfile(): Profile {
  const avatarId = pickRandomItem(AVATAR_IDS);
  return { avatarId, displayName: generateDisplayName(avatarId) };
}

export const profileStore = createPersistedStore<Profile>({
  key: 'profile',
  version: 1,
  schema: profileSchema,
  initialState: { displayName: '', avatarId: AVATAR_IDS[0] },
  createFirstLaunchState: generateProfile,
});

export const profile = profileStore.state;

/** Queues one write per changed field, so that a refused name does not hold back the avatar. */
export function updateProfile(changes: Partial<Profile>): void {
  for (const field of profileSchema.keyof().options) {
    const value = changes[field];
    if (value !== undefined && value !== profile[field]) enqueueUserChange({ [field]: value });
  }
  Object.assign(profile, changes);
}
