// What card counting tells a seat about the penalties left, and about who will take this trick.
import { listOutstandingCards } from '../../bots/trickCounting';
import { getSuit, type Card } from '../../cards/card';
import { countWhere, excludeItems, groupBy, sumBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { findWinningPlay } from '../../mechanics/tricks';
import { listSeats, listSeatsFrom } from '../../round/seats';
import { getCards, getHand, getWonZone } from '../../round/zones';
import { getCardValue, getDeck, sumCardValues } from '../../rules/rules';
import { getRanking, type HeartsView } from './state';

/** The number of outstanding cards in a card's suit, and of those that are below it. */
interface Rivals {
  total: number;
  lower: number;
}

export interface Position {
  view: HeartsView;
  hand: readonly Card[];
  /** For each card of `hand`. */
  rivals: Map<Card, Rivals>;
  /** The points of the cards that have not been played. */
  openPoints: number;
  canHold: (seatIndex: number, card: Card) => boolean;
  /** The unplayed card with a large share of the penalties: the queen of spades. */
  queen: Card | null;
  /** The other seat that has taken every penalty so far, and so may shoot the moon. */
  shooterIndex: number | null;
}

interface TrickOdds {
  /** The probability of taking the trick if the later seats duck whenever they can. */
  winAgainstDucking: number;
  /** The same, if they play any legal card. */
  winAgainstRandom: number;
  /** The expected number of later seats that cannot follow suit. */
  voidCount: number;
  laterSeatCount: number;
}

const MIN_QUEEN_SHARE = 0.25;

function countRivals(view: HeartsView, outstandingCards: readonly Card[]): Map<Card, Rivals> {
  const { getStrength } = getRanking(view);
  const cardsBySuit = groupBy(outstandingCards, getSuit);
  return new Map(
    getHand(view).map((card) => {
      const rivals = cardsBySuit.get(getSuit(card)) ?? [];
      const strength = getStrength(card);
      const lower = countWhere(rivals, (rival) => getStrength(rival) < strength);
      return [card, { total: rivals.length, lower }];
    }),
  );
}

export function readPosition(view: HeartsView): Position {
  const { rules } = view;
  const hand = getHand(view);
  const outstandingCards = listOutstandingCards(view);
  const minQueenValue = MIN_QUEEN_SHARE * sumCardValues(rules, getDeck(rules, view.seatCount));
  const isQueen = (card: Card): boolean => getCardValue(rules, card) > minQueenValue;
  const penalizedSeats = listSeats(view).filter(
    (seatIndex) => sumCardValues(rules, getCards(view, getWonZone(seatIndex))) > 0,
  );
  const [shooterIndex = null] = excludeItems(penalizedSeats, [view.seatIndex]);
  return {
    view,
    hand,
    rivals: countRivals(view, outstandingCards),
    openPoints: sumCardValues(rules, hand.concat(outstandingCards)),
    canHold: createVoidConstraint(view, getRanking(view)),
    queen: hand.find(isQueen) ?? outstandingCards.find(isQueen) ?? null,
    shooterIndex: penalizedSeats.length === 1 ? shooterIndex : null,
  };
}

export function getRivals(position: Position, card: Card): Rivals {
  return position.rivals.get(card) ?? { total: 0, lower: 0 };
}

/** Takes each outstanding card as equally likely with each seat that has not shown a void. */
export function estimateTrickOdds(position: Position, card: Card): TrickOdds {
  const { view, canHold } = position;
  const ranking = getRanking(view);
  const otherSeats = listSeatsFrom(view, view.seatIndex).slice(1);
  const laterSeats = otherSeats.slice(0, otherSeats.length - view.state.trick.cards.length);
  const holderCount = countWhere(otherSeats, (seatIndex) => canHold(seatIndex, card));
  const followerCount = countWhere(laterSeats, (seatIndex) => canHold(seatIndex, card));
  const { total, lower } = getRivals(position, card);

  const absenceProbability = 1 - 1 / Math.max(1, holderCount);
  const voidProbability = absenceProbability ** total;
  const forcedWinProbability = absenceProbability ** lower - voidProbability;
  const randomWinProbability = (1 - voidProbability) * (1 - lower / Math.max(1, total));
  const winningPlay = findWinningPlay(view.state.trick, ranking);
  const isAhead = Number(!winningPlay || beatsCard(card, winningPlay.card, ranking));
  return {
    winAgainstDucking: isAhead * (1 - forcedWinProbability) ** followerCount,
    winAgainstRandom: isAhead * (1 - randomWinProbability) ** followerCount,
    voidCount: laterSeats.length - followerCount * (1 - voidProbability),
    laterSeatCount: laterSeats.length,
  };
}

/**
 * Estimates the tricks that `suitCards`, all of one suit, will be forced to take. Each round of
 * the suit uses the lowest card left, and draws a card from each other seat.
 */
export function estimateForcedTricks(position: Position, suitCards: readonly Card[]): number {
  const { getStrength } = getRanking(position.view);
  const otherSeatCount = position.view.seatCount - 1;
  return sumBy(suitCards, (card) => {
    const { total, lower } = getRivals(position, card);
    const roundIndex = countWhere(suitCards, (other) => getStrength(other) < getStrength(card));
    const leadProbability = Math.min(1, Math.max(0, total / otherSeatCount - roundIndex));
    const exposure = Math.max(0, lower - roundIndex) / Math.max(1, total - roundIndex);
    return leadProbability * exposure ** 2;
  });
}
