import { RANKS_52, createDeckRules } from '../../cards/deck';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type HeartsOptions = {
  /** The score that ends the match. */
  matchLength: number;
  jackOfDiamonds: boolean;
  queenBreaksHearts: boolean;
  pointsOnFirstTrick: boolean;
  moonSubtracts: boolean;
  noPassing: boolean;
};

export const DEFAULT_OPTIONS: HeartsOptions = {
  matchLength: 100,
  jackOfDiamonds: false,
  queenBreaksHearts: false,
  pointsOnFirstTrick: false,
  moonSubtracts: false,
  noPassing: false,
};

export function createRules(options: HeartsOptions): Rules<HeartsOptions> {
  return {
    seatCounts: [4, 3, 5],
    deck: createDeckRules(RANKS_52),
    dealSize: 'all',
    seatCountOverrides: {
      3: { deck: { removedCards: ['2D'] } },
      5: { deck: { removedCards: ['2D', '2C'] } },
    },
    rankOrder: RANKS_52,
    cardValues: { H: 1, QS: 13, ...(options.jackOfDiamonds && { JD: -10 }) },
    trump: 'none',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'lowest'),
    options,
  };
}
