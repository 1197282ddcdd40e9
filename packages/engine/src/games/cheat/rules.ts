import { RANKS_52_ACE_LOW, createDeckRules } from '../../cards/deck';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type CheatOptions = {
  /** The number of round wins that wins the match. */
  matchLength: number;
  adjacentRank: boolean;
  sameRank: boolean;
};

export const DEFAULT_OPTIONS: CheatOptions = {
  matchLength: 1,
  adjacentRank: false,
  sameRank: false,
};

const TWO_DECKS = { deck: { copyCount: 2 } };

export function createRules(options: CheatOptions): Rules<CheatOptions> {
  return {
    seatCounts: [4, 3, 5, 6, 7, 8, 9, 10],
    deck: createDeckRules(RANKS_52_ACE_LOW),
    dealSize: 'all',
    seatCountOverrides: { 6: TWO_DECKS, 7: TWO_DECKS, 8: TWO_DECKS, 9: TWO_DECKS, 10: TWO_DECKS },
    rankOrder: RANKS_52_ACE_LOW,
    cardValues: {},
    trump: 'none',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
