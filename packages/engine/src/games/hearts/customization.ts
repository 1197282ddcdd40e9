import { CUSTOM_RULES_LIMITS } from '../../rules/custom/customRules';
import { checkCardPoints, getMeanHandValue } from '../../rules/custom/deckMeasures';
import {
  TRICK_GAME_SETTINGS,
  FIXED_TRUMPS,
  allow,
  allowAnyDealSize,
  allowCardValues,
  allowSeatRange,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import { equalizeHands } from '../../rules/custom/removeSpareCards';
import { PASS_CARD_COUNT, QUEEN_OF_SPADES } from './state';
import type { HeartsOptions } from './rules';

export const customization: Customization<HeartsOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    cardValues: allowCardValues(
      CUSTOM_RULES_LIMITS.minCardValue,
      CUSTOM_RULES_LIMITS.maxCardValue,
      ['rank', 'suit', 'face'],
    ),
    trump: allow({ values: FIXED_TRUMPS }),
    dealSize: allowAnyDealSize(PASS_CARD_COUNT),
    seatCounts: allowSeatRange(2, 8),
  },
  estimateRoundScore: getMeanHandValue,
  completeRules: equalizeHands,
  listErrors: checkCardPoints,
  getUnavailableOptions: ({ mostTricks }, { faces }) => ({
    ...refuseOptions(!faces.includes('JD'), 'cardsRemoved', ['jackOfDiamonds']),
    ...refuseOptions(!faces.includes(QUEEN_OF_SPADES), 'cardsRemoved', ['queenBreaksHearts']),
    ...refuseOptions(mostTricks, 'scoringUnused', [
      'jackOfDiamonds',
      'pointsOnFirstTrick',
      'moonSubtracts',
    ]),
  }),
};
