import { RANKS_32, createDeckRules } from '../../cards/deck';
import { excludeItems } from '../../collections/arrays';
import { BELOTE_CARD_VALUES, BELOTE_RANK_ORDER } from '../../mechanics/beloteRanking';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type BeloteOptions = {
  /** The score that ends the match. */
  matchLength: number;
  declarations: boolean;
  mustUndertrump: boolean;
};

export const DEFAULT_OPTIONS: BeloteOptions = {
  matchLength: 1001,
  declarations: false,
  mustUndertrump: true,
};

/** The cards that each seat receives after the bidding. The taker's include the upcard. */
export const SECOND_DEAL_SIZE = 3;

export function createRules(options: BeloteOptions): Rules<BeloteOptions> {
  return {
    seatCounts: [4, 2, 3],
    deck: createDeckRules(RANKS_32),
    dealSize: 5,
    seatCountOverrides: {
      2: { dealSize: 6 },
      3: { deck: { ranks: excludeItems(RANKS_32, ['7', '8']) } },
    },
    rankOrder: BELOTE_RANK_ORDER,
    cardValues: BELOTE_CARD_VALUES,
    trump: 'variable',
    direction: 'counterClockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
