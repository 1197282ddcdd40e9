import { RANKS, type Rank } from '../../cards/card';

/**
 * Returns `order` with exactly the ranks of `ranks`. A rank that `order` omits goes directly above
 * the one that precedes it in `baseOrder` or, failing that, in the canonical order. Jokers go last.
 */
export function completeRankOrder(
  order: readonly Rank[],
  baseOrder: readonly Rank[],
  ranks: readonly Rank[],
): Rank[] {
  const completed = [...order];
  for (const reference of [baseOrder, RANKS]) {
    reference.forEach((rank, index) => {
      if (completed.includes(rank)) return;
      const previousRank = reference[index - 1];
      const previousIndex = previousRank === undefined ? -1 : completed.indexOf(previousRank);
      completed.splice(rank === 'JK' ? completed.length : previousIndex + 1, 0, rank);
    });
  }
  return completed.filter((rank) => ranks.includes(rank));
}
