// The order and the value of the cards in Belote and Coinche, which depend on the trump.
import {
  getRank,
  getSuit,
  memoizeByCard,
  type Card,
  type CardSuit,
  type Rank,
  type Suit,
} from '../cards/card';
import { excludeItems } from '../collections/arrays';
import { memoizeByRules } from '../rules/memoizeByRules';
import { getCardValue, type CardValues, type Rules } from '../rules/rules';
import { addJokerTrumps, type CardRanking } from './cardRanking';

export type BeloteTrump = Suit | 'noTrump' | 'allTrump';

export interface BeloteRanking extends CardRanking {
  getValue: (card: Card) => number;
  /** Says whether `suit` follows the trump order. In all-trump every suit does, but none ruffs. */
  hasTrumpOrder: (suit: CardSuit) => boolean;
}

/** The order and the values of a plain suit, for `Rules`. */
export const BELOTE_RANK_ORDER: Rank[] = ['7', '8', '9', 'J', 'Q', 'K', '10', 'A'];
export const BELOTE_CARD_VALUES: CardValues = { A: 11, 10: 10, K: 4, Q: 3, J: 2 };

/** In ascending order, above every other trump. */
const PROMOTED_RANKS: Rank[] = ['9', 'J'];
const TRUMP_VALUES: CardValues = { J: 20, 9: 14 };
// Both scales keep the deck at the total that it has with one trump suit.
const NO_TRUMP_VALUES: CardValues = { A: 19 };
const ALL_TRUMP_VALUES: CardValues = { J: 14, 9: 9, A: 6, 10: 5, K: 3, Q: 1 };

export function getTrumpSuit(trump: BeloteTrump): Suit | null {
  return trump === 'noTrump' || trump === 'allTrump' ? null : trump;
}

/** Lists the ranks of the trump suit from lowest to highest. */
export function getTrumpOrder(rules: Rules): Rank[] {
  return [...excludeItems(rules.rankOrder, PROMOTED_RANKS), ...PROMOTED_RANKS];
}

function getValueOverride(trump: BeloteTrump, card: Card): number | undefined {
  const rank = getRank(card);
  if (trump === 'noTrump') return NO_TRUMP_VALUES[rank];
  if (trump === 'allTrump') return ALL_TRUMP_VALUES[rank];
  return getSuit(card) === trump ? TRUMP_VALUES[rank] : undefined;
}

/** A promotion adds to a custom value what it adds to the classic one. */
function getBeloteValue(rules: Rules, trump: BeloteTrump, card: Card): number {
  const classicValue = BELOTE_CARD_VALUES[getRank(card)] ?? 0;
  const promotion = (getValueOverride(trump, card) ?? classicValue) - classicValue;
  return Math.max(0, getCardValue(rules, card) + promotion);
}

function createBeloteRanking(rules: Rules, trump: BeloteTrump): BeloteRanking {
  const trumpOrder = getTrumpOrder(rules);
  const hasTrumpOrder = (suit: CardSuit): boolean =>
    trump === 'allTrump' || suit === trump || suit === 'T';
  const getOrder = (card: Card): Rank[] =>
    hasTrumpOrder(getSuit(card)) ? trumpOrder : rules.rankOrder;
  const ranking = addJokerTrumps(rules, {
    trump: getTrumpSuit(trump),
    getSuit,
    getStrength: memoizeByCard((card) => getOrder(card).indexOf(getRank(card))),
  });
  const getValue = memoizeByCard((card) => getBeloteValue(rules, trump, card));
  return { ...ranking, getValue, hasTrumpOrder };
}

export const getBeloteRanking = memoizeByRules(createBeloteRanking);
