import { getSuit, type Card } from '../../cards/card';
import { getItem, repeatItem } from '../../collections/arrays';
import { revealHands } from '../../mechanics/handScores';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { refillStock } from '../../mechanics/stock';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat } from '../../round/seats';
import { FACE_UP, drawCards, transferCards } from '../../round/transferCards';
import { DISCARD_ZONE, STOCK_ZONE, getHandZone, getSeatHand } from '../../round/zones';
import { getEffect, isWild, type CrazyEightsOptions } from './rules';
import { describeOutcome, scoreRound } from './scoring';
import {
  getActiveSuit,
  hasSeatGoneOut,
  isRoundOver,
  matchesDiscard,
  type CrazyEightsRound,
} from './state';

const DRAW_TWO_CARD_COUNT = 2;

/** Turns cards up until one is neither wild nor has an effect. */
export function turnStarter(round: CrazyEightsRound): void {
  const [card] = drawCards(round, STOCK_ZONE, DISCARD_ZONE, 1, FACE_UP);
  if (card === undefined) return;
  if (isWild(round.rules, card) || getEffect(round.rules, card) !== null) turnStarter(round);
}

export function dealRound(context: RoundContext<CrazyEightsOptions>): CrazyEightsRound {
  const round: CrazyEightsRound = createRound(context, {
    currentSeatIndex: getNextSeat(context, context.dealerIndex),
    namedSuit: null,
    pendingDrawCount: 0,
    isReversed: false,
    hasDrawn: false,
    passCount: 0,
    missingSuits: repeatItem(null, context.seatCount),
    lastAction: null,
  });
  dealCards(round);
  turnStarter(round);
  return round;
}

export function getPrompt(round: CrazyEightsRound): Prompt<null> {
  if (isRoundOver(round))
    return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
  const { currentSeatIndex, hasDrawn } = round.state;
  return { kind: 'turn', seatIndex: currentSeatIndex, isContinuation: hasDrawn };
}

function advanceTurn(round: CrazyEightsRound): void {
  const { state } = round;
  state.currentSeatIndex = getNextSeat(round, state.currentSeatIndex, state.isReversed ? -1 : 1);
  state.hasDrawn = false;
}

function skipNextSeat(round: CrazyEightsRound): void {
  advanceTurn(round);
  round.state.lastAction = { code: 'missesTurn', seatIndex: round.state.currentSeatIndex };
  advanceTurn(round);
}

function reverseDirection(round: CrazyEightsRound, seatIndex: number): void {
  // Between two seats a reversal would change nothing, so it acts as a skip.
  if (round.seatCount === 2) {
    skipNextSeat(round);
    return;
  }
  round.state.isReversed = !round.state.isReversed;
  round.state.lastAction = { code: 'reversedPlay', seatIndex };
  advanceTurn(round);
}

function applyEffect(round: CrazyEightsRound, seatIndex: number, card: Card): void {
  const { state } = round;
  switch (getEffect(round.rules, card)) {
    case 'drawTwo':
      state.pendingDrawCount += DRAW_TWO_CARD_COUNT;
      advanceTurn(round);
      break;
    case 'skip':
      skipNextSeat(round);
      break;
    case 'reverse':
      reverseDirection(round, seatIndex);
      break;
    case 'playAgain':
      state.lastAction = { code: 'playsAgain', seatIndex };
      state.hasDrawn = false;
      break;
    case null:
      advanceTurn(round);
  }
}

function playCard(round: CrazyEightsRound, seatIndex: number, move: Move): void {
  const { rules, state } = round;
  const card = getItem(move.cards, 0);
  transferCards(round, getHandZone(seatIndex), DISCARD_ZONE, [card], FACE_UP);
  const suit = isWild(rules, card) ? move.suit : undefined;
  state.namedSuit = suit ?? null;
  state.passCount = 0;
  state.lastAction = suit
    ? { code: 'namedSuit', seatIndex, suit }
    : { code: 'playedCard', seatIndex, card };
  if (state.missingSuits[seatIndex] === getSuit(card)) state.missingSuits[seatIndex] = null;
  if (hasSeatGoneOut(round)) return;

  if (getSeatHand(round, seatIndex).length === 1) {
    emitCall(round, seatIndex, { code: `${rules.options.cardSet}LastCard` });
  }
  applyEffect(round, seatIndex, card);
}

/** Draws until `isComplete` accepts the cards drawn so far, or nothing is left to draw. */
function drawUntil(
  round: CrazyEightsRound,
  seatIndex: number,
  isComplete: (drawnCards: readonly Card[]) => boolean,
): void {
  const drawnCards: Card[] = [];
  while (!isComplete(drawnCards)) {
    refillStock(round);
    const [card] = drawCards(round, STOCK_ZONE, getHandZone(seatIndex), 1);
    if (card === undefined) break;
    drawnCards.push(card);
  }
  refillStock(round);
  round.state.passCount = 0;
  round.state.lastAction = { code: 'drewCards', seatIndex, count: drawnCards.length };
}

function drawPenalty(round: CrazyEightsRound, seatIndex: number): void {
  const { state } = round;
  drawUntil(round, seatIndex, (cards) => cards.length === state.pendingDrawCount);
  state.pendingDrawCount = 0;
  state.missingSuits[seatIndex] = null;
  advanceTurn(round);
}

function drawForTurn(round: CrazyEightsRound, seatIndex: number): void {
  const { drawRule } = round.rules.options;
  drawUntil(round, seatIndex, (cards) =>
    cards.some((card) => drawRule !== 'untilPlayable' || matchesDiscard(round, card)),
  );
  round.state.missingSuits[seatIndex] = getActiveSuit(round);
  // The seat keeps the turn whatever it drew, so that the prompt reveals nothing about the card.
  if (drawRule === 'drawOne') advanceTurn(round);
  else round.state.hasDrawn = true;
}

function passTurn(round: CrazyEightsRound, seatIndex: number): void {
  if (!round.state.hasDrawn) {
    round.state.passCount += 1;
    round.state.lastAction = { code: 'passedTurn', seatIndex };
  }
  advanceTurn(round);
}

export function applyMove(round: CrazyEightsRound, seatIndex: number, move: Move): void {
  if (move.action === 'play') playCard(round, seatIndex, move);
  else if (move.action === 'pass') passTurn(round, seatIndex);
  else if (round.state.pendingDrawCount > 0) drawPenalty(round, seatIndex);
  else drawForTurn(round, seatIndex);
  if (isRoundOver(round)) revealHands(round, describeOutcome(round));
}
