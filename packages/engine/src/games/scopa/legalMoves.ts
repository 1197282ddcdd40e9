import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import { getCaptureTotal, isAceSweep, listCaptures, listSingleMatches } from './captures';
import { getLayout, type ScopaView } from './state';

export function getCapturedCards(move: Move): readonly Card[] {
  return move.targetCards ?? [];
}

/** Lists a move for each capture that `card` can make, or else the move that lays it down. */
export function listCardMoves(view: ScopaView, card: Card): Move[] {
  const captures = listCaptures(view.rules, getLayout(view), card);
  if (captures.length === 0) return [createPlayMove(card)];
  return captures.map((targetCards) => ({ action: 'play', cards: [card], targetCards }));
}

export function listLegalMoves(view: ScopaView): Move[] {
  return getHand(view).flatMap((card) => listCardMoves(view, card));
}

function validateCapture(view: ScopaView, move: Move): MoveRejection | null {
  const { rules } = view;
  const card = getItem(move.cards, 0);
  const targetCards = getCapturedCards(move);
  const layout = getLayout(view);
  if (targetCards.length === 0) {
    return listCaptures(rules, layout, card).length > 0 ? { code: 'mustCapture', card } : null;
  }
  const layoutTargets = layout.filter((item) => targetCards.includes(item));
  if (layoutTargets.length !== targetCards.length) return { code: 'cardNotOnTable' };
  if (isAceSweep(rules, layout, card)) {
    return targetCards.length === layout.length ? null : { code: 'aceMustTakeAll' };
  }
  const total = getCaptureTotal(rules, card);
  if (sumCardValues(rules, targetCards) !== total) return { code: 'wrongCaptureTotal', total };
  const skipsMatch = targetCards.length > 1 && listSingleMatches(rules, layout, total).length > 0;
  return skipsMatch ? { code: 'mustTakeSingleCard' } : null;
}

export function validateMove(view: ScopaView, move: Move): MoveRejection | null {
  return validateHandMove(view, move, 'play', 1) ?? validateCapture(view, move);
}
