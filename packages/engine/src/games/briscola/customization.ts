import { CUSTOM_RULES_LIMITS } from '../../rules/custom/customRules';
import { checkCardPoints, getMeanHandValue } from '../../rules/custom/deckMeasures';
import {
  TRICK_GAME_SETTINGS,
  LATIN_RANKS,
  allow,
  allowCardValues,
  allowDealSizes,
  refuseOptionWithoutRanks,
  type Customization,
} from '../../rules/custom/declaration';
import { removeSpareCards } from '../../rules/custom/removeSpareCards';
import { SWAP_RANKS } from './legalMoves';
import { isSingleRound, type BriscolaOptions } from './rules';

export const customization: Customization<BriscolaOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    ranks: allow({ values: LATIN_RANKS, minCount: 2 }),
    cardValues: allowCardValues(0, CUSTOM_RULES_LIMITS.maxCardValue),
    dealSize: allowDealSizes(1, 6),
    seatCounts: allow({ values: [2, 3, 4, 6] }),
  },
  // The stock holds the upcard, which is part of a draw for every seat.
  countExtraCards: (_rules, seatCount) => seatCount,
  estimateRoundScore: (rules, seatCount) =>
    isSingleRound(rules.options) ? getMeanHandValue(rules, seatCount) : 1 / seatCount,
  completeRules: (rules) => removeSpareCards(rules),
  listErrors: checkCardPoints,
  getUnavailableOptions: (_overrides, deck) =>
    refuseOptionWithoutRanks(deck, SWAP_RANKS, 'trumpSwap'),
};
