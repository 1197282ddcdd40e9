import type { Card } from '../../cards/card';
import { countWhere, excludeItems, getItem, sortBy } from '../../collections/arrays';
import { listRankSets } from '../../mechanics/rankSets';
import { DISCARD_ZONE, getCards, getHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { listPlayableSets } from './legalMoves';
import { PILE_ZONE, getStrength, type PresidentView } from './state';

/** Lists by rank the cards that the other seats hold between them. */
function listOutstandingSets(view: PresidentView): Card[][] {
  const seenCards = [
    ...getHand(view),
    ...getCards(view, PILE_ZONE),
    ...getCards(view, DISCARD_ZONE),
  ];
  return listRankSets(excludeItems(getDeck(view.rules, view.seatCount), seenCards));
}

/**
 * Returns the first of a series of sets that nobody can beat, and that leaves the viewer on lead
 * with its last set. The strongest goes first, so that the viewer does not finish on the top rank.
 */
export function findWinningSet(view: PresidentView): Card[] | undefined {
  const outstandingSets = listOutstandingSets(view);
  const getSetStrength = (cards: Card[]): number => getStrength(view, getItem(cards, 0));
  const isBeatable = (cards: Card[]): boolean =>
    outstandingSets.some(
      (set) => set.length >= cards.length && getSetStrength(set) > getSetStrength(cards),
    );
  const setSize = view.state.lastPlay?.cards.length;
  const sets = listPlayableSets(view).map((cards) => cards.slice(0, setSize));
  return sortBy(sets, (cards) => -getSetStrength(cards)).find((cards) => {
    const remainingSets = listRankSets(excludeItems(getHand(view), cards));
    return !isBeatable(cards) && countWhere(remainingSets, isBeatable) <= 1;
  });
}
