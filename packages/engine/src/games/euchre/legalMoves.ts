import { getSuit, type Card, type Suit } from '../../cards/card';
import { getContract } from '../../mechanics/contract';
import { listAllowedCards, validateCardPlay, type Restriction } from '../../mechanics/restrictions';
import { listFollowSuitRestrictions } from '../../mechanics/tricks';
import {
  countRemainingPasses,
  createSuitBid,
  listBiddableSuits,
  validateUpcardBid,
} from '../../mechanics/upcardBidding';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getRanking, isLeftBower } from './ranking';
import type { EuchreData, EuchreView } from './state';

/** The `Move.choice` of a bid that is played without the partner. */
export const ALONE_CHOICE = 'alone';

export function createAloneBid(suit: Suit): Move {
  return { ...createSuitBid(suit), choice: ALONE_CHOICE };
}

export function isDealerStuck(round: EuchreData): boolean {
  return round.rules.options.stickTheDealer && countRemainingPasses(round) === 1;
}

/** The trick is empty during the dealer's discard, so any card may go. */
function listRestrictions(view: EuchreView): Restriction[] {
  return listFollowSuitRestrictions(view.state.trick, getRanking(view));
}

export function listPlayableCards(view: EuchreView): readonly Card[] {
  return listAllowedCards(getHand(view), listRestrictions(view));
}

/** Names the left bower where its printed suit would make a duty to follow suit look wrong. */
function explainRejection(view: EuchreView, move: Move, rejection: MoveRejection): MoveRejection {
  const { trump } = getContract(view);
  const leftBower = getHand(view).find((card) => isLeftBower(card, trump));
  if (rejection.code !== 'mustFollowSuit' || leftBower === undefined) return rejection;
  const isMistakenForPlain =
    move.cards.includes(leftBower) && getSuit(leftBower) === rejection.suit;
  const isOnlyTrump = rejection.suit === trump && listPlayableCards(view).length === 1;
  return isMistakenForPlain || isOnlyTrump
    ? { code: 'leftBowerIsTrump', card: leftBower }
    : rejection;
}

export function validateMove(view: EuchreView, move: Move): MoveRejection | null {
  if (!view.state.contract) {
    if (move.action === 'pass' && isDealerStuck(view)) return { code: 'dealerMustCall' };
    return validateUpcardBid(view, move);
  }
  const rejection = validateCardPlay(view, move, listRestrictions(view));
  return rejection && explainRejection(view, move, rejection);
}

export function listLegalMoves(view: EuchreView): Move[] {
  if (view.state.contract) return listPlayableCards(view).map(createPlayMove);
  const bids = listBiddableSuits(view).flatMap((suit) => [
    createSuitBid(suit),
    createAloneBid(suit),
  ]);
  return isDealerStuck(view) ? bids : [PASS_MOVE, ...bids];
}
