import { yieldMove, type BotContext } from '../../bots/bot';
import { searchMove } from '../../bots/searchMove';
import { getItem } from '../../collections/arrays';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { listRatedCards } from './cardRating';
import { chooseCard } from './cardTactics';
import { MISERE_MOVE, listDeclarationMoves } from './declarations';
import { chooseRatedDiscard } from './discardRating';
import { chooseBid, chooseCall, listJustifiedContracts } from './handEvaluation';
import { chooseHardBid } from './hardBid';
import { createHoldConstraint, createZoneConstraint } from './inference';
import { SLAM_MOVE } from './legalMoves';
import { countOutcome } from './outcome';
import { excludeExposedPetit } from './petitSafety';
import { applyMove, getPrompt } from './round';
import { sumBonusPoints } from './scoring';
import { getWinningBid, isAttacker, type TarotRound, type TarotView } from './state';

/** With more cards than this in hand, playouts are too noisy to improve on the rating. */
const MAX_SEARCH_HAND_SIZE = 7;
/** The number of best rated cards that the search compares. */
const MAX_CANDIDATE_COUNT = 4;
/** What making the contract adds to a playout's value, in card points. */
const CONTRACT_WEIGHT = 8;
/** The noise of a playout grows with the cards left, and so does the lead that a move needs. */
const MIN_ADVANTAGE_PER_CARD = 0.07;
/** The hand size at which a decision gets the game's playout budget; shorter playouts get more. */
const BUDGET_HAND_SIZE = 14;
const MAX_BUDGET_SCALE = 2;

/** A misère is always worth declaring; a poignée only to the taker, who expects to win. */
function chooseDeclaration(view: TarotView): Move | undefined {
  const moves = listDeclarationMoves(view);
  const isTaker = view.seatIndex === getWinningBid(view).takerIndex;
  return isTaker ? moves.at(-1) : moves.find((move) => move === MISERE_MOVE);
}

export function chooseEasyMove(view: TarotView): Move {
  switch (view.state.phase) {
    case 'bidding':
      return chooseBid(view);
    case 'calling':
      return chooseCall(view);
    case 'discarding':
      return chooseRatedDiscard(view);
    case 'announcing':
      return PASS_MOVE;
    case 'playing':
      return chooseDeclaration(view) ?? createPlayMove(chooseCard(view));
  }
}

/** Values a playout for the side of `seatIndex`, with less noise than the score itself has. */
export function evaluateRound(round: TarotRound, seatIndex: number): number {
  const outcome = countOutcome(round);
  const margin = outcome.cardPoints - outcome.targetPoints;
  const contractValue = margin >= 0 ? CONTRACT_WEIGHT : -CONTRACT_WEIGHT;
  const value = margin + contractValue + sumBonusPoints(outcome);
  return isAttacker(round, seatIndex) ? value : -value;
}

function searchCandidates(
  view: TarotView,
  context: BotContext,
  candidates: readonly Move[],
): Generator<Move, Move> {
  const handSize = getHand(view).length;
  const budgetScale = Math.min(MAX_BUDGET_SCALE, BUDGET_HAND_SIZE / handSize);
  const scaledContext = { ...context, playoutBudget: context.playoutBudget * budgetScale };
  return searchMove(view, scaledContext, {
    candidates,
    minAdvantage: MIN_ADVANTAGE_PER_CARD * handSize,
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: createHoldConstraint(view),
    canContain: createZoneConstraint(view),
    evaluate: (round) => evaluateRound(round, view.seatIndex),
  });
}

function chooseHardPlay(view: TarotView, context: BotContext): Generator<Move, Move> {
  const declaration = chooseDeclaration(view);
  if (declaration) return yieldMove(declaration);
  const cards = excludeExposedPetit(view, listRatedCards(view));
  const moves = cards.slice(0, MAX_CANDIDATE_COUNT).map(createPlayMove);
  if (getHand(view).length > MAX_SEARCH_HAND_SIZE) return yieldMove(getItem(moves, 0));
  return searchCandidates(view, context, moves);
}

export function chooseHardMove(view: TarotView, context: BotContext): Generator<Move, Move> {
  switch (view.state.phase) {
    case 'bidding':
      return yieldMove(chooseHardBid(view));
    case 'calling':
      return yieldMove(chooseCall(view));
    case 'discarding':
      return yieldMove(chooseRatedDiscard(view));
    case 'announcing':
      return listJustifiedContracts(view).includes('gardeContre')
        ? searchCandidates(view, context, [PASS_MOVE, SLAM_MOVE])
        : yieldMove(PASS_MOVE);
    case 'playing':
      return chooseHardPlay(view, context);
  }
}
