import type { Rank } from '../cards/card';
import type { Message } from '../round/message';

const COUNT_TERMS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];

/** Returns the fields that spell out a number of cards of one rank, as in "two jacks". */
export function describeSet(rank: Rank, count: number): Omit<Message, 'code'> {
  return { rank, count, value: count, term: COUNT_TERMS[count] ?? 'number' };
}
