import type { BotContext } from '../../bots/bot';
import { listUnknownCards } from '../../bots/sampleRound';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import type { Card } from '../../cards/card';
import { excludeItems, findMaxBy, getItem } from '../../collections/arrays';
import { isSameSide } from '../../mechanics/sideCards';
import { shuffleItems } from '../../random/random';
import { createPlayMove, type Move } from '../../round/move';
import { getSeatSide } from '../../round/seats';
import { getCards, getHand } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { listPlayCombinations, scoreHand, sumPoints } from './combinations';
import { COUNT_MOVE, GO_MOVE, listLegalMoves } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { HAND_SIZE } from './rules';
import {
  RUN_ZONE,
  findWinningSide,
  getCount,
  listPlayableCards,
  type CribbageRound,
  type CribbageView,
} from './state';

/** From these counts, any ten-point card makes 15 or 31. */
const EXPOSED_COUNTS = [5, 21];
const EXPOSED_COUNT_PENALTY = 0.5;
/** Breaks ties toward high cards, which keeps the low ones for the go. */
const CARD_VALUE_WEIGHT = 0.01;
/** What a won game is worth to the search, in points. */
const WIN_VALUE = 100;

function rateCard(view: CribbageView, card: Card): number {
  const value = getCardValue(view.rules, card);
  const points = sumPoints(listPlayCombinations(view.rules, [...getCards(view, RUN_ZONE), card]));
  const penalty = EXPOSED_COUNTS.includes(getCount(view) + value) ? EXPOSED_COUNT_PENALTY : 0;
  return points - penalty + value * CARD_VALUE_WEIGHT;
}

/** Keeps the four cards that score most as they stand, and pegs what is on offer. */
export function chooseEasyMove(view: CribbageView): Move {
  if (view.state.phase === 'show') return COUNT_MOVE;
  if (view.state.phase === 'discard') {
    return findMaxBy(listLegalMoves(view), (move) =>
      scoreHand(view.rules, excludeItems(getHand(view), move.cards), null),
    );
  }
  const cards = listPlayableCards(view, view.seatIndex);
  if (cards.length === 0) return GO_MOVE;
  return createPlayMove(findMaxBy(cards, (card) => rateCard(view, card)));
}

/** Averages the hand and the crib over every starter in turn, with random cards in the crib. */
function* searchDiscard(view: CribbageView, context: BotContext): Generator<Move, Move> {
  const { rules } = view;
  const unknownCards = listUnknownCards(view);
  const cribSign = isSameSide(view, view.seatIndex, view.dealerIndex) ? 1 : -1;
  const candidates = listLegalMoves(view).map((move) => ({
    move,
    keptCards: excludeItems(getHand(view), move.cards),
    totalPoints: 0,
  }));
  let bestMove = chooseEasyMove(view);
  for (let sampleIndex = 0; sampleIndex < context.playoutBudget; sampleIndex += 1) {
    const starter = getItem(unknownCards, sampleIndex % unknownCards.length);
    const otherCards = shuffleItems(excludeItems(unknownCards, [starter]), context.random);
    for (const candidate of candidates) {
      const { move, keptCards } = candidate;
      const crib = [...move.cards, ...otherCards.slice(0, HAND_SIZE - move.cards.length)];
      const cribPoints = scoreHand(rules, crib, starter, true);
      candidate.totalPoints += scoreHand(rules, keptCards, starter) + cribSign * cribPoints;
    }
    // Until every starter has been tried, the totals favour the first ones.
    if (sampleIndex + 1 >= unknownCards.length) {
      bestMove = findMaxBy(candidates, (candidate) => candidate.totalPoints).move;
    }
    yield bestMove;
  }
  return bestMove;
}

function evaluateRound(view: CribbageView, round: CribbageRound): number {
  const winnerIndex = findWinningSide(round);
  if (winnerIndex === null) return getPointMargin(view, round.state.playPoints);
  return winnerIndex === getSeatSide(view, view.seatIndex) ? WIN_VALUE : -WIN_VALUE;
}

export function chooseHardMove(view: CribbageView, context: BotContext): Generator<Move, Move> {
  if (view.state.phase === 'discard') return searchDiscard(view, context);
  return searchMove(view, context, {
    candidates: listCandidates(chooseEasyMove(view), listLegalMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: (seatIndex, card) =>
      getCardValue(view.rules, card) > getItem(view.state.excludedValues, seatIndex),
    evaluate: (round) => evaluateRound(view, round),
  });
}
