import type { Profile } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, radii, sizes, spacing, Text, Touchable, type ColorName } from '../../ui';

const STATUS_DOT_SIZE = 14;

export interface PlayerRowProps {
  player: Profile;
  caption?: string;
  captionColor?: ColorName;
  isOnline?: boolean;
  /** Rendered after the name, inside the pressable area. */
  detail?: ReactNode;
  /** A control at the end of the row, outside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to the name and the caption. */
  accessibilityLabel?: string;
}

export function PlayerRow({
  player,
  caption,
  captionColor = 'textMuted',
  isOnline = false,
  detail,
  action,
  onPress,
  accessibilityLabel = [player.displayName, caption].filter(Boolean).join(', '),
}: PlayerRowProps): ReactNode {
  const content = (
    <>
      <View>
        <Avatar avatarId={player.avatarId} size={sizes.touchTarget} />
        {isOnline && <View style={styles.statusDot} />}
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={player.displayName.includes(' ') ? 2 : 1}>
          {player.displayName}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        )}
      </View>
      {detail}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1 },
  statusDot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: STATUS_DOT_SIZE,
    height: STATUS_DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
});
