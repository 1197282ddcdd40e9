import { getDealSize, getDeck, type Rules } from './rules';

export interface RulesError {
  code: 'deckTooSmall';
  seatCount: number;
  requiredCardCount: number;
  deckSize: number;
}

/**
 * Checks that the deck covers the deal at every seat count. `getExtraCardCount` returns the cards
 * that the game needs besides the hands: a kitty, an upcard or table cards.
 */
export function validateDeckSize(
  rules: Rules,
  getExtraCardCount: (seatCount: number) => number = () => 0,
): RulesError[] {
  return rules.seatCounts.flatMap((seatCount): RulesError[] => {
    const dealSize = getDealSize(rules, seatCount);
    const minHandSize = dealSize === 'all' ? 1 : dealSize;
    const requiredCardCount = seatCount * minHandSize + getExtraCardCount(seatCount);
    const deckSize = getDeck(rules, seatCount).length;
    if (deckSize >= requiredCardCount) return [];
    return [{ code: 'deckTooSmall', seatCount, requiredCardCount, deckSize }];
  });
}
