import type { BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { chooseDuckingCard, chooseWinningCard, estimateTricks } from '../../bots/trickBidTactics';
import { excludeEquivalentCards } from '../../bots/trickCounting';
import { countWhere, createRange, findMinBy } from '../../collections/arrays';
import { createTrickBidMove, getBid, isBidding } from '../../mechanics/trickBidding';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { createPlayMove, type Move } from '../../round/move';
import { findForbiddenBid, listLegalMoves, listPlayableCards } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { getRanking, type OhHellView } from './state';

/** Rounds the estimate down a little, because losing a trick is easier than winning one. */
const BID_CAUTION = 0.15;
/** Hard compares the bids that are at most this far from its estimate. */
const BID_RANGE = 2;

/** Returns the legal bid nearest to the tricks that the hand is likely to take. */
export function estimateBid(view: OhHellView): number {
  const estimate = estimateTricks(view, getRanking(view)) - BID_CAUTION;
  const forbiddenBid = findForbiddenBid(view);
  const bids = createRange(view.state.handSize + 1).filter((bid) => bid !== forbiddenBid);
  return findMinBy(bids, (bid) => Math.abs(bid - estimate));
}

function needsTricks(view: OhHellView): boolean {
  const { seatIndex, state } = view;
  const bid = getBid(view, seatIndex);
  const trickCount = countWhere(state.completedTricks, (trick) => trick.winnerIndex === seatIndex);
  const profitsFromMore = trickCount > bid && view.rules.options.missedBidScoring !== 'penalty';
  return trickCount < bid || profitsFromMore;
}

/** Bids its likely tricks, takes them as early as it can, then ducks. */
export function chooseEasyMove(view: OhHellView): Move {
  if (isBidding(view)) return createTrickBidMove(estimateBid(view));
  const chooseCard = needsTricks(view) ? chooseWinningCard : chooseDuckingCard;
  return createPlayMove(chooseCard(view, listPlayableCards(view), getRanking(view)));
}

function listSearchMoves(view: OhHellView): Move[] {
  const moves = listCandidates(chooseEasyMove(view), listLegalMoves(view));
  if (!isBidding(view)) {
    const cards = moves.flatMap((move) => move.cards);
    return excludeEquivalentCards(view, cards, getRanking(view), () => 0).map(createPlayMove);
  }
  const estimate = estimateBid(view);
  return moves.filter(({ bidValue = 0 }) => Math.abs(bidValue - estimate) <= BID_RANGE);
}

export function chooseHardMove(view: OhHellView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listSearchMoves(view),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: createVoidConstraint(view, getRanking(view)),
  });
}
