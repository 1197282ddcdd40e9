import type { Card, DeckStyle } from '@card-table/engine';
import type { CardBackId, CardFaceId } from '@card-table/protocol';
import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getCardSize } from './cardStyle';
import { PlayingCard } from './PlayingCard';

const RADIANS_PER_DEGREE = Math.PI / 180;

interface CardFanProps {
  cards: readonly Card[];
  cardWidth: number;
  deckStyle?: DeckStyle;
  backId?: CardBackId;
  faceId?: CardFaceId;
  /** Distance between the centres of neighbouring cards, as a fraction of `cardWidth`. */
  stepRatio?: number;
  stepDegrees?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative arc of cards, hidden from screen readers. */
export const CardFan = memo(function CardFan({
  cards,
  cardWidth,
  deckStyle,
  backId,
  faceId,
  stepRatio = 0.5,
  stepDegrees = 9,
  style,
}: CardFanProps): ReactNode {
  const step = stepRatio * cardWidth;
  const size = { ...getCardSize(cardWidth), width: cardWidth + step * (cards.length - 1) };

  return (
    <View aria-hidden style={[styles.fan, size, style]}>
      {cards.map((card, index) => {
        const stepsFromCenter = index - (cards.length - 1) / 2;
        const degrees = stepsFromCenter * stepDegrees;
        // On a circle, the chord from the top makes half the angle of the tangent.
        const top = stepsFromCenter * step * Math.tan((degrees * RADIANS_PER_DEGREE) / 2);
        const placement = { left: index * step, top, transform: [{ rotate: `${degrees}deg` }] };
        return (
          <View key={index} style={[styles.card, placement]}>
            <PlayingCard
              card={card}
              width={cardWidth}
              deckStyle={deckStyle}
              backId={backId}
              faceId={faceId}
            />
          </View>
        );
      })}
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  fan: { pointerEvents: 'none' },
  card: { position: 'absolute' },
});
