// Describes a card by what it risks in this trick, and by the hand that it leaves.
import { addProducts, type Features } from '../../bots/featureWeights';
import { filterBySuit, getSuit, type Card } from '../../cards/card';
import { countWhere, excludeItems } from '../../collections/arrays';
import { findWinningPlay } from '../../mechanics/tricks';
import { getCards, getWonZone } from '../../round/zones';
import { getCardValue, sumCardValues } from '../../rules/rules';
import { estimateForcedTricks, estimateTrickOdds, getRivals, type Position } from './cardOdds';
import { getRanking } from './state';

/** Keeps the weights of the features that are multiplied by a stake near 1. */
const POINTS_PER_STAKE = 10;

function getHeight(position: Position, card: Card): number {
  const { total, lower } = getRivals(position, card);
  return total === 0 ? 0 : lower / total;
}

/** The points still to be taken, by kind. Every trait of a card matters in proportion to each. */
function listStakes({ view, hand, openPoints, queen }: Position): Features {
  const queenValue = queen === null ? 0 : getCardValue(view.rules, queen);
  const isQueenHeld = queen !== null && hand.includes(queen);
  return {
    Hearts: (openPoints - queenValue) / POINTS_PER_STAKE,
    [isQueenHeld ? 'QueenHeld' : 'QueenOut']: queenValue / POINTS_PER_STAKE,
  };
}

/** How parting with `card` changes the hand. */
function describeShape(position: Position, card: Card): Features {
  const { view, hand, queen } = position;
  const { getStrength } = getRanking(view);
  const suitCards = filterBySuit(hand, getSuit(card));
  const keptCards = excludeItems(suitCards, [card]);
  const relief =
    estimateForcedTricks(position, suitCards) - estimateForcedTricks(position, keptCards);
  const height = getHeight(position, card);
  if (queen === null || getSuit(queen) !== getSuit(card)) {
    const heart = Number(getCardValue(view.rules, card) > 0);
    return {
      relief,
      height,
      shortness: 1 / suitCards.length,
      void: Number(keptCards.length === 0),
      heart,
      heartRelief: heart * relief,
      heartHeight: heart * height,
    };
  }
  const isGuard = (other: Card): boolean => getStrength(other) < getStrength(queen);
  const guardCount = countWhere(suitCards, isGuard);
  const bareness = 1 / (1 + guardCount);
  if (card === queen) return { queen: 1, queenBareness: bareness };
  if (!isGuard(card)) return { overQueen: 1, overQueenBareness: bareness };
  return { guard: 1, guardHeight: height, guardNeed: guardCount < suitCards.length ? bareness : 0 };
}

/** The risk of the lowest card that the viewer could lead next. */
function getLeadRisk(position: Position, card: Card): number {
  const risks = excludeItems(position.hand, [card]).map((lead) => {
    const { total, lower } = getRivals(position, lead);
    return total === 0 ? 1 : lower / total;
  });
  return risks.length === 0 ? 0 : Math.min(...risks);
}

/** The chances to stop, or to feed, a seat that may shoot the moon. */
function describeMoon(position: Position, card: Card, winProbability: number): Features {
  const { view, shooterIndex } = position;
  if (shooterIndex === null) return {};
  const { rules, state } = view;
  const takenPoints = sumCardValues(rules, getCards(view, getWonZone(shooterIndex)));
  const threat = (takenPoints / (takenPoints + position.openPoints)) ** 2;
  const isPenalty = getCardValue(rules, card) > 0;
  const hasPenalty = isPenalty || sumCardValues(rules, state.trick.cards) > 0;
  const isShooterWinning =
    findWinningPlay(state.trick, getRanking(view))?.seatIndex === shooterIndex;
  return {
    moonStop: hasPenalty ? threat * winProbability : 0,
    moonFeed: isPenalty && isShooterWinning ? threat * (1 - winProbability) : 0,
    moonHeart: isPenalty ? threat : 0,
    moonHeartHeight: isPenalty ? threat * getHeight(position, card) : 0,
    moonHeight: threat * getHeight(position, card),
  };
}

export function describeCard(position: Position, card: Card, isEasyChoice: boolean): Features {
  const { view, queen } = position;
  const { getStrength } = getRanking(view);
  const odds = estimateTrickOdds(position, card);
  const win = (odds.winAgainstDucking + odds.winAgainstRandom) / 2;
  const value = getCardValue(view.rules, card);
  const points = sumCardValues(view.rules, view.state.trick.cards) + value;
  const isQueenSuit = queen !== null && getSuit(queen) === getSuit(card);
  const catchesQueen = isQueenSuit && getStrength(card) > getStrength(queen) && win > 0;
  const stakes = listStakes(position);
  const features: Features = {
    pointsAgainstDucking: points * odds.winAgainstDucking,
    pointsAgainstRandom: points * odds.winAgainstRandom,
    followingPoints: card === queen ? 0 : value * win * (odds.laterSeatCount - odds.voidCount),
  };
  addProducts(features, describeShape(position, card), stakes);
  addProducts(
    features,
    {
      win,
      winWithVoids: win * odds.voidCount,
      winWithLeadRisk: win > 0 ? win * getLeadRisk(position, card) : 0,
      catchQueen: catchesQueen ? odds.laterSeatCount : 0,
      easy: Number(isEasyChoice),
    },
    stakes,
  );
  return Object.assign(features, describeMoon(position, card, win));
}
