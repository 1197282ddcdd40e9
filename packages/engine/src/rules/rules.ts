import { getFace, getRank, getSuit, memoizeByCard } from '../cards/card';
import type { Card, Rank, Suit } from '../cards/card';
import { createDeck, type DeckRules } from '../cards/deck';
import { sumBy } from '../collections/arrays';
import { memoizeByRules } from './memoizeByRules';

export type OptionValue = boolean | number | string;

/** A game's house rules. Every game has `matchLength`, in a unit of its own. */
export interface GameOptions {
  matchLength: number;
  [optionId: string]: OptionValue;
}

/** The number of cards dealt to each seat; `all` deals out the whole deck. */
export type DealSize = number | 'all';

/** Points keyed by face (`QS`), rank (`A`) or suit (`H`), looked up in that order. */
export type CardValues = Partial<Record<string, number>>;

/** A custom game's replacement for the scoring of a round. */
export type RoundGoal = 'firstToEmptyHand' | 'mostTricks';

export interface WinCondition {
  /** The match ends after a round in which a side reaches this score, unless the lead is tied. */
  targetScore: number | null;
  /** The match ends after this many scored rounds. */
  roundCount: number | null;
  winningScore: 'highest' | 'lowest';
  initialScore: number;
  roundGoal?: RoundGoal;
}

export interface SeatCountOverride {
  deck?: Partial<DeckRules>;
  dealSize?: DealSize;
}

/** Everything about a game that is data. It is plain JSON and is stored with each match. */
export interface Rules<Options extends GameOptions = GameOptions> {
  /** The valid seat counts; the first is the default. */
  seatCounts: number[];
  deck: DeckRules;
  dealSize: DealSize;
  seatCountOverrides: Partial<Record<number, SeatCountOverride>>;
  /** From lowest to highest. */
  rankOrder: Rank[];
  cardValues: CardValues;
  /** `variable` leaves it to the game's own procedure, such as an auction or an upcard. */
  trump: Suit | 'none' | 'variable';
  /** Seat indexes increase clockwise. */
  direction: 'clockwise' | 'counterClockwise';
  winCondition: WinCondition;
  options: Options;
}

export function createTargetCondition(
  targetScore: number,
  winningScore: WinCondition['winningScore'],
): WinCondition {
  return { targetScore, roundCount: null, winningScore, initialScore: 0 };
}

export function createRoundCountCondition(
  roundCount: number,
  winningScore: WinCondition['winningScore'],
): WinCondition {
  return { targetScore: null, roundCount, winningScore, initialScore: 0 };
}

export const getDeck = memoizeByRules((rules, seatCount: number): readonly Card[] =>
  createDeck({ ...rules.deck, ...rules.seatCountOverrides[seatCount]?.deck }),
);

export function getDealSize(rules: Rules, seatCount: number): DealSize {
  return rules.seatCountOverrides[seatCount]?.dealSize ?? rules.dealSize;
}

const getStrengthLookup = memoizeByRules(({ rankOrder }) =>
  memoizeByCard((card) => rankOrder.indexOf(getRank(card))),
);

/** Returns the index of the card's rank in `rankOrder`, or -1 for a rank that it omits. */
export function getRankStrength(rules: Rules, card: Card): number {
  return getStrengthLookup(rules)(card);
}

/** Returns `getCardValue` for one `rules`, for a caller that values many cards. */
export const getValueLookup = memoizeByRules(({ cardValues }) =>
  memoizeByCard(
    (card) =>
      cardValues[getFace(card)] ?? cardValues[getRank(card)] ?? cardValues[getSuit(card)] ?? 0,
  ),
);

export function getCardValue(rules: Rules, card: Card): number {
  return getValueLookup(rules)(card);
}

export function sumCardValues(rules: Rules, cards: readonly Card[]): number {
  return sumBy(cards, getValueLookup(rules));
}

export function getFixedTrump(rules: Rules): Suit | null {
  return rules.trump === 'none' || rules.trump === 'variable' ? null : rules.trump;
}
