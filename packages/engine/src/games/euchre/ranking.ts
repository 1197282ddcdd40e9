import { getRank, getSuit, memoizeByCard, type Card, type Suit } from '../../cards/card';
import { addJokerTrumps, type CardRanking } from '../../mechanics/cardRanking';
import { getContract } from '../../mechanics/contract';
import { memoizeByRules } from '../../rules/memoizeByRules';
import { getRankStrength } from '../../rules/rules';
import type { EuchreData } from './state';

const SAME_COLOR_SUITS: Record<Suit, Suit> = { S: 'C', C: 'S', H: 'D', D: 'H' };

/** The left bower is the other jack of the trump's color. */
export function isLeftBower(card: Card, trump: Suit): boolean {
  return getRank(card) === 'J' && getSuit(card) === SAME_COLOR_SUITS[trump];
}

export function isRightBower(card: Card, trump: Suit): boolean {
  return getRank(card) === 'J' && getSuit(card) === trump;
}

export const createEuchreRanking = memoizeByRules((rules, trump: Suit): CardRanking => {
  const leftBowerStrength = rules.rankOrder.length;
  return addJokerTrumps(rules, {
    trump,
    getSuit: memoizeByCard((card) => (isLeftBower(card, trump) ? trump : getSuit(card))),
    getStrength: memoizeByCard((card) => {
      if (isRightBower(card, trump)) return leftBowerStrength + 1;
      return isLeftBower(card, trump) ? leftBowerStrength : getRankStrength(rules, card);
    }),
  });
});

export function getRanking(round: EuchreData): CardRanking {
  return createEuchreRanking(round.rules, getContract(round).trump);
}
