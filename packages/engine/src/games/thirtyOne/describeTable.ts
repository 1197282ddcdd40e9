import { createRanking } from '../../mechanics/cardRanking';
import { describeLoss, isShowdownOver, listLosingCards } from '../../mechanics/lives';
import type { Message } from '../../round/message';
import { PASS_MOVE } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getCards, getHand } from '../../round/zones';
import { describeSelectableHand, sortBySuit } from '../../table/describeHand';
import { describeElimination, describeLivesSeat } from '../../table/describeLives';
import type {
  ButtonDescription,
  SeatDescription,
  Selection,
  TableArea,
  TableDescription,
} from '../../table/tableDescription';
import { describeHandValue } from './handValue';
import { KNOCK_MOVE, SWAP_ALL_MOVE, createSwapMove } from './legalMoves';
import { HAND_SIZE } from './rules';
import { TABLE_ZONE, type ThirtyOneView } from './state';

type Controls = Pick<TableDescription, 'question' | 'instruction' | 'buttons'>;

function isViewerActive(view: ThirtyOneView): boolean {
  return view.state.currentSeatIndex === view.seatIndex && !isShowdownOver(view);
}

function canSwapCard(view: ThirtyOneView): boolean {
  return isViewerActive(view) && !view.state.isDealerChoosing;
}

function describeSeat(view: ThirtyOneView, seatIndex: number): SeatDescription {
  const { knockerIndex, passedSeatIndexes, currentSeatIndex } = view.state;
  const seat = describeLivesSeat(view, seatIndex);
  if (isShowdownOver(view) || seatIndex === currentSeatIndex) return seat;
  if (seatIndex === knockerIndex) return { ...seat, bubble: { code: 'knock' } };
  return passedSeatIndexes.includes(seatIndex) ? { ...seat, bubble: { code: 'pass' } } : seat;
}

function describeArea(view: ThirtyOneView, selection: Selection): TableArea {
  if (isShowdownOver(view)) return { kind: 'trick', highlightedCards: listLosingCards(view) };
  const tableCards = canSwapCard(view) ? getCards(view, TABLE_ZONE) : [];
  return {
    kind: 'row',
    zoneId: TABLE_ZONE,
    columnCount: HAND_SIZE,
    label: view.state.isDealerChoosing ? { code: 'spareHand' } : undefined,
    cardMoves: tableCards.map((card) => createSwapMove(selection.cards, card)),
  };
}

function describeStatus(view: ThirtyOneView): Message[] {
  const hand = getHand(view);
  if (hand.length === 0) return [];
  return [{ code: 'ownHand', ...describeHandValue(view.rules, hand) }];
}

function describeControls(view: ThirtyOneView, selection: Selection): Controls {
  const { isDealerChoosing, knockerIndex } = view.state;
  if (!isViewerActive(view)) return { instruction: describeElimination(view) };
  if (isDealerChoosing) {
    return {
      question: { code: 'keepThisHand' },
      instruction: { code: 'orTakeSpareHand' },
      buttons: [
        { label: { code: 'takeSpareHand' }, move: SWAP_ALL_MOVE },
        { label: { code: 'keepHand' }, move: PASS_MOVE, isPrimary: true },
      ],
    };
  }
  const buttons: ButtonDescription[] = [
    { label: { code: 'swapAll' }, move: SWAP_ALL_MOVE },
    { label: { code: 'pass' }, move: PASS_MOVE },
  ];
  if (knockerIndex === null) buttons.push({ label: { code: 'knock' }, move: KNOCK_MOVE });
  if (selection.cards.length > 0) return { instruction: { code: 'chooseTableCard' }, buttons };
  return { instruction: { code: knockerIndex === null ? 'chooseOwnCard' : 'lastTurn' }, buttons };
}

export function describeTable(view: ThirtyOneView, selection: Selection): TableDescription {
  const cards = sortBySuit(getHand(view), createRanking(view.rules, null));
  return {
    status: describeStatus(view),
    caption: isShowdownOver(view) ? describeLoss(view) : (view.state.caption ?? undefined),
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    areas: [describeArea(view, selection)],
    hand: describeSelectableHand(cards, canSwapCard(view) ? 1 : 0),
    ...describeControls(view, selection),
  };
}
