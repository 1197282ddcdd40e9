import type { BotContext } from '../../bots/bot';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import { getCopyNumber, isJoker, type Card } from '../../cards/card';
import { getItem, listCombinations } from '../../collections/arrays';
import { isPlayedForTricks } from '../../mechanics/roundGoal';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { createPlayMove, type Move } from '../../round/move';
import type { SeatView } from '../../round/round';
import { getHand } from '../../round/zones';
import { getCardValue, getDeck } from '../../rules/rules';
import { listDistinctCards, listRatedCards } from './cardRating';
import { chooseCard, rankPassCards } from './cardTactics';
import { createPassMove } from './legalMoves';
import { searchPass } from './passRating';
import { applyMove, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules } from './rules';
import { PASS_CARD_COUNT, QUEEN_OF_SPADES, getRanking, isPassing, type HeartsView } from './state';

/** With more cards than this in hand, playouts are too noisy to improve on the rating. */
const MAX_SEARCH_HAND_SIZE = 7;
/** The number of best rated cards that the search compares. */
const MAX_CANDIDATE_COUNT = 3;
/** The noise of a playout grows with the cards left, and so does the lead that a move needs. */
const MIN_ADVANTAGE_PER_CARD = 0.04;
const PASS_CANDIDATE_CARD_COUNT = 4;
const STANDARD_RULES = createRules(DEFAULT_OPTIONS);

export function chooseEasyMove(view: HeartsView): Move {
  if (isPassing(view)) return createPassMove(rankPassCards(view).slice(0, PASS_CARD_COUNT));
  return createPlayMove(chooseCard(view));
}

/** The margin alone makes light of another seat's moon, which brings a lost match nearer. */
export function evaluatePoints(view: SeatView, points: readonly number[]): number {
  const margin = getPointMargin(view, points);
  if (isPlayedForTricks(view.rules)) return margin;
  return (margin - getItem(points, view.seatIndex)) / 2;
}

/** The ratings are fitted to the standard penalties, without trumps, jokers or further copies. */
function isRatingValid({ rules, seatCount }: HeartsView): boolean {
  const isStandardCard = (card: Card): boolean =>
    !isJoker(card) &&
    getCopyNumber(card) === 1 &&
    getCardValue(rules, card) === getCardValue(STANDARD_RULES, card);
  const deck = getDeck(rules, seatCount);
  const hasStandardCards = deck.includes(QUEEN_OF_SPADES) && deck.every(isStandardCard);
  return hasStandardCards && rules.trump === 'none' && !isPlayedForTricks(rules);
}

function listSearchMoves(view: HeartsView): Move[] {
  if (isPassing(view)) {
    const cards = rankPassCards(view).slice(0, PASS_CANDIDATE_CARD_COUNT);
    const moves = listCombinations(cards, PASS_CARD_COUNT).map(createPassMove);
    return listCandidates(chooseEasyMove(view), moves);
  }
  if (!isRatingValid(view)) return listDistinctCards(view).map(createPlayMove);
  const candidateCount = getHand(view).length > MAX_SEARCH_HAND_SIZE ? 1 : MAX_CANDIDATE_COUNT;
  return listRatedCards(view).slice(0, candidateCount).map(createPlayMove);
}

export function chooseHardMove(view: HeartsView, context: BotContext): Generator<Move, Move> {
  if (isPassing(view) && isRatingValid(view)) return searchPass(view);
  return searchMove(view, context, {
    candidates: listSearchMoves(view),
    minAdvantage: MIN_ADVANTAGE_PER_CARD * getHand(view).length,
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: createVoidConstraint(view, getRanking(view)),
    evaluate: (_round, result) => (result ? evaluatePoints(view, result.points) : 0),
  });
}
