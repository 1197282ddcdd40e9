import { dequal } from 'dequal/lite';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Sprite } from '../layout/createSprites';
import { CardView, type CardProps } from './CardView';
import { useCardMotion } from './useCardMotion';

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

/** Mounts a new card only after its delay, which spreads the work of a deal over its frames. */
function DelayedCard(props: CardSpriteProps): ReactNode {
  const [delayMs, setDelayMs] = useState(props.sprite.delayMs * props.motion.paceScale);
  useEffect(() => {
    if (delayMs === 0) return;
    const timeout = setTimeout(() => setDelayMs(0), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);
  return delayMs === 0 && <AnimatedCard {...props} />;
}

// Sprites are recreated for every scene, so they are compared by value.
export const CardSprite = memo(DelayedCard, dequal);
