import { RANKS_52 } from '../../cards/deck';
import { createError, type CustomRulesError } from '../../rules/custom/customRulesError';
import {
  DEFAULT_SETTINGS,
  allow,
  allowCardValues,
  allowDealSizes,
  allowSeatRange,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import type { Rules } from '../../rules/rules';
import { MAX_CRIB_SIZE, countCribFillers, getDiscardCount, type CribbageOptions } from './rules';

const STARTER_COUNT = 1;
const TYPICAL_ROUND_SCORE = 12;

function listErrors(rules: Rules<CribbageOptions>, seatCount: number): CustomRulesError[] {
  if (rules.winCondition.targetScore === null)
    return [createError('targetScore', 'targetRequired')];
  const cribSize = seatCount * getDiscardCount(rules, seatCount);
  if (cribSize <= MAX_CRIB_SIZE) return [];
  return [createError('dealSize', 'cribTooLarge', { seatCount, cribSize, max: MAX_CRIB_SIZE })];
}

export const customization: Customization<CribbageOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    ranks: allow({ values: RANKS_52, minCount: 3 }),
    cardValues: allowCardValues(1, 15),
    dealSize: allowDealSizes(5, 8),
    seatCounts: allowSeatRange(2, 4),
    targetScore: allow({ min: 31, max: 241 }),
    firstToEmptyHand: refuse('handsEmptyTogether'),
  },
  countExtraCards: (rules, seatCount) => STARTER_COUNT + countCribFillers(rules, seatCount),
  estimateRoundScore: () => TYPICAL_ROUND_SCORE,
  listErrors,
};
