import { z } from 'zod';
import {
  SUITS,
  excludeItems,
  filterBySuit,
  getDeck,
  getItem,
  getRank,
  groupBy,
  listCombinations,
  type Card,
} from '@card-table/engine';
import { cribbage } from '../../packages/engine/src/games/cribbage';
import { scoreHand } from '../../packages/engine/src/games/cribbage/combinations';
import { HAND_SIZE } from '../../packages/engine/src/games/cribbage/rules';
import { assertEqual, type ReferenceChecker } from './checker';

const SEAT_COUNT = 2;

const recordSchema = z.object({ handCountByScore: z.array(z.number()) });

/** Two hands have the same key if and only if a permutation of the suits maps one to the other. */
function getSuitPatternKey(hand: readonly Card[]): string {
  const ranksBySuit = SUITS.map((suit) => filterBySuit(hand, suit).map(getRank).join());
  return ranksBySuit.sort().join('/');
}

/** Scores one hand of each suit pattern with every starter, weighted by the hands like it. */
function countHandsByScore(): Map<number, number> {
  const rules = cribbage.defaultRules;
  const deck = getDeck(rules, SEAT_COUNT);
  const handCounts = new Map<number, number>();
  for (const hands of groupBy(listCombinations(deck, HAND_SIZE), getSuitPatternKey).values()) {
    const hand = getItem(hands, 0);
    for (const starter of excludeItems(deck, hand)) {
      const score = scoreHand(rules, hand, starter);
      handCounts.set(score, (handCounts.get(score) ?? 0) + hands.length);
    }
  }
  return handCounts;
}

export const cribbageChecker: ReferenceChecker = {
  game: 'cribbage',
  check(input) {
    const { handCountByScore } = recordSchema.parse(input);
    const handCounts = countHandsByScore();
    const length = Math.max(handCountByScore.length, Math.max(...handCounts.keys()) + 1);
    const actualCounts = Array.from({ length }, (_item, score) => handCounts.get(score) ?? 0);
    assertEqual('handCountByScore', actualCounts, handCountByScore);
  },
};
