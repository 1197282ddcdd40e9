import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { isPartner, isTeamRound } from '../../mechanics/sideCards';
import type { Message } from '../../round/message';
import { createPlayMove, type Move } from '../../round/move';
import { getSeatSide, listSeats } from '../../round/seats';
import { STOCK_ZONE, getCards, getHand } from '../../round/zones';
import { describeIdleHand, sortByRank } from '../../table/describeHand';
import type {
  ButtonDescription,
  HandDescription,
  SeatDescription,
  Selection,
  SpreadArea,
  TableDescription,
} from '../../table/tableDescription';
import { getCaptureTotal } from './captures';
import { getCapturedCards, listCardMoves } from './legalMoves';
import { LAYOUT_ZONE, getLayout, type ScopaView } from './state';

/** More captures than this go in a picker. */
const MAX_CAPTURE_BUTTON_COUNT = 4;
const LAYOUT_AREA: SpreadArea = { kind: 'row', zoneId: LAYOUT_ZONE };

type Controls = Pick<TableDescription, 'instruction' | 'areas' | 'buttons' | 'pickers'>;

function describeStatus(view: ScopaView): Message {
  const count = getCards(view, STOCK_ZONE).length;
  if (count > 0) return { code: 'cardsToDeal', count };
  return { code: view.rules.options.deal === 'three' ? 'lastHand' : 'scopone' };
}

function describeSeat(view: ScopaView, seatIndex: number): SeatDescription {
  const sideIndex = getSeatSide(view, seatIndex);
  const count = getItem(view.state.sweepCounts, sideIndex);
  if (count === 0 || isPartner(view, seatIndex)) return {};
  // The header shows the scores of teams.
  if (isTeamRound(view)) {
    return { note: { code: view.rules.options.fifteen ? 'escobaCount' : 'scopaCount', count } };
  }
  const score = getItem(view.scores, sideIndex);
  return { note: { code: 'scoreWithRoundPoints', count: score, value: count } };
}

/** A card with one move is played directly, and a card that captures is marked. */
function describeOwnHand(view: ScopaView, cards: readonly Card[]): HandDescription {
  const handCards = cards.map((card) => {
    const moves = listCardMoves(view, card);
    const firstMove = getItem(moves, 0);
    const isMarked = getCapturedCards(firstMove).length > 0;
    return { card, move: moves.length === 1 ? firstMove : null, rejection: null, isMarked };
  });
  return { cards: handCards, maxSelectionCount: 1 };
}

/** A layout card plays the capture that includes it, where only one of `moves` does. */
function describeLayout(view: ScopaView, moves: readonly Move[]): SpreadArea {
  const cardMoves = getLayout(view).map((card) => {
    const capturingMoves = moves.filter((move) => getCapturedCards(move).includes(card));
    return capturingMoves.length === 1 ? getItem(capturingMoves, 0) : null;
  });
  return { ...LAYOUT_AREA, cardMoves, highlightedCards: moves.flatMap(getCapturedCards) };
}

function describeCaptureButton(move: Move, isPrimary: boolean): ButtonDescription {
  return { label: { code: 'take', cards: [...getCapturedCards(move)] }, move, isPrimary };
}

/** Lists the captures in a picker, and previews the chosen one on the table and the button. */
function describeCapturePicker(
  view: ScopaView,
  selection: Selection,
  card: Card,
  moves: readonly Move[],
): Controls {
  // Each card has its own picker, so a choice does not carry over to another card.
  const id = `capture:${card}`;
  const chosenMove = moves.find((_move, index) => index === selection.choices[id]);
  const choices = moves.map((move, index) => ({
    value: index,
    label: { code: 'number', value: index + 1, cards: [...getCapturedCards(move)] },
  }));
  return {
    instruction: { code: 'chooseCapture' },
    areas: [describeLayout(view, chosenMove ? [chosenMove] : moves)],
    pickers: [{ id, choices, selectedValue: selection.choices[id] ?? null }],
    // Without a choice the move is illegal, which disables the button.
    buttons: [describeCaptureButton(chosenMove ?? createPlayMove(card), true)],
  };
}

function describeControls(view: ScopaView, selection: Selection): Controls {
  const card = getHand(view).find((handCard) => selection.cards.includes(handCard));
  if (card === undefined) {
    const code = view.rules.options.fifteen ? 'makeFifteen' : 'matchOrAddUp';
    const instruction = { code: getLayout(view).length > 0 ? code : 'layDownCard' };
    return { instruction, areas: [LAYOUT_AREA] };
  }

  const moves = listCardMoves(view, card);
  const firstMove = getItem(moves, 0);
  const captureSize = getCapturedCards(firstMove).length;
  if (captureSize === 0) {
    return {
      instruction: { code: 'capturesNothing', total: getCaptureTotal(view.rules, card) },
      areas: [{ ...LAYOUT_AREA, move: firstMove }],
      buttons: [{ label: { code: 'layDown' }, move: firstMove, isPrimary: true }],
    };
  }
  if (moves.length > MAX_CAPTURE_BUTTON_COUNT) {
    return describeCapturePicker(view, selection, card, moves);
  }
  const isOnlyCapture = moves.length === 1;
  return {
    instruction: { code: isOnlyCapture ? 'confirmCapture' : 'chooseCapture', count: captureSize },
    areas: [describeLayout(view, moves)],
    buttons: moves.map((move) => describeCaptureButton(move, isOnlyCapture)),
  };
}

export function describeTable(view: ScopaView, selection: Selection): TableDescription {
  const { state } = view;
  const cards = sortByRank(getHand(view), view.rules);
  const description: TableDescription = {
    status: [describeStatus(view)],
    caption: state.lastAction ?? undefined,
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    hasWideCenter: true,
    showsDealer: true,
    areas: [LAYOUT_AREA],
    hand: describeIdleHand(cards),
  };
  if (state.currentSeatIndex !== view.seatIndex || cards.length === 0) return description;
  return {
    ...description,
    ...describeControls(view, selection),
    hand: describeOwnHand(view, cards),
  };
}
