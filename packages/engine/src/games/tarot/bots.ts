import { yieldMove, type BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { SUITS, getSuit, type Card } from '../../cards/card';
import { findMaxBy, findMinBy, groupBy } from '../../collections/arrays';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { createBidMove, listOpenContracts } from './auction';
import { listPlayableCards } from './cardPlay';
import { chooseCard } from './cardTactics';
import { MISERE_MOVE, listDeclarationMoves } from './declarations';
import { chooseBid, chooseCall, chooseDiscard, listJustifiedContracts } from './handEvaluation';
import { createHoldConstraint, createZoneConstraint } from './inference';
import { SLAM_MOVE } from './legalMoves';
import { countOutcome } from './outcome';
import { applyMove, getPrompt } from './round';
import { sumBonusPoints } from './scoring';
import {
  getRanking,
  getWinningBid,
  isAttacker,
  isOudler,
  type TarotRound,
  type TarotView,
} from './state';

/** Hard requires this much more strength than Easy for a petite, which often fails. */
const PETITE_CAUTION = 4;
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
      return chooseDiscard(view);
    case 'announcing':
      return PASS_MOVE;
    case 'playing':
      return chooseDeclaration(view) ?? createPlayMove(chooseCard(view));
  }
}

/** Keeps the oudlers, and the lowest and highest of the other cards of each suit. */
function listDistinctCards(view: TarotView): Card[] {
  const { getStrength } = getRanking(view);
  const cards = listPlayableCards(view);
  const ordinaryCards = cards.filter((card) => !isOudler(card));
  const extremes = [...groupBy(ordinaryCards, getSuit)].flatMap(([suit, suitCards]) => {
    const lowest = findMinBy(suitCards, getStrength);
    const highest = findMaxBy(suitCards, getStrength);
    const differs = getCardValue(view.rules, highest) > getCardValue(view.rules, lowest);
    return differs || suit === 'T' ? [lowest, highest] : [lowest];
  });
  return [...new Set([...cards.filter(isOudler), ...extremes])];
}

/** Takes a garde where it expects to win, since that doubles the gain, and otherwise passes. */
function chooseHardBid(view: TarotView): Move {
  const contract = listJustifiedContracts(view).at(-1);
  const isMarginal = listJustifiedContracts(view, -PETITE_CAUTION).length === 0;
  if (contract === undefined || isMarginal) return PASS_MOVE;
  const bid = contract === 'petite' ? 'garde' : contract;
  return listOpenContracts(view).includes(bid) ? createBidMove(bid) : PASS_MOVE;
}

function listSearchMoves(view: TarotView): Move[] {
  switch (view.state.phase) {
    case 'bidding':
    case 'calling':
      return [];
    case 'discarding':
      return SUITS.map((suit) => chooseDiscard(view, suit));
    case 'announcing':
      return listJustifiedContracts(view).includes('gardeContre') ? [SLAM_MOVE] : [];
    case 'playing':
      return chooseDeclaration(view) ? [] : listDistinctCards(view).map(createPlayMove);
  }
}

/** Values a playout for the side of `seatIndex`, with less noise than the score itself has. */
function evaluateRound(round: TarotRound, seatIndex: number): number {
  const outcome = countOutcome(round);
  const margin = outcome.cardPoints - outcome.targetPoints;
  const contractValue = margin >= 0 ? CONTRACT_WEIGHT : -CONTRACT_WEIGHT;
  const value = margin + contractValue + sumBonusPoints(outcome);
  return isAttacker(round, seatIndex) ? value : -value;
}

export function chooseHardMove(view: TarotView, context: BotContext): Generator<Move, Move> {
  if (view.state.phase === 'bidding') return yieldMove(chooseHardBid(view));
  const handSize = getHand(view).length;
  const budgetScale = Math.min(MAX_BUDGET_SCALE, BUDGET_HAND_SIZE / handSize);
  const scaledContext = { ...context, playoutBudget: context.playoutBudget * budgetScale };
  return searchMove(view, scaledContext, {
    candidates: listCandidates(chooseEasyMove(view), listSearchMoves(view)),
    minAdvantage: MIN_ADVANTAGE_PER_CARD * handSize,
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: createHoldConstraint(view),
    canContain: createZoneConstraint(view),
    evaluate: (round) => evaluateRound(round, view.seatIndex),
  });
}
