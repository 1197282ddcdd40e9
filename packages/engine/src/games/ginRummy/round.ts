import { getItem } from '../../collections/arrays';
import {
  advanceTurn,
  applyDiscard,
  applyDraw,
  createMeldTurnState,
  turnUpcard,
} from '../../mechanics/meldTurn';
import { getRepeatingDealer } from '../../mechanics/redeal';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat } from '../../round/seats';
import { DISCARD_ZONE, STOCK_ZONE, getCards, getTopCard } from '../../round/zones';
import { DEAD_STOCK_SIZE, type GinOptions } from './rules';
import { scoreRound } from './scoring';
import { applyDefence, applyKnock } from './showdown';
import type { GinRound } from './state';

export function dealRound(context: RoundContext<GinOptions>): GinRound {
  const dealerIndex = getRepeatingDealer(context);
  const round: GinRound = createRound(
    { ...context, dealerIndex },
    {
      ...createMeldTurnState(getNextSeat(context, dealerIndex)),
      phase: 'upcardOffer',
      firstUpcard: null,
      knock: null,
    },
  );
  dealCards(round);
  turnUpcard(round);
  round.state.firstUpcard = getTopCard(round, DISCARD_ZONE);
  return round;
}

export function getPrompt(round: GinRound): Prompt<null> {
  const { phase, currentSeatIndex, hasDrawn, lastAction } = round.state;
  if (phase === 'finished') return { kind: 'finished', result: scoreRound(round) };
  const isContinuation = hasDrawn || lastAction?.code === 'laidOff';
  return { kind: 'turn', seatIndex: currentSeatIndex, isContinuation };
}

function refuseUpcard(round: GinRound, seatIndex: number): void {
  emitCall(round, seatIndex, { code: 'pass' });
  round.state.lastAction = { code: 'refusedUpcard', seatIndex };
  if (seatIndex === round.dealerIndex) round.state.phase = 'stockOnly';
  advanceTurn(round);
}

function drawCard(round: GinRound, seatIndex: number, move: Move): void {
  applyDraw(round, seatIndex, move);
  round.state.phase = 'playing';
}

function endTurn(round: GinRound, seatIndex: number, move: Move): void {
  applyDiscard(round, seatIndex, getItem(move.cards, 0));
  advanceTurn(round);
  if (getCards(round, STOCK_ZONE).length <= DEAD_STOCK_SIZE) round.state.phase = 'finished';
}

export function applyMove(round: GinRound, seatIndex: number, move: Move): void {
  const { phase, knock } = round.state;
  if (phase === 'layOff' && knock) applyDefence(round, knock, move);
  else if (move.action === 'pass') refuseUpcard(round, seatIndex);
  else if (move.action === 'draw') drawCard(round, seatIndex, move);
  else if (move.action === 'declare') applyKnock(round, seatIndex, move);
  else endTurn(round, seatIndex, move);
}
