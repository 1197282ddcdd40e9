/** Icon names in @iconify-json/fluent-emoji-flat. */
export const AVATAR_IDS = [
  'fox',
  'owl',
  'panda',
  'frog',
  'koala',
  'lion',
  'tiger-face',
  'penguin',
  'rabbit-face',
  'bear',
  'cat-face',
  'dog-face',
  'monkey-face',
  'hamster',
  'raccoon',
  'wolf',
  'pig-face',
  'octopus',
  'unicorn',
  'hedgehog',
] as const;
export type AvatarId = (typeof AVATAR_IDS)[number];

/** Icon names in @iconify-json/fluent-emoji-flat. */
export const EMOJI_IDS = [
  'thumbs-up',
  'clapping-hands',
  'face-with-tears-of-joy',
  'smiling-face-with-sunglasses',
  'thinking-face',
  'face-with-open-mouth',
  'loudly-crying-face',
  'fire',
] as const;
export type EmojiId = (typeof EMOJI_IDS)[number];

export const CARD_BACK_IDS = [
  'red',
  'blue',
  'green',
  'purple',
  'black',
  'orange',
  'tartan',
  'harlequin',
  'waves',
  'azulejo',
  'botanical',
  'sunset',
  'deco',
  'nightSky',
  'stainedGlass',
  'foil',
] as const;
export type CardBackId = (typeof CARD_BACK_IDS)[number];

export const CARD_FACE_IDS = ['classic', 'modern', 'heritage', 'midnight'] as const;
export type CardFaceId = (typeof CARD_FACE_IDS)[number];
export const DEFAULT_CARD_FACE_ID: CardFaceId = 'classic';

export const MAT_IDS = [
  'green',
  'blue',
  'wine',
  'linen',
  'walnut',
  'lagoon',
  'damask',
  'ballroom',
  'observatory',
] as const;
export type MatId = (typeof MAT_IDS)[number];

export const COSMETIC_TYPES = ['back', 'face', 'mat'] as const;
export type CosmeticType = (typeof COSMETIC_TYPES)[number];
export type CosmeticId = `back:${CardBackId}` | `face:${CardFaceId}` | `mat:${MatId}`;

/** Null selects the default: the avatar's back, the classic faces, and each game's own mat. */
export interface EquippedCosmetics {
  back: CardBackId | null;
  face: CardFaceId | null;
  mat: MatId | null;
}

const BOT_CARD_BACK_ID: CardBackId = 'black';

const CARD_BACK_ID_BY_AVATAR: Record<AvatarId, CardBackId> = {
  fox: 'red',
  owl: 'blue',
  panda: 'green',
  frog: 'green',
  koala: 'purple',
  lion: 'orange',
  'tiger-face': 'orange',
  penguin: 'blue',
  'rabbit-face': 'purple',
  bear: 'red',
  'cat-face': 'orange',
  'dog-face': 'blue',
  'monkey-face': 'green',
  hamster: 'orange',
  raccoon: 'purple',
  wolf: 'blue',
  'pig-face': 'red',
  octopus: 'red',
  unicorn: 'purple',
  hedgehog: 'green',
};

/** Returns the card back of a player with `avatarId`, or of a bot when `avatarId` is null. */
export function getDefaultCardBackId(avatarId: AvatarId | null): CardBackId {
  return avatarId === null ? BOT_CARD_BACK_ID : CARD_BACK_ID_BY_AVATAR[avatarId];
}

/** `PATCH /me/cosmetics`. An omitted type keeps its choice. */
export interface EquipRequest extends Partial<EquippedCosmetics> {
  /**
   * The equipped cosmetics that a guest has earned. A guest's progress exists only on the device,
   * so the server shows these at tables without recording them as earned. Ignored for an account.
   */
  earnedIds?: CosmeticId[];
}

/** `GET /me/cosmetics`, `PATCH /me/cosmetics` */
export interface CosmeticsResponse {
  equipped: EquippedCosmetics;
}
