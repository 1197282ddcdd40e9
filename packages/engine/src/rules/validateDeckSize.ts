import type { Customization } from './custom/declaration';
import { createError, type CustomRulesError } from './custom/customRulesError';
import { getDealSize, getDeck, type GameOptions, type Rules } from './rules';

export type RulesError = CustomRulesError;

/** Checks that the deck covers the hands and the table's cards at every seat count. */
export function validateDeckSize<Options extends GameOptions>(
  rules: Rules<Options>,
  customization: Customization<Options>,
): RulesError[] {
  const dealSizes = customization.settings.dealSize;
  const minDealSize = dealSizes.isAvailable ? dealSizes.min : 1;
  return rules.seatCounts.flatMap((seatCount) => {
    const dealSize = getDealSize(rules, seatCount);
    const count = dealSize === 'all' ? minDealSize : Math.max(dealSize, minDealSize);
    const extraCardCount = customization.countExtraCards?.(rules, seatCount) ?? 0;
    const requiredCardCount = seatCount * count + extraCardCount;
    const deckSize = getDeck(rules, seatCount).length;
    if (deckSize >= requiredCardCount) return [];
    const code = extraCardCount > 0 ? 'deckTooSmallWithTableCards' : 'deckTooSmall';
    const params = { seatCount, count, extraCardCount, requiredCardCount, deckSize };
    return [createError('dealSize', code, params)];
  });
}
