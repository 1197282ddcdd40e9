import { filterBySuit, getSuit, type Suit } from '../cards/card';
import { findMaxBy } from '../collections/arrays';
import {
  UPCARD_ZONE,
  countRemainingPasses,
  getUpcard,
  isSecondRound,
  listBiddableSuits,
  type UpcardBiddingState,
} from '../mechanics/upcardBidding';
import type { SeatView } from '../round/round';
import { getNextSeat, listSeats, listSeatsFrom } from '../round/seats';
import { STOCK_ZONE, getHand } from '../round/zones';
import type { Picker, Selection, TableArea, TableDescription } from './tableDescription';

type BiddingView = SeatView<UpcardBiddingState>;

const SUIT_PICKER_ID = 'suit';

export function isViewerBidding(view: BiddingView): boolean {
  return view.state.currentSeatIndex === view.seatIndex && countRemainingPasses(view) > 0;
}

/** Returns the suit that the bid button names: the one picked, or else the viewer's longest. */
export function getSelectedSuit(view: BiddingView, selection: Selection): Suit {
  const suits = listBiddableSuits(view);
  const pickedSuit = suits.find((suit) => suit === selection.choices[SUIT_PICKER_ID]);
  return pickedSuit ?? findMaxBy(suits, (suit) => filterBySuit(getHand(view), suit).length);
}

/** The first round offers one suit, and so needs no picker. */
export function listSuitPickers(view: BiddingView, selectedSuit: Suit): Picker[] {
  if (!isSecondRound(view)) return [];
  const choices = listBiddableSuits(view).map((suit) => ({
    value: suit,
    label: { code: 'suitIcon', suit },
  }));
  return [{ id: SUIT_PICKER_ID, choices, selectedValue: selectedSuit }];
}

export function listUpcardAreas(isFaceDown: boolean): TableArea[] {
  return [
    { kind: 'stack', zoneId: STOCK_ZONE },
    { kind: 'stack', zoneId: UPCARD_ZONE, isFaceDown },
  ];
}

/** Describes what every seat sees of the bidding: who has passed in this round, and which it is. */
export function describeUpcardBidding(
  view: BiddingView,
): Pick<TableDescription, 'status' | 'seats' | 'caption' | 'showsDealer'> {
  const { state, seatCount } = view;
  const roundPassCount = state.passCount - (isSecondRound(view) ? seatCount : 0);
  const biddingOrder = listSeatsFrom(view, getNextSeat(view, view.dealerIndex));
  const passedSeatIndexes = biddingOrder.slice(0, roundPassCount);
  const suit = getSuit(getUpcard(view));
  return {
    status: [],
    showsDealer: true,
    seats: listSeats(view).map((seatIndex) =>
      passedSeatIndexes.includes(seatIndex) ? { bubble: { code: 'pass' } } : {},
    ),
    caption: isSecondRound(view) ? { code: 'upcardRefused', suit } : undefined,
  };
}
