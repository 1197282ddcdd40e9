import { getRank, getSuit, type Card, type DeckStyle } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CARD_RADIUS_RATIO,
  colors,
  getCardSize,
  PlayingCard,
  radii,
  spacing,
  SuitSymbol,
  Text,
} from '../../../ui';
import { getRankLabel } from '../../game/cardLabels';

const SYMBOL_SIZE = 14;

interface TableauCardProps {
  card: Card;
  width: number;
  deckStyle: DeckStyle;
  isInDeck: boolean;
  badge?: string;
}

/** A card, or the outline that it leaves when it is out of the deck. */
export function TableauCard({
  card,
  width,
  deckStyle,
  isInDeck,
  badge,
}: TableauCardProps): ReactNode {
  const { t } = useTranslation();
  const suit = getSuit(card);
  const shape = { ...getCardSize(width), borderRadius: width * CARD_RADIUS_RATIO };

  if (!isInDeck) {
    return (
      <View aria-hidden style={[styles.outline, shape]}>
        <View style={styles.outlineIndex}>
          <Text variant="bodyStrong" color="textOnMat" numberOfLines={1} allowFontScaling={false}>
            {getRankLabel(t, getRank(card), deckStyle)}
          </Text>
          {suit !== 'none' && (
            <SuitSymbol suit={suit} size={SYMBOL_SIZE} deckStyle={deckStyle} isOnDark />
          )}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.card, shape]}>
      <PlayingCard card={card} width={width} deckStyle={deckStyle} />
      {badge !== undefined && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="onAccent" isTabular allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The shadow falls upward, onto the card that this one covers.
  card: { boxShadow: '0 -1px 3px rgba(0, 0, 0, 0.35)', pointerEvents: 'none' },
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  outlineIndex: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: 10,
    opacity: 0.55,
  },
  badge: {
    position: 'absolute',
    top: 10,
    right: -3,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
});
