// Hard with two seats: it rates its cards, searches the last draws and solves the last tricks.
import { yieldMove, type BotContext } from '../../bots/bot';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import { createPlayMove, type Move } from '../../round/move';
import { getNextSeat } from '../../round/seats';
import { STOCK_ZONE, getCards, getHand, getSeatHand } from '../../round/zones';
import { chooseRatedCard } from './cardRating';
import { addWinBonus, chooseEndgameCard, solveEndgame } from './endgame';
import { applyMove, getPrompt } from './round';
import { sumSidePoints, type BriscolaRound, type BriscolaView } from './state';

/** With more cards than this in the stock, playouts are too noisy to improve on the rating. */
const MAX_SEARCH_STOCK_SIZE = 8;
/** In card points: the lead over the rated card that another card needs in the search. */
const MIN_ADVANTAGE = 1;

/** Values a playout that has stopped at the last draw. */
function evaluateEndgame(view: BriscolaView, round: BriscolaRound): number {
  const leaderIndex = round.state.currentSeatIndex;
  const leaderMargin = solveEndgame(round, {
    hand: getSeatHand(round, leaderIndex),
    otherHand: getSeatHand(round, getNextSeat(round, leaderIndex)),
  });
  const endgameMargin = leaderIndex === view.seatIndex ? leaderMargin : -leaderMargin;
  return addWinBonus(getPointMargin(view, sumSidePoints(round)) + endgameMargin);
}

export function chooseTwoSeatMove(view: BriscolaView, context: BotContext): Generator<Move, Move> {
  const stockSize = getCards(view, STOCK_ZONE).length;
  if (stockSize === 0) return yieldMove(createPlayMove(chooseEndgameCard(view)));
  const ratedMove = createPlayMove(chooseRatedCard(view));
  if (stockSize > MAX_SEARCH_STOCK_SIZE) return yieldMove(ratedMove);
  return searchMove(view, context, {
    candidates: listCandidates(ratedMove, getHand(view).map(createPlayMove)),
    minAdvantage: MIN_ADVANTAGE,
    getPrompt,
    applyMove,
    choosePlayoutMove: (playoutView) => createPlayMove(chooseRatedCard(playoutView)),
    // Each card played is replaced from the stock, and the candidate is the first of them.
    maxPlayoutMoveCount: stockSize - view.state.trick.cards.length - 1,
    evaluate: (round) => evaluateEndgame(view, round),
  });
}
