import { getItem } from '../../collections/arrays';
import { revealHands } from '../../mechanics/handScores';
import { transferMeld } from '../../mechanics/layOffs';
import {
  advanceTurn,
  applyDiscard,
  applyDraw,
  createMeldTurnState,
  turnUpcard,
} from '../../mechanics/meldTurn';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { canDrawFromStock, refillStock } from '../../mechanics/stock';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitHold } from '../../round/events';
import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat } from '../../round/seats';
import { STOCK_ZONE, getCards, getSeatHand } from '../../round/zones';
import { resolveMelds } from './melding';
import { sumMeldValues } from './opening';
import type { RummyOptions } from './rules';
import { describeOutcome, scoreRound } from './scoring';
import {
  MAX_REFILL_COUNT,
  getMeldZone,
  getTableMelds,
  isRoundOver,
  mustOpen,
  type RummyRound,
} from './state';

export function dealRound(context: RoundContext<RummyOptions>): RummyRound {
  const round: RummyRound = createRound(context, {
    ...createMeldTurnState(getNextSeat(context, context.dealerIndex)),
    openedSeatIndexes: [],
    hasJustOpened: false,
    refillCount: 0,
    isBlocked: false,
  });
  dealCards(round);
  turnUpcard(round);
  return round;
}

export function getPrompt(round: RummyRound): Prompt<null> {
  if (isRoundOver(round))
    return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
  const { currentSeatIndex, hasDrawn } = round.state;
  return { kind: 'turn', seatIndex: currentSeatIndex, isContinuation: hasDrawn };
}

function layMelds(round: RummyRound, seatIndex: number, move: Move): Message {
  const melds = resolveMelds({ ...round, seatIndex }, move);
  const firstMeldIndex = move.meldIndex ?? getTableMelds(round).length;
  const expectedHandSize = getSeatHand(round, seatIndex).length - move.cards.length;
  melds.forEach((meld, index) => {
    transferMeld(round, seatIndex, getMeldZone(firstMeldIndex + index), meld);
  });
  if (getSeatHand(round, seatIndex).length > expectedHandSize) {
    return { code: 'tookJoker', seatIndex };
  }
  if (mustOpen(round, seatIndex)) {
    return { code: 'opened', seatIndex, value: sumMeldValues(round.rules, melds) };
  }
  const count = move.cards.length;
  return { code: move.meldIndex === undefined ? 'melded' : 'laidOff', seatIndex, count };
}

function applyMeldMove(round: RummyRound, seatIndex: number, move: Move): void {
  const { state } = round;
  state.lastAction = layMelds(round, seatIndex, move);
  // A taken joker can return to the hand on the same turn, and is then free of any obligation.
  if (move.cards.some((card) => card === state.takenCard)) state.takenCard = null;
  if (state.openedSeatIndexes.includes(seatIndex)) return;
  state.openedSeatIndexes.push(seatIndex);
  state.hasJustOpened = true;
}

function renewStock(round: RummyRound): void {
  const { state } = round;
  if (state.refillCount === MAX_REFILL_COUNT || !canDrawFromStock(round)) {
    state.isBlocked = true;
    return;
  }
  emitHold(round, { caption: { code: 'reshuffling' } });
  refillStock(round);
  state.refillCount += 1;
}

function endTurn(round: RummyRound, seatIndex: number, move: Move): void {
  applyDiscard(round, seatIndex, getItem(move.cards, 0));
  if (isRoundOver(round)) return;
  advanceTurn(round);
  round.state.hasJustOpened = false;
  if (getCards(round, STOCK_ZONE).length === 0) renewStock(round);
}

export function applyMove(round: RummyRound, seatIndex: number, move: Move): void {
  if (move.action === 'draw') applyDraw(round, seatIndex, move);
  else if (move.action === 'declare') applyMeldMove(round, seatIndex, move);
  else endTurn(round, seatIndex, move);
  if (isRoundOver(round)) revealHands(round, describeOutcome(round));
}
