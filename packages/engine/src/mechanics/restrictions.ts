import type { Card } from '../cards/card';
import type { MoveRejection } from '../round/message';
import type { Move } from '../round/move';
import type { SeatView } from '../round/round';
import { getHand } from '../round/zones';

/**
 * An obligation of the form "you must, if you can". Restrictions apply in order, each to the cards
 * that the earlier ones left, and one that no remaining card meets is waived.
 */
export interface Restriction {
  allows: (card: Card) => boolean;
  rejection: MoveRejection;
}

function applyRestriction(cards: readonly Card[], restriction: Restriction): readonly Card[] {
  const allowedCards = cards.filter(restriction.allows);
  return allowedCards.length > 0 ? allowedCards : cards;
}

export function listAllowedCards(
  hand: readonly Card[],
  restrictions: readonly Restriction[],
): readonly Card[] {
  return restrictions.reduce(applyRestriction, hand);
}

/** Returns the reason of the first restriction that excludes `card`, which must be in `hand`. */
export function findRejection(
  hand: readonly Card[],
  card: Card,
  restrictions: readonly Restriction[],
): MoveRejection | null {
  let allowedCards = hand;
  for (const restriction of restrictions) {
    allowedCards = applyRestriction(allowedCards, restriction);
    if (!allowedCards.includes(card)) return restriction.rejection;
  }
  return null;
}

/** The rejection of a move that no control of the table offers at this point. */
export const UNAVAILABLE_MOVE: MoveRejection = { code: 'moveUnavailable' };

/** Checks that `move` is an `action` with exactly `count` cards, all from the viewer's hand. */
export function validateHandMove(
  view: SeatView,
  move: Move,
  action: Move['action'],
  count: number,
): MoveRejection | null {
  if (move.action !== action) return UNAVAILABLE_MOVE;
  if (move.cards.length !== count) return { code: 'wrongCardCount', count };
  const hand = getHand(view);
  return move.cards.every((card) => hand.includes(card)) ? null : { code: 'cardNotHeld' };
}

/** Checks that `move` plays one card of the viewer's hand that `restrictions` allow. */
export function validateCardPlay(
  view: SeatView,
  move: Move,
  restrictions: readonly Restriction[],
): MoveRejection | null {
  const [card = ''] = move.cards;
  return (
    validateHandMove(view, move, 'play', 1) ?? findRejection(getHand(view), card, restrictions)
  );
}
