// The card play of a sensible casual player, for games in which winning tricks is good.
import type { Card } from '../cards/card';
import { findMaxBy, findMinBy, getItem } from '../collections/arrays';
import { beatsCard, type CardRanking } from '../mechanics/cardRanking';
import { findWinningPlay, type TrickState } from '../mechanics/tricks';
import type { SeatView } from '../round/round';
import { isMasterCard } from './trickCounting';

export interface TrickTactics {
  ranking: CardRanking;
  isAlly: (seatIndex: number) => boolean;
  /** The points that a card carries; 0 in a game that counts tricks. */
  getValue: (card: Card) => number;
  /** Whether to lead a trump that cannot be beaten, as the declaring side does. */
  drawsTrumps: boolean;
  /** The number of cards in a complete trick; the seat count by default. */
  trickSize?: number;
}

/** Outweighs any strength, so that a trump is spent last. */
const TRUMP_COST = 100;
/** How many ranks of strength one card point outweighs. */
const POINT_COST = 3;

/** Returns the card that costs least to give up: a plain suit first, then few points, then low. */
export function findCheapestCard(
  cards: readonly Card[],
  tactics: Pick<TrickTactics, 'ranking' | 'getValue'>,
): Card {
  const { ranking, getValue } = tactics;
  return findMinBy(cards, (card) => {
    const trumpCost = ranking.getSuit(card) === ranking.trump ? TRUMP_COST : 0;
    return trumpCost + POINT_COST * getValue(card) + ranking.getStrength(card);
  });
}

function chooseLead(
  view: SeatView<TrickState>,
  cards: readonly Card[],
  tactics: TrickTactics,
): Card {
  const { ranking } = tactics;
  const isTrump = (card: Card): boolean => ranking.getSuit(card) === ranking.trump;
  const isMaster = (card: Card): boolean => isMasterCard(view, card, ranking);
  return (
    cards.find((card) => tactics.drawsTrumps && isTrump(card) && isMaster(card)) ??
    cards.find((card) => !isTrump(card) && isMaster(card)) ??
    findCheapestCard(cards, tactics)
  );
}

/** Adds points to an ally's trick without spending a trump. */
function chooseGift(cards: readonly Card[], tactics: TrickTactics): Card {
  const { ranking, getValue } = tactics;
  const pointCards = cards.filter(
    (card) => getValue(card) > 0 && ranking.getSuit(card) !== ranking.trump,
  );
  if (pointCards.length === 0) return findCheapestCard(cards, tactics);
  return findMaxBy(pointCards, (card) => POINT_COST * getValue(card) - ranking.getStrength(card));
}

/** Chooses among the legal `cards`: cash winners, feed an ally, win cheaply, else throw low. */
export function chooseTrickCard(
  view: SeatView<TrickState>,
  cards: readonly Card[],
  tactics: TrickTactics,
): Card {
  if (cards.length === 1) return getItem(cards, 0);
  const { ranking, trickSize = view.seatCount } = tactics;
  const { trick } = view.state;
  const winningPlay = findWinningPlay(trick, ranking);
  if (!winningPlay) return chooseLead(view, cards, tactics);

  const isLastToPlay = trick.cards.length === trickSize - 1;
  const ruffsTrick = (card: Card): boolean =>
    ranking.getSuit(card) === ranking.trump &&
    trick.cards.some((played) => ranking.getSuit(played) !== ranking.trump);
  const shouldHold = (card: Card): boolean =>
    isLastToPlay || ruffsTrick(card) || isMasterCard(view, card, ranking);
  const isAllyWinning = tactics.isAlly(winningPlay.seatIndex);
  if (isAllyWinning && shouldHold(winningPlay.card)) return chooseGift(cards, tactics);

  const winners = cards.filter((card) => beatsCard(card, winningPlay.card, ranking));
  const safeWinners = winners.filter(shouldHold);
  if (safeWinners.length > 0) return findCheapestCard(safeWinners, tactics);
  const freeWinners = isAllyWinning ? [] : winners.filter((card) => tactics.getValue(card) === 0);
  return findCheapestCard(freeWinners.length > 0 ? freeWinners : cards, tactics);
}
