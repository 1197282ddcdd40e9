import { getRank, type Card } from '../../cards/card';
import { getItem, repeatItem } from '../../collections/arrays';
import { getCardValue, type Rules } from '../../rules/rules';
import { ESCOBA_TOTAL, type ScopaOptions } from './rules';

/** Beyond any layout of the standard deck. Edited values can make millions of sums. */
const MAX_SUM_COUNT = 200;

/** Returns, for each index, a bit mask of the totals that `values` can make from that index on. */
function listReachableTotals(values: readonly number[]): number[] {
  const masks = repeatItem(1, values.length + 1);
  for (let index = values.length - 1; index >= 0; index -= 1) {
    const mask = getItem(masks, index + 1);
    masks[index] = mask | (mask << getItem(values, index));
  }
  return masks;
}

/** Lists the subsets of `cards` whose values add up to `total`, which must be from 1 to 30. */
export function listSums(rules: Rules, cards: readonly Card[], total: number): Card[][] {
  const values = cards.map((card) => getCardValue(rules, card));
  const reachableTotals = listReachableTotals(values);
  const sums: Card[][] = [];
  const extendSum = (
    chosenCards: readonly Card[],
    missingTotal: number,
    startIndex: number,
  ): void => {
    for (let index = startIndex; index < cards.length && sums.length < MAX_SUM_COUNT; index += 1) {
      const remainder = missingTotal - getItem(values, index);
      if (remainder < 0 || (getItem(reachableTotals, index + 1) & (1 << remainder)) === 0) continue;
      const extended = [...chosenCards, getItem(cards, index)];
      if (remainder === 0) sums.push(extended);
      else extendSum(extended, remainder, index + 1);
    }
  };
  extendSum([], total, 0);
  return sums;
}

/** Returns what the table cards that `card` captures must add up to. */
export function getCaptureTotal(rules: Rules<ScopaOptions>, card: Card): number {
  const value = getCardValue(rules, card);
  return rules.options.fifteen ? ESCOBA_TOTAL - value : value;
}

/** Says whether `card` takes the whole layout by the house rule. An ace on the table prevents it. */
export function isAceSweep(
  rules: Rules<ScopaOptions>,
  layout: readonly Card[],
  card: Card,
): boolean {
  if (!rules.options.aceTakesAll || getRank(card) !== 'A') return false;
  return layout.length > 0 && layout.every((layoutCard) => getRank(layoutCard) !== 'A');
}

/** Lists the cards that must be taken before a sum. Escoba has no such rule. */
export function listSingleMatches(
  rules: Rules<ScopaOptions>,
  layout: readonly Card[],
  total: number,
): Card[] {
  return rules.options.fifteen ? [] : layout.filter((card) => getCardValue(rules, card) === total);
}

/** Lists the sets of layout cards that `card` may capture. */
export function listCaptures(
  rules: Rules<ScopaOptions>,
  layout: readonly Card[],
  card: Card,
): Card[][] {
  if (isAceSweep(rules, layout, card)) return [[...layout]];
  const total = getCaptureTotal(rules, card);
  const singleMatches = listSingleMatches(rules, layout, total);
  return singleMatches.length > 0
    ? singleMatches.map((match) => [match])
    : listSums(rules, layout, total);
}
