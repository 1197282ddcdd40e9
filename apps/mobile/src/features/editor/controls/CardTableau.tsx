import {
  getRank,
  getSuit,
  isJoker,
  type Card,
  type Game,
  type Rank,
  type Suit,
} from '@card-table/engine';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  Mat,
  radii,
  sizes,
  spacing,
  SuitSymbol,
  Text,
  Touchable,
  type TouchableProps,
} from '../../../ui';
import { getGroupName, getRankLabel } from '../../game/cardLabels';
import { TableauCard } from './TableauCard';

/** A wider card would have its suit covered by the next row. */
const MAX_CARD_WIDTH = 62;
const COLUMN_GAP = 6;
const SUIT_SIZE = 20;
/** Used until the first layout event. */
const TYPICAL_WIDTH = 320;

interface CardTableauProps {
  game: Game;
  /** From the top row down. */
  ranks: Rank[];
  suits: readonly Suit[];
  /** A joker among them lies below the rows. */
  deckCards: Card[];
  /** A `checkbox` takes cards in and out of the deck. A `button` exists only for a card in it. */
  role: 'checkbox' | 'button';
  getLabel: (card: Card) => string;
  getBadge?: (card: Card) => string | undefined;
  onPressCard: (card: Card) => void;
  onPressRank?: (rank: Rank) => void;
  onPressSuit?: (suit: Suit) => void;
}

function getControlProps(
  role: CardTableauProps['role'],
  isInDeck: boolean,
): Partial<TouchableProps> {
  return role === 'checkbox' ? { role, 'aria-checked': isInDeck } : { role, disabled: !isInDeck };
}

/** The deck as overlapping cards: a column for each suit, and a row for each rank. */
export function CardTableau(props: CardTableauProps): ReactNode {
  const { game, ranks, suits, deckCards, role, onPressRank, onPressSuit } = props;
  const { t } = useTranslation();
  const { deckStyle, mat } = game.catalog;
  const [width, setWidth] = useState(TYPICAL_WIDTH);
  const fittingWidth = (width - sizes.touchTarget) / suits.length - COLUMN_GAP;
  const cardWidth = Math.min(MAX_CARD_WIDTH, Math.floor(fittingWidth));
  const joker = deckCards.find(isJoker);

  function renderCard(card: Card, isCovered: boolean): ReactNode {
    const isInDeck = deckCards.includes(card);
    return (
      <Touchable
        key={card}
        {...getControlProps(role, isInDeck)}
        accessibilityLabel={props.getLabel(card)}
        onPress={() => props.onPressCard(card)}
        style={isCovered && styles.coveredCard}
      >
        <TableauCard
          card={card}
          width={cardWidth}
          deckStyle={deckStyle}
          isInDeck={isInDeck}
          badge={props.getBadge?.(card)}
        />
      </Touchable>
    );
  }

  function renderGroupButton(key: Rank | Suit, label: ReactNode, onPress?: () => void): ReactNode {
    const isInDeck = deckCards.some((card) => getRank(card) === key || getSuit(card) === key);
    const controlProps = getControlProps(role, isInDeck);
    return (
      <Touchable
        {...controlProps}
        accessibilityLabel={t('editor.deck.allOf', { cards: getGroupName(t, key, deckStyle) })}
        disabled={!onPress || controlProps.disabled}
        onPress={onPress}
        style={styles.groupButton}
      >
        <View
          aria-hidden
          style={[styles.pill, onPress && styles.pressable, !isInDeck && styles.removed]}
        >
          {label}
        </View>
      </Touchable>
    );
  }

  function renderSuitHeader(suit: Suit): ReactNode {
    const symbol = <SuitSymbol suit={suit} size={SUIT_SIZE} deckStyle={deckStyle} isOnDark />;
    return (
      <View key={suit} style={{ width: cardWidth }}>
        {renderGroupButton(suit, symbol, onPressSuit && (() => onPressSuit(suit)))}
      </View>
    );
  }

  function renderRankRow(rank: Rank, index: number): ReactNode {
    const isCovered = index < ranks.length - 1;
    const label = (
      <Text variant="bodyStrong" allowFontScaling={false}>
        {getRankLabel(t, rank, deckStyle)}
      </Text>
    );
    return (
      <View key={rank} style={styles.row}>
        <View style={styles.rankHeader}>
          {renderGroupButton(rank, label, onPressRank && (() => onPressRank(rank)))}
        </View>
        {suits.map((suit) => renderCard(rank + suit, isCovered))}
      </View>
    );
  }

  return (
    <Mat matId={mat} style={styles.mat}>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.rows}>
        <View style={[styles.row, styles.suitRow]}>{suits.map(renderSuitHeader)}</View>
        {ranks.map(renderRankRow)}
      </View>
      {joker !== undefined && <View style={styles.rows}>{renderCard(joker, false)}</View>}
    </Mat>
  );
}

const styles = StyleSheet.create({
  // The mat reaches into the panel's padding, so that a small phone's cards stay wide enough to tap.
  mat: {
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.lg,
    gap: spacing.lg,
    borderRadius: radii.control,
  },
  rows: { alignItems: 'center' },
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  suitRow: { paddingLeft: sizes.touchTarget + COLUMN_GAP, marginBottom: spacing.xs },
  coveredCard: { height: sizes.touchTarget },
  rankHeader: { width: sizes.touchTarget },
  groupButton: { height: sizes.touchTarget, padding: spacing.xs },
  pill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  pressable: { backgroundColor: colors.tintDark },
  removed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
});
