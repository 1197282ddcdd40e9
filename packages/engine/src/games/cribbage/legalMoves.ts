import type { Card } from '../../cards/card';
import { getItem, listCombinations } from '../../collections/arrays';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { MAX_COUNT, getDiscardCount } from './rules';
import { getCount, listPlayableCards, type CribbageView } from './state';

export const GO_MOVE = PASS_MOVE;
export const COUNT_MOVE: Move = { action: 'declare', cards: [] };

export function createDiscardMove(cards: Card[]): Move {
  return { action: 'pass', cards };
}

function validatePlay(view: CribbageView, move: Move): MoveRejection | null {
  if (move.action === 'pass') {
    const canPlay = listPlayableCards(view, view.seatIndex).length > 0;
    return canPlay ? { code: 'mustPlay' } : validateHandMove(view, move, 'pass', 0);
  }
  const rejection = validateHandMove(view, move, 'play', 1);
  if (rejection) return rejection;
  const value = getCount(view) + getCardValue(view.rules, getItem(move.cards, 0));
  return value > MAX_COUNT ? { code: 'countTooHigh', value, total: MAX_COUNT } : null;
}

export function validateMove(view: CribbageView, move: Move): MoveRejection | null {
  switch (view.state.phase) {
    case 'discard':
      return validateHandMove(view, move, 'pass', getDiscardCount(view.rules, view.seatCount));
    case 'play':
      return validatePlay(view, move);
    case 'show':
      return validateHandMove(view, move, 'declare', 0);
    case 'finished':
      return UNAVAILABLE_MOVE;
  }
}

export function listLegalMoves(view: CribbageView): Move[] {
  const { phase } = view.state;
  if (phase === 'discard') {
    const discardCount = getDiscardCount(view.rules, view.seatCount);
    return listCombinations(getHand(view), discardCount).map(createDiscardMove);
  }
  if (phase !== 'play') return [COUNT_MOVE];
  const cards = listPlayableCards(view, view.seatIndex);
  return cards.length > 0 ? cards.map(createPlayMove) : [GO_MOVE];
}
