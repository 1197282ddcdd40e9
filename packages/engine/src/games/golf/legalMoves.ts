import { createRange, getItem } from '../../collections/arrays';
import { UNAVAILABLE_MOVE } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, type Move } from '../../round/move';
import { canKnock, getGrid, type GolfView } from './state';

export const DRAW_MOVE: Move = { action: 'draw', cards: [], choice: 'stock' };
export const TAKE_MOVE: Move = { action: 'draw', cards: [], choice: 'discard' };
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

function listUnseenSlots(view: GolfView): number[] {
  return getItem(view.state.unseenSlotIndexes, view.seatIndex);
}

function isSlotMove(move: Move, slotIndexes: readonly number[]): boolean {
  return move.action === 'play' && slotIndexes.some((slotIndex) => slotIndex === move.slotIndex);
}

function validateOpening(view: GolfView, move: Move): MoveRejection | null {
  if (!isSlotMove(move, listSlots(view))) return UNAVAILABLE_MOVE;
  return isSlotMove(move, listUnseenSlots(view)) ? null : { code: 'alreadyFaceUp' };
}

function validateDraw(view: GolfView, move: Move): MoveRejection | null {
  if (move.action === 'play') return { code: 'mustDrawFirst' };
  if (move.action === 'declare') return canKnock(view) ? null : UNAVAILABLE_MOVE;
  const isPile = move.choice === 'stock' || move.choice === 'discard';
  return move.action === 'draw' && isPile ? null : UNAVAILABLE_MOVE;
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
      return validateDraw(view, move);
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
