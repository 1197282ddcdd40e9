import { HIDDEN_CARD, type Card, type DeckStyle } from '@card-table/engine';
import type { CardBackId } from '@card-table/protocol';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View, type TextStyle } from 'react-native';

import { cardBacks } from '../../../generated';
import { cardColors, fonts } from '../tokens';
import { getCardFace } from './cardFace';
import { getCardSize, getPaperStyle } from './cardStyle';
import { useSuitSet } from './suitDesign';

// Fractions of the card's width. Two digits are smaller, so that they end within the left 36%.
const ONE_CHARACTER_INDEX = { fontSize: 0.37, letterSpacing: 0 };
const TWO_CHARACTER_INDEX = { fontSize: 0.29, letterSpacing: -0.02 };
const INDEX_CENTER_X = 0.185;
const INDEX_BASELINE = 0.36;
/** Wider than any index, so that the text never wraps. */
const INDEX_BOX_WIDTH = 0.6;

// Metrics of Figtree, as fractions of the font size.
const FONT_ASCENT = 0.95;
const FONT_LINE_HEIGHT = 1.2;

function getIndexStyle(index: string, width: number): TextStyle {
  const ratios = index.length > 1 ? TWO_CHARACTER_INDEX : ONE_CHARACTER_INDEX;
  const fontSize = ratios.fontSize * width;
  return {
    top: INDEX_BASELINE * width - FONT_ASCENT * fontSize,
    left: (INDEX_CENTER_X - INDEX_BOX_WIDTH / 2) * width,
    width: INDEX_BOX_WIDTH * width,
    fontSize,
    lineHeight: FONT_LINE_HEIGHT * fontSize,
    letterSpacing: ratios.letterSpacing * width,
  };
}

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
}

function FaceUpCard({ card, width, deckStyle = 'french' }: PlayingCardProps): ReactNode {
  const { t } = useTranslation();
  const face = getCardFace(t, card, deckStyle, useSuitSet(deckStyle));
  return (
    <View style={getPaperStyle(width, face.paperColor)}>
      <Image source={face.image} fadeDuration={0} style={getCardSize(width)} />
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.index, getIndexStyle(face.index, width), { color: face.inkColor }]}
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
    fontFamily: fonts.extraBold,
    textAlign: 'center',
    includeFontPadding: false,
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
