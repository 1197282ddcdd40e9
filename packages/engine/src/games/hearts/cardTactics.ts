// The card play of a sensible casual player.
import { chooseWinningCard, getCardPower } from '../../bots/trickBidTactics';
import { filterBySuit, getFace, getSuit, type Card } from '../../cards/card';
import { findMaxBy, findMinBy, getItem, sortBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { isPlayedForTricks } from '../../mechanics/roundGoal';
import { findWinningPlay } from '../../mechanics/tricks';
import { getHand } from '../../round/zones';
import { getCardValue, getRankStrength, sumCardValues } from '../../rules/rules';
import { listPlayableCards } from './legalMoves';
import { QUEEN_OF_SPADES, getRanking, type HeartsView } from './state';

/** How many ranks of strength one penalty point outweighs. */
const POINT_WEIGHT = 2;
/** The extra risk, in ranks, of a spade that would win a trick holding the queen. */
const HIGH_SPADE_RISK = 10;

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
export function rankPassCards(view: HeartsView): Card[] {
  const hand = getHand(view);
  if (isPlayedForTricks(view.rules)) {
    return sortBy(hand, (card) => getCardPower(view, card, getRanking(view)));
  }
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
  const trickPoints = sumCardValues(rules, state.trick.cards);
  const canShedPenalty = losers.some((card) => getCardValue(rules, card) > 0);

  const isSafeToWin = trickPoints === 0 && (isLastToPlay || state.completedTricks.length === 0);
  const holdsBonus = trickPoints < 0;
  if ((holdsBonus || (isSafeToWin && !canShedPenalty)) && safeWinners.length > 0) {
    return findMaxBy(safeWinners, (card) => ranking.getStrength(card) - getCardValue(rules, card));
  }
  if (losers.length > 0) return findMaxBy(losers, (card) => getRisk(view, card));
  const candidates = safeWinners.length > 0 ? safeWinners : winners;
  return isLastToPlay
    ? findMaxBy(candidates, ranking.getStrength)
    : findMinBy(candidates, ranking.getStrength);
}

/** Leads low, ducks when it can and sheds penalties when void. */
export function chooseCard(view: HeartsView): Card {
  const cards = listPlayableCards(view);
  if (cards.length === 1) return getItem(cards, 0);
  const ranking = getRanking(view);
  if (isPlayedForTricks(view.rules)) return chooseWinningCard(view, cards, ranking);
  const winningPlay = findWinningPlay(view.state.trick, ranking);
  return winningPlay ? chooseFollow(view, cards, winningPlay.card) : chooseLead(view, cards);
}
