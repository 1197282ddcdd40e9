import type { AvatarId, EmojiId } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { avatars, decorations, emojis } from '../../generated';

interface AvatarProps {
  /** Bots use "robot". */
  avatarId: AvatarId | 'robot';
  size: number;
}

export function Avatar({ avatarId, size }: AvatarProps): ReactNode {
  return (
    <Image source={avatars[avatarId]} fadeDuration={0} style={{ width: size, height: size }} />
  );
}

export function Emoji({ emojiId, size }: { emojiId: EmojiId; size: number }): ReactNode {
  return <Image source={emojis[emojiId]} fadeDuration={0} style={{ width: size, height: size }} />;
}

/** A gold wreath whose opening fits an avatar of about 55% of `size`. */
export function Laurel({ size }: { size: number }): ReactNode {
  return <Image source={decorations.laurel} style={{ width: size, height: size }} />;
}
