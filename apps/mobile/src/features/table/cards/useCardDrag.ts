import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { createTiming, type Motion } from './useCardMotion';

/** How far a card is from its pose. */
type Offset = { x: number; y: number };

export interface Release {
  translationX: number;
  translationY: number;
  velocityY: number;
}

interface CardDrag {
  gesture: PanGesture;
  /** The current touch has become a drag, so its end is not a tap. */
  hasDragged: SharedValue<boolean>;
}

const TAP_SLOP = 10;
const RETURN_MS = 200;
const SHAKE_STEP_MS = 45;
const SHAKE_OFFSETS = [-7, 7, -5, 5, 0];

export interface CardDragOptions {
  card: string;
  offset: SharedValue<Offset>;
  motion: Motion;
  /** Shakes the card each time it changes to a number. */
  shakeId: number | null;
  onRelease: (card: string, release: Release) => void;
}

function resetOffset(offset: SharedValue<Offset>, motion: Motion): void {
  'worklet';
  offset.set(withTiming({ x: 0, y: 0 }, createTiming(RETURN_MS, motion)));
}

/** Moves a card with the finger on the UI thread, without rendering. */
export function useCardDrag(options: CardDragOptions): CardDrag {
  const { card, offset, motion, shakeId, onRelease } = options;
  const hasDragged = useSharedValue(false);

  useEffect(() => {
    if (shakeId === null || motion.isReduced) return;
    const timing = createTiming(SHAKE_STEP_MS, motion);
    offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming({ x, y: 0 }, timing))));
  }, [shakeId, motion, offset]);

  // A timeout can play the card in the middle of a drag, which then never ends.
  useEffect(() => () => scheduleOnUI(resetOffset, offset, motion), [offset, motion]);

  const gesture = useMemo(() => {
    // The offset returns while the card travels to its new placement, so both make one motion.
    const finishDrag = (release: Release | null): void => {
      if (release) onRelease(card, release);
      scheduleOnUI(resetOffset, offset, motion);
    };
    return Gesture.Pan()
      .withTestId(`drag-${card}`)
      .minDistance(TAP_SLOP)
      .onBegin(() => {
        hasDragged.set(false);
      })
      .onUpdate((event) => {
        hasDragged.set(true);
        offset.set({ x: event.translationX, y: event.translationY });
      })
      .onEnd(({ translationX, translationY, velocityY }, isCompleted) => {
        scheduleOnRN(finishDrag, isCompleted ? { translationX, translationY, velocityY } : null);
      });
  }, [card, motion, onRelease, offset, hasDragged]);

  return { gesture, hasDragged };
}
