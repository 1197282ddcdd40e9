// Divides a hand into melds and deadwood.
import type { Card } from '../cards/card';
import { sortBy, sumBy } from '../collections/arrays';
import { getCardValue, sumCardValues, type Rules } from '../rules/rules';
import { searchArrangements, type Arrangement } from './meldSearch';
import { listMelds, type RunRanks } from './melds';

export type { Arrangement };

/** More than any hand of the classic Gin Rummy has. Only jokers make this many. */
const MAX_LISTED_ARRANGEMENT_COUNT = 500;

function sortByMeldCount(arrangements: readonly Arrangement[]): Arrangement[] {
  return sortBy(arrangements, ({ melds }) => melds.length);
}

/** Lists the choices of disjoint melds, from the fewest melds to the most. The first has none. */
export function listArrangements(runRanks: RunRanks, cards: readonly Card[]): Arrangement[] {
  const arrangements: Arrangement[] = [];
  searchArrangements(cards, listMelds(runRanks, cards), (arrangement) => {
    arrangements.push(arrangement);
    return arrangements.length < MAX_LISTED_ARRANGEMENT_COUNT;
  });
  return sortByMeldCount(arrangements);
}

/** Lists the arrangements that meld all of `cards`, from the fewest melds to the most. */
export function listPartitions(runRanks: RunRanks, cards: readonly Card[]): Arrangement[] {
  const partitions: Arrangement[] = [];
  searchArrangements(cards, listMelds(runRanks, cards), (arrangement, unmeldableCards) => {
    if (arrangement.melds.length > 0 && arrangement.deadwood.length === 0)
      partitions.push(arrangement);
    return unmeldableCards.length === 0;
  });
  return sortByMeldCount(partitions);
}

/** Returns the arrangement whose deadwood costs least, in the fewest melds. No cost is negative. */
export function findCheapestArrangement(
  runRanks: RunRanks,
  cards: readonly Card[],
  getCost: (card: Card) => number,
): Arrangement {
  let best: Arrangement = { melds: [], deadwood: cards };
  let bestCost = Infinity;
  const isImprovement = (cost: number, meldCount: number): boolean =>
    cost < bestCost || (cost === bestCost && meldCount < best.melds.length);
  searchArrangements(cards, listMelds(runRanks, cards), (arrangement, unmeldableCards) => {
    const meldCount = arrangement.melds.length;
    const cost = sumBy(arrangement.deadwood, getCost);
    if (isImprovement(cost, meldCount)) {
      best = arrangement;
      bestCost = cost;
    }
    return isImprovement(sumBy(unmeldableCards, getCost), meldCount + 1);
  });
  return best;
}

/** Returns the arrangement whose deadwood has the lowest value, with runs in `rankOrder`. */
export function findBestArrangement(rules: Rules, cards: readonly Card[]): Arrangement {
  return findCheapestArrangement(rules.rankOrder, cards, (card) => getCardValue(rules, card));
}

export function getMinDeadwood(rules: Rules, cards: readonly Card[]): number {
  return sumCardValues(rules, findBestArrangement(rules, cards).deadwood);
}
