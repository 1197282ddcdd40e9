import type { Card, Rank } from '../../cards/card';
import { getLastItem } from '../../collections/arrays';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import {
  MAX_CLAIM_SIZE,
  getOpenClaim,
  isTrueCard,
  listClaimableRanks,
  type CheatView,
} from './state';

export const CHALLENGE_MOVE: Move = { action: 'declare', cards: [] };

export function createClaimMove(cards: Card[], claimedRank: Rank): Move {
  return { action: 'play', cards, claimedRank };
}

/** Lists the viewer's cards of `rank`, as many as one claim may hold. */
export function listTrueCards(view: CheatView, rank: Rank): Card[] {
  return getHand(view)
    .filter((card) => isTrueCard(card, rank))
    .slice(0, MAX_CLAIM_SIZE);
}

function validateClaim(view: CheatView, move: Move): MoveRejection | null {
  const { action, cards, claimedRank } = move;
  if (action !== 'play') return UNAVAILABLE_MOVE;
  if (cards.length === 0 || cards.length > MAX_CLAIM_SIZE) {
    return { code: 'wrongClaimSize', value: MAX_CLAIM_SIZE };
  }
  const ranks = listClaimableRanks(view);
  if (claimedRank === undefined || !ranks.includes(claimedRank)) {
    return { code: 'wrongClaimedRank', rank: getLastItem(ranks) };
  }
  return validateHandMove(view, move, 'play', cards.length);
}

export function validateMove(view: CheatView, move: Move): MoveRejection | null {
  if (getOpenClaim(view) === null) return validateClaim(view, move);
  return validateHandMove(view, move, move.action === 'declare' ? 'declare' : 'pass', 0);
}

/** Of the possible claims, lists each single card and the whole true set, for every rank. */
export function listLegalMoves(view: CheatView): Move[] {
  if (getOpenClaim(view)) return [PASS_MOVE, CHALLENGE_MOVE];
  return listClaimableRanks(view).flatMap((rank) => {
    const trueCards = listTrueCards(view, rank);
    const singles = getHand(view).map((card) => [card]);
    const sets = trueCards.length > 1 ? [trueCards, ...singles] : singles;
    return sets.map((cards) => createClaimMove(cards, rank));
  });
}
