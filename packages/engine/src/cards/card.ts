/**
 * A card code: a rank and a suit (`QH`, `10S`), a Tarot trump (`T1` to `T21`), the Excuse (`EX`)
 * or a joker (`JK1`). Further copies carry a suffix (`QH#2`), so a code is unique within a deck.
 */
export type Card = string;

/** Stands for a card that the viewer does not know. It has no rank and no suit. */
export const HIDDEN_CARD: Card = '?';
export const EXCUSE: Card = 'EX';

export const SUITS = ['S', 'H', 'D', 'C'] as const;
// prettier-ignore
export const SUITED_RANKS = [
  '2', '3', '4', '5', '6', '7', '8', '9', '10', 'J', 'N', 'Q', 'K', 'A',
] as const;
// prettier-ignore
export const TAROT_TRUMP_RANKS = [
  'T1', 'T2', 'T3', 'T4', 'T5', 'T6', 'T7', 'T8', 'T9', 'T10', 'T11',
  'T12', 'T13', 'T14', 'T15', 'T16', 'T17', 'T18', 'T19', 'T20', 'T21',
] as const;

export type Suit = (typeof SUITS)[number];
/** `T` is the suit of the Tarot trumps. Jokers and the Excuse have the suit `none`. */
export type CardSuit = Suit | 'T' | 'none';
export type SuitedRank = (typeof SUITED_RANKS)[number];
export type Rank = SuitedRank | (typeof TAROT_TRUMP_RANKS)[number] | 'EX' | 'JK';

export const RANKS: readonly Rank[] = [...SUITED_RANKS, ...TAROT_TRUMP_RANKS, 'EX', 'JK'];

const MAX_COPY_COUNT = 4;
const MAX_JOKER_COUNT = 8;

interface CardIdentity {
  /** The code without its copy suffix. All jokers have the face `JK`. */
  face: string;
  rank: Rank;
  suit: CardSuit;
  /** Counts from 1. For a joker, its number. */
  copyNumber: number;
}

function createIdentities(): Map<Card, CardIdentity> {
  const faces: Omit<CardIdentity, 'copyNumber'>[] = [
    ...SUITS.flatMap((suit) => SUITED_RANKS.map((rank) => ({ face: rank + suit, rank, suit }))),
    ...TAROT_TRUMP_RANKS.map((rank) => ({ face: rank, rank, suit: 'T' as const })),
    { face: EXCUSE, rank: 'EX', suit: 'none' },
  ];
  const identities = new Map<Card, CardIdentity>();
  for (let copyNumber = 1; copyNumber <= MAX_COPY_COUNT; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : `#${copyNumber}`;
    for (const face of faces) identities.set(face.face + suffix, { ...face, copyNumber });
  }
  for (let copyNumber = 1; copyNumber <= MAX_JOKER_COUNT; copyNumber += 1) {
    identities.set(`JK${copyNumber}`, { face: 'JK', rank: 'JK', suit: 'none', copyNumber });
  }
  return identities;
}

const IDENTITIES = createIdentities();

/** Every valid code, in the canonical order that a deck has before it is shuffled. */
export const ALL_CARDS: readonly Card[] = [...IDENTITIES.keys()];

function getIdentity(card: Card): CardIdentity {
  const identity = IDENTITIES.get(card);
  if (!identity) throw new Error(`card "${card}" is not a valid card code`);
  return identity;
}

export function isCard(code: string): boolean {
  return IDENTITIES.has(code);
}

/** Caches a pure function of a card that playouts call in each move. */
export function memoizeByCard<Value>(compute: (card: Card) => Value): (card: Card) => Value {
  // Without a JIT, a property lookup takes half the time of `Map.get`.
  const values: Partial<Record<Card, Value>> = {};
  Object.setPrototypeOf(values, null);
  return (card) => (values[card] ??= compute(card));
}

export const getRank = memoizeByCard((card): Rank => getIdentity(card).rank);

export const getSuit = memoizeByCard((card): CardSuit => getIdentity(card).suit);

/** Returns the code that all copies of `card` share: `QH` for `QH#2`. */
export const getFace = memoizeByCard((card): string => getIdentity(card).face);

export function getCopyNumber(card: Card): number {
  return getIdentity(card).copyNumber;
}

export function isJoker(card: Card): boolean {
  return getRank(card) === 'JK';
}

export function filterBySuit(cards: readonly Card[], suit: CardSuit): Card[] {
  return cards.filter((card) => getSuit(card) === suit);
}

export function filterByRank(cards: readonly Card[], rank: Rank): Card[] {
  return cards.filter((card) => getRank(card) === rank);
}
