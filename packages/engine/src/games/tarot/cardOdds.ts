// Estimates who holds the unseen cards, and from that who takes the current trick.
import { getSuit, type Card, type CardSuit } from '../../cards/card';
import { groupBy, sumBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { findWinningPlay, getLedSuit } from '../../mechanics/tricks';
import { getNextSeat, listSeats, listSeatsFrom } from '../../round/seats';
import { getCards, getHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { isAlly } from './cardTactics';
import { isChienTaken, isFreelyDiscardable } from './chien';
import { createHoldConstraint } from './inference';
import { getAsideZone, getRanking, getWinningBid, type TarotView } from './state';

export interface CardOdds {
  listUnseenCards(suit: CardSuit): Card[];
  /** The probability that `seatIndex` holds at least one of the unseen `cards`. */
  getHoldProbability(seatIndex: number, cards: readonly Card[]): number;
}

/** How likely the taker is to hold a card, relative to a defender. */
const TAKER_STRONG_CARD_WEIGHT = 1.7;
const TAKER_DISCARDABLE_CARD_WEIGHT = 0.6;

function listUnseenCards(view: TarotView): Card[] {
  const { completedTricks, trick } = view.state;
  const seenCards = new Set([...getHand(view), ...trick.cards]);
  for (const { cards } of completedTricks) cards.forEach((card) => seenCards.add(card));
  if (isChienTaken(view)) {
    getCards(view, getAsideZone(view.seatIndex)).forEach((card) => seenCards.add(card));
  }
  return getDeck(view.rules, view.seatCount).filter((card) => !seenCards.has(card));
}

export function createCardOdds(view: TarotView): CardOdds {
  const { takerIndex } = getWinningBid(view);
  const canHold = createHoldConstraint(view);
  const seatIndexes = listSeats(view);
  const unseenCards = listUnseenCards(view);
  const cardsBySuit = groupBy(unseenCards, getSuit);
  const getWeight = (seatIndex: number, card: Card): number => {
    if (seatIndex === view.seatIndex || !canHold(seatIndex, card)) return 0;
    if (seatIndex !== takerIndex) return 1;
    return isFreelyDiscardable(card) ? TAKER_DISCARDABLE_CARD_WEIGHT : TAKER_STRONG_CARD_WEIGHT;
  };
  const seatProbabilities = new Map<Card, number[]>();
  for (const card of unseenCards) {
    const weights = seatIndexes.map((seatIndex) => getWeight(seatIndex, card));
    const totalWeight = Math.max(
      1,
      sumBy(weights, (weight) => weight),
    );
    seatProbabilities.set(
      card,
      weights.map((weight) => weight / totalWeight),
    );
  }
  return {
    listUnseenCards: (suit) => cardsBySuit.get(suit) ?? [],
    getHoldProbability: (seatIndex, cards) =>
      getAnyProbability(cards, (card) => seatProbabilities.get(card)?.[seatIndex] ?? 0),
  };
}

/** Returns the probability that at least one of several independent events happens. */
export function getAnyProbability<Item>(
  items: readonly Item[],
  getProbability: (item: Item) => number,
): number {
  return 1 - items.reduce((product, item) => product * (1 - getProbability(item)), 1);
}

export function getRuffProbability(odds: CardOdds, seatIndex: number, suit: CardSuit): number {
  const voidProbability = 1 - odds.getHoldProbability(seatIndex, odds.listUnseenCards(suit));
  return voidProbability * odds.getHoldProbability(seatIndex, odds.listUnseenCards('T'));
}

/** Estimates the probability that the viewer's side takes the trick if the viewer plays `card`. */
export function estimateWinProbability(view: TarotView, odds: CardOdds, card: Card): number {
  const ranking = getRanking(view);
  const { cards, seatIndexes } = view.state.trick;
  const trick = { cards: [...cards, card], seatIndexes: [...seatIndexes, view.seatIndex] };
  const winningPlay = findWinningPlay(trick, ranking);
  const ledSuit = getLedSuit(trick, ranking);
  if (winningPlay === null || ledSuit === null) return 0;

  const beatsWinner = (other: Card): boolean => beatsCard(other, winningPlay.card, ranking);
  const ledCards = odds.listUnseenCards(ledSuit);
  const higherLedCards = ledCards.filter(beatsWinner);
  const higherTrumps = odds.listUnseenCards('T').filter(beatsWinner);
  const getBeatProbability = (seatIndex: number): number =>
    odds.getHoldProbability(seatIndex, higherLedCards) +
    (ledSuit === 'T' ? 0 : 1 - odds.getHoldProbability(seatIndex, ledCards)) *
      odds.getHoldProbability(seatIndex, higherTrumps);

  const laterSeats = listSeatsFrom(view, getNextSeat(view, view.seatIndex)).slice(
    0,
    view.seatCount - trick.cards.length,
  );
  const allies = laterSeats.filter((seatIndex) => isAlly(view, seatIndex));
  const opponents = laterSeats.filter((seatIndex) => !isAlly(view, seatIndex));
  const allyProbability = getAnyProbability(allies, getBeatProbability);
  const opponentProbability = getAnyProbability(opponents, getBeatProbability);
  // Where both sides can beat the winning card, each is taken to win half of the time.
  const contestedShare = (allyProbability * opponentProbability) / 2;
  return isAlly(view, winningPlay.seatIndex)
    ? 1 - opponentProbability + contestedShare
    : allyProbability - contestedShare;
}
