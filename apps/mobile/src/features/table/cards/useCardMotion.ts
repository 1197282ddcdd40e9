import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';

import type { Sprite } from '../layout/createSprites';

export type Pose = { x: number; y: number; scale: number; rotation: number; opacity: number };

export interface Motion {
  paceScale: number;
  isReduced: boolean;
}

const TRAVEL_MS = 200;
const LEAVE_MS = 250;
/** With reduced motion, a card that moves further than this fades in where it lands. */
const MAX_REDUCED_DISTANCE = 40;

/** The app's own setting decides on reduced motion, so Reanimated must not apply the system's. */
export function createTiming(durationMs: number, motion: Motion): WithTimingConfig {
  return {
    duration: durationMs * motion.paceScale,
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.Never,
  };
}

/** Returns the sprite's pose, which follows its placement on the UI thread. */
export function useCardMotion(
  sprite: Sprite,
  baseWidth: number,
  motion: Motion,
): SharedValue<Pose> {
  const { origin, placement, delayMs, isLeaving } = sprite;
  const { x, y, width, rotation } = placement;
  const scale = width / baseWidth;
  const start = origin ?? placement;
  const pose = useSharedValue<Pose>({
    x: start.x,
    y: start.y,
    rotation: start.rotation,
    scale: start.width / baseWidth,
    opacity: delayMs > 0 ? 0 : 1,
  });

  useEffect(() => {
    const current = pose.get();
    const isFar = Math.hypot(current.x - x, current.y - y) > MAX_REDUCED_DISTANCE;
    const isFading = motion.isReduced && isFar;
    const destination = { x, y, scale, rotation, opacity: isLeaving ? 0 : 1 };
    const target = isFading && isLeaving ? { ...current, opacity: 0 } : destination;
    if (isFading && !isLeaving) pose.set({ ...destination, opacity: 0 });
    const animation = withTiming(target, createTiming(isLeaving ? LEAVE_MS : TRAVEL_MS, motion));
    // Only a card that is still invisible waits for its turn in the deal.
    const waitMs = current.opacity === 0 && !isFading ? delayMs * motion.paceScale : 0;
    pose.set(withDelay(waitMs, animation, ReduceMotion.Never));
  }, [pose, x, y, scale, rotation, isLeaving, delayMs, motion]);

  return pose;
}
