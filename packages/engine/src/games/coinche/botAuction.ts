// The bots' bidding convention: open on the strength of the hand, and raise a partner once.
import { getRatingScale, rateBeloteHand } from '../../bots/beloteBidTactics';
import { filterByRank, filterBySuit, type Card } from '../../cards/card';
import { excludeItems, findMaxBy, getItem } from '../../collections/arrays';
import { getTrumpSuit, type BeloteTrump } from '../../mechanics/beloteRanking';
import { PASS_MOVE, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { memoizeByRules } from '../../rules/memoizeByRules';
import type { Rules } from '../../rules/rules';
import { findAvailableDouble, isBidBySide } from './auction';
import {
  BID_STEP,
  createBidMove,
  createDoubleMove,
  getCapotValue,
  listOpenBidValues,
  listPointBidValues,
  listTrumps,
} from './bids';
import type { CoincheOptions } from './rules';
import type { Bid, CoincheView, Double } from './state';

/** The points that an opener expects from a partner who has not spoken. */
const PARTNER_POINTS = 23;
const TRUMP_JACK_RAISE = 2 * BID_STEP;
/** The value of a bid and a defender's rating in its trump that together call for a coinche. */
const MIN_COINCHE_TOTAL = 165;
/** How far the side's estimate must exceed its bid for a surcoinche. */
const MIN_SURCOINCHE_MARGIN = 30;
const STANDARD_HAND_SIZE = 8;
const STANDARD_MIN_BID = 80;

/** Converts the points of this file, which are the standard game's, to those of a custom game. */
export const getBidScale = memoizeByRules(
  (rules: Rules<CoincheOptions>, seatCount: number) =>
    getItem(listPointBidValues({ rules, seatCount }), 0) / STANDARD_MIN_BID,
);

function rateHand(view: CoincheView, trump: BeloteTrump): number {
  const hand = getHand(view);
  const scale = getRatingScale(view, hand.length, STANDARD_HAND_SIZE);
  return scale * rateBeloteHand(view.rules, hand, trump);
}

/** Adds 20 for the jack of trumps, and 10 for the nine and for each sure side trick. */
function getRaise(hand: readonly Card[], trump: BeloteTrump): number {
  const suit = getTrumpSuit(trump);
  if (suit === null) return filterByRank(hand, trump === 'allTrump' ? 'J' : 'A').length * BID_STEP;
  const trumps = filterBySuit(hand, suit);
  if (trumps.length === 0) return 0;
  const sideAceCount = filterByRank(excludeItems(hand, trumps), 'A').length;
  const nineCount = trumps.length > 1 ? filterByRank(trumps, '9').length : 0;
  return (
    filterByRank(trumps, 'J').length * TRUMP_JACK_RAISE + (nineCount + sideAceCount) * BID_STEP
  );
}

/** Estimates the highest contract in `trump` that the viewer's side can make. */
export function estimateContract(view: CoincheView, trump: BeloteTrump): number {
  const { rules, seatIndex, state } = view;
  const scale = getBidScale(rules, view.seatCount);
  const openingEstimate = scale * (rateHand(view, trump) + PARTNER_POINTS);
  const sideBids = state.bids.filter(
    (bid) => bid.trump === trump && isBidBySide(view, bid, seatIndex),
  );
  const lastSideBid = sideBids.at(-1);
  const hasBidTrump = sideBids.some((bid) => bid.takerIndex === seatIndex);
  if (!lastSideBid || hasBidTrump) return openingEstimate;
  return Math.max(openingEstimate, lastSideBid.bidValue + scale * getRaise(getHand(view), trump));
}

function shouldDouble(view: CoincheView, double: Double, { bidValue, trump }: Bid): boolean {
  const scale = getBidScale(view.rules, view.seatCount);
  if (double === 'surcoinche') {
    return estimateContract(view, trump) >= bidValue + scale * MIN_SURCOINCHE_MARGIN;
  }
  const hand = getHand(view);
  // One trick defeats a capot, and the jack of trumps always wins one.
  if (bidValue === getCapotValue(view)) return hand.includes(`J${trump}`);
  return bidValue / scale + rateHand(view, trump) >= MIN_COINCHE_TOTAL;
}

export function chooseCall(view: CoincheView): Move {
  const lastBid = view.state.bids.at(-1);
  const double = findAvailableDouble(view);
  if (lastBid && double && shouldDouble(view, double, lastBid)) return createDoubleMove(double);

  const trump = findMaxBy(listTrumps(view), (candidate) => estimateContract(view, candidate));
  const estimate = estimateContract(view, trump);
  const bidValue = listOpenBidValues(view)
    .filter((value) => value <= estimate)
    .at(-1);
  return bidValue === undefined ? PASS_MOVE : createBidMove(bidValue, trump);
}
