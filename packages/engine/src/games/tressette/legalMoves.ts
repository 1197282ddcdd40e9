import { filterBySuit, getSuit, isJoker, type Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import {
  UNAVAILABLE_MOVE,
  listAllowedCards,
  validateCardPlay,
  type Restriction,
} from '../../mechanics/restrictions';
import { isTeamRound } from '../../mechanics/sideCards';
import { listFollowSuitRestrictions } from '../../mechanics/tricks';
import type { MoveRejection } from '../../round/message';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { SIGNALS, getRanking, type Signal, type TressetteView } from './state';

function listRestrictions(view: TressetteView): Restriction[] {
  return listFollowSuitRestrictions(view.state.trick, getRanking(view));
}

export function listPlayableCards(view: TressetteView): readonly Card[] {
  return listAllowedCards(getHand(view), listRestrictions(view));
}

/** Only a leader with a partner signals, and the last trick leaves nothing to tell. */
export function canSignal(view: TressetteView): boolean {
  return isTeamRound(view) && view.state.trick.cards.length === 0 && getHand(view).length > 1;
}

export function createSignalMove(card: Card, signal: Signal | undefined): Move {
  return signal ? { ...createPlayMove(card), choice: signal } : createPlayMove(card);
}

/** A signal must be true: `volo` with the last card of a suit, the others with more in hand. */
function validateSignal(view: TressetteView, move: Move): MoveRejection | null {
  if (move.choice === undefined) return null;
  const isSignal = SIGNALS.some((signal) => signal === move.choice);
  if (!isSignal || !canSignal(view)) return UNAVAILABLE_MOVE;
  const card = getItem(move.cards, 0);
  if (isJoker(card)) return { code: 'jokerCannotSignal' };
  const suit = getSuit(card);
  const isLastOfSuit = filterBySuit(getHand(view), suit).length === 1;
  if (move.choice === 'volo') return isLastOfSuit ? null : { code: 'voloNeedsLastCard', suit };
  return isLastOfSuit ? { code: 'signalNeedsMoreCards', term: move.choice, suit } : null;
}

export function validateMove(view: TressetteView, move: Move): MoveRejection | null {
  return validateCardPlay(view, move, listRestrictions(view)) ?? validateSignal(view, move);
}

export function listLegalMoves(view: TressetteView): Move[] {
  return listPlayableCards(view)
    .flatMap((card) => [undefined, ...SIGNALS].map((signal) => createSignalMove(card, signal)))
    .filter((move) => validateSignal(view, move) === null);
}
