import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text, colors, radii, shadows, spacing } from '../../../ui';

export const COUNT_BADGE_SIZE = 22;

export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="captionStrong" color="background" isTabular allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: COUNT_BADGE_SIZE,
    height: COUNT_BADGE_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
});
