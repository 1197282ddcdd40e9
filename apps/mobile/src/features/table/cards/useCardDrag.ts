import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createTiming, type Motion } from './useCardMotion';

export interface Release {
  translationX: number;
  translationY: number;
  velocityY: number;
}

export interface CardDrag {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  /** The current touch has become a drag, so its end is not a tap. */
  hasDragged: SharedValue<boolean>;
}

const TAP_SLOP = 10;
const RETURN_MS = 200;
const SHAKE_STEP_MS = 45;
const SHAKE_OFFSETS = [-7, 7, -5, 5, 0];

interface CardDragOptions {
  card: string;
  isEnabled: boolean;
  motion: Motion;
  /** Shakes the card each time it changes to a number. */
  shakeId: number | null;
  onRelease: (card: string, release: Release) => void;
}

/** Moves a card with the finger on the UI thread, without rendering. */
export function useCardDrag(options: CardDragOptions): CardDrag {
  const { card, isEnabled, motion, shakeId, onRelease } = options;
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const hasDragged = useSharedValue(false);

  useEffect(() => {
    if (shakeId === null || motion.isReduced) return;
    const timing = createTiming(SHAKE_STEP_MS, motion);
    offsetX.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, timing))));
  }, [shakeId, motion, offsetX]);

  const gesture = useMemo(() => {
    // The offset returns while the card travels to its new placement, so both make one motion.
    const finishDrag = (release: Release | null): void => {
      if (release) onRelease(card, release);
      offsetX.set(withTiming(0, createTiming(RETURN_MS, motion)));
      offsetY.set(withTiming(0, createTiming(RETURN_MS, motion)));
    };
    return Gesture.Pan()
      .withTestId(`drag-${card}`)
      .enabled(isEnabled)
      .minDistance(TAP_SLOP)
      .onBegin(() => {
        hasDragged.set(false);
      })
      .onUpdate((event) => {
        hasDragged.set(true);
        offsetX.set(event.translationX);
        offsetY.set(event.translationY);
      })
      .onEnd(({ translationX, translationY, velocityY }, isCompleted) => {
        scheduleOnRN(finishDrag, isCompleted ? { translationX, translationY, velocityY } : null);
      });
  }, [card, isEnabled, motion, onRelease, offsetX, offsetY, hasDragged]);

  return { gesture, offsetX, offsetY, hasDragged };
}
