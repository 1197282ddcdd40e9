import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Sprite } from '../layout/createSprites';

type Pose = { x: number; y: number; scale: number; rotation: number; opacity: number };

export interface Motion {
  paceScale: number;
  isReduced: boolean;
}

const TRAVEL_MS = 200;
export const LEAVE_MS = 250;
/** With reduced motion, a card that moves further than this fades in where it lands. */
const MAX_REDUCED_DISTANCE = 40;

/** The app's own setting decides on reduced motion, so Reanimated must not apply the system's. */
export function createTiming(durationMs: number, motion: Motion): WithTimingConfig {
  'worklet';
  return {
    duration: durationMs * motion.paceScale,
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.Never,
  };
}

/** A worklet, because reading `pose` on the JavaScript thread would wait for the UI thread. */
function animatePose(pose: SharedValue<Pose>, destination: Pose, motion: Motion): void {
  'worklet';
  const current = pose.get();
  const isLeaving = destination.opacity === 0;
  const distance = Math.hypot(current.x - destination.x, current.y - destination.y);
  const isFading = motion.isReduced && distance > MAX_REDUCED_DISTANCE;
  const target = isFading && isLeaving ? { ...current, opacity: 0 } : destination;
  if (isFading && !isLeaving) pose.set({ ...destination, opacity: 0 });
  pose.set(withTiming(target, createTiming(isLeaving ? LEAVE_MS : TRAVEL_MS, motion)));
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
    scheduleOnUI(animatePose, pose, { x, y, scale, rotation, opacity: isLeaving ? 0 : 1 }, motion);
  }, [pose, x, y, scale, rotation, isLeaving, motion]);

  return pose;
}
