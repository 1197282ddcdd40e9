import { HIDDEN_CARD, type Card, type DeckStyle } from '@card-table/engine';
import { DEFAULT_CARD_FACE_ID, type CardBackId, type CardFaceId } from '@card-table/protocol';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View } from 'react-native';

import { cardBacks } from '../../../generated';
import { cardColors } from '../tokens';
import { getCardFace } from './cardFace';
import { getCardSize, getPaperStyle } from './cardStyle';
import { getIndexStyle } from './indexStyle';
import { useSuitSet } from './suitDesign';

interface CardBackProps {
  width: number;
  backId?: CardBackId;
}

export const CardBack = memo(function CardBack({
  width,
  backId = 'red',
}: CardBackProps): ReactNode {
  return (
    <View style={getPaperStyle(width, cardColors.paper)}>
      <Image source={cardBacks[backId]} fadeDuration={0} style={getCardSize(width)} />
    </View>
  );
});

interface PlayingCardProps extends CardBackProps {
  card: Card;
  deckStyle?: DeckStyle;
  faceId?: CardFaceId;
}

function FaceUpCard({
  card,
  width,
  deckStyle = 'french',
  faceId = DEFAULT_CARD_FACE_ID,
}: PlayingCardProps): ReactNode {
  const { t } = useTranslation();
  const face = getCardFace(t, card, deckStyle, useSuitSet(deckStyle), faceId);
  return (
    <View style={getPaperStyle(width, face.paperColor)}>
      <Image source={face.image} fadeDuration={0} style={getCardSize(width)} />
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.index, getIndexStyle(face.index, width, faceId), { color: face.inkColor }]}
      >
        {face.index}
      </Text>
    </View>
  );
}

/** The picture of a card. Its parent gives it an accessibility label, from `getCardName`. */
export const PlayingCard = memo(function PlayingCard(props: PlayingCardProps): ReactNode {
  if (props.card === HIDDEN_CARD) return <CardBack width={props.width} backId={props.backId} />;
  return <FaceUpCard {...props} />;
});

const styles = StyleSheet.create({
  index: {
    position: 'absolute',
    textAlign: 'center',
    includeFontPadding: false,
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
