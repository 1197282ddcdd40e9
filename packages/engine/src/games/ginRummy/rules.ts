import { RANKS_52_ACE_LOW, createDeckRules } from '../../cards/deck';
import { PIP_VALUES } from '../../mechanics/pipValues';
import { getMeanCardValue } from '../../rules/custom/deckMeasures';
import { memoizeByRules } from '../../rules/memoizeByRules';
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

const DEFAULT_KNOCK_LIMIT = 10;
/** The mean of `PIP_VALUES`, for which the knock limit is `DEFAULT_KNOCK_LIMIT`. */
const STANDARD_MEAN_VALUE = 85 / 13;
const JOKER_VALUE = 15;
const SEAT_COUNT = 2;
/** The deal is void when a turn ends with this many cards in the stock. */
export const DEAD_STOCK_SIZE = 2;

export function createRules(options: GinOptions): Rules<GinOptions> {
  return {
    seatCounts: [SEAT_COUNT],
    deck: createDeckRules(RANKS_52_ACE_LOW),
    dealSize: 10,
    seatCountOverrides: {},
    rankOrder: RANKS_52_ACE_LOW,
    cardValues: { ...PIP_VALUES, JK: JOKER_VALUE },
    trump: 'none',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}

const measureDeck = memoizeByRules((rules) => ({
  knockLimit: Math.round(
    (DEFAULT_KNOCK_LIMIT * getMeanCardValue(rules, SEAT_COUNT)) / STANDARD_MEAN_VALUE,
  ),
}));

/** Returns the knock limit without Oklahoma. It scales with the value of the deck's cards. */
export function getPlainKnockLimit(rules: Rules): number {
  return measureDeck(rules).knockLimit;
}
