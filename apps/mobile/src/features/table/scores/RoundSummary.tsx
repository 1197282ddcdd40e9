import type { MatchView, MoveRejection, RoundResult } from '@card-table/engine';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button, Text, colors, radii, shadows, sizes, spacing, useWindowLayout } from '../../../ui';
import { LAYERS } from '../layers';
import { getBottom } from '../layout/geometry';
import type { Regions } from '../layout/regions';
import { MessageText, useMessageContext } from '../text/MessageText';
import { RoundScore } from './RoundScore';

interface RoundSummaryProps {
  view: MatchView;
  result: RoundResult;
  /** Why Continue failed. */
  rejection?: MoveRejection;
  regions: Regions;
  /** The height to keep clear at the bottom of the screen. */
  bottomInset: number;
  /** Absent for a spectator. */
  onContinue?: () => void;
}

/** The score of the round just played. It is not a modal, so a sheet can open over it. */
export function RoundSummary(props: RoundSummaryProps): ReactNode {
  const { view, result, regions, bottomInset, onContinue } = props;
  const { t, game } = useMessageContext();
  const { isShort } = useWindowLayout();
  const coversHeader = isShort && onContinue !== undefined;
  const padding = {
    paddingTop: coversHeader ? spacing.sm : getBottom(regions.header) + spacing.sm,
    paddingBottom: Math.max(bottomInset, spacing.md),
  };
  const button = onContinue && (
    <Button
      testID="continue-button"
      label={t(view.phase === 'finished' ? 'table.summary.showResult' : 'table.summary.continue')}
      size={isShort ? 'small' : 'regular'}
      onPress={onContinue}
    />
  );

  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.scrim, padding, coversHeader && styles.aboveHeader]}
    >
      <View style={styles.panel}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="title" role="heading">
              {t('table.round', { count: view.roundPoints.length, context: game.id })}
            </Text>
            {result.headline && (
              <MessageText message={result.headline} variant="bodyStrong" color="accent" />
            )}
          </View>
          {isShort && button}
        </View>
        <ScrollView style={styles.scrollView}>
          <RoundScore view={view} result={result} />
        </ScrollView>
        {props.rejection && (
          <MessageText message={props.rejection} variant="bodyStrong" color="danger" />
        )}
        {!isShort && button}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    zIndex: LAYERS.overlay,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: 'rgba(3, 9, 7, 0.45)',
  },
  aboveHeader: { zIndex: LAYERS.overlayAboveHeader },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.columnWidth,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  scrollView: { flexGrow: 0 },
});
