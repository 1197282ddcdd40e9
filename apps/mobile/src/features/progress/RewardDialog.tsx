import type { Reward } from '@card-table/progression';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  Button,
  colors,
  RadialBackground,
  radii,
  spacing,
  Text,
  useFeedback,
  useWindowLayout,
} from '../../ui';
import { Overlay } from '../../ui/Overlay';
import { RewardBurst } from './RewardBurst';
import { TierGain } from './TierGain';
import { Unlocks } from './Unlocks';

const GLOW = ['#4A3D17', '#222416', colors.tabBar];
const REVEAL_TIMING = { duration: 400 };
const MAX_PICTURE_SIZE = 200;
/** Fraction of the window's shorter side. */
const PICTURE_SIZE_RATIO = 0.5;

interface RewardDialogProps {
  title: string;
  subtitle: string;
  reward: Reward;
  /** False while the picture is still building up to the reward. */
  isRevealed: boolean;
  renderPicture: (size: number) => ReactNode;
  onClose: () => void;
}

/** Celebrates a reward that has already been recorded, so closing it early loses nothing. */
export function RewardDialog(props: RewardDialogProps): ReactNode {
  const { title, subtitle, reward, isRevealed, renderPicture, onClose } = props;
  const { t } = useTranslation();
  const { width, height, isShort } = useWindowLayout();
  const { playSound, triggerHaptic } = useFeedback();
  const size = Math.min(Math.min(width, height) * PICTURE_SIZE_RATIO, MAX_PICTURE_SIZE);
  const xpText = t('progress.xpGained', { xp: reward.xp });
  const opacity = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isRevealed) return;
    opacity.set(withTiming(1, REVEAL_TIMING));
    playSound('win');
    triggerHaptic('win');
    AccessibilityInfo.announceForAccessibility(xpText);
  }, [isRevealed, opacity, playSound, triggerHaptic, xpText]);

  return (
    <Overlay isVisible position="center" onClose={onClose}>
      <View
        role="dialog"
        onAccessibilityEscape={onClose}
        style={[styles.dialog, isShort && styles.wideDialog]}
      >
        <Animated.View style={[styles.card, revealStyle]}>
          <RadialBackground colors={GLOW} centerY={30} radius={70} />
        </Animated.View>
        <ScrollView contentContainerStyle={[styles.content, isShort && styles.row]}>
          <View style={[styles.stage, isShort && styles.column]}>
            {isRevealed && <RewardBurst size={size} />}
            {renderPicture(size)}
          </View>
          <Animated.View
            aria-hidden={!isRevealed}
            style={[
              styles.details,
              isShort && styles.column,
              !isRevealed && styles.inert,
              revealStyle,
            ]}
          >
            <View>
              <Text variant="overline" color="textSecondary" role="heading" align="center">
                {title}
              </Text>
              <Text variant="display" color="accent" align="center" style={styles.xp}>
                {xpText}
              </Text>
              <Text color="textSecondary" align="center">
                {subtitle}
              </Text>
            </View>
            <TierGain key={String(isRevealed)} reward={reward} />
            <Unlocks reward={reward} />
            <Button label={t('progress.collect')} onPress={onClose} />
          </Animated.View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 380,
    marginBottom: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.panel,
  },
  card: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.tabBar,
  },
  wideDialog: { maxWidth: 640 },
  content: { padding: spacing.xl, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  column: { flex: 1 },
  stage: { alignItems: 'center', marginTop: spacing.lg },
  details: { gap: spacing.md },
  inert: { pointerEvents: 'none' },
  xp: { fontSize: 40, lineHeight: 48 },
});
