import { filterBySuit, type Suit } from '../cards/card';
import { findMaxBy } from '../collections/arrays';
import {
  countRemainingPasses,
  getProposedSuit,
  isSecondRound,
  listBiddableSuits,
  type UpcardBiddingState,
} from '../mechanics/upcardBidding';
import type { SeatView } from '../round/round';
import { getNextSeat, listSeats, listSeatsFrom } from '../round/seats';
import { STOCK_ZONE, getHand } from '../round/zones';
import type { StackArea, TableDescription } from './tableDescription';

type BiddingView = SeatView<UpcardBiddingState>;

export function isViewerBidding(view: BiddingView): boolean {
  return view.state.currentSeatIndex === view.seatIndex && countRemainingPasses(view) > 0;
}

/** Returns the suit of the primary button: the viewer's longest of those that it may bid. */
export function getSuggestedSuit(view: BiddingView): Suit {
  return findMaxBy(listBiddableSuits(view), (suit) => filterBySuit(getHand(view), suit).length);
}

/** The stock, with the upcard fanned out on top of it. */
export const UPCARD_AREA: StackArea = { kind: 'stack', zoneId: STOCK_ZONE, spreadCount: 2 };

/** Describes what every seat sees of the bidding: who has passed in this round, and which it is. */
export function describeUpcardBidding(
  view: BiddingView,
): Pick<TableDescription, 'status' | 'seats' | 'caption' | 'showsDealer'> {
  const { state, seatCount } = view;
  const roundPassCount = state.passCount - (isSecondRound(view) ? seatCount : 0);
  const biddingOrder = listSeatsFrom(view, getNextSeat(view, view.dealerIndex));
  const passedSeatIndexes = biddingOrder.slice(0, roundPassCount);
  const suit = getProposedSuit(view);
  // The question already tells the seat in turn which round it is.
  const needsCaption = isSecondRound(view) && !isViewerBidding(view);
  return {
    status: [],
    showsDealer: true,
    seats: listSeats(view).map((seatIndex) =>
      passedSeatIndexes.includes(seatIndex) ? { bubble: { code: 'pass' } } : {},
    ),
    caption: needsCaption ? { code: 'upcardRefused', suit } : undefined,
  };
}
