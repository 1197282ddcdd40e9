import type { Card } from '../../cards/card';
import { excludeItems, findMaxBy, getItem, getLastItem } from '../../collections/arrays';
import {
  createLivesState,
  getNextActiveSeat,
  isShowdownOver,
  listLowestSeats,
  runShowdown,
  scoreShowdown,
} from '../../mechanics/lives';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall, emitHold } from '../../round/events';
import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import {
  FACE_UP,
  drawCards,
  revealCards,
  transferCards,
  transferZone,
} from '../../round/transferCards';
import { DISCARD_ZONE, STOCK_ZONE, getCards, getHandZone, getSeatHand } from '../../round/zones';
import { describeHandValue, getThreeAcesValue, getTopValue, rateHand } from './handValue';
import { HAND_SIZE, type ThirtyOneOptions } from './rules';
import { TABLE_ZONE, type ThirtyOneRound } from './state';

const ENDING_HOLD_MS = 1200;

export function dealRound(context: RoundContext<ThirtyOneOptions>): ThirtyOneRound {
  const lives = createLivesState(context, context.rules.options.swimming ? 0 : 1);
  const dealerIndex = getLastItem(lives.activeSeatIndexes);
  const round: ThirtyOneRound = createRound(
    { ...context, dealerIndex },
    {
      ...lives,
      isDealerChoosing: true,
      currentSeatIndex: dealerIndex,
      passedSeatIndexes: [],
      knockerIndex: null,
      turnCount: 0,
      caption: null,
    },
  );
  dealCards(round, { seatIndexes: lives.activeSeatIndexes });
  drawCards(round, STOCK_ZONE, TABLE_ZONE, HAND_SIZE);
  return round;
}

export function getPrompt(round: ThirtyOneRound): Prompt<null> {
  if (!isShowdownOver(round)) return { kind: 'turn', seatIndex: round.state.currentSeatIndex };
  const result = scoreShowdown(round, (cards) => ({
    code: 'shownHand',
    ...describeHandValue(round.rules, cards),
  }));
  return { kind: 'finished', result };
}

function rateSeat(round: ThirtyOneRound, seatIndex: number): number {
  return rateHand(round.rules, getSeatHand(round, seatIndex));
}

/** Three aces cost every other seat a life. Otherwise the lowest hands lose one. */
function finishRound(round: ThirtyOneRound, caption: Message): void {
  const { activeSeatIndexes } = round.state;
  const aceHolders = activeSeatIndexes.filter(
    (seat) => rateSeat(round, seat) === getThreeAcesValue(round.rules),
  );
  const loserIndexes =
    aceHolders.length > 0
      ? excludeItems(activeSeatIndexes, aceHolders)
      : listLowestSeats(activeSeatIndexes, (seatIndex) => rateSeat(round, seatIndex));
  emitHold(round, { durationMs: ENDING_HOLD_MS, caption });
  transferZone(round, TABLE_ZONE, DISCARD_ZONE);
  runShowdown(round, loserIndexes);
}

function announceHand(round: ThirtyOneRound, seatIndex: number): void {
  const fields = describeHandValue(round.rules, getSeatHand(round, seatIndex));
  emitCall(round, seatIndex, { code: 'handCall', ...fields });
  finishRound(round, { code: 'announced', seatIndex, ...fields });
}

function swapAll(round: ThirtyOneRound, seatIndex: number): void {
  const tableCards = [...getCards(round, TABLE_ZONE)];
  transferZone(round, getHandZone(seatIndex), TABLE_ZONE, FACE_UP);
  transferCards(round, TABLE_ZONE, getHandZone(seatIndex), tableCards);
  round.state.passedSeatIndexes = [];
  round.state.caption = { code: 'swappedAll', seatIndex };
}

function swapCard(round: ThirtyOneRound, seatIndex: number, card: Card, tableCard: Card): void {
  const toIndex = getCards(round, TABLE_ZONE).indexOf(tableCard);
  transferCards(round, TABLE_ZONE, getHandZone(seatIndex), [tableCard]);
  transferCards(round, getHandZone(seatIndex), TABLE_ZONE, [card], { ...FACE_UP, toIndex });
  round.state.passedSeatIndexes = [];
  round.state.caption = { code: 'tookDiscard', seatIndex, card: tableCard };
}

function applyKnock(round: ThirtyOneRound, seatIndex: number): void {
  const { state } = round;
  state.knockerIndex = seatIndex;
  state.passedSeatIndexes = [];
  state.caption = { code: 'knocked', seatIndex };
}

/** Once every seat has passed in a row, the stock replaces the table cards if it can. */
function passTurn(round: ThirtyOneRound, seatIndex: number): void {
  const { state } = round;
  state.passedSeatIndexes.push(seatIndex);
  state.caption = { code: 'passed', seatIndex };
  if (state.passedSeatIndexes.length < state.activeSeatIndexes.length) return;
  if (getCards(round, STOCK_ZONE).length < HAND_SIZE) {
    finishRound(round, { code: 'stockExhausted' });
    return;
  }
  state.passedSeatIndexes = [];
  state.caption = { code: 'tableRenewed' };
  transferZone(round, TABLE_ZONE, DISCARD_ZONE);
  emitHold(round, { caption: state.caption });
  drawCards(round, STOCK_ZONE, TABLE_ZONE, HAND_SIZE, FACE_UP);
}

function chooseDealerHand(round: ThirtyOneRound, move: Move): void {
  const { state, dealerIndex } = round;
  const takesSpareHand = move.action === 'draw';
  if (takesSpareHand) swapAll(round, dealerIndex);
  else revealCards(round, TABLE_ZONE, getCards(round, TABLE_ZONE));
  state.isDealerChoosing = false;
  state.caption = { code: takesSpareHand ? 'tookSpareHand' : 'keptHand', seatIndex: dealerIndex };
  state.currentSeatIndex = getNextActiveSeat(round, dealerIndex);

  const bestSeatIndex = findMaxBy(state.activeSeatIndexes, (seat) => rateSeat(round, seat));
  if (rateSeat(round, bestSeatIndex) >= getTopValue(round.rules))
    announceHand(round, bestSeatIndex);
}

function playTurn(round: ThirtyOneRound, seatIndex: number, move: Move): void {
  const { state } = round;
  const { action, cards, targetCards = [] } = move;
  if (action === 'play') swapCard(round, seatIndex, getItem(cards, 0), getItem(targetCards, 0));
  else if (action === 'draw') swapAll(round, seatIndex);
  else if (action === 'declare') applyKnock(round, seatIndex);
  else passTurn(round, seatIndex);
  if (isShowdownOver(round)) return;

  state.turnCount += 1;
  state.currentSeatIndex = getNextActiveSeat(round, seatIndex);
  if (rateSeat(round, seatIndex) >= getTopValue(round.rules)) announceHand(round, seatIndex);
  else if (state.currentSeatIndex === state.knockerIndex) finishRound(round, { code: 'showdown' });
}

export function applyMove(round: ThirtyOneRound, seatIndex: number, move: Move): void {
  if (round.state.isDealerChoosing) chooseDealerHand(round, move);
  else playTurn(round, seatIndex, move);
}
