import { CUSTOM_RULES_LIMITS } from '../../rules/custom/customRules';
import { checkCardPoints, getMeanHandValue } from '../../rules/custom/deckMeasures';
import {
  AVAILABLE,
  DEFAULT_SETTINGS,
  allowCardValues,
  allowDealSizes,
  allowJokers,
  refuse,
  refuseOptionWithoutRanks,
  type Customization,
} from '../../rules/custom/declaration';
import { CARD_SETS } from './cardSets';
import type { CrazyEightsOptions } from './rules';

const STARTER_CARD_COUNT = 1;

export const customization: Customization<CrazyEightsOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    jokerCount: allowJokers('wild'),
    cardValues: allowCardValues(0, CUSTOM_RULES_LIMITS.maxCardValue),
    rankOrder: refuse('noRankOrder'),
    dealSize: allowDealSizes(1, 20),
    firstToEmptyHand: AVAILABLE,
  },
  countExtraCards: () => STARTER_CARD_COUNT,
  estimateRoundScore: (rules, seatCount) => getMeanHandValue(rules, seatCount) / 2,
  listErrors: checkCardPoints,
  getUnavailableOptions(_overrides, deck, options) {
    const { drawTwo, skip, reverse, playAgain } = CARD_SETS[options.cardSet].effectRanks;
    return {
      ...refuseOptionWithoutRanks(deck, [drawTwo], 'drawTwo'),
      ...refuseOptionWithoutRanks(deck, [skip], 'skip'),
      ...refuseOptionWithoutRanks(deck, [reverse], 'reverse'),
      ...refuseOptionWithoutRanks(deck, [playAgain], 'playAgain'),
    };
  },
};
