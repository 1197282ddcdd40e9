import type { Card } from '../../cards/card';
import { excludeItems, findMinBy, getItem, groupBy } from '../../collections/arrays';
import { excludeLayOffs, isRelatedCard } from '../../mechanics/layOffs';
import {
  findBestArrangement,
  getMinDeadwood,
  listArrangements,
  type Arrangement,
} from '../../mechanics/meldArrangement';
import { listDiscardableCards } from '../../mechanics/meldTurn';
import { getHand } from '../../round/zones';
import { getCardValue, sumCardValues } from '../../rules/rules';
import { listLayOffTargets, type GinData, type GinView } from './state';

/** Returns the viewer's deadwood once `discardedCards` have left its hand. */
export function getDeadwoodAfter(view: GinView, discardedCards: readonly Card[]): number {
  return getMinDeadwood(view.rules, excludeItems(getHand(view), discardedCards));
}

/** Returns the legal discard that leaves the least deadwood. */
export function findBestDiscard(view: GinView): Card {
  const cards = listDiscardableCards(getHand(view), view.state.takenCard);
  const handDeadwood = getDeadwoodAfter(view, []);
  let minDeadwood = Infinity;
  return findMinBy(cards, (card) => {
    // A discard lowers the deadwood by at most its own value, which spares most searches.
    const lowerBound = Math.max(0, handDeadwood - getCardValue(view.rules, card));
    if (lowerBound >= minDeadwood) return Infinity;
    const deadwood = getDeadwoodAfter(view, [card]);
    minDeadwood = Math.min(minDeadwood, deadwood);
    return deadwood;
  });
}

/** Returns the value of the `deadwood` that no lay-off takes. */
export function getNetDeadwood(round: GinData, deadwood: readonly Card[]): number {
  const { rules } = round;
  return sumCardValues(rules, excludeLayOffs(rules.rankOrder, listLayOffTargets(round), deadwood));
}

/** Returns the best arrangement of a defender's `hand`, which may break a meld to lay cards off. */
export function findBestDefence(round: GinData, hand: readonly Card[]): Arrangement {
  const { rules } = round;
  const targets = listLayOffTargets(round);
  const isUnrelated = (card: Card): boolean => !targets.some((meld) => isRelatedCard(meld, card));
  const plainBest = findBestArrangement(rules, hand);
  const maxValue = getNetDeadwood(round, plainBest.deadwood);
  // Planning lay-offs is slow, so it runs once for each deadwood that could match `plainBest`.
  const contenders = listArrangements(rules.rankOrder, hand).filter(
    ({ deadwood }) => sumCardValues(rules, deadwood.filter(isUnrelated)) <= maxValue,
  );
  const groups = [...groupBy(contenders, ({ deadwood }) => deadwood.join()).values()];
  const shortlist = groups.map((group) => getItem(group, 0));
  return findMinBy([...shortlist, plainBest], ({ deadwood }) => getNetDeadwood(round, deadwood));
}
