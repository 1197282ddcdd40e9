import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, surfaceStyle, Text, Touchable } from '../../ui';

interface ActionTileProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ActionTile({ icon: Icon, title, subtitle, onPress }: ActionTileProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon size={24} color={colors.accent} />
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaceStyle,
    flex: 1,
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
});
