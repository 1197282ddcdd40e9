// Solves the last tricks of a round for two seats by minimax, since the empty stock hides nothing.
import type { Card } from '../../cards/card';
import { excludeItems, findMaxBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import type { RoundData } from '../../round/round';
import { getHand } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import { listUnseenCards } from './cardRating';
import { getRanking, type BriscolaState, type BriscolaView } from './state';

interface EndgamePosition {
  /** The hand of the seat in turn. */
  hand: readonly Card[];
  otherHand: readonly Card[];
  ledCard?: Card;
}

/** In card points: what Hard gives for winning the round, besides the margin. */
const WIN_BONUS = 15;

export function addWinBonus(finalMargin: number): number {
  return finalMargin + WIN_BONUS * Math.sign(finalMargin);
}

/** Returns the point margin of the remaining tricks for the seat in turn, if it plays `card`. */
function solveCard(round: RoundData<BriscolaState>, position: EndgamePosition, card: Card): number {
  const { otherHand, ledCard } = position;
  const hand = excludeItems(position.hand, [card]);
  if (ledCard === undefined) {
    return -solveEndgame(round, { hand: otherHand, otherHand: hand, ledCard: card });
  }
  const points = sumCardValues(round.rules, [ledCard, card]);
  return beatsCard(card, ledCard, getRanking(round))
    ? points + solveEndgame(round, { hand, otherHand })
    : -points - solveEndgame(round, { hand: otherHand, otherHand: hand });
}

/** Returns the point margin of the remaining tricks for the seat in turn, with perfect play. */
export function solveEndgame(round: RoundData<BriscolaState>, position: EndgamePosition): number {
  if (position.hand.length === 0) return 0;
  return Math.max(...position.hand.map((card) => solveCard(round, position, card)));
}

export function chooseEndgameCard(view: BriscolaView): Card {
  const [ledCard] = view.state.trick.cards;
  const position = { hand: getHand(view), otherHand: listUnseenCards(view), ledCard };
  return findMaxBy(position.hand, (card) => solveCard(view, position, card));
}
