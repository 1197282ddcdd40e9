import { getItem } from '@card-table/engine';
import { getSeason } from '@card-table/progression';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { suitSymbols } from '../../../generated';
import { colors, Laurel, Mat, ProgressBar, radii, spacing, Text, useWindowLayout } from '../../ui';
import { getRemainingMs, usePlayerClock } from './playerClock';
import { describeNextTier, formatTimeLeft } from './progressText';
import { SeasonTrack } from './SeasonTrack';
import { useTierStatus } from './useTierStatus';

/** By quarter. Suits name the seasons, since the weather differs between the hemispheres. */
const SEASON_THEMES = [
  { suit: 'spades', matId: 'blue' },
  { suit: 'clubs', matId: 'green' },
  { suit: 'hearts', matId: 'wine' },
  { suit: 'diamonds', matId: 'green' },
] as const;

const EMBLEM_SIZES = { narrow: 76, regular: 92 };

export function SeasonCard(): ReactNode {
  const { t } = useTranslation();
  const clock = usePlayerClock();
  const status = useTierStatus();
  const season = getSeason(clock.today);
  const { suit, matId } = getItem(SEASON_THEMES, season.quarterIndex);
  const { isNarrow } = useWindowLayout();

  return (
    <Mat matId={matId} style={styles.card}>
      <Image source={suitSymbols[suit]} tintColor={colors.textPrimary} style={styles.watermark} />
      <View style={styles.summary}>
        <View
          accessible
          accessibilityLabel={t('progress.tier', { tier: status.tier })}
          style={styles.emblem}
        >
          <Laurel size={isNarrow ? EMBLEM_SIZES.narrow : EMBLEM_SIZES.regular} />
          <Text
            variant={isNarrow ? 'title' : 'display'}
            allowFontScaling={false}
            style={styles.tier}
          >
            {status.tier}
          </Text>
        </View>
        <View style={styles.labels}>
          <Text variant="overline" color="textOnMat">
            {formatTimeLeft(t, getRemainingMs(clock, season.endDate))}
          </Text>
          <Text variant="title" role="heading">
            {t(`progress.season.${suit}`)}
          </Text>
          <ProgressBar key={status.tier} fraction={status.fraction} style={styles.bar} />
          <Text variant="caption" color="textOnMat">
            {describeNextTier(t, status)}
          </Text>
        </View>
      </View>
      <SeasonTrack tier={status.tier} />
    </Mat>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.panel, borderWidth: 1, borderColor: colors.borderStrong },
  watermark: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.xl,
    width: 150,
    height: 150,
    opacity: 0.07,
    transform: [{ rotate: '16deg' }],
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  emblem: { alignItems: 'center', justifyContent: 'center' },
  tier: { position: 'absolute', paddingBottom: spacing.sm },
  labels: { flex: 1, gap: 2 },
  bar: { height: 8, marginTop: 6, marginBottom: spacing.xs },
});
