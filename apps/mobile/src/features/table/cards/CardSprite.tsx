import { HIDDEN_CARD, type Card, type DeckStyle } from '@card-table/engine';
import type { CardBackId, CardFaceId } from '@card-table/protocol';
import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  CARD_RADIUS_RATIO,
  PlayingCard,
  colors,
  getCardName,
  getCardSize,
  radii,
  shadows,
} from '../../../ui';
import { CountBadge } from '../board/CountBadge';
import type { Sprite } from '../layout/createSprites';
import { useCardDrag, type Release } from './useCardDrag';
import { useCardMotion, type Motion } from './useCardMotion';

/** A card fades during this share of its way, and is opaque for the rest. */
const FADE_SHARE = 0.25;

interface CardSpriteProps {
  sprite: Sprite;
  zIndex: number;
  /** Every card is drawn at this width and scaled, so that only transforms animate. */
  baseWidth: number;
  deckStyle: DeckStyle;
  backId: CardBackId;
  faceId: CardFaceId | undefined;
  motion: Motion;
  /** `ScreenReaderLayer` then speaks for the card. */
  isHiddenFromScreenReader: boolean;
  shakeId: number | null;
  onTap: (card: Card) => void;
  onRelease: (card: Card, release: Release) => void;
}

function CardSpriteView(props: CardSpriteProps): ReactNode {
  const { sprite, baseWidth, deckStyle, faceId, motion, shakeId, onRelease } = props;
  const { card, hand, isHighlighted, isDimmed } = sprite;
  const { t } = useTranslation();
  const { width, height } = getCardSize(baseWidth);
  // Centred on the table's origin, so that the pose is the position of the card's centre.
  const frame = { width, height, left: -width / 2, top: -height / 2, zIndex: props.zIndex };
  const pose = useCardMotion(sprite, baseWidth, motion);
  const isInHand = hand !== null;
  const drag = useCardDrag({ card: sprite.key, isEnabled: isInHand, motion, shakeId, onRelease });
  const { offsetX, offsetY } = drag;

  const poseStyle = useAnimatedStyle(() => {
    const { x, y, scale, rotation, opacity } = pose.get();
    return {
      opacity: Math.min(1, opacity / FADE_SHARE),
      transform: [
        { translateX: x + offsetX.get() },
        { translateY: y + offsetY.get() },
        { rotate: `${rotation}deg` },
        { scale },
      ],
    };
  });

  const name = getCardName(t, card, deckStyle);
  const corners = { borderRadius: baseWidth * CARD_RADIUS_RATIO };
  const isSpoken = card !== HIDDEN_CARD && !sprite.isLeaving && !props.isHiddenFromScreenReader;
  return (
    <GestureDetector gesture={drag.gesture}>
      <Animated.View
        aria-hidden={!isSpoken}
        style={[styles.sprite, frame, !isInHand && styles.inert, poseStyle]}
      >
        <Pressable
          testID={isInHand ? `hand-card-${card}` : undefined}
          role={isInHand ? 'button' : 'img'}
          aria-label={isInHand && isDimmed ? t('table.unplayableCard', { name }) : name}
          aria-selected={isInHand && isHighlighted}
          onPress={() => {
            if (isInHand && !drag.hasDragged.get()) props.onTap(card);
          }}
        >
          <PlayingCard
            card={card}
            width={baseWidth}
            deckStyle={deckStyle}
            backId={props.backId}
            faceId={faceId}
          />
          {isDimmed && (
            <View style={[styles.dim, faceId === 'midnight' && styles.darkPaperDim, corners]} />
          )}
          {hand?.isMarked && <View style={styles.mark} />}
          {isHighlighted && <View style={[styles.outline, corners]} />}
          {hand && hand.pileSize > 1 && (
            <CountBadge count={hand.pileSize} isOnCard style={styles.pileSize} />
          )}
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

// Sprites are recreated for every scene, so they are compared by value.
export const CardSprite = memo(CardSpriteView, dequal);

const styles = StyleSheet.create({
  sprite: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  dim: { ...StyleSheet.absoluteFill, backgroundColor: 'rgba(12, 24, 21, 0.3)' },
  darkPaperDim: { backgroundColor: 'rgba(6, 8, 16, 0.52)' },
  mark: {
    position: 'absolute',
    left: '9%',
    top: -6,
    width: '20%',
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  outline: {
    position: 'absolute',
    inset: -2,
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
  pileSize: { position: 'absolute', left: '5%', top: '55%' },
});
