import type { Rarity } from '@card-table/progression';
import type { CosmeticId, CosmeticType } from '@card-table/protocol';
import type { Generated } from 'kysely';

export interface CosmeticRow {
  id: CosmeticId;
  type: CosmeticType;
  rarity: Rarity;
}

export interface UserCosmeticRow {
  user_id: string;
  cosmetic_id: CosmeticId;
  type: CosmeticType;
  /** Awarded by the progress that this server holds. */
  is_earned: Generated<boolean>;
  /** The device reports it as earned. Counts only while the user is a guest. */
  is_declared: Generated<boolean>;
  is_equipped: Generated<boolean>;
}
