import { HIDDEN_CARD, type Card, type DeckStyle } from '@card-table/engine';
import type { CardBackId, CardFaceId } from '@card-table/protocol';
import { dequal } from 'dequal/lite';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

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
import { MiniatureCard } from '../board/MiniatureCard';
import { LAYERS } from '../layers';
import type { Sprite } from '../layout/createSprites';
import { useMessageContext } from '../text/MessageText';
import { HandCardButton } from './HandCardButton';
import type { CardDragOptions } from './useCardDrag';

export interface CardProps extends Pick<CardDragOptions, 'motion' | 'shakeId' | 'onRelease'> {
  /** Every card is drawn at this width and scaled, so that only transforms animate. */
  baseWidth: number;
  deckStyle: DeckStyle;
  backId: CardBackId;
  faceId: CardFaceId | undefined;
  /** `ScreenReaderLayer` then speaks for the card. */
  isHiddenFromScreenReader: boolean;
  onTap: (card: Card) => void;
}

interface CardViewProps
  extends
    CardProps,
    Pick<Sprite, 'card' | 'hand' | 'isHighlighted' | 'isDimmed' | 'isMiniature' | 'isLeaving'> {
  offset: CardDragOptions['offset'];
  poseStyle: ComponentProps<typeof Animated.View>['style'];
}

/** What a sprite looks like. It has no position among its props, so a move does not render it. */
export const CardView = memo(function CardView(props: CardViewProps): ReactNode {
  const { card, hand, isHighlighted, isDimmed, baseWidth, deckStyle, faceId } = props;
  const { t } = useMessageContext();
  const { width, height } = getCardSize(baseWidth);
  // Centred on the table's origin, so that the pose is the position of the card's centre.
  const frame = { width, height, left: -width / 2, top: -height / 2 };
  const corners = { borderRadius: baseWidth * CARD_RADIUS_RATIO };
  const Face = props.isMiniature ? MiniatureCard : PlayingCard;
  const isSpoken = card !== HIDDEN_CARD && !props.isLeaving && !props.isHiddenFromScreenReader;
  const name = isSpoken ? getCardName(t, card, deckStyle) : '';

  return (
    <Animated.View
      aria-hidden={!isSpoken}
      {...(isSpoken && !hand && { accessible: true, role: 'img', 'aria-label': name })}
      style={[hand ? styles.handCard : styles.tableCard, frame, props.poseStyle]}
    >
      <Face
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
      {hand && (
        <HandCardButton
          {...props}
          label={isDimmed ? t('table.unplayableCard', { name }) : name}
          isSelected={isHighlighted}
        />
      )}
    </Animated.View>
  );
}, dequal);

const styles = StyleSheet.create({
  handCard: { position: 'absolute', zIndex: LAYERS.handCards },
  tableCard: { position: 'absolute', zIndex: LAYERS.tableCards, pointerEvents: 'none' },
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
