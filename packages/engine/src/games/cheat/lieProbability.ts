import { listUnknownCards } from '../../bots/sampleRound';
import { HIDDEN_CARD, filterByRank, getRank } from '../../cards/card';
import { countWhere, createRange, sumBy } from '../../collections/arrays';
import { getCards, getSeatHand } from '../../round/zones';
import { PILE_ZONE, type CheatView, type Claim } from './state';

/** How often a seat without the rank plays one card, two, three or four. */
const FORCED_BLUFF_RATES = [0.8, 0.15, 0.04, 0.01];
/** How often a seat that holds the rank adds a false card to it. */
const PADDING_RATE = 0.15;

function countCombinations(itemCount: number, size: number): number {
  if (size < 0 || size > itemCount) return 0;
  return createRange(size).reduce((total, index) => (total * (itemCount - index)) / (index + 1), 1);
}

/**
 * Estimates the probability that `claim` is false, from the cards whose position the viewer knows.
 * The claimant's other cards count as a random sample of the unknown ones.
 */
export function estimateLieProbability(view: CheatView, claim: Claim): number {
  const { seatIndex, rank, cardCount } = claim;
  const claimedCards = getCards(view, PILE_ZONE).slice(-cardCount);
  if (claimedCards.some((card) => card !== HIDDEN_CARD && getRank(card) !== rank)) return 1;
  const hiddenClaimedCount = countWhere(claimedCards, (card) => card === HIDDEN_CARD);
  if (hiddenClaimedCount === 0) return 0;

  const unknownCards = listUnknownCards(view);
  const rankCardCount = filterByRank(unknownCards, rank).length;
  if (rankCardCount < hiddenClaimedCount) return 1;
  const sampleSize = getSeatHand(view, seatIndex).length + hiddenClaimedCount;
  const countHands = (heldCount: number): number =>
    countCombinations(rankCardCount, heldCount) *
    countCombinations(unknownCards.length - rankCardCount, sampleSize - heldCount);

  const truthWeight = countHands(hiddenClaimedCount);
  const lieWeight = sumBy(createRange(hiddenClaimedCount), (heldCount) => {
    const bluffRate = FORCED_BLUFF_RATES[hiddenClaimedCount - heldCount - 1] ?? 0;
    return countHands(heldCount) * bluffRate * (heldCount === 0 ? 1 : PADDING_RATE);
  });
  return lieWeight === 0 ? 0 : lieWeight / (lieWeight + truthWeight);
}
