import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, FittedText, spacing, surfaceStyle, Touchable } from '../../ui';

interface ActionTileProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Puts the icon beside the labels, for tiles that are stacked. */
  isRow: boolean;
  onPress: () => void;
}

export function ActionTile({
  icon: Icon,
  title,
  subtitle,
  isRow,
  onPress,
}: ActionTileProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={isRow ? styles.row : styles.tile}
    >
      <Icon size={24} color={colors.accent} />
      <View style={styles.labels}>
        <FittedText variant="bodyStrong" maxLineCount={2}>
          {title}
        </FittedText>
        <FittedText maxLineCount={2} variant="caption" color="textMuted">
          {subtitle}
        </FittedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: { flexShrink: 1, gap: 2 },
  row: {
    ...surfaceStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: {
    ...surfaceStyle,
    flex: 1,
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 6,
    paddingVertical: spacing.md,
  },
});
