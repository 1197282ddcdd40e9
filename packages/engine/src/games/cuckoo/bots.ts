import type { BotContext } from '../../bots/bot';
import { evaluateShowdown } from '../../bots/livesTactics';
import { listCandidates, searchMove } from '../../bots/searchMove';
import type { Card } from '../../cards/card';
import type { Move } from '../../round/move';
import { getRankStrength } from '../../rules/rules';
import { KEEP_MOVE, SWAP_MOVE, listLegalMoves } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { findGivenCard, getSeatCard, isTopRank, type CuckooView } from './state';

function isLowCard(view: CuckooView, card: Card): boolean {
  return getRankStrength(view.rules, card) < view.rules.rankOrder.length / 2;
}

/** Swaps the lower half of the ranks, unless it has just given away a card that is lower still. */
export function chooseEasyMove(view: CuckooView): Move {
  const { rules } = view;
  const card = getSeatCard(view, view.seatIndex);
  const givenCard = findGivenCard(view);
  const isSafe =
    givenCard !== null && getRankStrength(rules, givenCard) < getRankStrength(rules, card);
  return isLowCard(view, card) && !isSafe ? SWAP_MOVE : KEEP_MOVE;
}

/** Reads the turns so far: a seat keeps a high card, tries to swap a low one, and gets no king. */
function canHoldCard(view: CuckooView, seatIndex: number, card: Card): boolean {
  const { outcomes, activeSeatIndexes } = view.state;
  const turnIndex = activeSeatIndexes.indexOf(seatIndex);
  switch (outcomes[turnIndex]) {
    case 'kept':
      // After a swap, the seat holds the card that its neighbour did not want.
      return isLowCard(view, card) === (outcomes[turnIndex - 1] === 'swapped');
    case 'refused':
      return isLowCard(view, card);
    case 'swapped':
      return !isTopRank(view.rules, card);
    default:
      return true;
  }
}

export function chooseHardMove(view: CuckooView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listCandidates(chooseEasyMove(view), listLegalMoves()),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: (seatIndex, card) => canHoldCard(view, seatIndex, card),
    evaluate: (round) => evaluateShowdown(round, view.seatIndex),
  });
}
