import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, Text, useWindowLayout } from '../../ui';
import { describeTableRules, getTableGameName, type TableControls } from '../lobby/lobby';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { MatScreen } from './MatScreen';

interface DisplayFrameProps {
  controls: TableControls;
  /** The header's first button. */
  left: ReactNode;
  first: ReactNode;
  second: ReactNode;
}

/** The display between matches: the game's name over two halves, side by side in landscape. */
export function DisplayFrame({ controls, left, first, second }: DisplayFrameProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, isTablet, isShort } = useWindowLayout();
  const isLandscape = width > height;
  const halfStyle = [styles.half, isLandscape && styles.column, isTablet && styles.tabletHalf];

  const header = (
    <View style={styles.header}>
      {left}
      <View style={styles.titles}>
        <Text
          variant={isTablet ? 'display' : 'title'}
          role="heading"
          align="center"
          numberOfLines={1}
          style={isTablet && displayTextStyles.headline}
        >
          {getTableGameName(controls.table)}
        </Text>
        <Text variant={isTablet ? 'heading' : 'caption'} color="textOnMat" align="center">
          {describeTableRules(t, controls)}
        </Text>
      </View>
    </View>
  );

  return (
    <MatScreen game={controls.game} header={header}>
      {controls.isOffline && <OfflineBanner />}
      <View style={[styles.halves, isLandscape && styles.row, isShort && styles.shortRow]}>
        <View style={halfStyle}>{first}</View>
        <View style={halfStyle}>{second}</View>
      </View>
    </MatScreen>
  );
}

/** Readable from across a table. */
export const displayTextStyles = StyleSheet.create({
  headline: { fontSize: 44, lineHeight: 52 },
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: sizes.touchTarget },
  titles: { flex: 1 },
  halves: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center' },
  // The taller half may scroll, and must not push the other one down.
  shortRow: { flexGrow: 0, alignItems: 'flex-start', marginVertical: 'auto' },
  half: { gap: spacing.md },
  tabletHalf: { gap: spacing.xl },
  column: { flex: 1 },
});
