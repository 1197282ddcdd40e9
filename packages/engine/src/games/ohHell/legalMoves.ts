import type { Card } from '../../cards/card';
import { listAllowedCards, validateCardPlay, type Restriction } from '../../mechanics/restrictions';
import {
  isBidding,
  listTrickBidMoves,
  sumBids,
  validateTrickBid,
} from '../../mechanics/trickBidding';
import { listFollowSuitRestrictions } from '../../mechanics/tricks';
import type { MoveRejection } from '../../round/message';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getRanking, type OhHellView } from './state';

/** Returns the bid that would let every seat succeed, if the viewer is barred from making it. */
export function findForbiddenBid(view: OhHellView): number | null {
  const isRestricted =
    view.rules.options.dealerBidRestricted && view.seatIndex === view.dealerIndex;
  const unbidTrickCount = view.state.handSize - sumBids(view);
  return isRestricted && unbidTrickCount >= 0 ? unbidTrickCount : null;
}

function listRestrictions(view: OhHellView): Restriction[] {
  return listFollowSuitRestrictions(view.state.trick, getRanking(view));
}

export function listPlayableCards(view: OhHellView): readonly Card[] {
  return listAllowedCards(getHand(view), listRestrictions(view));
}

export function validateMove(view: OhHellView, move: Move): MoveRejection | null {
  if (!isBidding(view)) return validateCardPlay(view, move, listRestrictions(view));
  const { handSize } = view.state;
  const isForbidden = move.bidValue === findForbiddenBid(view);
  return (
    validateTrickBid(move, handSize) ??
    (isForbidden ? { code: 'bidsCannotTotal', total: handSize } : null)
  );
}

export function listLegalMoves(view: OhHellView): Move[] {
  if (!isBidding(view)) return listPlayableCards(view).map(createPlayMove);
  const forbiddenBid = findForbiddenBid(view);
  return listTrickBidMoves(view.state.handSize).filter((move) => move.bidValue !== forbiddenBid);
}
