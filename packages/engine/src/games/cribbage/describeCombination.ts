import type { Message } from '../../round/message';
import type { Combination } from './combinations';

const PAIR_TERMS = ['pair', 'pairRoyal', 'doublePairRoyal'];
const PAIR_SIZE = 2;

/** Returns the fields of a message that embeds the combination's name and its points. */
export function describeCombination(combination: Combination): Omit<Message, 'code'> {
  const { kind, cards, points } = combination;
  const pairTerm = PAIR_TERMS[cards.length - PAIR_SIZE] ?? 'manyOfAKind';
  const term = kind === 'pair' ? pairTerm : kind;
  return { term, count: cards.length, value: points };
}
