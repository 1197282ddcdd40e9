import {
  AVATAR_IDS,
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  normalizeDisplayName,
  validateDisplayName,
  type Profile,
} from '@card-table/protocol';
import Joi from 'joi';
import { randomInt } from 'node:crypto';
import { ApiError } from '../http/ApiError';
import { containsProfanity } from './wordFilter';

const MIN_GUEST_NUMBER = 1_000;
const MAX_GUEST_NUMBER = 10_000;

export const profileSchemaKeys = {
  displayName: Joi.string().allow(''),
  avatarId: Joi.string().valid(...AVATAR_IDS),
};

function parseDisplayName(input: string): string {
  const errorCode = validateDisplayName(input);
  if (errorCode !== null) {
    throw new ApiError(errorCode, { min: DISPLAY_NAME_MIN_LENGTH, max: DISPLAY_NAME_MAX_LENGTH });
  }
  const displayName = normalizeDisplayName(input);
  if (containsProfanity(displayName)) throw new ApiError('nameNotAllowed');
  return displayName;
}

/** Returns `profile` with `changes` applied, or throws when the new name breaks a rule. */
export function mergeProfile(profile: Profile, changes: Partial<Profile>): Profile {
  const { displayName, avatarId } = changes;
  return {
    displayName: displayName === undefined ? profile.displayName : parseDisplayName(displayName),
    avatarId: avatarId ?? profile.avatarId,
  };
}

export function generateGuestProfile(): Profile {
  return {
    displayName: `Guest ${randomInt(MIN_GUEST_NUMBER, MAX_GUEST_NUMBER)}`,
    avatarId: AVATAR_IDS[randomInt(AVATAR_IDS.length)] ?? AVATAR_IDS[0],
  };
}
