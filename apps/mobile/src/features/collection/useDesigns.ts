import { removeLockedCosmetics, type CosmeticAccess } from '@card-table/progression';
import {
  DEFAULT_CARD_FACE_ID,
  getDefaultCardBackId,
  hasPass,
  type AvatarId,
  type CardBackId,
  type CardFaceId,
  type EquippedCosmetics,
  type MatId,
} from '@card-table/protocol';
import { useSnapshot } from 'valtio';

import { collectionState } from '../../state/collection';
import { entitlementsState } from '../../state/entitlements';
import { profile } from '../../state/profile';
import { getProgress, useProgress } from '../progress/useProgress';
import { useEntitlements } from '../shop/useEntitlements';

/** What the player's table shows. A null `mat` leaves each game its own. */
export interface Designs {
  back: CardBackId;
  face: CardFaceId;
  mat: MatId | null;
}

function resolveDesigns(
  choices: EquippedCosmetics,
  access: CosmeticAccess,
  avatarId: AvatarId,
): Designs {
  const { back, face, mat } = removeLockedCosmetics(choices, access);
  return { back: back ?? getDefaultCardBackId(avatarId), face: face ?? DEFAULT_CARD_FACE_ID, mat };
}

export function useCosmeticAccess(): CosmeticAccess {
  return { earnedIds: useProgress().cosmeticIds, hasPass: useEntitlements().hasPass };
}

export function useDesigns(): Designs {
  const { equipped } = useSnapshot(collectionState);
  return resolveDesigns(equipped, useCosmeticAccess(), useSnapshot(profile).avatarId);
}

/** Returns the designs of the player's own seat in a match on this device. */
export function getOwnCardDesigns(): { backId: CardBackId; faceId: CardFaceId } {
  const access = {
    earnedIds: getProgress().cosmeticIds,
    hasPass: hasPass(entitlementsState, Date.now()),
  };
  const { back, face } = resolveDesigns(collectionState.equipped, access, profile.avatarId);
  return { backId: back, faceId: face };
}
