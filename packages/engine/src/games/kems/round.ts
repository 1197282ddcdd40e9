import type { Card } from '../../cards/card';
import { excludeItems, getItem, repeatItem } from '../../collections/arrays';
import { createRedealResult } from '../../mechanics/redeal';
import { getPartner } from '../../mechanics/sideCards';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { listSeats } from '../../round/seats';
import { FACE_UP, drawCards, transferCards, transferZone } from '../../round/transferCards';
import { DISCARD_ZONE, STOCK_ZONE, getCards, getHandZone } from '../../round/zones';
import { makeCall, scoreCall } from './calls';
import { CENTER_CARD_COUNT, type KemsOptions } from './rules';
import {
  CENTER_ZONE,
  findGesture,
  isChoosingSignals,
  type Gesture,
  type KemsRound,
  type KemsState,
} from './state';

/** The centre is cleared after this long without a swap or a gesture. */
const IDLE_TIMEOUT_MS = 10_000;

function dealLayout(round: KemsRound): void {
  const { state, seatCount } = round;
  transferZone(round, CENTER_ZONE, DISCARD_ZONE);
  drawCards(round, STOCK_ZONE, CENTER_ZONE, CENTER_CARD_COUNT, FACE_UP);
  state.layoutCount += 1;
  state.passedSeatIndexes = [];
  state.notifiedSeatIndexes = [];
  state.gestureCounts = repeatItem(0, seatCount);
  state.swapCounts = repeatItem(0, seatCount);
}

export function dealRound(context: RoundContext<KemsOptions>): KemsRound {
  const seatIndexes = listSeats(context);
  const state: KemsState = {
    choosingSeatIndexes: context.rules.options.realLifeSignals ? [] : seatIndexes,
    layoutCount: 0,
    revision: 0,
    passedSeatIndexes: [],
    notifiedSeatIndexes: [],
    recentGestures: seatIndexes.map(() => []),
    gestureCounts: repeatItem(0, context.seatCount),
    swapCounts: repeatItem(0, context.seatCount),
    call: null,
  };
  const round: KemsRound = createRound(context, state);
  dealCards(round);
  if (!isChoosingSignals(round)) dealLayout(round);
  return round;
}

export function getPrompt(round: KemsRound): Prompt<null> {
  const { state } = round;
  if (isChoosingSignals(round)) {
    return { kind: 'simultaneous', seatIndexes: state.choosingSeatIndexes };
  }
  if (state.call) return { kind: 'finished', result: scoreCall(round, state.call) };
  if (getCards(round, CENTER_ZONE).length === 0) {
    const result = createRedealResult(round, null, { code: 'stockExhausted' });
    return { kind: 'finished', result };
  }
  return {
    kind: 'race',
    seatIndexes: excludeItems(listSeats(round), state.passedSeatIndexes),
    optionalSeatIndexes: state.passedSeatIndexes,
    notifiedSeatIndexes: state.notifiedSeatIndexes,
    timeoutMs: IDLE_TIMEOUT_MS,
    raceId: state.layoutCount,
    revision: state.revision,
  };
}

/** Both partners confirm a signal, and the later choice stands for the team. */
function chooseSignal(round: KemsRound, seatIndex: number, signal: Gesture): void {
  const { state } = round;
  round.privateStates[seatIndex] = signal;
  round.privateStates[getPartner(round, seatIndex)] = signal;
  state.choosingSeatIndexes = excludeItems(state.choosingSeatIndexes, [seatIndex]);
  if (!isChoosingSignals(round)) dealLayout(round);
}

/** The other centre cards keep their positions, so that a concurrent tap hits the intended one. */
function swapCard(round: KemsRound, seatIndex: number, handCard: Card, centerCard: Card): void {
  const { state } = round;
  const handZone = getHandZone(seatIndex);
  const toIndex = getCards(round, CENTER_ZONE).indexOf(centerCard);
  transferCards(round, CENTER_ZONE, handZone, [centerCard]);
  transferCards(round, handZone, CENTER_ZONE, [handCard], { ...FACE_UP, toIndex });
  state.swapCounts[seatIndex] = getItem(state.swapCounts, seatIndex) + 1;
  state.recentGestures[seatIndex] = [];
  state.passedSeatIndexes = [];
  state.notifiedSeatIndexes = [];
  state.revision += 1;
}

function makeGesture(round: KemsRound, seatIndex: number, gesture: Gesture): void {
  const { state } = round;
  const recentGestures = getItem(state.recentGestures, seatIndex);
  if (!recentGestures.includes(gesture)) recentGestures.push(gesture);
  state.gestureCounts[seatIndex] = getItem(state.gestureCounts, seatIndex) + 1;
  state.notifiedSeatIndexes = excludeItems(state.passedSeatIndexes, [seatIndex]);
  state.revision += 1;
  emitCall(round, seatIndex, { code: gesture });
}

function passLayout(round: KemsRound, seatIndex: number): void {
  const { state } = round;
  state.notifiedSeatIndexes = excludeItems(state.notifiedSeatIndexes, [seatIndex]);
  if (!state.passedSeatIndexes.includes(seatIndex)) state.passedSeatIndexes.push(seatIndex);
  if (state.passedSeatIndexes.length === round.seatCount) dealLayout(round);
}

export function applyMove(round: KemsRound, seatIndex: number, move: Move): void {
  const gesture = findGesture(move.choice);
  if (move.action === 'pass') {
    passLayout(round, seatIndex);
  } else if (move.action === 'draw') {
    swapCard(round, seatIndex, getItem(move.cards, 0), getItem(move.targetCards ?? [], 0));
  } else if (gesture === undefined) {
    makeCall(round, seatIndex, move.choice === 'kems' ? 'kems' : 'counterKems');
  } else if (isChoosingSignals(round)) {
    chooseSignal(round, seatIndex, gesture);
  } else {
    makeGesture(round, seatIndex, gesture);
  }
}
