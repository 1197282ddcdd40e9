// The conditions on a seat's first melds.
import { isJoker } from '../../cards/card';
import { sumBy } from '../../collections/arrays';
import type { Meld } from '../../mechanics/melds';
import type { MoveRejection } from '../../round/message';
import { getRunRanks, hasTwoEndedAce, type RummyRules } from './rules';

const LOW_ACE_VALUE = 1;

/** A joker counts as the card that it replaces, and an ace below a two counts 1. */
function getMeldValue(rules: RummyRules, meld: Meld): number {
  const runRanks = getRunRanks(rules);
  const rankIndexes = meld.cards.map((_card, index) =>
    meld.kind === 'run' ? meld.rankIndex + index : meld.rankIndex,
  );
  return sumBy(rankIndexes, (rankIndex) => {
    const rank = runRanks[rankIndex] ?? '';
    const isLowAce = rankIndex === 0 && hasTwoEndedAce(rules);
    return isLowAce ? LOW_ACE_VALUE : (rules.cardValues[rank] ?? 0);
  });
}

export function sumMeldValues(rules: RummyRules, melds: readonly Meld[]): number {
  return sumBy(melds, (meld) => getMeldValue(rules, meld));
}

export function isPureRun(meld: Meld): boolean {
  return meld.kind === 'run' && !meld.cards.some(isJoker);
}

export function validateOpening(rules: RummyRules, melds: readonly Meld[]): MoveRejection | null {
  const { openingMinimum, pureRun } = rules.options;
  const value = sumMeldValues(rules, melds);
  if (value < openingMinimum) return { code: 'openingTooLow', value, total: openingMinimum };
  return pureRun && !melds.some(isPureRun) ? { code: 'openingLacksPureRun' } : null;
}
