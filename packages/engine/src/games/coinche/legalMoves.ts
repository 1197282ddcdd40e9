import { listPlayableCards, validateBelotePlay } from '../../mechanics/belotePlay';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { findAvailableDouble, validateCall } from './auction';
import { createBidMove, createDoubleMove, listOpenBidValues, listTrumps } from './bids';
import type { CoincheView } from './state';

export function validateMove(view: CoincheView, move: Move): MoveRejection | null {
  return view.state.contract ? validateBelotePlay(view, move) : validateCall(view, move);
}

export function listLegalMoves(view: CoincheView): Move[] {
  if (view.state.contract) return listPlayableCards(view).map(createPlayMove);
  const double = findAvailableDouble(view);
  const bidMoves = listOpenBidValues(view).flatMap((bidValue) =>
    listTrumps(view).map((trump) => createBidMove(bidValue, trump)),
  );
  return [PASS_MOVE, ...(double ? [createDoubleMove(double)] : []), ...bidMoves];
}
