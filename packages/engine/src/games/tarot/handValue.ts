// Estimates the card points by which a hand would make its contract.
import { SUITS, filterByRank, filterBySuit } from '../../cards/card';
import { countWhere, getItem, sumBy } from '../../collections/arrays';
import { getHand } from '../../round/zones';
import { isOudler, type TarotView } from './state';

// In card points, fitted by least squares to simulated deals.
const TRUMP_VALUE = 2.6;
const KING_VALUE = 3.1;
const QUEEN_VALUE = 0.9;
/** Indexed by the number of oudlers. The second is worth most: it lowers the target by 10. */
const OUDLER_VALUES = [0, 5.5, 15, 20.5];
/** For each card by which a suit is shorter than `SHORT_SUIT_LENGTH`. */
const SHORTNESS_VALUE = 0.4;
const SHORT_SUIT_LENGTH = 2;
/** The hand value at which a garde breaks even, by seat count. */
const BREAK_EVEN_VALUES: Partial<Record<number, number>> = { 3: 31, 4: 27, 5: 19 };
/** Each pass shows a weak hand, which leaves more for the chien and less for the defence. */
const PASS_VALUE = 1.5;

function getHandValue(view: TarotView): number {
  const hand = getHand(view);
  const shortness = sumBy(SUITS, (suit) =>
    Math.max(0, SHORT_SUIT_LENGTH - filterBySuit(hand, suit).length),
  );
  return (
    TRUMP_VALUE * filterBySuit(hand, 'T').length +
    getItem(OUDLER_VALUES, countWhere(hand, isOudler)) +
    KING_VALUE * filterByRank(hand, 'K').length +
    QUEEN_VALUE * filterByRank(hand, 'Q').length +
    SHORTNESS_VALUE * shortness
  );
}

export function estimateMargin(view: TarotView): number {
  return getHandValue(view) - (BREAK_EVEN_VALUES[view.seatCount] ?? Infinity);
}

/** Says whether nobody has bid, and the passes make the viewer's hand worth a petite. */
export function canRiskPetite(view: TarotView): boolean {
  const { bids, winningBid } = view.state;
  const passCount = countWhere(bids, (bid) => bid === 'pass');
  return winningBid === null && estimateMargin(view) + PASS_VALUE * passCount >= 0;
}
