import { addDays, canOpenChest, getChestStreak, type Reward } from '@card-table/progression';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { chestImages } from '../../../generated';
import {
  colors,
  FittedText,
  RadialBackground,
  spacing,
  surfaceStyle,
  Text,
  Touchable,
  useFeedback,
  useWindowLayout,
} from '../../ui';
import { ChestDialog } from './ChestDialog';
import { getRemainingMs, usePlayerClock } from './playerClock';
import { formatCountdown } from './progressText';
import { openChest } from './recordActivity';
import { useProgress } from './useProgress';

const READY_GLOW = ['#6A5220', '#3B3116', '#262413'];

export function ChestTile(): ReactNode {
  const { t } = useTranslation();
  const { triggerHaptic } = useFeedback();
  const { isNarrow } = useWindowLayout();
  const progress = useProgress();
  const clock = usePlayerClock();
  const [reward, setReward] = useState<Reward | null>(null);

  const isReady = canOpenChest(progress, clock.today);
  const nextDate = addDays(progress.chest?.lastOpenedDate ?? clock.today, 1);
  const countdown = formatCountdown(t, getRemainingMs(clock, nextDate));

  function handleOpen(): void {
    const result = openChest();
    if (!result.isApplied) return;
    triggerHaptic('yourTurn');
    setReward(result.reward);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={
          isReady ? t('progress.chest.readyLabel') : t('progress.chest.closedLabel', { countdown })
        }
        disabled={!isReady}
        onPress={handleOpen}
        style={[styles.tile, isReady && styles.readyTile]}
      >
        {isReady && <RadialBackground colors={READY_GLOW} centerY={32} radius={70} />}
        <Image source={chestImages.closed} style={[styles.chest, !isReady && styles.dimmed]} />
        <FittedText
          maxLineCount={2}
          variant="bodyStrong"
          color={isReady ? 'textPrimary' : 'textSecondary'}
          align="center"
        >
          {t('progress.chest.title')}
        </FittedText>
        <View style={styles.status}>
          {!isReady && !isNarrow && <Clock size={13} color={colors.textMuted} />}
          <Text
            variant="caption"
            color={isReady ? 'accent' : 'textMuted'}
            align="center"
            style={styles.statusText}
          >
            {isReady ? t('progress.chest.ready') : countdown}
          </Text>
        </View>
      </Touchable>
      {reward && (
        <ChestDialog
          reward={reward}
          streak={getChestStreak(progress, clock.today)}
          onClose={() => setReward(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaceStyle,
    flexGrow: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  readyTile: { borderColor: colors.accentBorder },
  // The picture has room above the lid for when it is open.
  chest: { width: 80, height: 80, marginTop: -spacing.sm, marginBottom: -spacing.xs },
  dimmed: { opacity: 0.4 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
});
