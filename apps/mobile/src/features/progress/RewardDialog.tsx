import type { Reward } from '@card-table/progression';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  Button,
  colors,
  getSizeClass,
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
const PICTURE_SIZES = { compact: 136, phone: 196, tablet: 220 };

interface RewardDialogProps {
  title: string;
  subtitle: string;
  reward: Reward;
  /** False while the picture's opening animation runs. */
  isRevealed: boolean;
  renderPicture: (size: number) => ReactNode;
  onClose: () => void;
}

/** Shows a reward that has already been recorded, so closing it early loses nothing. */
export function RewardDialog(props: RewardDialogProps): ReactNode {
  const { title, subtitle, reward, isRevealed, renderPicture, onClose } = props;
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const { isShort } = layout;
  const { playSound, triggerHaptic } = useFeedback();
  const size = PICTURE_SIZES[getSizeClass(layout)];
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
        <View style={[styles.picture, isShort && styles.sidePicture]}>
          {isRevealed && <RewardBurst size={size} />}
          {renderPicture(size)}
        </View>
        <Animated.View
          aria-hidden={!isRevealed}
          style={[
            styles.details,
            isShort && styles.sideDetails,
            !isRevealed && styles.inert,
            revealStyle,
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <View>
              <Text variant="overline" role="heading" align="center">
                {title}
              </Text>
              <Text variant="display" color="accent" align="center" style={styles.xp}>
                {xpText}
              </Text>
              <Text color="textSecondary" align="center">
                {subtitle}
              </Text>
            </View>
            <Unlocks reward={reward} />
            <TierGain key={String(isRevealed)} reward={reward} />
          </ScrollView>
          <Button label={t('progress.collect')} onPress={onClose} />
        </Animated.View>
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
  wideDialog: { maxWidth: 640, flexDirection: 'row', marginBottom: spacing.md },
  picture: { alignItems: 'center', marginTop: spacing.xxl },
  sidePicture: { width: '42%', justifyContent: 'center', marginTop: spacing.lg },
  details: { flexShrink: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  sideDetails: { flex: 1, justifyContent: 'center', paddingTop: spacing.md },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md },
  inert: { pointerEvents: 'none' },
  xp: { fontSize: 40, lineHeight: 48 },
});
