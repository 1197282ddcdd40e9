import { useEffect, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { chestImages } from '../../../generated';
import { useReducedMotion } from '../../ui';

export const SHAKE_DURATION_MS = 900;

const SHAKE_COUNT = 5;
const MAX_SHAKE_DEGREES = 9;
/** How much the chest is compressed just before it opens. */
const COMPRESSION_RATIO = 0.12;
const POP_SPRING = { damping: 7, stiffness: 180, mass: 0.8 };
const CROSS_FADE_TIMING = { duration: 250 };
const SWAP_TIMING = { duration: 60 };

/** Shakes with a growing amplitude, then springs open. With reduced motion it only cross-fades. */
export function OpeningChest({ isOpen, size }: { isOpen: boolean; size: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const shakeProgress = useSharedValue(0);
  const openProgress = useSharedValue(0);

  useEffect(() => {
    if (isOpen) openProgress.set(withTiming(1, isMotionReduced ? CROSS_FADE_TIMING : SWAP_TIMING));
    if (isMotionReduced) return;
    const shake = { duration: SHAKE_DURATION_MS, easing: Easing.linear };
    shakeProgress.set(isOpen ? withSpring(0, POP_SPRING) : withTiming(1, shake));
  }, [isMotionReduced, isOpen, openProgress, shakeProgress]);

  const motionStyle = useAnimatedStyle(() => {
    const wave = Math.sin(shakeProgress.get() * SHAKE_COUNT * 2 * Math.PI);
    const degrees = wave * shakeProgress.get() * MAX_SHAKE_DEGREES * (1 - openProgress.get());
    return {
      transform: [
        { rotate: `${degrees}deg` },
        { scaleX: 1 + (shakeProgress.get() * COMPRESSION_RATIO) / 2 },
        { scaleY: 1 - shakeProgress.get() * COMPRESSION_RATIO },
      ],
    };
  });
  const closedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(openProgress.get(), [0, 0.5, 1], [1, 1, 0]),
  }));
  const openStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const square = { width: size, height: size };

  return (
    <Animated.View aria-hidden style={[styles.chest, motionStyle]}>
      <Animated.View style={closedStyle}>
        <Image source={chestImages.closed} style={square} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, openStyle]}>
        <Image source={chestImages.open} style={square} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ chest: { transformOrigin: '50% 88%' } });
