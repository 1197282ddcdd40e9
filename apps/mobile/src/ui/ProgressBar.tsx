import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../services';
import { colors, radii } from './tokens';
import { useReducedMotion } from './useReducedMotion';

const FILL_DURATION_MS = 900;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Where the fill starts from when the bar first appears. */
  initialFraction?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** The text beside it states the value, so screen readers skip the bar. */
export function ProgressBar({
  fraction,
  initialFraction = fraction,
  color = colors.accent,
  style,
}: ProgressBarProps): ReactNode {
  const { paceScale } = useServices().timing;
  const duration = useReducedMotion() ? 0 : FILL_DURATION_MS * paceScale;
  const fill = useSharedValue(duration === 0 ? fraction : initialFraction);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(fill.get() - 1) * 100}%` }],
  }));

  useEffect(() => {
    fill.set(withTiming(fraction, { duration, easing: Easing.inOut(Easing.cubic) }));
  }, [duration, fill, fraction]);

  return (
    <View aria-hidden style={[styles.track, style]}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.tintLight,
  },
  fill: { flex: 1, borderRadius: radii.pill },
});
