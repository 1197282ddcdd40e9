import { getSuit } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { collectTrick, createTrickState, playToTrick } from '../../mechanics/tricks';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeatsFrom } from '../../round/seats';
import { FACE_UP, drawCards, transferZone } from '../../round/transferCards';
import { STOCK_ZONE, getCards, getHandZone, getPlayedZone, getSeatHand } from '../../round/zones';
import { declareCombinations } from './declarations';
import type { TressetteOptions } from './rules';
import { scoreRound } from './scoring';
import { SIGNALS, getRanking, type TressetteRound } from './state';

const DRAW_HOLD_DURATION_MS = 1200;

export function dealRound(context: RoundContext<TressetteOptions>): TressetteRound {
  const round: TressetteRound = createRound(context, {
    ...createTrickState(getNextSeat(context, context.dealerIndex)),
    signals: [],
    declarations: [],
  });
  dealCards(round);
  return round;
}

export function getPrompt(round: TressetteRound): Prompt<null> {
  const seatIndex = round.state.currentSeatIndex;
  const isFinished = getSeatHand(round, seatIndex).length === 0;
  return isFinished
    ? { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) }
    : { kind: 'turn', seatIndex };
}

/** Each seat, from the trick's winner, draws a card and shows it before taking it in hand. */
function drawShownCards(round: TressetteRound, winnerIndex: number): void {
  if (getCards(round, STOCK_ZONE).length === 0) return;
  // The trick leaves the played zones before the drawn cards enter them.
  emitHold(round, { durationMs: 0 });
  const seatIndexes = listSeatsFrom(round, winnerIndex);
  for (const seatIndex of seatIndexes) {
    drawCards(round, STOCK_ZONE, getPlayedZone(seatIndex), 1, FACE_UP);
  }
  emitHold(round, { durationMs: DRAW_HOLD_DURATION_MS, caption: { code: 'drawnCards' } });
  for (const seatIndex of seatIndexes) {
    transferZone(round, getPlayedZone(seatIndex), getHandZone(seatIndex));
  }
}

export function applyMove(round: TressetteRound, seatIndex: number, move: Move): void {
  const { rules, state } = round;
  const card = getItem(move.cards, 0);
  const trickIndex = state.completedTricks.length;
  if (rules.options.declarations && trickIndex === 0) declareCombinations(round, seatIndex);

  const signal = SIGNALS.find((candidate) => candidate === move.choice);
  if (signal) state.signals.push({ signal, seatIndex, suit: getSuit(card), trickIndex });
  playToTrick(round, seatIndex, card);
  if (state.trick.cards.length < round.seatCount) return;
  drawShownCards(round, collectTrick(round, getRanking(round)).winnerIndex);
}
