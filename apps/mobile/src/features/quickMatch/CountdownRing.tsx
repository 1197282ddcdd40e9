import { QUICK_MATCH_BOT_DELAY_MS, QUICK_MATCH_POLL_INTERVAL_MS } from '@card-table/protocol';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, useReducedMotion } from '../../ui';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 4;
const STEP_TIMING = { duration: QUICK_MATCH_POLL_INTERVAL_MS, easing: Easing.linear };

interface CountdownRingProps {
  diameter: number;
  remainingMs?: number;
}

/** Fills clockwise from the bottom, and closes when bots take the empty seats. */
export function CountdownRing({
  diameter,
  remainingMs = QUICK_MATCH_BOT_DELAY_MS,
}: CountdownRingProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const radius = (diameter - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const remainingRatio = remainingMs / QUICK_MATCH_BOT_DELAY_MS;
  const shownRatio = useSharedValue(remainingRatio);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * shownRatio.get() }));
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth: STROKE_WIDTH };

  useEffect(() => {
    shownRatio.set(isMotionReduced ? remainingRatio : withTiming(remainingRatio, STEP_TIMING));
  }, [isMotionReduced, remainingRatio, shownRatio]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} fill="none" stroke={colors.tintLight} />
        <AnimatedCircle
          {...circle}
          fill="none"
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '90deg' }] },
});
