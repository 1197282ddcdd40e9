import { createRange } from '../../collections/arrays';
import { DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE, validateDraw } from '../../mechanics/meldTurn';
import { UNAVAILABLE_MOVE } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, type Move } from '../../round/move';
import { canKnock, getGrid, getUnseenSlots, type GolfView } from './state';

export const DRAW_MOVE = DRAW_STOCK_MOVE;
export const TAKE_MOVE = TAKE_DISCARD_MOVE;
export const KNOCK_MOVE: Move = { action: 'declare', cards: [] };
/** Discards the card just drawn. */
export const DISCARD_MOVE = PASS_MOVE;

/** Turns the slot up in the opening, and otherwise puts the drawn card there. */
export function createSlotMove(slotIndex: number): Move {
  return { action: 'play', cards: [], slotIndex };
}

function listSlots(view: GolfView): number[] {
  return createRange(getGrid(view, view.seatIndex).length);
}

function isSlotMove(move: Move, slotIndexes: readonly number[]): boolean {
  return move.action === 'play' && slotIndexes.some((slotIndex) => slotIndex === move.slotIndex);
}

function validateOpening(view: GolfView, move: Move): MoveRejection | null {
  if (!isSlotMove(move, listSlots(view))) return UNAVAILABLE_MOVE;
  return isSlotMove(move, getUnseenSlots(view, view.seatIndex)) ? null : { code: 'alreadyFaceUp' };
}

function validateDrawOrKnock(view: GolfView, move: Move): MoveRejection | null {
  if (move.action !== KNOCK_MOVE.action) return validateDraw(move);
  return canKnock(view) ? null : UNAVAILABLE_MOVE;
}

function validateReplace(view: GolfView, move: Move): MoveRejection | null {
  if (move.action === 'draw') return { code: 'alreadyDrawn' };
  if (move.action === 'pass') {
    return view.state.sourcePile === 'discard' ? { code: 'mustUseTakenCard' } : null;
  }
  return isSlotMove(move, listSlots(view)) ? null : UNAVAILABLE_MOVE;
}

export function validateMove(view: GolfView, move: Move): MoveRejection | null {
  if (move.cards.length > 0) return UNAVAILABLE_MOVE;
  switch (view.state.phase) {
    case 'opening':
      return validateOpening(view, move);
    case 'draw':
      return validateDrawOrKnock(view, move);
    case 'replace':
      return validateReplace(view, move);
    case 'finished':
      return UNAVAILABLE_MOVE;
  }
}

export function listLegalMoves(view: GolfView): Move[] {
  const slotMoves = listSlots(view).map(createSlotMove);
  return [DRAW_MOVE, TAKE_MOVE, KNOCK_MOVE, DISCARD_MOVE, ...slotMoves].filter(
    (move) => validateMove(view, move) === null,
  );
}
