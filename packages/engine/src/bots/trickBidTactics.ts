// For games in which a seat bids its tricks, and so must sometimes lose a trick on purpose.
import { SUITS, type Card, type CardSuit } from '../cards/card';
import {
  countWhere,
  excludeItems,
  findMaxBy,
  findMinBy,
  sortBy,
  sumBy,
} from '../collections/arrays';
import { beatsCard, type CardRanking } from '../mechanics/cardRanking';
import { findWinningPlay, type TrickState } from '../mechanics/tricks';
import type { SeatView } from '../round/round';
import { getHand } from '../round/zones';
import { getDeck } from '../rules/rules';

/** What each higher card that the other seats hold multiplies a card's chance of a trick by. */
const PLAIN_DECAY = 0.5;
const TRUMP_DECAY = 0.65;
/** The least chance of any trump, which may ruff, and of one that outlasts the other seats'. */
const RUFF_CHANCE = 0.25;
const LONG_TRUMP_CHANCE = 0.9;
/** A plain card is taken as safe from a ruff when each other seat has this many left in its suit. */
const SAFE_SUIT_LENGTH = 2.2;
/** Jokers form the suit `T` in a round without a trump suit. */
const RANKED_SUITS: readonly CardSuit[] = [...SUITS, 'T'];

function estimateSuitTricks(view: SeatView, suit: CardSuit, ranking: CardRanking): number {
  const hand = getHand(view);
  const deck = getDeck(view.rules, view.seatCount);
  const isInSuit = (card: Card): boolean => ranking.getSuit(card) === suit;
  const cards = sortBy(hand.filter(isInSuit), (card) => -ranking.getStrength(card));
  if (cards.length === 0) return 0;
  const otherCards = excludeItems(deck.filter(isInSuit), cards);
  const seatShare = hand.length / (deck.length - hand.length);
  const expectedLength = otherCards.length * seatShare;

  const chances = cards.map((card, index) => {
    const higherCount = countWhere(otherCards, (other) => beatsCard(other, card, ranking));
    const expectedHigherCount = higherCount * seatShare * (view.seatCount - 1);
    if (suit === ranking.trump) {
      const isLongTrump = index >= Math.max(1, Math.round(expectedLength));
      const minChance = isLongTrump ? LONG_TRUMP_CHANCE : RUFF_CHANCE;
      return Math.max(minChance, TRUMP_DECAY ** expectedHigherCount);
    }
    const safety = Math.min(1, Math.max(0, expectedLength - index) / SAFE_SUIT_LENGTH);
    return safety * PLAIN_DECAY ** expectedHigherCount;
  });
  return sumBy(chances, (chance) => chance);
}

/** Estimates, before the play, how many tricks the viewer's hand will take. */
export function estimateTricks(view: SeatView, ranking: CardRanking): number {
  return sumBy(RANKED_SUITS, (suit) => estimateSuitTricks(view, suit, ranking));
}

/** Orders cards by how hard they are to beat: any trump above any plain card. */
export function getCardPower(view: SeatView, card: Card, ranking: CardRanking): number {
  const trumpPower = ranking.getSuit(card) === ranking.trump ? view.rules.rankOrder.length : 0;
  return trumpPower + ranking.getStrength(card);
}

/** Chooses among the legal `cards` to lose the trick, shedding the most dangerous card that does. */
export function chooseDuckingCard(
  view: SeatView<TrickState>,
  cards: readonly Card[],
  ranking: CardRanking,
): Card {
  const { trick } = view.state;
  const getPower = (card: Card): number => getCardPower(view, card, ranking);
  const winningPlay = findWinningPlay(trick, ranking);
  if (!winningPlay) return findMinBy(cards, getPower);
  const losers = cards.filter((card) => !beatsCard(card, winningPlay.card, ranking));
  if (losers.length > 0) return findMaxBy(losers, getPower);
  const isLastToPlay = trick.cards.length === view.seatCount - 1;
  return isLastToPlay ? findMaxBy(cards, getPower) : findMinBy(cards, getPower);
}

/** Chooses among the legal `cards` to take the trick even at a cost, or else throws the lowest. */
export function chooseWinningCard(
  view: SeatView<TrickState>,
  cards: readonly Card[],
  ranking: CardRanking,
): Card {
  const { trick } = view.state;
  const getPower = (card: Card): number => getCardPower(view, card, ranking);
  const winningPlay = findWinningPlay(trick, ranking);
  if (!winningPlay) return findMaxBy(cards, ranking.getStrength);
  const winners = cards.filter((card) => beatsCard(card, winningPlay.card, ranking));
  if (winners.length === 0) return findMinBy(cards, getPower);
  const lowestWinner = findMinBy(winners, getPower);
  const isRuff = ranking.getSuit(lowestWinner) !== ranking.getSuit(winningPlay.card);
  const isLastToPlay = trick.cards.length === view.seatCount - 1;
  return isRuff || isLastToPlay ? lowestWinner : findMaxBy(winners, getPower);
}
