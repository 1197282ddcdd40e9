import type { StatisticsResponse } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns, spacing, useWindowLayout } from '../../ui';
import { GameRows } from './GameRows';
import { SummaryPanel } from './SummaryPanel';
import { WeeksChart } from './WeeksChart';

export function StatisticsReport({ overall, games }: StatisticsResponse): ReactNode {
  const { width, height } = useWindowLayout();
  const overview = (
    <>
      <SummaryPanel summary={overall} />
      <WeeksChart weeks={overall.weeks} />
    </>
  );
  if (width > height) return <Columns left={overview} right={<GameRows games={games} />} />;
  return (
    <View style={styles.stack}>
      {overview}
      <GameRows games={games} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
