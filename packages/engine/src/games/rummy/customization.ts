import { isJoker } from '../../cards/card';
import { RANKS_52 } from '../../cards/deck';
import { createError, type CustomRulesError } from '../../rules/custom/customRulesError';
import { checkCardPoints, getHandSize, getMeanHandValue } from '../../rules/custom/deckMeasures';
import {
  AVAILABLE,
  DEFAULT_SETTINGS,
  allow,
  allowCardValues,
  allowDealSizes,
  allowJokers,
  allowSeatRange,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import { getCardValue, getDeck, type Rules } from '../../rules/rules';
import type { RummyOptions } from './rules';

/** The upcard, and one card to draw. */
const EXTRA_CARD_COUNT = 2;

function listErrors(rules: Rules<RummyOptions>, seatCount: number): CustomRulesError[] {
  const { openingMinimum } = rules.options;
  const cards = getDeck(rules, seatCount).filter((card) => !isJoker(card));
  const max =
    getHandSize(rules, seatCount) * Math.max(...cards.map((card) => getCardValue(rules, card)));
  if (max >= openingMinimum) return checkCardPoints(rules, seatCount);
  return [createError('options', 'openingUnreachable', { openingMinimum, seatCount, max })];
}

export const customization: Customization<RummyOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    ranks: allow({ values: RANKS_52, minCount: 5 }),
    suits: allow({ minCount: 2 }),
    jokerCount: allowJokers('wild'),
    cardValues: allowCardValues(0, 50, ['rank']),
    dealSize: allowDealSizes(3, 14),
    seatCounts: allowSeatRange(2, 8),
    firstToEmptyHand: AVAILABLE,
  },
  countExtraCards: () => EXTRA_CARD_COUNT,
  estimateRoundScore: (rules, seatCount) => getMeanHandValue(rules, seatCount) / 2,
  listErrors,
  getUnavailableOptions: ({ firstToEmptyHand }, { ranks }) => ({
    ...refuseOptions(firstToEmptyHand, 'scoringUnused', ['penaltyScoring']),
    // A joker can stand for a removed ace, as long as the rank is in the deck.
    ...refuseOptions(!ranks.includes('A'), 'cardsRemoved', ['aceHigh']),
  }),
};
