import type { BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { SUITS, getSuit, type Card } from '../../cards/card';
import { findMaxBy, findMinBy, groupBy } from '../../collections/arrays';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getCardValue } from '../../rules/rules';
import { createBidMove, listOpenContracts } from './auction';
import { listPlayableCards } from './cardPlay';
import { chooseCard } from './cardTactics';
import { MISERE_MOVE, listDeclarationMoves } from './declarations';
import { chooseBid, chooseCall, chooseDiscard, listJustifiedContracts } from './handEvaluation';
import { createHoldConstraint, createZoneConstraint } from './inference';
import { SLAM_MOVE } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { getRanking, getWinningBid, isOudler, type TarotView } from './state';

/** Hard tries out the contracts that its hand misses by at most this much strength. */
const BID_ALLOWANCE = 6;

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

function listSearchMoves(view: TarotView): Move[] {
  switch (view.state.phase) {
    case 'bidding': {
      const justifiedContracts = listJustifiedContracts(view, BID_ALLOWANCE);
      const contracts = listOpenContracts(view).filter((item) => justifiedContracts.includes(item));
      return [PASS_MOVE, ...contracts.map(createBidMove)];
    }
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

export function chooseHardMove(view: TarotView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listCandidates(chooseEasyMove(view), listSearchMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: createHoldConstraint(view),
    canContain: createZoneConstraint(view),
  });
}
