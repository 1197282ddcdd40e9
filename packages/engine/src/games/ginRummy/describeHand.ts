import type { Card } from '../../cards/card';
import { getItem, sortBy } from '../../collections/arrays';
import { findBestArrangement, type Arrangement } from '../../mechanics/meldArrangement';
import { getHand } from '../../round/zones';
import { getRankStrength } from '../../rules/rules';
import { sortByRank } from '../../table/describeHand';
import type { HandCard, HandDescription } from '../../table/tableDescription';
import type { GinView } from './state';

/** Describes the hand as its melds, from low to high, followed by its deadwood. */
export function describeGroupedHand(
  view: GinView,
  describeCards: (cards: readonly Card[]) => HandDescription,
  arrangement: Arrangement = findBestArrangement(view.rules, getHand(view)),
): HandDescription {
  const { rules } = view;
  const meldGroups = sortBy(
    arrangement.melds.map((meld) => sortByRank(meld.cards, rules)),
    (cards) => getRankStrength(rules, getItem(cards, 0)),
  );
  const groups = [...meldGroups, sortByRank(arrangement.deadwood, rules)];
  const hand = describeCards(groups.flat());
  const cards = hand.cards.map((handCard): HandCard => {
    return { ...handCard, groupIndex: groups.findIndex((group) => group.includes(handCard.card)) };
  });
  return { ...hand, cards };
}
