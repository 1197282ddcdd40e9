import type { AvatarId } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, radii } from '../../ui';

// Fractions of the avatar's size, and then of the mark's.
const MARK_RATIO = 0.36;
const ICON_RATIO = 0.6;
const MIN_MARK_SIZE = 18;

const MARKS = {
  ready: { Icon: Check, backgroundColor: colors.success },
  offline: { Icon: WifiOff, backgroundColor: colors.danger },
};

export type PlayerMark = keyof typeof MARKS;

interface PlayerTokenProps {
  avatarId: AvatarId | 'robot';
  size: number;
  mark: PlayerMark | null;
  isDimmed?: boolean;
}

function Mark({ mark, size }: { mark: PlayerMark; size: number }): ReactNode {
  const { Icon, backgroundColor } = MARKS[mark];
  return (
    <View style={[styles.mark, { width: size, height: size, backgroundColor }]}>
      <Icon size={size * ICON_RATIO} color={colors.background} strokeWidth={3} />
    </View>
  );
}

/** An avatar with a status in its corner. The parent provides the accessibility label. */
export function PlayerToken({ avatarId, size, mark, isDimmed }: PlayerTokenProps): ReactNode {
  return (
    <View aria-hidden>
      <View style={isDimmed && styles.dimmed}>
        <Avatar avatarId={avatarId} size={size} />
      </View>
      {mark && <Mark mark={mark} size={Math.max(MIN_MARK_SIZE, size * MARK_RATIO)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.4 },
  mark: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
