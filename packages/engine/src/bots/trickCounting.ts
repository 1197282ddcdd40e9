// What a seat can tell about the cards still in play from the tricks so far.
import { memoizeByCard, type Card } from '../cards/card';
import { sortBy } from '../collections/arrays';
import type { CardRanking } from '../mechanics/cardRanking';
import type { TrickState } from '../mechanics/tricks';
import type { SeatView } from '../round/round';
import { getHand } from '../round/zones';
import { memoizeByRules } from '../rules/memoizeByRules';
import { getDeck } from '../rules/rules';

type HigherCardLookup = (card: Card) => readonly Card[];

const getHigherCardLookups = memoizeByRules(
  (_rules, _seatCount: number) => new WeakMap<CardRanking, HigherCardLookup>(),
);

function createHigherCardLookup(deck: readonly Card[], ranking: CardRanking): HigherCardLookup {
  const { getSuit, getStrength } = ranking;
  return memoizeByCard((card) =>
    sortBy(
      deck.filter(
        (other) => getSuit(other) === getSuit(card) && getStrength(other) > getStrength(card),
      ),
      getStrength,
    ),
  );
}

/** Lists the deck's cards that are above `card` in its suit, from the lowest. */
export function listHigherCards(view: SeatView, card: Card, ranking: CardRanking): readonly Card[] {
  const lookups = getHigherCardLookups(view.rules, view.seatCount);
  let lookup = lookups.get(ranking);
  if (!lookup) {
    lookup = createHigherCardLookup(getDeck(view.rules, view.seatCount), ranking);
    lookups.set(ranking, lookup);
  }
  return lookup(card);
}

function isOutstanding(view: SeatView<TrickState>, card: Card): boolean {
  const { state } = view;
  return !(
    getHand(view).includes(card) ||
    state.trick.cards.includes(card) ||
    state.completedTricks.some((trick) => trick.cards.includes(card))
  );
}

/** Lists the cards that are neither played nor in the viewer's hand. */
export function listOutstandingCards(view: SeatView<TrickState>): Card[] {
  const { trick, completedTricks } = view.state;
  const seenCards = new Set(
    getHand(view).concat(trick.cards, ...completedTricks.map(({ cards }) => cards)),
  );
  return getDeck(view.rules, view.seatCount).filter((card) => !seenCards.has(card));
}

/** Says whether every higher card of the suit is played or in the viewer's hand. */
export function isMasterCard(
  view: SeatView<TrickState>,
  card: Card,
  ranking: CardRanking,
): boolean {
  return !listHigherCards(view, card, ranking).some((other) => isOutstanding(view, other));
}

/**
 * Keeps the first of each group of `cards` that play alike: those of one suit and one value, with
 * no card between them that another seat may hold or has played to this trick.
 */
export function excludeEquivalentCards(
  view: SeatView<TrickState>,
  cards: readonly Card[],
  ranking: CardRanking,
  getValue: (card: Card) => number,
): Card[] {
  const { getSuit, getStrength } = ranking;
  const rivalCards = listOutstandingCards(view).concat(view.state.trick.cards);
  const areEquivalent = (first: Card, second: Card): boolean => {
    if (getSuit(first) !== getSuit(second) || getValue(first) !== getValue(second)) return false;
    const lowStrength = Math.min(getStrength(first), getStrength(second));
    const highStrength = Math.max(getStrength(first), getStrength(second));
    return !rivalCards.some(
      (rival) =>
        getSuit(rival) === getSuit(first) &&
        getStrength(rival) >= lowStrength &&
        getStrength(rival) <= highStrength,
    );
  };
  return cards.filter(
    (card, index) => !cards.slice(0, index).some((earlier) => areEquivalent(earlier, card)),
  );
}
