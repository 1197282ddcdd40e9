// Estimates a seat's chance of winning a match of a fixed number of deals, for each bid.
import { excludeItems, getItem, sumBy } from '../../collections/arrays';
import { listSeats } from '../../round/seats';
import { CALLING_SEAT_COUNT, type Contract } from './rules';
import { MULTIPLIERS } from './scoring';
import type { TarotView } from './state';

// The constants are calibrated on simulated deals.
/** What each defender typically pays for a petite. */
const TYPICAL_PAYMENT = 36;
/** The scale of the logistic distribution of a contract's margin, in card points. */
const MARGIN_SCALE = 4.7;
/** How far one deal typically moves the scores, as the temperature of a softmax over them. */
const DEAL_TEMPERATURE = 110;
/** Stands for the spread of the payment itself, which remains in the last deal. */
const MIN_TEMPERATURE = 30;
/** The margin of another seat's contract, when the viewer's own hand is at break-even. */
const OTHER_MARGINS = { petite: -3, higher: 1, unknown: -1.5 };
/** What each card point of the viewer's own margin takes from another seat's. */
const DEFENCE_SHARE = 0.4;
const UNKNOWN_MULTIPLIER = 1.5;
/** The chance that one of the seats yet to speak bids. */
const BID_PROBABILITY = 0.3;

/** Returns the viewer's chance from `scores`, with `dealCount` deals left to play. */
function estimateEquity(view: TarotView, scores: readonly number[], dealCount: number): number {
  const temperature = Math.hypot(MIN_TEMPERATURE, DEAL_TEMPERATURE * Math.sqrt(dealCount));
  const ownScore = getItem(scores, view.seatIndex);
  return 1 / sumBy(scores, (score) => Math.exp((score - ownScore) / temperature));
}

/** `dealCount` includes this deal. A called partner is unknown, so the other seats share evenly. */
function estimateContractEquity(
  view: TarotView,
  takerIndex: number,
  contract: { multiplier: number; margin: number },
  dealCount: number,
): number {
  const otherSeatCount = view.seatCount - 1;
  const shareCount = view.seatCount >= CALLING_SEAT_COUNT ? otherSeatCount / 2 : otherSeatCount;
  const estimateAfter = (takerGain: number): number => {
    const scores = view.scores.map((score, seatIndex) =>
      seatIndex === takerIndex ? score + takerGain : score - takerGain / otherSeatCount,
    );
    return estimateEquity(view, scores, dealCount - 1);
  };
  const stake = TYPICAL_PAYMENT * contract.multiplier * shareCount;
  const successProbability = 1 / (1 + Math.exp(-contract.margin / MARGIN_SCALE));
  return (
    successProbability * estimateAfter(stake) + (1 - successProbability) * estimateAfter(-stake)
  );
}

/** `margin` is the expected surplus of card points. */
export function estimateBidEquity(
  view: TarotView,
  contract: Contract,
  margin: number,
  dealCount: number,
): number {
  return estimateContractEquity(
    view,
    view.seatIndex,
    { multiplier: MULTIPLIERS[contract], margin },
    dealCount,
  );
}

function estimateDefenceEquity(
  view: TarotView,
  takerIndex: number,
  ownMargin: number,
  dealCount: number,
): number {
  const contract = view.state.winningBid?.contract;
  const knownKind = contract === 'petite' ? 'petite' : 'higher';
  const margin = OTHER_MARGINS[contract ? knownKind : 'unknown'] - DEFENCE_SHARE * ownMargin;
  const multiplier = contract ? MULTIPLIERS[contract] : UNKNOWN_MULTIPLIER;
  return estimateContractEquity(view, takerIndex, { multiplier, margin }, dealCount);
}

export function estimatePassEquity(view: TarotView, margin: number, dealCount: number): number {
  const { bids, winningBid } = view.state;
  const estimateFor = (takerIndex: number): number =>
    estimateDefenceEquity(view, takerIndex, margin, dealCount);
  if (winningBid) return estimateFor(winningBid.takerIndex);
  const laterSeats = excludeItems(listSeats(view), [view.seatIndex]).filter(
    (seatIndex) => bids[seatIndex] === null,
  );
  // If they all pass, the deal is thrown in and still has to be played.
  return laterSeats.reduce(
    (equity, seatIndex) =>
      BID_PROBABILITY * estimateFor(seatIndex) + (1 - BID_PROBABILITY) * equity,
    estimateEquity(view, view.scores, dealCount),
  );
}
