import { filterByRank, getRank, type Card, type Rank } from '../cards/card';
import type { Message } from '../round/message';
import { describePlayableHand, describeSelectableHand } from './describeHand';
import type { HandDescription, Selection } from './tableDescription';

const COUNT_TERMS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];

/** Returns the fields that spell out a number of cards of one rank, as in "two jacks". */
export function describeSet(rank: Rank, count: number): Omit<Message, 'code'> {
  return { rank, count, value: count, term: COUNT_TERMS[count] ?? 'number' };
}

/**
 * Describes a hand that leads any number of cards of one rank. A card that is alone in its rank is
 * played directly; selecting any other leaves only its rank selectable.
 */
export function describeSetLeadHand(cards: readonly Card[], selection: Selection): HandDescription {
  const [selectedCard] = selection.cards;
  const rankCards = selectedCard ? filterByRank(cards, getRank(selectedCard)) : [];
  if (rankCards.length <= 1) return describePlayableHand(cards, () => null);
  return describeSelectableHand(cards, rankCards.length, (card) =>
    rankCards.includes(card) ? null : { code: 'mustBeOneRank' },
  );
}
