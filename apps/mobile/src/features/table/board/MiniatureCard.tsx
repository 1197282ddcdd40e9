import { HIDDEN_CARD, getSuit } from '@card-table/engine';
import { DEFAULT_CARD_FACE_ID } from '@card-table/protocol';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { PlayingCard, SuitSymbol, fonts } from '../../../ui';
import { getCardFace } from '../../../ui/cards/cardFace';
import { getPaperStyle } from '../../../ui/cards/cardStyle';
import { useSuitSet } from '../../../ui/cards/suitDesign';

// Fractions of the card's width.
const INDEX_SIZE_RATIO = 0.72;
const INDEX_LINE_RATIO = 0.8;
const SUIT_SIZE_RATIO = 0.46;

/** A face of only a large index and its suit, for a card too small to read as printed. */
export function MiniatureCard(props: ComponentProps<typeof PlayingCard>): ReactNode {
  const { card, width, deckStyle = 'french', faceId = DEFAULT_CARD_FACE_ID } = props;
  const { t } = useTranslation();
  const suitSet = useSuitSet(deckStyle);
  const suit = card === HIDDEN_CARD ? 'none' : getSuit(card);
  if (suit === 'none') return <PlayingCard {...props} />;

  const { index, inkColor, paperColor } = getCardFace(t, card, deckStyle, suitSet, faceId);
  const indexSize = { fontSize: width * INDEX_SIZE_RATIO, lineHeight: width * INDEX_LINE_RATIO };
  return (
    <View style={[getPaperStyle(width, paperColor), styles.card]}>
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.index, indexSize, { color: inkColor }]}
      >
        {index}
      </Text>
      <SuitSymbol
        suit={suit}
        size={width * SUIT_SIZE_RATIO}
        deckStyle={deckStyle}
        isOnDark={faceId === 'midnight'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  index: { fontFamily: fonts.extraBold, includeFontPadding: false },
});
