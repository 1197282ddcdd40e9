import type { BotContext } from '../../bots/bot';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import { getFace, getRank, getSuit, type Card } from '../../cards/card';
import { findMaxBy, getItem, sumBy } from '../../collections/arrays';
import { listWonCardsBySide } from '../../mechanics/sideCards';
import type { Move } from '../../round/move';
import { listSeats } from '../../round/seats';
import { STOCK_ZONE, getCards, getSeatHand } from '../../round/zones';
import { getCardValue, sumCardValues } from '../../rules/rules';
import { getCaptureTotal, isAceSweep } from './captures';
import { getCapturedCards, listLegalMoves } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { ESCOBA_TOTAL } from './rules';
import { PRIMIERA_COURT_VALUE, getPrimieraValue } from './scoring';
import { COINS, SETTEBELLO, getLayout, type ScopaRound, type ScopaView } from './state';

// Estimates of what each thing is worth, where one plain card is 1.
const COIN_WORTH = 2;
const NAPOLA_COIN_WORTH = 4;
const POINT_WORTH = 12;
/** Applies to the square of the primiera value above a court's, so that sevens stand out. */
const PRIMIERA_WEIGHT = 0.03;
/** The probability that the next seat holds the card that sweeps a small layout. */
const SWEEP_PROBABILITY = 0.3;
/** The probability that an opponent captures a card that is laid down. */
const LOSS_PROBABILITY = 0.5;
/** A larger hand, as in Scopone, has longer playouts and so gets fewer of them. */
const FULL_BUDGET_HAND_SIZE = 6;
const NAPOLA_RANKS = ['A', '2', '3'];
const HIGHEST_CARD = 'KD';

function getCardWorth(view: ScopaView, card: Card): number {
  const plainWorth = 1 + PRIMIERA_WEIGHT * (getPrimieraValue(card) - PRIMIERA_COURT_VALUE) ** 2;
  if (getSuit(card) !== COINS) return plainWorth;
  if (getFace(card) === SETTEBELLO) return plainWorth + COIN_WORTH + POINT_WORTH;
  const startsNapola = view.rules.options.napola && NAPOLA_RANKS.includes(getRank(card));
  return plainWorth + (startsNapola ? NAPOLA_COIN_WORTH : COIN_WORTH);
}

/** Says whether one card could capture a whole layout whose values add up to `layoutTotal`. */
function canBeSwept(view: ScopaView, layoutTotal: number): boolean {
  const kingTotal = getCaptureTotal(view.rules, HIGHEST_CARD);
  if (view.rules.options.fifteen) return layoutTotal >= kingTotal && layoutTotal < ESCOBA_TOTAL;
  return layoutTotal > 0 && layoutTotal <= kingTotal;
}

function evaluateMove(view: ScopaView, move: Move, layoutTotal: number): number {
  const { rules } = view;
  const card = getItem(move.cards, 0);
  const capturedCards = getCapturedCards(move);
  const isCapture = capturedCards.length > 0;
  const remainingTotal = isCapture
    ? layoutTotal - sumCardValues(rules, capturedCards)
    : layoutTotal + getCardValue(rules, card);
  const sweepRisk = canBeSwept(view, remainingTotal) ? SWEEP_PROBABILITY * POINT_WORTH : 0;
  if (!isCapture) return -LOSS_PROBABILITY * getCardWorth(view, card) - sweepRisk;

  const isScopa = remainingTotal === 0 && !isAceSweep(rules, getLayout(view), card);
  const worth = getCardWorth(view, card) + sumBy(capturedCards, (item) => getCardWorth(view, item));
  return worth + (isScopa ? POINT_WORTH : 0) - sweepRisk;
}

/** Takes the most valuable cards that it can, and avoids leaving an easy scopa. */
export function chooseEasyMove(view: ScopaView): Move {
  const layoutTotal = sumCardValues(view.rules, getLayout(view));
  return findMaxBy(listLegalMoves(view), (move) => evaluateMove(view, move, layoutTotal));
}

/** Estimates each side's score from the cards that it has captured so far. */
function evaluateStoppedRound(view: ScopaView, round: ScopaRound): number {
  const points = listWonCardsBySide(round).map((cards, sideIndex) => {
    const cardPoints = sumBy(cards, (card) => getCardWorth(view, card)) / POINT_WORTH;
    return cardPoints + getItem(round.state.sweepCounts, sideIndex);
  });
  return getPointMargin(view, points);
}

/** Stops early playouts soon after the next deal, because later deals add only noise. */
function getPlayoutMoveLimit(view: ScopaView): number | undefined {
  if (getCards(view, STOCK_ZONE).length === 0) return undefined;
  return (
    sumBy(listSeats(view), (seatIndex) => getSeatHand(view, seatIndex).length) + view.seatCount - 1
  );
}

export function chooseHardMove(view: ScopaView, context: BotContext): Generator<Move, Move> {
  const budgetScale = Math.min(1, FULL_BUDGET_HAND_SIZE / getSeatHand(view, view.seatIndex).length);
  const scaledContext = { ...context, playoutBudget: context.playoutBudget * budgetScale };
  return searchMove(view, scaledContext, {
    candidates: listCandidates(chooseEasyMove(view), listLegalMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    maxPlayoutMoveCount: getPlayoutMoveLimit(view),
    evaluate: (round, result) =>
      result ? getPointMargin(view, result.points) : evaluateStoppedRound(view, round),
  });
}
