import type { WeekCounts } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import {
  colors,
  getSizeClass,
  Panel,
  spacing,
  Text,
  useWindowLayout,
  type TextProps,
} from '../../ui';

const PLOT_HEIGHTS = { compact: 112, phone: 132, tablet: 260 };
/** A bar's width as a fraction of its week's. */
const BAR_RATIO = 0.62;
const BAR_RADIUS = 4;
const NOT_WON_COLOR = '#5C7D70';
/** The gridlines divide the axis into this many equal whole numbers. */
const AXIS_STEP_COUNT = 2;
const AXIS_FRACTIONS = [1, 0.5, 0];
const WEEKS_PER_LABEL = { narrow: 4, regular: 3 };
/** Larger axis labels would touch each other. */
const MAX_AXIS_FONT_SCALE = 1.1;
/** `new Date` reads a date without a time as UTC. */
const DATE_FORMAT = { month: 'short', day: 'numeric', timeZone: 'UTC' };

function formatWeek(t: TFunction, { startDate }: WeekCounts): string {
  return t('statistics.chart.date', {
    date: new Date(startDate),
    formatParams: { date: DATE_FORMAT },
  });
}

function describeWeek(t: TFunction, week: WeekCounts): string {
  const date = formatWeek(t, week);
  if (week.matchCount === 0) return t('statistics.chart.emptyWeek', { date });
  return t('statistics.chart.week', { date, winCount: week.winCount, count: week.matchCount });
}

interface BarsProps {
  weeks: WeekCounts[];
  axisMax: number;
  plotHeight: number;
}

function Bars({ weeks, axisMax, plotHeight }: BarsProps): ReactNode {
  const weekPercent = 100 / weeks.length;
  const getExtent = (count: number): { y: number; height: number } => {
    const height = (count / axisMax) * plotHeight;
    return { y: plotHeight - height, height };
  };
  return (
    <Svg width="100%" height={plotHeight}>
      {AXIS_FRACTIONS.map((fraction) => {
        const y = fraction * plotHeight;
        return <Line key={fraction} x1={0} x2="100%" y1={y} y2={y} stroke={colors.borderStrong} />;
      })}
      {weeks.map(({ startDate, matchCount, winCount }, index) => {
        const bar = {
          x: `${(index + (1 - BAR_RATIO) / 2) * weekPercent}%`,
          width: `${BAR_RATIO * weekPercent}%`,
          rx: BAR_RADIUS,
        };
        return (
          <G key={startDate}>
            <Rect {...bar} {...getExtent(matchCount)} fill={NOT_WON_COLOR} />
            <Rect {...bar} {...getExtent(winCount)} fill={colors.accent} />
          </G>
        );
      })}
    </Svg>
  );
}

function AxisLabel(props: TextProps): ReactNode {
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      {...props}
    />
  );
}

function LegendItem({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** The matches of each week, with the wins among them. */
export function WeeksChart({ weeks }: { weeks: WeekCounts[] }): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const plotHeight = PLOT_HEIGHTS[getSizeClass(layout)];
  // Half a line taller at each end than the plot, so that a label is centred on its gridline.
  const axisHeight = plotHeight + 2 * spacing.sm;
  const weeksPerLabel = layout.isNarrow ? WEEKS_PER_LABEL.narrow : WEEKS_PER_LABEL.regular;
  const maxCount = Math.max(1, ...weeks.map((week) => week.matchCount));
  const axisMax = Math.ceil(maxCount / AXIS_STEP_COUNT) * AXIS_STEP_COUNT;
  const labelledWeeks = weeks.filter((_, index) => index % weeksPerLabel === 0);

  return (
    <Panel title={t('statistics.chart.title', { count: weeks.length })}>
      <View
        accessible
        role="img"
        aria-label={weeks.map((week) => describeWeek(t, week)).join('\n')}
        style={styles.chart}
      >
        <View style={[styles.axis, { height: axisHeight }]}>
          {AXIS_FRACTIONS.map((fraction) => (
            <AxisLabel key={fraction} align="right" isTabular>
              {t('statistics.number', { value: fraction * axisMax })}
            </AxisLabel>
          ))}
        </View>
        <View style={styles.plot}>
          <Bars weeks={weeks} axisMax={axisMax} plotHeight={plotHeight} />
          <View style={styles.dates}>
            {labelledWeeks.map((week) => (
              <AxisLabel key={week.startDate} style={styles.date}>
                {formatWeek(t, week)}
              </AxisLabel>
            ))}
          </View>
        </View>
      </View>
      <View aria-hidden style={styles.legend}>
        <LegendItem color={colors.accent} label={t('statistics.chart.won')} />
        <LegendItem color={NOT_WON_COLOR} label={t('statistics.chart.notWon')} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  axis: { justifyContent: 'space-between' },
  plot: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm },
  dates: { flexDirection: 'row' },
  date: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: BAR_RADIUS },
});
