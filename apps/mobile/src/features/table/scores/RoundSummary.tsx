import type { MatchView, MoveRejection, RoundResult } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button, Text, colors, radii, shadows, sizes, spacing, useWindowLayout } from '../../../ui';
import { LAYERS } from '../layers';
import { getBottom } from '../layout/geometry';
import type { Regions } from '../layout/regions';
import { MessageText, useMessageContext } from '../text/MessageText';
import { RoundScore } from './RoundScore';

/** On a lower screen, a long summary may cover the header. */
const MIN_ROOMY_HEIGHT = 700;
const WIDE_PANEL_WIDTH = 680;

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
  const { isShort, height } = useWindowLayout();
  const coversHeader = height < MIN_ROOMY_HEIGHT && onContinue !== undefined;
  const padding = {
    paddingTop: coversHeader ? regions.header.y : getBottom(regions.header) + spacing.sm,
    paddingBottom: Math.max(bottomInset, spacing.md),
  };
  const maxHeight = height - padding.paddingTop - padding.paddingBottom - 2 * spacing.lg;
  const footer = (
    <>
      {props.rejection && (
        <MessageText message={props.rejection} variant="bodyStrong" color="danger" />
      )}
      {onContinue && (
        <Button
          testID="continue-button"
          label={t(`table.summary.${view.phase === 'finished' ? 'showResult' : 'continue'}`)}
          onPress={onContinue}
        />
      )}
    </>
  );

  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.scrim, padding, coversHeader && styles.aboveHeader]}
    >
      <View style={[styles.panel, isShort && styles.widePanel]}>
        <View style={isShort && styles.sideColumn}>
          <View style={styles.titles}>
            <Text variant="title" role="heading">
              {t('table.round', { count: view.roundPoints.length, context: game.id })}
            </Text>
            {result.headline && (
              <MessageText message={result.headline} variant="bodyStrong" color="accent" />
            )}
          </View>
          {isShort && footer}
        </View>
        <View style={isShort ? [styles.scoreColumn, { maxHeight }] : styles.score}>
          <RoundScore view={view} result={result} />
        </View>
        {!isShort && footer}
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
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  widePanel: { maxWidth: WIDE_PANEL_WIDTH, flexDirection: 'row', gap: spacing.lg },
  sideColumn: { flex: 1, justifyContent: 'space-between', gap: spacing.md },
  scoreColumn: { flex: 2 },
  score: { flexShrink: 1 },
  titles: { gap: 2 },
});
