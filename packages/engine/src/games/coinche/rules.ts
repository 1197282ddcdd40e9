import { RANKS_32, createDeckRules } from '../../cards/deck';
import { BELOTE_CARD_VALUES, BELOTE_RANK_ORDER } from '../../mechanics/beloteRanking';
import { createTargetCondition, type Rules } from '../../rules/rules';

export const SCORING_METHODS = ['bidAndCards', 'bidOnly', 'cardsOnly'] as const;

export type CoincheOptions = {
  /** The score that ends the match. */
  matchLength: number;
  scoringMethod: (typeof SCORING_METHODS)[number];
  noTrumpAndAllTrump: boolean;
  mustUndertrump: boolean;
};

export const DEFAULT_OPTIONS: CoincheOptions = {
  matchLength: 2000,
  scoringMethod: 'bidAndCards',
  noTrumpAndAllTrump: false,
  mustUndertrump: false,
};

export function createRules(options: CoincheOptions): Rules<CoincheOptions> {
  return {
    seatCounts: [4],
    deck: createDeckRules(RANKS_32),
    dealSize: 8,
    seatCountOverrides: {},
    rankOrder: BELOTE_RANK_ORDER,
    cardValues: BELOTE_CARD_VALUES,
    trump: 'variable',
    direction: 'counterClockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
