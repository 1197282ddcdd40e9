// Divides a hand into melds and deadwood.
import { isJoker, type Card } from '../cards/card';
import { excludeItems, findMinBy } from '../collections/arrays';
import { sumCardValues, type Rules } from '../rules/rules';
import { listMelds, type Meld, type RunRanks } from './melds';

export interface Arrangement {
  melds: Meld[];
  deadwood: readonly Card[];
}

/** Returns `meld` with a joker of `availableCards`, or null if it needs one and none is left. */
function assignJoker(meld: Meld, availableCards: readonly Card[]): Meld | null {
  if (!meld.cards.some(isJoker)) return meld;
  const joker = availableCards.find(isJoker);
  if (joker === undefined) return null;
  return { ...meld, cards: meld.cards.map((card) => (isJoker(card) ? joker : card)) };
}

function sharesNaturalCard(first: Meld, second: Meld): boolean {
  return first.cards.some((card) => second.cards.includes(card) && !isJoker(card));
}

function collectArrangements(
  arrangement: Arrangement,
  candidates: readonly Meld[],
  arrangements: Arrangement[],
): void {
  arrangements.push(arrangement);
  candidates.forEach((candidate, index) => {
    const meld = assignJoker(candidate, arrangement.deadwood);
    if (meld === null) return;
    const extended = {
      melds: [...arrangement.melds, meld],
      deadwood: excludeItems(arrangement.deadwood, meld.cards),
    };
    const remainingCandidates = candidates
      .slice(index + 1)
      .filter((other) => !sharesNaturalCard(meld, other));
    collectArrangements(extended, remainingCandidates, arrangements);
  });
}

/** Lists every choice of disjoint melds, from the fewest melds to the most. The first has none. */
export function listArrangements(runRanks: RunRanks, cards: readonly Card[]): Arrangement[] {
  const arrangements: Arrangement[] = [];
  collectArrangements({ melds: [], deadwood: cards }, listMelds(runRanks, cards), arrangements);
  return arrangements.sort((first, second) => first.melds.length - second.melds.length);
}

/** Returns the arrangement whose deadwood has the lowest value, with runs in `rankOrder`. */
export function findBestArrangement(rules: Rules, cards: readonly Card[]): Arrangement {
  return findMinBy(listArrangements(rules.rankOrder, cards), ({ deadwood }) =>
    sumCardValues(rules, deadwood),
  );
}

export function getMinDeadwood(rules: Rules, cards: readonly Card[]): number {
  return sumCardValues(rules, findBestArrangement(rules, cards).deadwood);
}
