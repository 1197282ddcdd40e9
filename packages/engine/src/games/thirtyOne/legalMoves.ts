import type { Card } from '../../cards/card';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, type Move } from '../../round/move';
import { getCards, getHand } from '../../round/zones';
import { TABLE_ZONE, type ThirtyOneView } from './state';

/** The dealer's opening choice is between this and `PASS_MOVE`, which keeps the hand. */
export const SWAP_ALL_MOVE: Move = { action: 'draw', cards: [] };
export const KNOCK_MOVE: Move = { action: 'declare', cards: [] };

export function createSwapMove(cards: Card[], tableCard: Card): Move {
  return { action: 'play', cards, targetCards: [tableCard] };
}

function validateSwap(view: ThirtyOneView, move: Move): MoveRejection | null {
  const [tableCard, ...otherCards] = move.targetCards ?? [];
  if (move.cards.length === 0) return { code: 'selectOwnCardFirst' };
  if (move.cards.length > 1 || otherCards.length > 0) return { code: 'swapOneOrAll' };
  const isOnTable = tableCard !== undefined && getCards(view, TABLE_ZONE).includes(tableCard);
  return isOnTable ? validateHandMove(view, move, 'play', 1) : UNAVAILABLE_MOVE;
}

export function validateMove(view: ThirtyOneView, move: Move): MoveRejection | null {
  const { isDealerChoosing, knockerIndex } = view.state;
  const { action } = move;
  if (action === 'pass' || action === 'draw') return validateHandMove(view, move, action, 0);
  if (isDealerChoosing) return UNAVAILABLE_MOVE;
  if (action === 'play') return validateSwap(view, move);
  if (knockerIndex !== null) return { code: 'alreadyKnocked', seatIndex: knockerIndex };
  return validateHandMove(view, move, 'declare', 0);
}

export function listLegalMoves(view: ThirtyOneView): Move[] {
  const { isDealerChoosing, knockerIndex } = view.state;
  if (isDealerChoosing) return [PASS_MOVE, SWAP_ALL_MOVE];
  const swapMoves = getHand(view).flatMap((card) =>
    getCards(view, TABLE_ZONE).map((tableCard) => createSwapMove([card], tableCard)),
  );
  return [PASS_MOVE, SWAP_ALL_MOVE, ...swapMoves, ...(knockerIndex === null ? [KNOCK_MOVE] : [])];
}
