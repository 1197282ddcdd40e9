import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, surfaceStyle, Text, Touchable, useWindowLayout } from '../../ui';

interface OfferOptionProps {
  title: string;
  detail: string;
  price: string | undefined;
  isMonthly?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function OfferOption({
  title,
  detail,
  price,
  isMonthly = false,
  isSelected,
  onPress,
}: OfferOptionProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const titleVariant = isNarrow ? 'bodyStrong' : 'heading';
  const spokenPrice = isMonthly && price ? t('shop.pass.monthlyPrice', { price }) : price;
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={title}
      accessibilityHint={detail}
      aria-valuetext={spokenPrice}
      onPress={onPress}
      style={[styles.option, isNarrow && styles.narrowOption, isSelected && styles.selected]}
    >
      <Icon size={sizes.icon} color={isSelected ? colors.accent : colors.textMuted} />
      <View style={styles.labels}>
        <Text variant={titleVariant}>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {price !== undefined && (
        <View style={styles.price}>
          <Text variant={titleVariant} color={isSelected ? 'accent' : 'textPrimary'}>
            {price}
          </Text>
          {isMonthly && (
            <Text variant="caption" color="textSecondary">
              {t('shop.offer.perMonth')}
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
  narrowOption: { gap: spacing.sm, padding: 10 },
  selected: { borderColor: colors.accent, backgroundColor: colors.raised },
  labels: { flex: 1, gap: 2 },
  price: { alignItems: 'flex-end' },
});
