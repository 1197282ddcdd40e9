import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, surfaceStyle, Text, Touchable } from '../../ui';

interface OfferOptionProps {
  title: string;
  detail: string;
  price: string | undefined;
  period?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OfferOption({
  title,
  detail,
  price,
  period,
  isSelected,
  onPress,
}: OfferOptionProps): ReactNode {
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={title}
      accessibilityHint={detail}
      aria-valuetext={price}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon size={sizes.icon} color={isSelected ? colors.accent : colors.textMuted} />
      <View style={styles.labels}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {price !== undefined && (
        <View style={styles.price}>
          <Text variant="heading" color={isSelected ? 'accent' : 'textPrimary'}>
            {price}
          </Text>
          {period !== undefined && (
            <Text variant="caption" color="textSecondary">
              {period}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...surfaceStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.raised },
  labels: { flex: 1, gap: 2 },
  price: { alignItems: 'flex-end' },
});
