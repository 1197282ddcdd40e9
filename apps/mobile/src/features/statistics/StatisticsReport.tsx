import type { StatisticsResponse } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useWindowLayout } from '../../ui';
import { GameRows } from './GameRows';
import { SummaryPanel } from './SummaryPanel';
import { WeeksChart } from './WeeksChart';

/** Has two columns only in landscape, so that the chart spans a tablet in portrait. */
export function StatisticsReport({ overall, games }: StatisticsResponse): ReactNode {
  const { width, height } = useWindowLayout();
  const isLandscape = width > height;
  const columnStyle = [styles.stack, isLandscape && styles.column];
  return (
    <View style={[styles.stack, isLandscape && styles.row]}>
      <View style={columnStyle}>
        <SummaryPanel summary={overall} />
        <WeeksChart weeks={overall.weeks} />
      </View>
      <View style={columnStyle}>
        <GameRows games={games} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
