import {
  isCosmeticOwned,
  type Cosmetic,
  type CosmeticAccess,
  type Rarity,
} from '@card-table/progression';

import { colors } from '../../ui';
import type { Designs } from './useEquipped';

export type CosmeticStatus = 'equipped' | 'owned' | 'pass' | 'locked';

export const RARITY_COLORS: Record<Rarity, string> = {
  common: colors.textSecondary,
  rare: '#7FB2F5',
  epic: '#CDA3F7',
  legendary: colors.accent,
};

export function getCosmeticStatus(
  cosmetic: Cosmetic,
  designs: Designs,
  access: CosmeticAccess,
): CosmeticStatus {
  if (designs[cosmetic.type] === cosmetic.designId) return 'equipped';
  if (isCosmeticOwned(cosmetic, access.earnedIds)) return 'owned';
  return access.hasPass ? 'pass' : 'locked';
}
