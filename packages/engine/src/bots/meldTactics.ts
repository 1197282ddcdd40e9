// How the rummy bots judge a card.
import { HIDDEN_CARD, getFace, getRank, getSuit, isJoker, type Card } from '../cards/card';
import { countWhere, excludeItems, getItem, sumBy } from '../collections/arrays';
import { MIN_MELD_SIZE, listMelds, type RunRanks } from '../mechanics/melds';
import { listDiscardableCards, type MeldTurnState } from '../mechanics/meldTurn';
import { createPlayMove, type Move } from '../round/move';
import type { SeatView } from '../round/round';
import { getNextSeat } from '../round/seats';
import { getHand, getSeatHand } from '../round/zones';

/** Says whether one more card could make a meld of the two. */
function arePartners(runRanks: RunRanks, first: Card, second: Card): boolean {
  if (isJoker(first) || isJoker(second) || getFace(first) === getFace(second)) return false;
  const [firstRank, secondRank] = [getRank(first), getRank(second)];
  if (firstRank === secondRank) return true;
  if (getSuit(first) !== getSuit(second)) return false;
  const lowDistance = Math.abs(runRanks.indexOf(firstRank) - runRanks.indexOf(secondRank));
  const highDistance = Math.abs(runRanks.lastIndexOf(firstRank) - runRanks.lastIndexOf(secondRank));
  return Math.min(lowDistance, highDistance) < MIN_MELD_SIZE;
}

export function countPartners(runRanks: RunRanks, card: Card, cards: readonly Card[]): number {
  return countWhere(cards, (other) => arePartners(runRanks, card, other));
}

/**
 * Returns the expected number of three-card melds that `card` completes for the next seat, from
 * the cards that it is known to hold and the chance that it holds each of `unknownCards`.
 */
export function estimateDiscardRisk(
  view: SeatView,
  runRanks: RunRanks,
  card: Card,
  unknownCards: readonly Card[],
): number {
  const nextHand = getSeatHand(view, getNextSeat(view, view.seatIndex));
  const knownCards = nextHand.filter((held) => held !== HIDDEN_CARD);
  const holdProbability = (nextHand.length - knownCards.length) / Math.max(1, unknownCards.length);
  const partners = [...knownCards, ...unknownCards].filter((other) =>
    arePartners(runRanks, card, other),
  );
  const melds = listMelds(runRanks, [card, ...partners]).filter(
    (meld) => meld.cards.length === MIN_MELD_SIZE && meld.cards.includes(card),
  );
  return sumBy(melds, (meld) => {
    const unknownCount = countWhere(meld.cards, (other) => unknownCards.includes(other));
    return holdProbability ** unknownCount;
  });
}

/** How a game weighs the hand that a discard leaves against what the discard gives away. */
export interface DiscardModel {
  runRanks: RunRanks;
  /** The cards from which the kept hand is formed. */
  hand: readonly Card[];
  unknownCards: readonly Card[];
  /** The draws over which a partial meld may pay off. */
  drawCount: number;
  getHandCost: (hand: readonly Card[]) => number;
  getRiskCost: (discard: Card) => number;
}

/** Returns the cost of `hand`, less what the coming draws should save. It yields for each draw. */
function* estimateHandCost(
  model: DiscardModel,
  hand: readonly Card[],
  bestMove: Move,
): Generator<Move, number> {
  const { runRanks, unknownCards, getHandCost } = model;
  const cost = getHandCost(hand);
  let totalGain = 0;
  for (const card of unknownCards) {
    if (countPartners(runRanks, card, hand) < MIN_MELD_SIZE - 1) continue;
    yield bestMove;
    totalGain += Math.max(0, cost - getHandCost([...hand, card]));
  }
  return cost - model.drawCount * (totalGain / Math.max(1, unknownCards.length));
}

export function* searchDiscard(cards: readonly Card[], model: DiscardModel): Generator<Move, Move> {
  let best = { move: createPlayMove(getItem(cards, 0)), cost: Infinity };
  if (cards.length === 1) return best.move;
  for (const card of cards) {
    yield best.move;
    const handCost = yield* estimateHandCost(model, excludeItems(model.hand, [card]), best.move);
    yield best.move;
    const cost = handCost + model.getRiskCost(card);
    if (cost < best.cost) best = { move: createPlayMove(card), cost };
  }
  return best.move;
}

/** Lists the legal discards among `spareCards`, else any, and a joker only as a last resort. */
export function listDiscardCandidates(
  view: SeatView<MeldTurnState>,
  spareCards: readonly Card[],
): Card[] {
  const legalCards = listDiscardableCards(getHand(view), view.state.takenCard);
  const naturalCards = legalCards.filter((card) => !isJoker(card));
  const preferredCards = naturalCards.filter((card) => spareCards.includes(card));
  return [preferredCards, naturalCards].find((cards) => cards.length > 0) ?? legalCards;
}
