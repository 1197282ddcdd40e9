import type { CompletedTrick } from '../src/mechanics/tricks';
import { parseCards } from './createTestRound';

type WonCards = readonly [winnerIndex: number, cards: string][];

// The suits of the 32-card deck. With hearts as trumps, they are worth 62 and each other suit 30.
export const HEARTS = '7H 8H 9H 10H JH QH KH AH';
export const SPADES = '7S 8S 9S 10S JS QS KS AS';
export const DIAMONDS = '7D 8D 9D 10D JD QD KD AD';
export const CLUBS = '7C 8C 9C 10C JC QC KC AC';

/** Rounds of Belote or Coinche with hearts as trumps, named by the result for side 0. */
// prettier-ignore
export const BELOTE_TRICKS = {
  won92To70: [[0, HEARTS], [2, SPADES], [1, DIAMONDS], [3, CLUBS]],
  lost72To90: [[1, SPADES], [1, DIAMONDS], [3, CLUBS], [0, HEARTS]],
  lost30To132: [[0, SPADES], [1, DIAMONDS], [3, CLUBS], [1, HEARTS]],
  tied81To81: [[0, `${HEARTS} 10S KS QS JS`], [1, `AS ${DIAMONDS}`], [1, CLUBS]],
  won162To0: [[1, '7S 8S 9S'], [0, `${HEARTS} 10S JS QS KS AS ${DIAMONDS} ${CLUBS}`]],
  capot: [[0, HEARTS], [2, SPADES], [0, DIAMONDS], [2, CLUBS]],
} satisfies Record<string, WonCards>;

/** Creates the tricks of a scoring test, in the order played. */
export function createWonTricks(tricks: WonCards): CompletedTrick[] {
  return tricks.map(([winnerIndex, text]) => ({
    seatIndexes: [],
    cards: parseCards(text),
    winnerIndex,
  }));
}
