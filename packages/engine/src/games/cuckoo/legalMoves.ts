import { validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, type Move } from '../../round/move';
import type { CuckooView } from './state';

export const KEEP_MOVE = PASS_MOVE;
/** Swaps with the next seat, or with the stock for the dealer. */
export const SWAP_MOVE: Move = { action: 'draw', cards: [] };

export function validateMove(view: CuckooView, move: Move): MoveRejection | null {
  return validateHandMove(view, move, move.action === 'draw' ? 'draw' : 'pass', 0);
}

export function listLegalMoves(): Move[] {
  return [KEEP_MOVE, SWAP_MOVE];
}
