import { RANKS_52_ACE_LOW, createDeckRules } from '../../cards/deck';
import { PIP_VALUES } from '../../mechanics/pipValues';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type GinOptions = {
  /** The score that ends the match. 1 ends it after a single round. */
  matchLength: number;
  /** The first upcard sets the knock limit, and a spade doubles the score. */
  oklahoma: boolean;
  bigGin: boolean;
  classicBonuses: boolean;
};

export const DEFAULT_OPTIONS: GinOptions = {
  matchLength: 100,
  oklahoma: false,
  bigGin: false,
  classicBonuses: false,
};

export const DEFAULT_KNOCK_LIMIT = 10;
/** The deal is void when a turn ends with this many cards in the stock. */
export const DEAD_STOCK_SIZE = 2;

export function createRules(options: GinOptions): Rules<GinOptions> {
  return {
    seatCounts: [2],
    deck: createDeckRules(RANKS_52_ACE_LOW),
    dealSize: 10,
    seatCountOverrides: {},
    rankOrder: RANKS_52_ACE_LOW,
    cardValues: PIP_VALUES,
    trump: 'none',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
