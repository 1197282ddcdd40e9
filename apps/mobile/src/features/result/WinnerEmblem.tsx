import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, Laurel, radii } from '../../ui';
import { getPlayerAvatarId, type TablePlayer } from '../table';

// Fractions of the emblem's size.
const SINGLE_AVATAR_RATIO = 0.54;
const PAIR_AVATAR_RATIO = 0.36;
const GROUP_AVATAR_RATIO = 0.28;
/** A fraction of an avatar's size. */
const OVERLAP_RATIO = 0.12;
const MAX_AVATAR_COUNT = 4;
const GROUP_WIDTH_RATIO = 0.62;

function getAvatarRatio(avatarCount: number): number {
  if (avatarCount === 1) return SINGLE_AVATAR_RATIO;
  return avatarCount === 2 ? PAIR_AVATAR_RATIO : GROUP_AVATAR_RATIO;
}

interface WinnerEmblemProps {
  players: readonly TablePlayer[];
  size: number;
  /** Dims the laurel when nobody has won. */
  isMuted: boolean;
}

/** The winners' avatars inside a laurel. */
export function WinnerEmblem({ players, size, isMuted }: WinnerEmblemProps): ReactNode {
  const shownPlayers = players.slice(0, MAX_AVATAR_COUNT);
  const avatarSize = Math.round(size * getAvatarRatio(shownPlayers.length));

  return (
    <View aria-hidden style={styles.emblem}>
      <View style={isMuted && styles.muted}>
        <Laurel size={size} />
      </View>
      <View style={[styles.avatars, { width: size * GROUP_WIDTH_RATIO }]}>
        {shownPlayers.map((player, index) => (
          <View key={index} style={[styles.avatar, { margin: -avatarSize * OVERLAP_RATIO }]}>
            <Avatar avatarId={getPlayerAvatarId(player)} size={avatarSize} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  muted: { opacity: 0.2 },
  avatars: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  avatar: { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.background },
});
