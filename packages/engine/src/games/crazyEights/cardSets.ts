// What differs between the regional games: the deck, the deal, the special ranks and their values.
import type { Rank } from '../../cards/card';
import { RANKS_32, RANKS_52_ACE_LOW } from '../../cards/deck';
import { PIP_VALUES } from '../../mechanics/pipValues';
import type { CardValues } from '../../rules/rules';

export type CardSetId = 'american' | 'german' | 'french';

/** Each effect is also the id of the house rule that enables it. */
export const EFFECTS = ['drawTwo', 'skip', 'reverse', 'playAgain'] as const;
export type Effect = (typeof EFFECTS)[number];

export interface CardSet {
  ranks: Rank[];
  dealSize: number;
  twoSeatDealSize: number;
  /** The smallest seat count that plays with two decks. */
  twoDeckSeatCount: number;
  wildRank: Rank;
  effectRanks: Record<Effect, Rank>;
  cardValues: CardValues;
}

export const CARD_SETS: Record<CardSetId, CardSet> = {
  american: {
    ranks: RANKS_52_ACE_LOW,
    dealSize: 5,
    twoSeatDealSize: 7,
    twoDeckSeatCount: 6,
    wildRank: '8',
    effectRanks: { drawTwo: '2', skip: 'Q', reverse: 'A', playAgain: '10' },
    cardValues: { ...PIP_VALUES, 8: 50 },
  },
  german: {
    ranks: RANKS_32,
    dealSize: 5,
    twoSeatDealSize: 5,
    twoDeckSeatCount: 5,
    wildRank: 'J',
    effectRanks: { drawTwo: '7', skip: '8', reverse: '9', playAgain: 'A' },
    cardValues: { ...PIP_VALUES, J: 20, Q: 3, K: 4, A: 11 },
  },
  french: {
    ranks: RANKS_52_ACE_LOW,
    dealSize: 8,
    twoSeatDealSize: 8,
    twoDeckSeatCount: 5,
    wildRank: '8',
    effectRanks: { drawTwo: '2', skip: '7', reverse: 'J', playAgain: '10' },
    cardValues: { ...PIP_VALUES, 8: 32, A: 20 },
  },
};
