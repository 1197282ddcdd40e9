import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, shadows } from './tokens';
import { useReducedMotion } from './useReducedMotion';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const SLIDE_DURATION_MS = 140;

/** The picture of a switch. Its parent handles presses and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, slideStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  onTrack: { backgroundColor: colors.success },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
    boxShadow: shadows.card,
  },
  onThumb: { backgroundColor: colors.textPrimary },
});
