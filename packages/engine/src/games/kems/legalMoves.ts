import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { UNAVAILABLE_MOVE, validateHandMove } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, type Move } from '../../round/move';
import { getCards, getHand } from '../../round/zones';
import {
  CENTER_ZONE,
  GESTURES,
  findGesture,
  isChoosingSignals,
  type Gesture,
  type KemsView,
} from './state';

// These limits apply to each seat and layout. They bound a deal's moves, and the time for which
// one seat can keep the centre from being cleared.
const MAX_GESTURE_COUNT = 4;
const MAX_SWAP_COUNT = 8;

export const KEMS_MOVE: Move = { action: 'declare', cards: [], choice: 'kems' };
export const COUNTER_MOVE: Move = { action: 'declare', cards: [], choice: 'counterKems' };

/** Before play, this move chooses the team's signal. */
export function createGestureMove(gesture: Gesture): Move {
  return { action: 'declare', cards: [], choice: gesture };
}

export function createSwapMove(handCard: Card, centerCard: Card): Move {
  return { action: 'draw', cards: [handCard], targetCards: [centerCard] };
}

export function canSwap(view: KemsView): boolean {
  return getItem(view.state.swapCounts, view.seatIndex) < MAX_SWAP_COUNT;
}

function validateSwap(view: KemsView, move: Move): MoveRejection | null {
  const [centerCard, ...extraCards] = move.targetCards ?? [];
  if (centerCard === undefined || extraCards.length > 0) return UNAVAILABLE_MOVE;
  if (!getCards(view, CENTER_ZONE).includes(centerCard)) return { code: 'cardTaken' };
  if (!canSwap(view)) return { code: 'tooManySwaps' };
  return validateHandMove(view, move, 'draw', 1);
}

function validatePass(view: KemsView, move: Move): MoveRejection | null {
  const { passedSeatIndexes, notifiedSeatIndexes } = view.state;
  const isRepeated =
    passedSeatIndexes.includes(view.seatIndex) && !notifiedSeatIndexes.includes(view.seatIndex);
  return isRepeated ? { code: 'alreadyPassed' } : validateHandMove(view, move, 'pass', 0);
}

function validateDeclaration(view: KemsView, move: Move): MoveRejection | null {
  const isCall = move.choice === KEMS_MOVE.choice || move.choice === COUNTER_MOVE.choice;
  if (isCall) return isChoosingSignals(view) ? UNAVAILABLE_MOVE : null;
  if (!findGesture(move.choice) || view.rules.options.realLifeSignals) return UNAVAILABLE_MOVE;
  const gestureCount = getItem(view.state.gestureCounts, view.seatIndex);
  return gestureCount < MAX_GESTURE_COUNT ? null : { code: 'tooManyGestures' };
}

export function validateMove(view: KemsView, move: Move): MoveRejection | null {
  if (move.action === 'declare') {
    return validateHandMove(view, move, 'declare', 0) ?? validateDeclaration(view, move);
  }
  if (isChoosingSignals(view)) return UNAVAILABLE_MOVE;
  return move.action === 'draw' ? validateSwap(view, move) : validatePass(view, move);
}

export function listLegalMoves(view: KemsView): Move[] {
  const swaps = getHand(view).flatMap((handCard) =>
    getCards(view, CENTER_ZONE).map((centerCard) => createSwapMove(handCard, centerCard)),
  );
  const moves = [PASS_MOVE, ...swaps, ...GESTURES.map(createGestureMove), KEMS_MOVE, COUNTER_MOVE];
  return moves.filter((move) => validateMove(view, move) === null);
}
