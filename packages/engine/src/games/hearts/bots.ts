import type { BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { filterBySuit, getFace, getSuit, type Card } from '../../cards/card';
import { findMaxBy, findMinBy, listCombinations, sortBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { findWinningPlay } from '../../mechanics/tricks';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue, getRankStrength, sumCardValues } from '../../rules/rules';
import { createPassMove, listLegalMoves, listPlayableCards } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { PASS_CARD_COUNT, QUEEN_OF_SPADES, getRanking, isPassing, type HeartsView } from './state';

/** How many ranks of strength one penalty point outweighs. */
const POINT_WEIGHT = 2;
/** The extra risk, in ranks, of a spade that would win a trick holding the queen. */
const HIGH_SPADE_RISK = 10;
const PASS_CANDIDATE_CARD_COUNT = 6;

function isQueenOutstanding(view: HeartsView): boolean {
  return !view.state.completedTricks.some((trick) => trick.cards.includes(QUEEN_OF_SPADES));
}

/** Estimates how much the viewer stands to lose by winning a trick with `card`, or keeping it. */
function getRisk(view: HeartsView, card: Card): number {
  const { rules } = view;
  const strength = getRankStrength(rules, card);
  const beatsQueen = getSuit(card) === 'S' && strength > getRankStrength(rules, QUEEN_OF_SPADES);
  const spadeRisk = beatsQueen && isQueenOutstanding(view) ? HIGH_SPADE_RISK : 0;
  return strength + POINT_WEIGHT * getCardValue(rules, card) + spadeRisk;
}

/** Lists the hand from the best card to pass. Low spades stay, as cover against the queen. */
function rankPassCards(view: HeartsView): Card[] {
  const hand = getHand(view);
  const queenStrength = getRankStrength(view.rules, QUEEN_OF_SPADES);
  return sortBy(hand, (card) => {
    const suit = getSuit(card);
    const isLowSpade = suit === 'S' && getRankStrength(view.rules, card) < queenStrength;
    return isLowSpade ? hand.length : filterBySuit(hand, suit).length - getRisk(view, card);
  });
}

function chooseLead(view: HeartsView, cards: readonly Card[]): Card {
  const hand = getHand(view);
  const holdsQueen = hand.some((card) => getFace(card) === QUEEN_OF_SPADES);
  return findMinBy(cards, (card) => {
    const exposesQueen = holdsQueen && getSuit(card) === 'S';
    const givesAwayBonus = getCardValue(view.rules, card) < 0;
    if (exposesQueen || givesAwayBonus) return Math.abs(getRisk(view, card)) + HIGH_SPADE_RISK;
    return getRisk(view, card);
  });
}

function chooseFollow(view: HeartsView, cards: readonly Card[], winningCard: Card): Card {
  const { rules, state } = view;
  const ranking = getRanking(view);
  const winners = cards.filter((card) => beatsCard(card, winningCard, ranking));
  const losers = cards.filter((card) => !winners.includes(card));
  const safeWinners = winners.filter((card) => getCardValue(rules, card) <= 0);
  const isLastToPlay = state.trick.cards.length === view.seatCount - 1;
  const isTrickHarmless = sumCardValues(rules, state.trick.cards) <= 0;
  const canShedPenalty = losers.some((card) => getCardValue(rules, card) > 0);

  const isSafeToWin = isTrickHarmless && (isLastToPlay || state.completedTricks.length === 0);
  if (isSafeToWin && !canShedPenalty && safeWinners.length > 0) {
    return findMaxBy(safeWinners, (card) => ranking.getStrength(card) - getCardValue(rules, card));
  }
  if (losers.length > 0) return findMaxBy(losers, (card) => getRisk(view, card));
  const candidates = safeWinners.length > 0 ? safeWinners : winners;
  return isLastToPlay
    ? findMaxBy(candidates, ranking.getStrength)
    : findMinBy(candidates, ranking.getStrength);
}

/** Passes its most dangerous cards, leads low, ducks when it can and sheds penalties when void. */
export function chooseEasyMove(view: HeartsView): Move {
  if (isPassing(view)) return createPassMove(rankPassCards(view).slice(0, PASS_CARD_COUNT));
  const cards = listPlayableCards(view);
  const winningPlay = findWinningPlay(view.state.trick, getRanking(view));
  return createPlayMove(
    winningPlay ? chooseFollow(view, cards, winningPlay.card) : chooseLead(view, cards),
  );
}

function listSearchMoves(view: HeartsView): Move[] {
  if (!isPassing(view)) return listLegalMoves(view);
  const cards = rankPassCards(view).slice(0, PASS_CANDIDATE_CARD_COUNT);
  return listCombinations(cards, PASS_CARD_COUNT).map(createPassMove);
}

export function chooseHardMove(view: HeartsView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listCandidates(chooseEasyMove(view), listSearchMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: createVoidConstraint(view, getRanking(view)),
  });
}
