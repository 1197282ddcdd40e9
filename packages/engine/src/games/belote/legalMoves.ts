import { listPlayableCards, validateBelotePlay } from '../../mechanics/belotePlay';
import { createSuitBid, listBiddableSuits, validateUpcardBid } from '../../mechanics/upcardBidding';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { createSilentMove, listPendingDeclarations } from './declarations';
import type { BeloteView } from './state';

export function validateMove(view: BeloteView, move: Move): MoveRejection | null {
  return view.state.contract ? validateBelotePlay(view, move) : validateUpcardBid(view, move);
}

export function listLegalMoves(view: BeloteView): Move[] {
  if (!view.state.contract) return [PASS_MOVE, ...listBiddableSuits(view).map(createSuitBid)];
  const cards = listPlayableCards(view);
  const hasDeclarations = listPendingDeclarations(view, view.seatIndex).length > 0;
  return [...cards.map(createPlayMove), ...(hasDeclarations ? cards.map(createSilentMove) : [])];
}
