import { AVATAR_IDS, EMOJI_IDS, type AvatarId } from '@card-table/protocol';

import type { Asset } from '../asset';
import { createImageAsset, drawEmoji, type Canvas } from './svg';

const CANVAS: Canvas = { width: 100, height: 100, scale: 3 };
const CENTER = { centerX: 50, centerY: 50 };

const PEACH = '#FFD9B8';
const SKY = '#D3E2FF';
const MINT = '#CDEED8';
const LEMON = '#FFF0B8';
const ROSE = '#F9D6E4';
const LILAC = '#DFD6FA';

const BACKGROUND_COLORS: Record<AvatarId | 'robot', string> = {
  fox: PEACH,
  owl: SKY,
  panda: MINT,
  frog: LEMON,
  koala: ROSE,
  lion: LILAC,
  'tiger-face': MINT,
  penguin: LEMON,
  'rabbit-face': SKY,
  bear: PEACH,
  'cat-face': LILAC,
  'dog-face': SKY,
  'monkey-face': MINT,
  hamster: ROSE,
  raccoon: LEMON,
  wolf: LILAC,
  'pig-face': MINT,
  octopus: SKY,
  unicorn: ROSE,
  hedgehog: PEACH,
  robot: '#35524A',
};

export function listAvatars(): Asset[] {
  return [...AVATAR_IDS, 'robot' as const].map((avatarId) => {
    const disc = `<circle cx="50" cy="50" r="50" fill="${BACKGROUND_COLORS[avatarId]}"/>`;
    return createImageAsset(avatarId, CANVAS, disc + drawEmoji(avatarId, { ...CENTER, size: 70 }));
  });
}

export function listEmojis(): Asset[] {
  return EMOJI_IDS.map((emojiId) =>
    createImageAsset(emojiId, CANVAS, drawEmoji(emojiId, { ...CENTER, size: 100 })),
  );
}
