// Hard's pass: it compares the hands that each pass would leave.
import { SUITS, filterBySuit, getSuit, type Card, type Suit } from '../../cards/card';
import {
  countWhere,
  excludeItems,
  getItem,
  listCombinations,
  sortBy,
  sumBy,
} from '../../collections/arrays';
import type { Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { searchLowestCost } from '../../bots/searchLowestCost';
import { rankPassCards } from './cardTactics';
import { createPassMove } from './legalMoves';
import { PASS_CARD_COUNT, QUEEN_OF_SPADES, getRanking, type HeartsView } from './state';

interface SuitCosts {
  /** Indexed by the suit's length. */
  length: number[];
  /** For the suit's lowest card, its second lowest and so on, if that card is an ace. */
  height: number[];
}

// In points at the end of the deal, fitted by least squares to simulated deals. The last entry of
// each list also serves any higher index.
const HEART_COSTS: SuitCosts = { length: [2, 0.75, -1, -0.9], height: [4.3, 3.1, 0.2] };
const PLAIN_COSTS: SuitCosts = { length: [-0.1, 0, 0.35, -0.2], height: [0.75, 1.05, 1.6, 0] };
/** Indexed by the number of guards, which are the spades below the queen. */
const GUARD_COSTS = [1.1, 0.5, -0.3, -0.65];
/** Indexed by the number of other spades. */
const QUEEN_COSTS = [4.8, 1.7, -0.3, -0.5, -1];
/** For a hand with spades above the queen but without her, indexed by the number of guards. */
const EXPOSED_SPADE_COSTS = [0.95, 0.05, -0.45, -0.65];
const HIGH_SPADE_COST = 0.9;
/** The pass is chosen among this many of the cards that Easy would most like to pass. */
const CANDIDATE_CARD_COUNT = 9;

function getCost(costs: readonly number[], index: number): number {
  return getItem(costs, Math.min(index, costs.length - 1));
}

function getSpadeCost(view: HeartsView, spades: readonly Card[]): number {
  const { getStrength } = getRanking(view);
  const queenStrength = getStrength(QUEEN_OF_SPADES);
  const guardCount = countWhere(spades, (card) => getStrength(card) < queenStrength);
  const highCount = countWhere(spades, (card) => getStrength(card) > queenStrength);
  const cost = getCost(GUARD_COSTS, guardCount) + HIGH_SPADE_COST * highCount;
  if (spades.includes(QUEEN_OF_SPADES)) return cost + getCost(QUEEN_COSTS, spades.length - 1);
  return highCount > 0 ? cost + getCost(EXPOSED_SPADE_COSTS, guardCount) : cost;
}

function getSuitCost(view: HeartsView, suit: Suit, keptCards: readonly Card[]): number {
  const cards = filterBySuit(keptCards, suit);
  if (suit === getSuit(QUEEN_OF_SPADES)) return getSpadeCost(view, cards);
  const costs = suit === 'H' ? HEART_COSTS : PLAIN_COSTS;
  const topStrength = view.rules.rankOrder.length - 1;
  const strengths = sortBy(cards.map(getRanking(view).getStrength), (strength) => strength);
  return strengths.reduce(
    (cost, strength, index) => cost + (getCost(costs.height, index) * strength) / topStrength,
    getCost(costs.length, cards.length),
  );
}

export function searchPass(view: HeartsView): Generator<Move, Move> {
  const cards = rankPassCards(view).slice(0, CANDIDATE_CARD_COUNT);
  return searchLowestCost(listCombinations(cards, PASS_CARD_COUNT).map(createPassMove), (move) => {
    const keptCards = excludeItems(getHand(view), move.cards);
    return sumBy(SUITS, (suit) => getSuitCost(view, suit, keptCards));
  });
}
