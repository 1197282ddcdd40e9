// Divides a hand into melds and deadwood.
import { isJoker, type Card } from '../cards/card';
import { countWhere, sortBy, sumBy } from '../collections/arrays';
import { memoizeByRules } from '../rules/memoizeByRules';
import { getCardValue, sumCardValues, type Rules } from '../rules/rules';
import { searchArrangements, type Arrangement } from './meldSearch';
import { MIN_MELD_SIZE, listMelds, type RunRanks } from './melds';

export type { Arrangement };

/** More than any hand of the classic Gin Rummy has. Only jokers make this many. */
const MAX_LISTED_ARRANGEMENT_COUNT = 500;

/** A turn of Gin Rummy asks several times about its hand, and about the hand less each card. */
const MAX_CACHED_HAND_COUNT = 32;

function sortByMeldCount(arrangements: readonly Arrangement[]): Arrangement[] {
  return sortBy(arrangements, ({ melds }) => melds.length);
}

/** Lists the choices of disjoint melds, from the fewest melds to the most. The first has none. */
export function listArrangements(runRanks: RunRanks, cards: readonly Card[]): Arrangement[] {
  const arrangements: Arrangement[] = [];
  searchArrangements(cards, listMelds(runRanks, cards), {
    visit(arrangement) {
      arrangements.push(arrangement);
      return arrangements.length < MAX_LISTED_ARRANGEMENT_COUNT;
    },
  });
  return sortByMeldCount(arrangements);
}

/** Lists the arrangements that meld all of `cards`, from the fewest melds to the most. */
export function listPartitions(runRanks: RunRanks, cards: readonly Card[]): Arrangement[] {
  const partitions: Arrangement[] = [];
  searchArrangements(cards, listMelds(runRanks, cards), {
    visit(arrangement) {
      const isComplete = arrangement.deadwood.length === 0;
      if (isComplete && arrangement.melds.length > 0) partitions.push(arrangement);
      return !isComplete;
    },
    canImprove: (_arrangement, unmeldableCards) => unmeldableCards.length === 0,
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

  function canImprove({ melds, deadwood }: Arrangement, unmeldableCards: readonly Card[]): boolean {
    // Each joker needs a meld of its own, with at least two natural cards.
    const jokers = deadwood.filter(isJoker);
    const meldableCount = deadwood.length - jokers.length - unmeldableCards.length;
    const maxMeldCount = Math.floor(meldableCount / (MIN_MELD_SIZE - 1));
    const minCost = sumBy(unmeldableCards, getCost) + sumBy(jokers.slice(maxMeldCount), getCost);
    const jokerMeldCount = countWhere(jokers.slice(0, maxMeldCount), (joker) => getCost(joker) > 0);
    return isImprovement(minCost, melds.length + Math.max(1, jokerMeldCount));
  }

  searchArrangements(cards, listMelds(runRanks, cards), {
    visit(arrangement) {
      const meldCount = arrangement.melds.length;
      const cost = sumBy(arrangement.deadwood, getCost);
      if (isImprovement(cost, meldCount)) {
        best = arrangement;
        bestCost = cost;
      }
      return canImprove(arrangement, []);
    },
    canImprove,
  });
  return best;
}

/** Returns the arrangement whose deadwood has the lowest value, with runs in `rankOrder`. */
export function findBestArrangement(rules: Rules, cards: readonly Card[]): Arrangement {
  return findCheapestArrangement(rules.rankOrder, cards, (card) => getCardValue(rules, card));
}

const getDeadwoodCache = memoizeByRules(() => new Map<string, number>());

export function getMinDeadwood(rules: Rules, cards: readonly Card[]): number {
  const cache = getDeadwoodCache(rules);
  const key = cards.join();
  const value = cache.get(key) ?? sumCardValues(rules, findBestArrangement(rules, cards).deadwood);
  if (cache.size >= MAX_CACHED_HAND_COUNT) cache.clear();
  cache.set(key, value);
  return value;
}
