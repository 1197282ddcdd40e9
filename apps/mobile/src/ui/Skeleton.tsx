import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from './tokens';
import { useReducedMotion } from './useReducedMotion';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = radii.tile,
}: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius, backgroundColor: colors.raised }, pulseStyle]}
    />
  );
}

/** Holds skeletons, which a screen reader announces as one loading indicator. */
export function SkeletonGroup(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { t } = useTranslation();
  return <View accessible role="progressbar" accessibilityLabel={t('common.loading')} {...props} />;
}
