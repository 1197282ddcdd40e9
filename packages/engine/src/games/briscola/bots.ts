import { yieldMove, type BotContext } from '../../bots/bot';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import type { Card } from '../../cards/card';
import { findMaxBy, sumBy } from '../../collections/arrays';
import { beatsCard, type CardRanking } from '../../mechanics/cardRanking';
import { isPlayedForTricks } from '../../mechanics/roundGoal';
import { isSameSide, listTeamSeats } from '../../mechanics/sideCards';
import { findWinningPlay } from '../../mechanics/tricks';
import { createPlayMove, type Move } from '../../round/move';
import { STOCK_ZONE, getCards, getHand, getSeatHand } from '../../round/zones';
import { getHandSize } from '../../rules/custom/deckMeasures';
import { getCardValue, sumCardValues } from '../../rules/rules';
import { addWinBonus } from './endgame';
import { findSwapMove, listLegalMoves } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { getRanking, sumSidePoints, type BriscolaRound, type BriscolaView } from './state';
import { chooseTwoSeatMove } from './twoSeatBot';

/** The probability that a winning card keeps the trick while an opponent has yet to play. */
const TRUMP_HOLD_PROBABILITY = 0.85;
const PLAIN_HOLD_PROBABILITY = 0.25;
/** The probability that a partner who has yet to play takes the trick from an opponent. */
const PARTNER_WIN_PROBABILITY = 0.3;
/** The points that keeping a trump is expected to win in a later trick. */
const TRUMP_KEEP_VALUE = 5;
const TRUMP_STRENGTH_WEIGHT = 0.5;
const PLAIN_STRENGTH_WEIGHT = 0.05;
/** In card points: what each trick is worth in a custom game that is played for tricks. */
const TRICK_STAKE = 10;
const LOOKAHEAD_TRICK_COUNT = 2;
/** The two-seat endgame grows factorially with the hand, which a custom game may enlarge. */
const MAX_SOLVED_HAND_SIZE = 3;
/** With at most this many draws left for each seat, Hard plays the round out. */
const ENDGAME_DRAW_COUNT = 3;

/** Estimates the probability that the viewer's side takes the trick if the viewer plays `card`. */
function estimateWinProbability(view: BriscolaView, card: Card, ranking: CardRanking): number {
  const { trick } = view.state;
  const winningPlay = findWinningPlay(trick, ranking);
  const takesLead = !winningPlay || beatsCard(card, winningPlay.card, ranking);
  const isSideWinning = takesLead || isSameSide(view, winningPlay.seatIndex, view.seatIndex);
  const remainingSeatCount = view.seatCount - trick.cards.length - 1;
  if (!isSideWinning) {
    const hasPartnerToPlay = remainingSeatCount >= view.scores.length;
    return hasPartnerToPlay ? PARTNER_WIN_PROBABILITY : 0;
  }
  if (remainingSeatCount === 0) return 1;
  const isTrump = ranking.getSuit(takesLead ? card : winningPlay.card) === ranking.trump;
  return isTrump ? TRUMP_HOLD_PROBABILITY : PLAIN_HOLD_PROBABILITY;
}

function getKeepValue(view: BriscolaView, card: Card, ranking: CardRanking): number {
  const strength = ranking.getStrength(card);
  if (ranking.getSuit(card) !== ranking.trump) return PLAIN_STRENGTH_WEIGHT * strength;
  return TRUMP_KEEP_VALUE + TRUMP_STRENGTH_WEIGHT * strength + getCardValue(view.rules, card);
}

/** Weighs the points at stake in this trick against the value of keeping each card. */
export function chooseEasyMove(view: BriscolaView): Move {
  const swapMove = findSwapMove(view);
  if (swapMove) return swapMove;
  const ranking = getRanking(view);
  const trickPoints = sumCardValues(view.rules, view.state.trick.cards);
  const bestCard = findMaxBy(getHand(view), (card) => {
    const stake = isPlayedForTricks(view.rules)
      ? TRICK_STAKE
      : trickPoints + getCardValue(view.rules, card);
    const winProbability = estimateWinProbability(view, card, ranking);
    const expectedMargin = stake * winProbability - stake * (1 - winProbability);
    return expectedMargin - getKeepValue(view, card, ranking);
  });
  return createPlayMove(bestCard);
}

function evaluateFinishedRound(view: BriscolaView, round: BriscolaRound): number {
  return addWinBonus(getPointMargin(view, sumSidePoints(round)));
}

/** Credits each side with its points and with the value of the cards that it still holds. */
function evaluateStoppedRound(view: BriscolaView, round: BriscolaRound): number {
  const ranking = getRanking(view);
  const values = sumSidePoints(round).map((points, sideIndex) => {
    const heldCards = listTeamSeats(round, sideIndex).flatMap((seat) => getSeatHand(round, seat));
    return points + sumBy(heldCards, (card) => getKeepValue(view, card, ranking));
  });
  return getPointMargin(view, values);
}

/** Stops early playouts after a few tricks, because later draws add only noise. */
function getPlayoutMoveLimit(view: BriscolaView): number | undefined {
  const { seatCount } = view;
  if (getCards(view, STOCK_ZONE).length <= ENDGAME_DRAW_COUNT * seatCount) return undefined;
  return LOOKAHEAD_TRICK_COUNT * seatCount - view.state.trick.cards.length - 1;
}

export function chooseHardMove(view: BriscolaView, context: BotContext): Generator<Move, Move> {
  const easyMove = chooseEasyMove(view);
  if (easyMove.action === 'declare') return yieldMove(easyMove);
  const strategy = {
    candidates: listCandidates(easyMove, listLegalMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
  };
  // The ratings and evaluations below count card points.
  if (isPlayedForTricks(view.rules)) return searchMove(view, context, strategy);
  const isSolvable = getHandSize(view.rules, view.seatCount) <= MAX_SOLVED_HAND_SIZE;
  if (view.seatCount === 2 && isSolvable) return chooseTwoSeatMove(view, context);
  return searchMove(view, context, {
    ...strategy,
    maxPlayoutMoveCount: getPlayoutMoveLimit(view),
    evaluate: (round, result) =>
      result ? evaluateFinishedRound(view, round) : evaluateStoppedRound(view, round),
  });
}
