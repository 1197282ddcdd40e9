import type { Card } from '../../cards/card';
import { listCombinations } from '../../collections/arrays';
import {
  listAllowedCards,
  validateCardPlay,
  validateHandMove,
  type Restriction,
} from '../../mechanics/restrictions';
import {
  createTrickBidMove,
  getBid,
  isBidding,
  listTrickBidMoves,
  validateTrickBid,
} from '../../mechanics/trickBidding';
import { createFollowSuitRestriction, getLedSuit } from '../../mechanics/tricks';
import { getPartner } from '../../mechanics/sideCards';
import type { MoveRejection } from '../../round/message';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { EXCHANGE_CARD_COUNT, NIL_BID } from './rules';
import { getRanking, hasUnseenCards, isExchanging, type SpadesView } from './state';

export const LOOK_MOVE: Move = { action: 'draw', cards: [] };
/** Bidding nil before picking the cards up is what makes it blind. */
export const NIL_MOVE = createTrickBidMove(NIL_BID);

export function createExchangeMove(cards: Card[]): Move {
  return { action: 'pass', cards };
}

export function getMaxBid(view: SpadesView): number {
  const partnerBid = getBid(view, getPartner(view, view.seatIndex));
  return getHand(view).length - (view.rules.options.teamBidCapped ? partnerBid : 0);
}

function listRestrictions(view: SpadesView): Restriction[] {
  const ranking = getRanking(view);
  const ledSuit = getLedSuit(view.state.trick, ranking);
  if (ledSuit !== null) return [createFollowSuitRestriction(ledSuit, ranking)];
  if (view.state.areSpadesBroken) return [];
  const rejection = { code: ranking.trump === 'S' ? 'spadesNotBroken' : 'trumpsNotBroken' };
  return [{ allows: (card) => ranking.getSuit(card) !== ranking.trump, rejection }];
}

export function listPlayableCards(view: SpadesView): readonly Card[] {
  return listAllowedCards(getHand(view), listRestrictions(view));
}

function validateBid(view: SpadesView, move: Move): MoveRejection | null {
  const handSize = getHand(view).length;
  const rejection = validateTrickBid(move, handSize);
  if (rejection) return rejection;
  const exceedsCap = (move.bidValue ?? NIL_BID) > getMaxBid(view);
  return exceedsCap ? { code: 'teamBidTooHigh', total: handSize } : null;
}

export function validateMove(view: SpadesView, move: Move): MoveRejection | null {
  if (hasUnseenCards(view, view.seatIndex)) {
    return move.action === LOOK_MOVE.action ? null : validateTrickBid(move, NIL_BID);
  }
  if (isBidding(view)) return validateBid(view, move);
  if (isExchanging(view)) return validateHandMove(view, move, 'pass', EXCHANGE_CARD_COUNT);
  return validateCardPlay(view, move, listRestrictions(view));
}

export function listLegalMoves(view: SpadesView): Move[] {
  if (hasUnseenCards(view, view.seatIndex)) return [LOOK_MOVE, NIL_MOVE];
  if (isBidding(view)) return listTrickBidMoves(getMaxBid(view));
  if (!isExchanging(view)) return listPlayableCards(view).map(createPlayMove);
  return listCombinations(getHand(view), EXCHANGE_CARD_COUNT).map(createExchangeMove);
}
