import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { createLayOffMove, listAdditions } from '../../mechanics/layOffs';
import {
  DRAW_STOCK_MOVE,
  TAKE_DISCARD_MOVE,
  validateDiscard,
  validateDraw,
} from '../../mechanics/meldTurn';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { DISCARD_ZONE, getHand } from '../../round/zones';
import { getDeadwoodAfter } from './deadwood';
import { getKnockLimit, listLayOffTargets, type GinView } from './state';

/** A knock without a discard. */
export const BIG_GIN_MOVE: Move = { action: 'declare', cards: [] };
/** Makes the defender's best remaining lay-offs, and shows its hand. */
export const SHOW_HAND_MOVE = PASS_MOVE;

export function createKnockMove(discard: Card): Move {
  return { action: 'declare', cards: [discard] };
}

function validateUpcardAnswer(move: Move): MoveRejection | null {
  const isTake = move.action === 'draw' && move.choice === DISCARD_ZONE;
  return isTake || move.action === 'pass' ? null : { code: 'takeUpcardOrPass' };
}

function validateTurnDraw(view: GinView, move: Move): MoveRejection | null {
  const isRefusedUpcard = view.state.phase === 'stockOnly' && move.choice === DISCARD_ZONE;
  return validateDraw(move) ?? (isRefusedUpcard ? { code: 'upcardRefused' } : null);
}

function validateKnock(view: GinView, move: Move): MoveRejection | null {
  const isBigGin = move.cards.length === 0 && view.rules.options.bigGin;
  if (isBigGin) return getDeadwoodAfter(view, []) === 0 ? null : { code: 'notBigGin' };
  const discardRejection = validateDiscard(view, move, 'declare');
  if (discardRejection) return discardRejection;
  const value = getDeadwoodAfter(view, move.cards);
  const total = getKnockLimit(view);
  if (value <= total) return null;
  return { code: total === 0 ? 'ginRequired' : 'tooMuchDeadwood', value, total };
}

function validateLayOff(view: GinView, move: Move): MoveRejection | null {
  if (move.action === SHOW_HAND_MOVE.action) return null;
  const meld = move.meldIndex === undefined ? undefined : listLayOffTargets(view)[move.meldIndex];
  if (meld === undefined) return UNAVAILABLE_MOVE;
  const handRejection = validateHandMove(view, move, 'declare', 1);
  if (handRejection) return handRejection;
  const fits = listAdditions(view.rules.rankOrder, meld, getItem(move.cards, 0)).length > 0;
  return fits ? null : { code: 'doesNotFitMeld', count: 1 };
}

export function validateMove(view: GinView, move: Move): MoveRejection | null {
  const { phase, hasDrawn } = view.state;
  if (phase === 'layOff') return validateLayOff(view, move);
  if (phase === 'upcardOffer') return validateUpcardAnswer(move);
  if (!hasDrawn) return validateTurnDraw(view, move);
  return move.action === 'declare' ? validateKnock(view, move) : validateDiscard(view, move);
}

export function listLayOffMoves(view: GinView, card: Card): Move[] {
  return listLayOffTargets(view)
    .map((_meld, meldIndex) => createLayOffMove([card], meldIndex))
    .filter((move) => validateMove(view, move) === null);
}

export function listLegalMoves(view: GinView): Move[] {
  const hand = getHand(view);
  if (view.state.phase === 'layOff') {
    return [SHOW_HAND_MOVE, ...hand.flatMap((card) => listLayOffMoves(view, card))];
  }
  const moves = view.state.hasDrawn
    ? [BIG_GIN_MOVE, ...hand.map(createKnockMove), ...hand.map(createPlayMove)]
    : [DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE, PASS_MOVE];
  return moves.filter((move) => validateMove(view, move) === null);
}
