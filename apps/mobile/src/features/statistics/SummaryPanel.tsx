import type { MatchSummary } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, spacing, Text } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';
import { formatRate, getWinRate } from './winRate';

const RING_SIZE = 120;
const RING_WIDTH = 10;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};

function WinRateRing({ rate }: { rate: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('statistics.winRate');
  const value = formatRate(t, rate);
  return (
    <View accessible aria-label={t('statistics.figureLabel', { label, value })} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING} stroke={colors.tintDark} />
          {rate > 0 && (
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[rate * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Text variant="display" maxFontSizeMultiplier={1}>
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </View>
  );
}

function Figure({ label, count }: { label: string; count: number }): ReactNode {
  const { t } = useTranslation();
  const value = t('statistics.number', { value: count });
  return (
    <View
      accessible
      aria-label={t('statistics.figureLabel', { label, value })}
      style={styles.figure}
    >
      <Text variant="title" isTabular>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function SummaryPanel({ summary }: { summary: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <MatPanel style={styles.panel}>
      <WinRateRing rate={getWinRate(summary)} />
      <View style={styles.figures}>
        <Figure label={t('statistics.played')} count={summary.matchCount} />
        <Figure label={t('statistics.won')} count={summary.winCount} />
        <Figure label={t('statistics.currentStreak')} count={summary.currentStreak} />
        <Figure label={t('statistics.bestStreak')} count={summary.bestStreak} />
      </View>
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arcs: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { width: '50%', paddingLeft: spacing.xs },
});
