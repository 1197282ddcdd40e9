import { UNAVAILABLE_MOVE } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import {
  createCallMove,
  listBidMoves,
  listCallableCards,
  validateBid,
  validateCall,
} from './auction';
import { listPlayableCards, validatePlay } from './cardPlay';
import { listDiscardMoves, validateDiscard } from './chien';
import { listDeclarationMoves, validateDeclaration } from './declarations';
import type { TarotView } from './state';

export const SLAM_MOVE: Move = { action: 'declare', cards: [], choice: 'slam' };

function validateAnnouncement(move: Move): MoveRejection | null {
  const isSlam = move.action === 'declare' && move.choice === SLAM_MOVE.choice;
  return isSlam || move.action === 'pass' ? null : UNAVAILABLE_MOVE;
}

export function validateMove(view: TarotView, move: Move): MoveRejection | null {
  switch (view.state.phase) {
    case 'bidding':
      return validateBid(view, move);
    case 'calling':
      return validateCall(view, move);
    case 'discarding':
      return validateDiscard(view, move);
    case 'announcing':
      return validateAnnouncement(move);
    case 'playing':
      return move.action === 'declare' ? validateDeclaration(view, move) : validatePlay(view, move);
  }
}

export function listLegalMoves(view: TarotView): Move[] {
  switch (view.state.phase) {
    case 'bidding':
      return listBidMoves(view);
    case 'calling':
      return listCallableCards(view).map(createCallMove);
    case 'discarding':
      return listDiscardMoves(view);
    case 'announcing':
      return [PASS_MOVE, SLAM_MOVE];
    case 'playing':
      return [...listPlayableCards(view).map(createPlayMove), ...listDeclarationMoves(view)];
  }
}
