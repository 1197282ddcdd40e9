import type { Card } from '../../cards/card';
import { excludeItems, findMinBy } from '../../collections/arrays';
import { excludeLayOffs } from '../../mechanics/layOffs';
import {
  findBestArrangement,
  getMinDeadwood,
  listArrangements,
  type Arrangement,
} from '../../mechanics/meldArrangement';
import { listDiscardableCards } from '../../mechanics/meldTurn';
import { getHand } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import { listLayOffTargets, type GinData, type GinView } from './state';

/** Returns the viewer's deadwood once `discardedCards` have left its hand. */
export function getDeadwoodAfter(view: GinView, discardedCards: readonly Card[]): number {
  return getMinDeadwood(view.rules, excludeItems(getHand(view), discardedCards));
}

/** Returns the legal discard that leaves the least deadwood. */
export function findBestDiscard(view: GinView): Card {
  const cards = listDiscardableCards(getHand(view), view.state.takenCard);
  return findMinBy(cards, (card) => getDeadwoodAfter(view, [card]));
}

/** Returns the value of the `deadwood` that no lay-off takes. */
export function getNetDeadwood(round: GinData, deadwood: readonly Card[]): number {
  const { rules } = round;
  return sumCardValues(rules, excludeLayOffs(rules.rankOrder, listLayOffTargets(round), deadwood));
}

/** Returns the best arrangement of a defender's `hand`, which may break a meld to lay cards off. */
export function findBestDefence(round: GinData, hand: readonly Card[]): Arrangement {
  const { rules } = round;
  // The list is cut short for a hand with many jokers, and may then lack the best melds.
  const arrangements = [
    ...listArrangements(rules.rankOrder, hand),
    findBestArrangement(rules, hand),
  ];
  return findMinBy(arrangements, ({ deadwood }) => getNetDeadwood(round, deadwood));
}
