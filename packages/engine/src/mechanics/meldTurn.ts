// The turn of the rummy games: draw from the stock or the discards, and end with a discard.
import type { Card } from '../cards/card';
import type { Message, MoveRejection } from '../round/message';
import type { Move } from '../round/move';
import type { Round, SeatView } from '../round/round';
import { getNextSeat } from '../round/seats';
import { FACE_UP, drawCards, transferCards } from '../round/transferCards';
import { DISCARD_ZONE, STOCK_ZONE, getHand, getHandZone } from '../round/zones';
import { UNAVAILABLE_MOVE, validateHandMove } from './restrictions';

export interface MeldTurnState {
  currentSeatIndex: number;
  hasDrawn: boolean;
  /** The card taken from the discards on this turn. */
  takenCard: Card | null;
  lastAction: Message | null;
}

export const DRAW_STOCK_MOVE: Move = { action: 'draw', cards: [], choice: STOCK_ZONE };
export const TAKE_DISCARD_MOVE: Move = { action: 'draw', cards: [], choice: DISCARD_ZONE };

export function createMeldTurnState(currentSeatIndex: number): MeldTurnState {
  return { currentSeatIndex, hasDrawn: false, takenCard: null, lastAction: null };
}

export function turnUpcard(round: Round): void {
  drawCards(round, STOCK_ZONE, DISCARD_ZONE, 1, FACE_UP);
}

/** Checks that `move` draws from one of the two piles. */
export function validateDraw(move: Move): MoveRejection | null {
  if (move.action !== 'draw') return { code: 'mustDrawFirst' };
  return move.choice === STOCK_ZONE || move.choice === DISCARD_ZONE ? null : UNAVAILABLE_MOVE;
}

/** The card just taken stays in hand, unless discarding it goes out. */
export function listDiscardableCards(hand: readonly Card[], takenCard: Card | null): Card[] {
  return hand.filter((card) => card !== takenCard || hand.length === 1);
}

/** Checks that `move` is an `action` that discards one card. */
export function validateDiscard(
  view: SeatView<MeldTurnState>,
  move: Move,
  action: Move['action'] = 'play',
): MoveRejection | null {
  if (move.action === 'draw') return { code: 'alreadyDrawn' };
  if (move.cards.length !== 1) return { code: 'selectOneDiscard' };
  const discardableCards = listDiscardableCards(getHand(view), view.state.takenCard);
  const isDiscardable = move.cards.every((card) => discardableCards.includes(card));
  return (
    validateHandMove(view, move, action, 1) ?? (isDiscardable ? null : { code: 'cardJustTaken' })
  );
}

export function applyDraw(round: Round<MeldTurnState>, seatIndex: number, move: Move): void {
  const { state } = round;
  const isTaking = move.choice === DISCARD_ZONE;
  const [card] = drawCards(round, isTaking ? DISCARD_ZONE : STOCK_ZONE, getHandZone(seatIndex), 1);
  state.hasDrawn = true;
  state.takenCard = isTaking ? (card ?? null) : null;
  state.lastAction = isTaking
    ? { code: 'tookDiscard', seatIndex, card }
    : { code: 'drewFromStock', seatIndex };
}

export function applyDiscard(round: Round<MeldTurnState>, seatIndex: number, card: Card): void {
  const { takenCard } = round.state;
  transferCards(round, getHandZone(seatIndex), DISCARD_ZONE, [card], FACE_UP);
  // The discard lies in plain view, whereas the card taken is what the next seat must remember.
  round.state.lastAction = takenCard
    ? { code: 'tookDiscard', seatIndex, card: takenCard }
    : { code: 'discardedCard', seatIndex, card };
}

export function advanceTurn(round: Round<MeldTurnState>): void {
  const { state } = round;
  state.currentSeatIndex = getNextSeat(round, state.currentSeatIndex);
  state.hasDrawn = false;
  state.takenCard = null;
}
