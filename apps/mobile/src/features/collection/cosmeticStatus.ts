import { isCosmeticOwned, type Cosmetic, type CosmeticAccess } from '@card-table/progression';

import type { Designs } from './useDesigns';

export type CosmeticStatus = 'equipped' | 'owned' | 'pass' | 'locked';

export function getCosmeticStatus(
  cosmetic: Cosmetic,
  designs: Designs,
  access: CosmeticAccess,
): CosmeticStatus {
  if (designs[cosmetic.type] === cosmetic.designId) return 'equipped';
  if (isCosmeticOwned(cosmetic, access.earnedIds)) return 'owned';
  return access.hasPass ? 'pass' : 'locked';
}
