import type { CosmeticId, EquippedCosmetics } from '@card-table/protocol';

import { COSMETICS, type Cosmetic } from './cosmetics';

export interface CosmeticAccess {
  earnedIds: readonly CosmeticId[];
  hasPass: boolean;
}

/** An owned cosmetic stays usable without the pass. */
export function isCosmeticOwned(cosmetic: Cosmetic, earnedIds: readonly CosmeticId[]): boolean {
  return cosmetic.source.kind === 'starter' || earnedIds.includes(cosmetic.id);
}

function isCosmeticUsable(cosmetic: Cosmetic, access: CosmeticAccess): boolean {
  return access.hasPass || isCosmeticOwned(cosmetic, access.earnedIds);
}

export function listEquippedCosmetics(equipped: Partial<EquippedCosmetics>): Cosmetic[] {
  return COSMETICS.filter(({ type, designId }) => equipped[type] === designId);
}

/** A type without an item in `cosmetics` is null. */
export function toEquippedCosmetics(cosmetics: readonly Cosmetic[]): EquippedCosmetics {
  return {
    back: cosmetics.find((cosmetic) => cosmetic.type === 'back')?.designId ?? null,
    face: cosmetics.find((cosmetic) => cosmetic.type === 'face')?.designId ?? null,
    mat: cosmetics.find((cosmetic) => cosmetic.type === 'mat')?.designId ?? null,
  };
}

/** Returns `equipped` without the choices that `access` no longer allows. */
export function removeLockedCosmetics(
  equipped: EquippedCosmetics,
  access: CosmeticAccess,
): EquippedCosmetics {
  const cosmetics = listEquippedCosmetics(equipped);
  return toEquippedCosmetics(cosmetics.filter((cosmetic) => isCosmeticUsable(cosmetic, access)));
}
