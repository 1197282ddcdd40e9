import type { Timeline } from '@card-table/engine';
import Slider from '@react-native-community/slider';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import {
  IconButton,
  Text,
  colors,
  radii,
  sizes,
  spacing,
  useScreenAwake,
  useWindowLayout,
} from '../../ui';
import type { ReplaySession } from './replaySession';

interface ReplayControlsProps {
  session: ReplaySession;
  timeline: Timeline;
}

export function ReplayControls({ session, timeline }: ReplayControlsProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const { stepIndex, isPlaying } = useSnapshot(session.playback);
  useScreenAwake(isPlaying);
  const { stepSeqs, roundStepIndexes } = timeline;
  const lastIndex = stepSeqs.length - 1;
  const roundStartIndex = roundStepIndexes.findLast((index) => index < stepIndex) ?? 0;
  const nextRoundIndex = roundStepIndexes.find((index) => index > stepIndex) ?? lastIndex;
  const backwardProps = { variant: 'plain', disabled: stepIndex === 0 } as const;
  const forwardProps = { variant: 'plain', disabled: stepIndex === lastIndex } as const;

  return (
    <View style={[styles.panel, isShort && styles.inlinePanel]}>
      <View style={[styles.row, isShort && styles.fill]}>
        <Slider
          testID="replay-slider"
          accessibilityLabel={t('history.replay.position')}
          minimumValue={0}
          maximumValue={lastIndex}
          step={1}
          value={stepIndex}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.accent}
          onValueChange={session.seek}
          style={styles.slider}
        />
        <Text variant="captionStrong" color="textSecondary" align="right" style={styles.counter}>
          {t('history.replay.step', { index: stepIndex, total: lastIndex })}
        </Text>
      </View>
      <View style={styles.row}>
        <IconButton
          {...backwardProps}
          icon={SkipBack}
          accessibilityLabel={t('history.replay.previousRound')}
          onPress={() => session.seek(roundStartIndex)}
        />
        <IconButton
          {...backwardProps}
          icon={ChevronLeft}
          accessibilityLabel={t('history.replay.previousMove')}
          onPress={() => session.seek(stepIndex - 1)}
        />
        <IconButton
          icon={isPlaying ? Pause : Play}
          color="onAccent"
          accessibilityLabel={t(isPlaying ? 'history.replay.pause' : 'history.replay.play')}
          onPress={isPlaying ? session.pause : session.play}
          style={styles.play}
        />
        <IconButton
          {...forwardProps}
          icon={ChevronRight}
          accessibilityLabel={t('history.replay.nextMove')}
          onPress={() => session.seek(stepIndex + 1)}
        />
        <IconButton
          {...forwardProps}
          icon={SkipForward}
          accessibilityLabel={t('history.replay.nextRound')}
          onPress={() => session.seek(nextRoundIndex)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  inlinePanel: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  slider: { flex: 1, height: sizes.touchTarget },
  counter: { minWidth: 64 },
  play: { width: 64, backgroundColor: colors.accent },
});
