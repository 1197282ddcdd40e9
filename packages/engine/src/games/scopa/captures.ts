import { getRank, type Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { getCardValue, type Rules } from '../../rules/rules';
import { ESCOBA_TOTAL, type ScopaOptions } from './rules';

/** Lists the subsets of `cards`, from `startIndex` on, whose values add up to `total`. */
export function listSums(
  rules: Rules,
  cards: readonly Card[],
  total: number,
  startIndex = 0,
): Card[][] {
  const sums: Card[][] = [];
  for (let index = startIndex; index < cards.length; index += 1) {
    const card = getItem(cards, index);
    const remainder = total - getCardValue(rules, card);
    if (remainder === 0) sums.push([card]);
    if (remainder <= 0) continue;
    for (const rest of listSums(rules, cards, remainder, index + 1)) sums.push([card, ...rest]);
  }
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

/** Lists the sets of layout cards that `card` may capture. */
export function listCaptures(
  rules: Rules<ScopaOptions>,
  layout: readonly Card[],
  card: Card,
): Card[][] {
  if (isAceSweep(rules, layout, card)) return [[...layout]];
  const sums = listSums(rules, layout, getCaptureTotal(rules, card));
  if (rules.options.fifteen) return sums;
  const singleMatches = sums.filter((cards) => cards.length === 1);
  return singleMatches.length > 0 ? singleMatches : sums;
}
