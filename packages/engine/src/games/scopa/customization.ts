import { RANKS_LATIN_40 } from '../../cards/deck';
import {
  DEFAULT_SETTINGS,
  allow,
  allowCardValues,
  allowDealSizes,
  refuse,
  refuseOptions,
  refuseOptionWithoutRanks,
  type Customization,
} from '../../rules/custom/declaration';
import { removeSpareCards } from '../../rules/custom/removeSpareCards';
import { ESCOBA_TOTAL, getLayoutSize, type ScopaOptions } from './rules';
import { scoreNapola } from './scoring';

const TYPICAL_ROUND_SCORE = 2;

export const customization: Customization<ScopaOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    ranks: allow({ values: RANKS_LATIN_40, minCount: 5 }),
    copyCount: allow({ min: 1, max: 2 }),
    cardValues: allowCardValues(1, ESCOBA_TOTAL - 1, ['rank']),
    rankOrder: refuse('noRankOrder'),
    dealSize: allowDealSizes(1, 12),
    seatCounts: allow({ values: [2, 3, 4, 6] }),
    firstToEmptyHand: refuse('handsEmptyTogether'),
  },
  countExtraCards: (rules) => getLayoutSize(rules.options),
  estimateRoundScore: () => TYPICAL_ROUND_SCORE,
  completeRules: (rules) => removeSpareCards(rules, getLayoutSize(rules.options)),
  getUnavailableOptions: (_overrides, deck) => ({
    ...refuseOptions(scoreNapola(deck, deck.faces) === 0, 'cardsRemoved', ['napola']),
    ...refuseOptionWithoutRanks(deck, ['A'], 'aceTakesAll'),
  }),
};
