import type { Suit } from '../../cards/card';
import { createRanking } from '../../mechanics/cardRanking';
import { getContract } from '../../mechanics/contract';
import {
  createSuitBid,
  getProposedSuit,
  getUpcard,
  isSecondRound,
  listBiddableSuits,
} from '../../mechanics/upcardBidding';
import type { Message } from '../../round/message';
import { PASS_MOVE } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getHand } from '../../round/zones';
import {
  describeIdleHand,
  describePlayableHand,
  markCards,
  sortBySuit,
} from '../../table/describeHand';
import { describeTrickPlay, describeTrump } from '../../table/describeTrick';
import { describeTrickGoal } from '../../table/describeTrickGoal';
import {
  UPCARD_AREA,
  describeUpcardBidding,
  getSuggestedSuit,
  isViewerBidding,
} from '../../table/describeUpcardBidding';
import type {
  ButtonDescription,
  Picker,
  SeatDescription,
  Selection,
  TableDescription,
} from '../../table/tableDescription';
import { createAloneBid, isDealerStuck, validateMove } from './legalMoves';
import { createEuchreRanking, getRanking, isLeftBower } from './ranking';
import { countSideTricks, isSittingOut, type EuchreView } from './state';

const SUIT_PICKER_ID = 'suit';
const TURNED_DOWN_AREA = { ...UPCARD_AREA, spreadCount: 1, isFaceDown: true };

function getSelectedSuit(view: EuchreView, selection: Selection): Suit {
  const pickedValue = selection.choices[SUIT_PICKER_ID];
  return listBiddableSuits(view).find((suit) => suit === pickedValue) ?? getSuggestedSuit(view);
}

function describeSuitPicker(view: EuchreView, selectedSuit: Suit): Picker {
  const choices = listBiddableSuits(view).map((suit) => ({
    value: suit,
    label: { code: 'suitIcon', suit },
  }));
  return { id: SUIT_PICKER_ID, choices, selectedValue: selectedSuit };
}

function describeBidLabel(view: EuchreView, suit: Suit): Message {
  if (isSecondRound(view)) return { code: 'callSuit', suit };
  return { code: view.seatIndex === view.dealerIndex ? 'pickUp' : 'orderUp', suit };
}

function describeBidPrompt(
  view: EuchreView,
  suit: Suit,
): { question: Message; instruction: Message } {
  if (!isSecondRound(view)) {
    return {
      question: { code: 'upcardQuestion', suit },
      instruction: { code: 'wouldPickUp', seatIndex: view.dealerIndex },
    };
  }
  return {
    question: { code: isDealerStuck(view) ? 'stuckQuestion' : 'otherSuitQuestion' },
    instruction: {
      code: isDealerStuck(view) ? 'dealerMustCall' : 'callInstruction',
      suit: getProposedSuit(view),
    },
  };
}

function listBidButtons(view: EuchreView, suit: Suit): ButtonDescription[] {
  const buttons = [
    { label: { code: 'goAlone' }, move: createAloneBid(suit) },
    { label: describeBidLabel(view, suit), move: createSuitBid(suit), isPrimary: true },
  ];
  return isDealerStuck(view) ? buttons : [{ label: { code: 'pass' }, move: PASS_MOVE }, ...buttons];
}

function describeBidding(view: EuchreView, selection: Selection): TableDescription {
  const suit = getSelectedSuit(view, selection);
  // The second round has no single proposed trump, and the hand must not move with the picker.
  const ranking = isSecondRound(view)
    ? createRanking(view.rules, null)
    : createEuchreRanking(view.rules, suit);
  const description: TableDescription = {
    ...describeUpcardBidding(view),
    areas: [isSecondRound(view) ? TURNED_DOWN_AREA : UPCARD_AREA],
    hand: describeIdleHand(sortBySuit(getHand(view), ranking)),
  };
  if (!isViewerBidding(view)) return description;
  return {
    ...description,
    ...describeBidPrompt(view, suit),
    pickers: isSecondRound(view) ? [describeSuitPicker(view, suit)] : [],
    buttons: listBidButtons(view, suit),
  };
}

/** The viewer's own seat shows the tricks of both sides, its own first. */
function describeSeat(view: EuchreView, seatIndex: number): SeatDescription {
  const isOut = isSittingOut(view, seatIndex);
  if (seatIndex === view.seatIndex) {
    const value = countSideTricks(view, seatIndex);
    const total = view.state.completedTricks.length - value;
    return { isOut, note: { code: 'trickTally', value, total } };
  }
  if (isOut) return { isOut, note: { code: 'sittingOut' } };
  return seatIndex === getContract(view).makerIndex ? { note: { code: 'maker' } } : {};
}

function describeDiscard(
  view: EuchreView,
): Pick<TableDescription, 'instruction' | 'areas' | 'hand' | 'caption'> {
  const cards = sortBySuit(getHand(view), getRanking(view));
  const isDealer = view.seatIndex === view.dealerIndex;
  return {
    instruction: isDealer ? { code: 'discardInstruction' } : undefined,
    caption: { code: 'picksUp', seatIndex: view.dealerIndex, card: getUpcard(view) },
    areas: [UPCARD_AREA],
    hand: isDealer
      ? describePlayableHand(cards, (move) => validateMove(view, move))
      : describeIdleHand(cards),
  };
}

function describePlay(view: EuchreView): TableDescription {
  const { trump, isAlone } = getContract(view);
  const ranking = getRanking(view);
  const play = view.state.isDiscarding
    ? describeDiscard(view)
    : describeTrickPlay(view, ranking, validateMove);
  const leftBowers = getHand(view).filter((card) => isLeftBower(card, trump));
  return {
    ...play,
    instruction: isSittingOut(view, view.seatIndex) ? { code: 'partnerIsAlone' } : play.instruction,
    status: [isAlone ? { code: 'aloneStatus', suit: trump } : describeTrump(ranking)],
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    hand: markCards(play.hand, leftBowers),
  };
}

export function describeTable(view: EuchreView, selection: Selection): TableDescription {
  if (!view.state.contract) return describeBidding(view, selection);
  return describeTrickGoal(view, getRanking(view), describePlay(view));
}
