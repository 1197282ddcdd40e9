import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text, colors, radii, shadows, spacing } from '../../../ui';

export const COUNT_BADGE_SIZE = 22;

interface CountBadgeProps {
  count: number;
  /** Dark, so that it stands out on the face of a card. */
  isOnCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, isOnCard = false, style }: CountBadgeProps): ReactNode {
  return (
    <View aria-hidden style={[styles.badge, isOnCard && styles.dark, style]}>
      <Text
        variant="captionStrong"
        color={isOnCard ? 'textPrimary' : 'background'}
        isTabular
        allowFontScaling={false}
      >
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
  dark: { backgroundColor: colors.raised },
});
