import { HIDDEN_CARD } from '@card-table/engine';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import {
  CardFan,
  colors,
  getSizeClass,
  RadialBackground,
  radii,
  sizes,
  spacing,
  Text,
  useWindowLayout,
} from '../../ui';

const PASS_COLORS = ['#4B3A9A', '#2A2160', '#161233'] as const;
const BACK_ID = 'nightSky';
const HEADING_CARDS = [HIDDEN_CARD, 'QS', 'AH'];
const EMBLEM_CARDS = [HIDDEN_CARD, HIDDEN_CARD, 'KH', 'QS', 'AH'];
/** Fractions of the heading's width. */
const CARD_WIDTH_RATIOS = { large: 0.185, small: 0.13 };
/** The outer cards hang below the fan's box by this fraction of a card's width. */
const FAN_OVERHANG_RATIO = 0.4;

/** The violet, gold-edged surface that stands for the pass. */
export function PassSurface({ style, children }: ViewProps): ReactNode {
  return (
    <View style={[styles.surface, style]}>
      <RadialBackground colors={PASS_COLORS} centerY={8} radius={95} />
      {children}
    </View>
  );
}

/** The name beside three cards, for the top of a column that is `width` wide. */
export function PassHeading({ width }: { width: number }): ReactNode {
  const { t } = useTranslation();
  const isLarge = getSizeClass(useWindowLayout()) !== 'compact';
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        {isLarge && <Crown size={sizes.icon} color={colors.accent} />}
        <Text variant={isLarge ? 'display' : 'title'} role="heading" color="accentLight">
          {t('shop.pass.name')}
        </Text>
      </View>
      <CardFan
        cards={HEADING_CARDS}
        cardWidth={width * (isLarge ? CARD_WIDTH_RATIOS.large : CARD_WIDTH_RATIOS.small)}
        backId={BACK_ID}
        stepRatio={0.42}
        stepDegrees={14}
      />
    </View>
  );
}

/** A fan of five cards above the name. */
export function PassEmblem({ cardWidth }: { cardWidth: number }): ReactNode {
  const { t } = useTranslation();
  const isCompact = getSizeClass(useWindowLayout()) === 'compact';
  return (
    <View style={styles.emblem}>
      <CardFan
        cards={EMBLEM_CARDS}
        cardWidth={cardWidth}
        backId={BACK_ID}
        style={{ marginBottom: cardWidth * FAN_OVERHANG_RATIO }}
      />
      <Text
        variant={isCompact ? 'title' : 'display'}
        role="heading"
        color="accentLight"
        align="center"
      >
        {t('shop.pass.name')}
      </Text>
      {!isCompact && (
        <Text color="textOnMat" align="center">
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingRight: spacing.md,
  },
  emblem: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
