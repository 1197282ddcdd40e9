import { SUITS, type Card } from '../../cards/card';
import { getPartner } from '../../mechanics/sideCards';
import type { Message } from '../../round/message';
import { PASS_MOVE } from '../../round/move';
import { isSpectator, listSeats } from '../../round/seats';
import { STOCK_ZONE, getCards, getHand } from '../../round/zones';
import { describeIdleHand, describeSelectableHand, sortByRank } from '../../table/describeHand';
import type {
  ButtonDescription,
  Picker,
  SeatDescription,
  Selection,
  TableDescription,
} from '../../table/tableDescription';
import { describeCall } from './calls';
import { COUNTER_MOVE, KEMS_MOVE, createGestureMove, createSwapMove } from './legalMoves';
import {
  CENTER_ZONE,
  GESTURES,
  SHOWN_ZONE,
  findGesture,
  getSignal,
  hasFourOfAKind,
  isChoosingSignals,
  type Gesture,
  type KemsView,
} from './state';

const GESTURE_PICKER_ID = 'gesture';

function getSelectedGesture(view: KemsView, selection: Selection): Gesture | null {
  return findGesture(selection.choices[GESTURE_PICKER_ID]) ?? getSignal(view);
}

function describeGesturePicker(selectedValue: Gesture | null): Picker {
  const choices = GESTURES.map((gesture) => ({ value: gesture, label: { code: gesture } }));
  return { id: GESTURE_PICKER_ID, choices, selectedValue };
}

function describeStatus(view: KemsView): Message[] {
  const signal = getSignal(view);
  return signal ? [{ code: 'ownSignal', term: signal }] : [];
}

function describeSignalChoice(
  view: KemsView,
  cards: Card[],
  selection: Selection,
): TableDescription {
  const { choosingSeatIndexes } = view.state;
  const description: TableDescription = {
    status: describeStatus(view),
    caption: { code: 'choosingSignals' },
    hasWideCenter: true,
    seats: listSeats(view).map((seatIndex) =>
      choosingSeatIndexes.includes(seatIndex) ? {} : { bubble: { code: 'ready' } },
    ),
    areas: [
      { kind: 'stack', zoneId: STOCK_ZONE },
      { kind: 'row', zoneId: CENTER_ZONE },
    ],
    hand: describeIdleHand(cards),
  };
  if (!choosingSeatIndexes.includes(view.seatIndex)) return description;

  const seatIndex = getPartner(view, view.seatIndex);
  const signal = getSignal(view);
  const gesture = getSelectedGesture(view, selection);
  const button = gesture && {
    label: { code: 'useSignal', term: gesture },
    move: createGestureMove(gesture),
    isPrimary: true,
  };
  return {
    ...description,
    question: { code: 'chooseSignal' },
    instruction: signal
      ? { code: 'partnerChose', seatIndex, term: signal }
      : { code: 'onlyPartnerKnows', seatIndex },
    pickers: [describeGesturePicker(gesture)],
    buttons: button ? [button] : [],
  };
}

function describeInstruction(view: KemsView, selection: Selection): Message {
  if (hasFourOfAKind(view, view.seatIndex)) {
    const isFourOfAKind = getHand(view).length === SUITS.length;
    const seatIndex = getPartner(view, view.seatIndex);
    return { code: isFourOfAKind ? 'signalPartner' : 'signalFullHand', seatIndex };
  }
  if (selection.cards.length > 0) return { code: 'tapCenterCard' };
  const hasPassed = view.state.passedSeatIndexes.includes(view.seatIndex);
  return { code: hasPassed ? 'canStillAct' : 'chooseSwapCard' };
}

function describeButtons(view: KemsView, gesture: Gesture | null): ButtonDescription[] {
  const isSignalDue = gesture !== null && hasFourOfAKind(view, view.seatIndex);
  const buttons = [
    { label: { code: 'counterButton' }, move: COUNTER_MOVE },
    { label: { code: 'kems' }, move: KEMS_MOVE },
    { label: { code: 'pass' }, move: PASS_MOVE, isPrimary: !isSignalDue },
  ];
  if (gesture === null) return buttons;
  const label = { code: 'makeGesture', term: gesture };
  return [{ label, move: createGestureMove(gesture), isPrimary: isSignalDue }, ...buttons];
}

/** A pass is a note, so that the only bubbles are gestures and none stays over the cards. */
function describeSeat(view: KemsView, seatIndex: number): SeatDescription {
  if (!view.state.passedSeatIndexes.includes(seatIndex)) return {};
  const isPartner = !isSpectator(view) && seatIndex === getPartner(view, view.seatIndex);
  return { note: { code: isPartner ? 'partnerPassed' : 'passed' } };
}

function describeCaption(view: KemsView): Message | undefined {
  if (view.state.call) return describeCall(view.state.call);
  return getCards(view, STOCK_ZONE).length === 0 ? { code: 'lastLayout' } : undefined;
}

function describePlay(view: KemsView, cards: Card[], selection: Selection): TableDescription {
  const centerCards = getCards(view, CENTER_ZONE);
  const [handCard] = selection.cards;
  const cardMoves = centerCards.map((card) => (handCard ? createSwapMove(handCard, card) : null));
  const description: TableDescription = {
    status: describeStatus(view),
    caption: describeCaption(view),
    hasWideCenter: true,
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    areas: [
      { kind: 'row', zoneId: CENTER_ZONE, cardMoves },
      { kind: 'meld', zoneId: SHOWN_ZONE },
    ],
    hand: describeIdleHand(cards),
  };
  if (centerCards.length === 0) return description;

  const gesture = view.rules.options.realLifeSignals ? null : getSelectedGesture(view, selection);
  return {
    ...description,
    instruction: describeInstruction(view, selection),
    hand: describeSelectableHand(cards, 1),
    pickers: gesture ? [describeGesturePicker(gesture)] : undefined,
    buttons: describeButtons(view, gesture),
  };
}

export function describeTable(view: KemsView, selection: Selection): TableDescription {
  const cards = sortByRank(getHand(view), view.rules);
  return isChoosingSignals(view)
    ? describeSignalChoice(view, cards, selection)
    : describePlay(view, cards, selection);
}
