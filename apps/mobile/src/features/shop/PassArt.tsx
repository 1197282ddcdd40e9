import { HIDDEN_CARD } from '@card-table/engine';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CardFan, colors, RadialBackground, radii, sizes, spacing, Text } from '../../ui';

const PASS_COLORS = ['#4B3A9A', '#2A2160', '#161233'] as const;
const FAN_CARDS = [HIDDEN_CARD, HIDDEN_CARD, 'KH', 'QS', 'AH'];

/** The violet, gold-edged surface that stands for the pass. */
export function PassSurface({ style, children }: ViewProps): ReactNode {
  return (
    <View style={[styles.surface, style]}>
      <RadialBackground colors={PASS_COLORS} centerY={8} radius={95} />
      {children}
    </View>
  );
}

export function PassCards({
  cardWidth,
  isFull,
}: {
  cardWidth: number;
  isFull: boolean;
}): ReactNode {
  return (
    <CardFan
      cards={isFull ? FAN_CARDS : FAN_CARDS.slice(1, -1)}
      cardWidth={cardWidth}
      backId="nightSky"
      stepRatio={isFull ? 0.52 : 0.42}
      stepDegrees={isFull ? 10 : 14}
    />
  );
}

export function PassTitle({ isCentered = false }: { isCentered?: boolean }): ReactNode {
  const { t } = useTranslation();
  const align = isCentered ? 'center' : 'left';
  return (
    <View style={[styles.title, isCentered && styles.centered]}>
      {!isCentered && <Crown size={sizes.icon} color={colors.accent} />}
      <Text variant="display" role="heading" color="accentLight" align={align}>
        {t('shop.pass.name')}
      </Text>
      {isCentered && (
        <Text color="textOnMat" align={align}>
          {t('shop.pass.tagline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: PASS_COLORS[1],
  },
  title: { flexShrink: 1, gap: spacing.xs },
  centered: { alignItems: 'center' },
});
