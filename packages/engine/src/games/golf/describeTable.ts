import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import { isSpectator, listSeats } from '../../round/seats';
import { DISCARD_ZONE, STOCK_ZONE } from '../../round/zones';
import { describeIdleHand } from '../../table/describeHand';
import { listDrawButtons } from '../../table/describeMeldTurn';
import type { SeatDescription, TableArea, TableDescription } from '../../table/tableDescription';
import { countColumns, scoreGrid } from './grid';
import { DISCARD_MOVE, DRAW_MOVE, KNOCK_MOVE, TAKE_MOVE, createSlotMove } from './legalMoves';
import {
  DRAWN_ZONE,
  canKnock,
  countOpeningCardsLeft,
  getGrid,
  getGridZone,
  type GolfView,
} from './state';

type Controls = Pick<TableDescription, 'instruction' | 'buttons'>;

function isViewerActive(view: GolfView): boolean {
  const { phase, currentSeatIndex } = view.state;
  if (phase === 'opening') return countOpeningCardsLeft(view, view.seatIndex) > 0;
  return phase !== 'finished' && currentSeatIndex === view.seatIndex;
}

function describeGrid(view: GolfView, seatIndex: number): TableArea {
  const grid = getGrid(view, seatIndex);
  const hasMoves = seatIndex === view.seatIndex && isViewerActive(view);
  return {
    kind: 'grid',
    zoneId: getGridZone(seatIndex),
    columnCount: countColumns(grid),
    cardMoves: hasMoves ? grid.map((_card, slotIndex) => createSlotMove(slotIndex)) : [],
  };
}

function describeAreas(view: GolfView): TableArea[] {
  const { phase } = view.state;
  const offerMove = (move: Move): Move | undefined =>
    phase !== 'opening' && isViewerActive(view) ? move : undefined;
  return [
    { kind: 'stack', zoneId: STOCK_ZONE, label: { code: 'stock' }, move: offerMove(DRAW_MOVE) },
    { kind: 'stack', zoneId: DRAWN_ZONE, label: { code: 'drawn' } },
    {
      kind: 'stack',
      zoneId: DISCARD_ZONE,
      label: { code: 'discardPile' },
      move: offerMove(phase === 'replace' ? DISCARD_MOVE : TAKE_MOVE),
    },
    ...listSeats(view).map((seatIndex) => describeGrid(view, seatIndex)),
  ];
}

function describeDraw(view: GolfView): Controls {
  const buttons = listDrawButtons(view);
  if (canKnock(view)) buttons.push({ label: { code: 'knock' }, move: KNOCK_MOVE });
  return { instruction: { code: 'drawOrTake' }, buttons };
}

function describeControls(view: GolfView): Controls {
  const { phase, sourcePile } = view.state;
  if (!isViewerActive(view)) return {};
  if (phase === 'draw') return describeDraw(view);
  if (phase === 'opening') {
    const count = countOpeningCardsLeft(view, view.seatIndex);
    return { instruction: { code: 'turnUpCards', count } };
  }
  const instruction = { code: 'chooseSlot' };
  if (sourcePile === 'discard') return { instruction };
  return { instruction, buttons: [{ label: { code: 'discardDrawn' }, move: DISCARD_MOVE }] };
}

function describeSeat(view: GolfView, seatIndex: number): SeatDescription {
  const hasKnocked = view.rules.options.fourCards && view.state.closerIndex === seatIndex;
  return hasKnocked ? { note: { code: 'knockedNote' } } : {};
}

function describeStatus(view: GolfView): Message[] {
  const { phase, closerIndex } = view.state;
  if (closerIndex !== null && phase !== 'finished') return [{ code: 'lastTurns' }];
  if (isSpectator(view)) return [];
  return [{ code: 'showing', value: scoreGrid(view.rules, getGrid(view, view.seatIndex)) }];
}

export function describeTable(view: GolfView): TableDescription {
  return {
    status: describeStatus(view),
    caption: view.state.caption ?? undefined,
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    areas: describeAreas(view),
    hand: describeIdleHand([]),
    ...describeControls(view),
  };
}
