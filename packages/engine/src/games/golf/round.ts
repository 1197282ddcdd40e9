import { createRange, excludeItems, getItem, getLastItem } from '../../collections/arrays';
import { turnUpcard } from '../../mechanics/meldTurn';
import { refillStock } from '../../mechanics/stock';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { LONG_HOLD_DURATION_MS, emitCall, emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeats } from '../../round/seats';
import {
  FACE_UP,
  drawCards,
  revealCards,
  transferCards,
  transferZone,
} from '../../round/transferCards';
import { DISCARD_ZONE, STOCK_ZONE, getCards } from '../../round/zones';
import { isPair, listColumns } from './grid';
import type { GolfOptions } from './rules';
import { scoreRound } from './scoring';
import {
  DRAWN_ZONE,
  OPENING_CARD_COUNT,
  countOpeningCardsLeft,
  getGrid,
  getGridZone,
  getUnseenSlots,
  type GolfRound,
  type Pile,
} from './state';

function markSlotSeen(round: GolfRound, seatIndex: number, slotIndex: number): void {
  const slotIndexes = excludeItems(getUnseenSlots(round, seatIndex), [slotIndex]);
  round.state.unseenSlotIndexes[seatIndex] = slotIndexes;
}

/** With four cards the grid stays face down, so only its owner sees a card of it. */
function getViewers(round: GolfRound, seatIndex: number): 'everyone' | number[] {
  return round.rules.options.fourCards ? [seatIndex] : 'everyone';
}

function revealSlot(round: GolfRound, seatIndex: number, slotIndex: number): void {
  const card = getItem(getGrid(round, seatIndex), slotIndex);
  revealCards(round, getGridZone(seatIndex), [card], getViewers(round, seatIndex));
  markSlotSeen(round, seatIndex, slotIndex);
}

export function dealRound(context: RoundContext<GolfOptions>): GolfRound {
  const { fourCards } = context.rules.options;
  const round: GolfRound = createRound(context, {
    phase: fourCards ? 'draw' : 'opening',
    currentSeatIndex: getNextSeat(context, context.dealerIndex),
    unseenSlotIndexes: [],
    sourcePile: 'stock',
    closerIndex: null,
    turnCount: 0,
    caption: null,
  });
  dealCards(round, { getZone: getGridZone });
  turnUpcard(round);
  for (const seatIndex of listSeats(round)) {
    const slotIndexes = createRange(getGrid(round, seatIndex).length);
    round.state.unseenSlotIndexes.push(slotIndexes);
    const nearSlotIndexes = fourCards ? slotIndexes.slice(-OPENING_CARD_COUNT) : [];
    for (const slotIndex of nearSlotIndexes) revealSlot(round, seatIndex, slotIndex);
  }
  return round;
}

function listOpeningSeats(round: GolfRound): number[] {
  return listSeats(round).filter((seatIndex) => countOpeningCardsLeft(round, seatIndex) > 0);
}

export function getPrompt(round: GolfRound): Prompt<null> {
  const { phase, currentSeatIndex } = round.state;
  if (phase === 'opening') return { kind: 'simultaneous', seatIndexes: listOpeningSeats(round) };
  if (phase === 'finished') return { kind: 'finished', result: scoreRound(round) };
  return { kind: 'turn', seatIndex: currentSeatIndex, isContinuation: phase === 'replace' };
}

function finishHole(round: GolfRound): void {
  const { state } = round;
  emitHold(round, { caption: state.caption });
  for (const seatIndex of listSeats(round)) {
    const grid = getGrid(round, seatIndex);
    const unseenCards = getUnseenSlots(round, seatIndex).map((index) => getItem(grid, index));
    revealCards(round, getGridZone(seatIndex), round.rules.options.fourCards ? grid : unseenCards);
  }
  const columns = listSeats(round).flatMap((seatIndex) => listColumns(getGrid(round, seatIndex)));
  state.phase = 'finished';
  state.caption = { code: 'holeOver' };
  emitHold(round, {
    durationMs: LONG_HOLD_DURATION_MS,
    highlightedCards: columns.filter(isPair).flat(),
    caption: state.caption,
  });
}

function endTurn(round: GolfRound, seatIndex: number): void {
  const { state, rules } = round;
  const isAllFaceUp = !rules.options.fourCards && getUnseenSlots(round, seatIndex).length === 0;
  const nextSeatIndex = getNextSeat(round, seatIndex);
  if (isAllFaceUp) {
    state.closerIndex = seatIndex;
    state.caption = { code: 'turnedLastCard', seatIndex };
  }
  if (isAllFaceUp || nextSeatIndex === state.closerIndex) {
    finishHole(round);
    return;
  }
  refillStock(round);
  state.phase = 'draw';
  state.currentSeatIndex = nextSeatIndex;
  state.turnCount += 1;
}

function drawFromPile(round: GolfRound, seatIndex: number, pile: Pile): void {
  const { state } = round;
  const zoneId = pile === 'stock' ? STOCK_ZONE : DISCARD_ZONE;
  const card = getItem(drawCards(round, zoneId, DRAWN_ZONE, 1, { shownTo: [seatIndex] }), 0);
  state.phase = 'replace';
  state.sourcePile = pile;
  state.caption =
    pile === 'stock'
      ? { code: 'drewFromStock', seatIndex }
      : { code: 'tookDiscard', seatIndex, card };
}

/** Replaces the card in `slotIndex` with the drawn card, or discards the drawn card. */
function playDrawnCard(round: GolfRound, seatIndex: number, slotIndex: number | null): void {
  if (slotIndex === null) {
    transferZone(round, DRAWN_ZONE, DISCARD_ZONE, FACE_UP);
  } else {
    const zoneId = getGridZone(seatIndex);
    const replacedCard = getItem(getGrid(round, seatIndex), slotIndex);
    const shownTo = getViewers(round, seatIndex);
    transferCards(round, zoneId, DISCARD_ZONE, [replacedCard], FACE_UP);
    transferZone(round, DRAWN_ZONE, zoneId, { shownTo, toIndex: slotIndex });
    markSlotSeen(round, seatIndex, slotIndex);
  }
  const card = getLastItem(getCards(round, DISCARD_ZONE));
  round.state.caption = {
    code: slotIndex === null ? 'discardedCard' : 'replacedCard',
    seatIndex,
    card,
  };
  endTurn(round, seatIndex);
}

function applyKnock(round: GolfRound, seatIndex: number): void {
  round.state.closerIndex = seatIndex;
  round.state.caption = { code: 'knocked', seatIndex };
  emitCall(round, seatIndex, { code: 'knock' });
  endTurn(round, seatIndex);
}

export function applyMove(round: GolfRound, seatIndex: number, move: Move): void {
  const { state } = round;
  const { action, choice, slotIndex = 0 } = move;
  if (state.phase === 'opening') {
    revealSlot(round, seatIndex, slotIndex);
    if (listOpeningSeats(round).length === 0) state.phase = 'draw';
  } else if (state.phase === 'replace') {
    playDrawnCard(round, seatIndex, action === 'pass' ? null : slotIndex);
  } else if (action === 'declare') {
    applyKnock(round, seatIndex);
  } else {
    drawFromPile(round, seatIndex, choice === 'discard' ? 'discard' : 'stock');
  }
}
