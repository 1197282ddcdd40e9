import type { MatchSummary } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, FittedText, spacing, Text, useWindowLayout } from '../../ui';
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

/** Two figures, at the default text size. With less room beside the ring, they wrap below it. */
const MIN_PAIR_WIDTH = 140;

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
      <FittedText variant="display" align="center" allowFontScaling={false}>
        {value}
      </FittedText>
      <FittedText maxLineCount={2} variant="caption" align="center" allowFontScaling={false}>
        {label}
      </FittedText>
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
      <Text variant="title" align="center" isTabular>
        {value}
      </Text>
      <FittedText maxLineCount={2} variant="caption" align="center">
        {label}
      </FittedText>
    </View>
  );
}

export function SummaryPanel({ summary }: { summary: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowLayout();
  const pairStyle = { flexBasis: MIN_PAIR_WIDTH * fontScale };
  return (
    <MatPanel style={styles.panel}>
      <WinRateRing rate={getWinRate(summary)} />
      <View style={[styles.figures, pairStyle]}>
        <View style={[styles.pair, pairStyle]}>
          <Figure label={t('statistics.played')} count={summary.matchCount} />
          <Figure label={t('statistics.won')} count={summary.winCount} />
        </View>
        <View style={[styles.pair, pairStyle]}>
          <Figure label={t('statistics.currentStreak')} count={summary.currentStreak} />
          <Figure label={t('statistics.bestStreak')} count={summary.bestStreak} />
        </View>
      </View>
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  // An SVG circle starts at three o'clock.
  arcs: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  figures: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  figure: { flex: 1 },
});
