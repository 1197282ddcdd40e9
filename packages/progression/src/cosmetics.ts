import type { CardBackId, CardFaceId, CosmeticId, MatId } from '@card-table/protocol';
import type { BadgeId } from './badges';

export type Rarity = 'common' | 'rare' | 'epic' | 'legendary';

/** How a player without the pass comes to own a cosmetic. */
export type CosmeticSource =
  | { kind: 'starter' }
  | { kind: 'tier'; tier: number }
  | { kind: 'badge'; badgeId: BadgeId }
  | { kind: 'chest' };

export type CosmeticDesign =
  | { type: 'back'; designId: CardBackId }
  | { type: 'face'; designId: CardFaceId }
  | { type: 'mat'; designId: MatId };

export type Cosmetic = CosmeticDesign & { id: CosmeticId; rarity: Rarity; source: CosmeticSource };

const STARTER: CosmeticSource = { kind: 'starter' };
const CHEST: CosmeticSource = { kind: 'chest' };

function createBack(designId: CardBackId, rarity: Rarity, source: CosmeticSource): Cosmetic {
  return { id: `back:${designId}`, type: 'back', designId, rarity, source };
}

function createFace(designId: CardFaceId, rarity: Rarity, source: CosmeticSource): Cosmetic {
  return { id: `face:${designId}`, type: 'face', designId, rarity, source };
}

function createMat(designId: MatId, rarity: Rarity, source: CosmeticSource): Cosmetic {
  return { id: `mat:${designId}`, type: 'mat', designId, rarity, source };
}

/** In display order. A new cosmetic also needs a row in the server's `cosmetics` table. */
export const COSMETICS: readonly Cosmetic[] = [
  createBack('foil', 'legendary', { kind: 'tier', tier: 30 }),
  createBack('nightSky', 'epic', { kind: 'badge', badgeId: 'moonShot' }),
  createBack('stainedGlass', 'epic', CHEST),
  createBack('deco', 'epic', { kind: 'tier', tier: 16 }),
  createBack('waves', 'rare', { kind: 'tier', tier: 2 }),
  createBack('botanical', 'rare', { kind: 'badge', badgeId: 'explorer' }),
  createBack('sunset', 'rare', CHEST),
  createBack('azulejo', 'rare', CHEST),
  createBack('harlequin', 'common', { kind: 'badge', badgeId: 'firstWin' }),
  createBack('tartan', 'common', CHEST),
  createBack('red', 'common', STARTER),
  createBack('blue', 'common', STARTER),
  createBack('green', 'common', STARTER),
  createBack('purple', 'common', STARTER),
  createBack('black', 'common', STARTER),
  createBack('orange', 'common', STARTER),

  createFace('midnight', 'legendary', { kind: 'tier', tier: 25 }),
  createFace('heritage', 'epic', { kind: 'tier', tier: 12 }),
  createFace('modern', 'rare', { kind: 'tier', tier: 5 }),
  createFace('classic', 'common', STARTER),

  createMat('observatory', 'legendary', { kind: 'badge', badgeId: 'champion' }),
  createMat('ballroom', 'epic', { kind: 'tier', tier: 20 }),
  createMat('damask', 'epic', CHEST),
  createMat('lagoon', 'rare', CHEST),
  createMat('walnut', 'rare', { kind: 'tier', tier: 8 }),
  createMat('linen', 'common', CHEST),
  createMat('green', 'common', STARTER),
  createMat('blue', 'common', STARTER),
  createMat('wine', 'common', STARTER),
];

export const CHEST_COSMETICS = COSMETICS.filter(({ source }) => source.kind === 'chest');

export function getCosmetic(cosmeticId: CosmeticId): Cosmetic {
  const cosmetic = COSMETICS.find(({ id }) => id === cosmeticId);
  if (!cosmetic) throw new Error(`cosmeticId "${cosmeticId}" is not in COSMETICS`);
  return cosmetic;
}

/** Returns the cosmetic that reaching season tier `tier` awards, if any. */
export function findTierCosmetic(tier: number): Cosmetic | undefined {
  return COSMETICS.find(({ source }) => source.kind === 'tier' && source.tier === tier);
}

/** Returns the cosmetic that the badge `badgeId` awards, if any. */
export function findBadgeCosmetic(badgeId: BadgeId): Cosmetic | undefined {
  return COSMETICS.find(({ source }) => source.kind === 'badge' && source.badgeId === badgeId);
}
