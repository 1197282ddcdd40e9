import { HIDDEN_CARD } from '@card-table/engine';
import { dequal } from 'dequal/lite';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Sprite } from '../layout/createSprites';
import { CardView, type CardProps } from './CardView';
import { LEAVE_MS, useCardMotion } from './useCardMotion';

/** A card fades during this share of its way, and is opaque for the rest. */
const FADE_SHARE = 0.25;

interface CardSpriteProps extends CardProps {
  sprite: Sprite;
}

function AnimatedCard({ sprite, ...cardProps }: CardSpriteProps): ReactNode {
  const { card, hand, isHighlighted, isDimmed, isMiniature, isLeaving } = sprite;
  const pose = useCardMotion(sprite, cardProps.baseWidth, cardProps.motion);
  const offset = useSharedValue({ x: 0, y: 0 });

  const poseStyle = useAnimatedStyle(() => {
    const { x, y, scale, rotation, opacity } = pose.get();
    return {
      opacity: Math.min(1, opacity / FADE_SHARE),
      transform: [
        { translateX: x + offset.get().x },
        { translateY: y + offset.get().y },
        { rotate: `${rotation}deg` },
        { scale },
      ],
    };
  });

  return (
    <CardView
      {...cardProps}
      {...{ card, hand, isHighlighted, isDimmed, isMiniature, isLeaving, offset, poseStyle }}
    />
  );
}

/** Returns whether the first `timeoutMs` has passed since the mount. Null never passes. */
function useHasElapsed(timeoutMs: number | null): boolean {
  const [remainingMs, setRemainingMs] = useState(timeoutMs);
  useEffect(() => {
    if (!remainingMs) return;
    const timeout = setTimeout(() => setRemainingMs(0), remainingMs);
    return () => clearTimeout(timeout);
  }, [remainingMs]);
  return remainingMs === 0;
}

/**
 * Spreads the work of a deal over its frames: a new card is mounted only after its delay, and one
 * that flies out of sight is unmounted when it has faded.
 */
function DelayedCard(props: CardSpriteProps): ReactNode {
  const { card, delayMs, isLeaving } = props.sprite;
  const { paceScale } = props.motion;
  const isTransient = card === HIDDEN_CARD && isLeaving && delayMs > 0;
  const hasStarted = useHasElapsed(delayMs * paceScale);
  const hasFaded = useHasElapsed(isTransient ? (delayMs + LEAVE_MS) * paceScale : null);
  return hasStarted && !hasFaded && <AnimatedCard {...props} />;
}

// Sprites are recreated for every scene, so they are compared by value.
export const CardSprite = memo(DelayedCard, dequal);
