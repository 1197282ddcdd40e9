import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel, radii, Skeleton, spacing } from '../../ui';
import { COVER_SIZE } from '../myGames/CustomGameHeading';

export function GameCardSkeleton(): ReactNode {
  return (
    <Panel style={styles.card}>
      <View style={styles.row}>
        <Skeleton {...COVER_SIZE} borderRadius={radii.control} />
        <View style={styles.lines}>
          <Skeleton width="75%" height={18} />
          <Skeleton width="45%" height={12} />
        </View>
      </View>
      <Skeleton width="85%" height={12} />
      <Skeleton width="40%" height={20} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
