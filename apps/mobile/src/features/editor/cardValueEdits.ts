// The editor shows the value of each card, and hides which key of `cardValues` supplies it.
import {
  getBaseRules,
  getCardValue,
  getFace,
  getRank,
  getRuleSettings,
  getSuit,
  listDeckFaces,
  setOverride,
  type Card,
  type CardValues,
  type CustomRules,
} from '@card-table/engine';

import { getCardOfRank } from '../game/cardLabels';

/** Lists one card of each face in the deck, a joker included. */
export function listValuedCards(custom: CustomRules): Card[] {
  const settings = getRuleSettings(custom);
  const jokers = settings.jokerCount > 0 ? [getCardOfRank('JK', 'S')] : [];
  return [...listDeckFaces(settings), ...jokers];
}

/** Lists the deck's cards that `key`, a face, a rank or a suit, stands for. */
export function listCardsOfKey(custom: CustomRules, key: string): Card[] {
  return listValuedCards(custom).filter((card) =>
    [getFace(card), getRank(card), getSuit(card)].includes(key),
  );
}

/** Returns the function that gives a card's value under `overrides`. */
export function createValueLookup(
  custom: CustomRules,
  overrides = custom.overrides.cardValues,
): (card: Card) => number {
  const baseRules = getBaseRules(custom);
  const rules = { ...baseRules, cardValues: { ...baseRules.cardValues, ...overrides } };
  return (card) => getCardValue(rules, card);
}

/** Drops each entry that changes no card's value, so that undoing an edit leaves no difference. */
function dropRedundantEntries(custom: CustomRules, overrides: CardValues): CardValues {
  const cards = listValuedCards(custom);
  const getExpectedValue = createValueLookup(custom, overrides);
  let entries = Object.entries(overrides);
  for (const key of Object.keys(overrides)) {
    const otherEntries = entries.filter(([otherKey]) => otherKey !== key);
    const getValue = createValueLookup(custom, Object.fromEntries(otherEntries));
    if (cards.every((card) => getValue(card) === getExpectedValue(card))) entries = otherEntries;
  }
  return Object.fromEntries(entries);
}

/** Gives `value` to every card of `key`, also to those whose value a narrower key supplies. */
export function setCardValue(custom: CustomRules, key: string, value: number): CustomRules {
  const overrides = { ...custom.overrides.cardValues, [key]: value };
  const getValue = createValueLookup(custom, overrides);
  for (const card of listCardsOfKey(custom, key)) {
    if (getValue(card) !== value) overrides[getFace(card)] = value;
  }
  return setOverride(custom, 'cardValues', dropRedundantEntries(custom, overrides));
}
