import { getRank, type Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { findNextSeatWithCards, hasCards } from '../../mechanics/hands';
import { isSingleRank } from '../../mechanics/rankSets';
import { applyRoundGoal, isPlayedToGoOut } from '../../mechanics/roundGoal';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall, emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { findNextSeat, getNextSeat } from '../../round/seats';
import { FACE_UP, transferCards, transferZone } from '../../round/transferCards';
import { DISCARD_ZONE, getCards, getHandZone } from '../../round/zones';
import { giveCards, startExchangePhase } from './exchange';
import type { PresidentOptions } from './rules';
import { scoreRound } from './scoring';
import {
  FOUR_OF_A_KIND_SIZE,
  PILE_ZONE,
  isTopRank,
  type PresidentData,
  type PresidentRound,
  type PresidentState,
} from './state';

type Play = NonNullable<PresidentState['lastPlay']>;

export function dealRound(context: RoundContext<PresidentOptions, null>): PresidentRound {
  const previousOrder = context.previousResult?.finishingOrder ?? [];
  const dealerIndex = previousOrder.at(-1) ?? context.dealerIndex;
  const state: PresidentState = {
    phase: 'play',
    previousOrder,
    givingSeatIndexes: [],
    currentSeatIndex: previousOrder[0] ?? getNextSeat(context, dealerIndex),
    lastPlay: null,
    passedSeatIndexes: [],
    isReversed: false,
    finishedSeatIndexes: [],
    demotedSeatIndexes: [],
  };
  const round: PresidentRound = createRound({ ...context, dealerIndex }, state);
  dealCards(round);
  if (previousOrder.length > 0) startExchangePhase(round, 'tribute');
  return round;
}

export function isRoundOver(round: PresidentData): boolean {
  const { finishedSeatIndexes, demotedSeatIndexes } = round.state;
  if (finishedSeatIndexes.length > 0 && isPlayedToGoOut(round.rules)) return true;
  return finishedSeatIndexes.length + demotedSeatIndexes.length >= round.seatCount - 1;
}

export function getPrompt(round: PresidentRound): Prompt<null> {
  const { phase, givingSeatIndexes, currentSeatIndex } = round.state;
  if (phase !== 'play') return { kind: 'simultaneous', seatIndexes: givingSeatIndexes };
  if (isRoundOver(round))
    return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
  return { kind: 'turn', seatIndex: currentSeatIndex };
}

/** Returns the next seat that holds cards and has not answered `play`. */
function findNextResponder(round: PresidentRound, play: Play): number | null {
  const { currentSeatIndex, passedSeatIndexes } = round.state;
  return findNextSeat(
    round,
    currentSeatIndex,
    (index) =>
      index !== play.seatIndex && hasCards(round, index) && !passedSeatIndexes.includes(index),
  );
}

/** Gives the lead to the seat of `play` or, if it has gone out, to the next seat still in. */
function clearPile(round: PresidentRound, play: Play): void {
  const { state } = round;
  const { seatIndex, cards } = play;
  emitHold(round, { highlightedCards: cards, caption: { code: 'takesTrick', seatIndex } });
  transferZone(round, PILE_ZONE, DISCARD_ZONE);
  state.lastPlay = null;
  state.passedSeatIndexes = [];
  state.currentSeatIndex = hasCards(round, seatIndex)
    ? seatIndex
    : (findNextSeatWithCards(round, seatIndex) ?? seatIndex);
}

function advanceTurn(round: PresidentRound, play: Play): void {
  const responderIndex = findNextResponder(round, play);
  if (responderIndex === null) clearPile(round, play);
  else round.state.currentSeatIndex = responderIndex;
}

function skipNextSeat(round: PresidentRound, play: Play): void {
  const skippedIndex = findNextResponder(round, play);
  if (skippedIndex === null) return;
  round.state.passedSeatIndexes.push(skippedIndex);
  emitCall(round, skippedIndex, { code: 'skipped' });
}

function recordFinish(round: PresidentRound, seatIndex: number, lastCard: Card): void {
  const { rules, state } = round;
  if (rules.options.noFinishingOnTwo && isTopRank(round, lastCard)) {
    state.demotedSeatIndexes.unshift(seatIndex);
    emitHold(round, { caption: { code: 'demoted', seatIndex, rank: getRank(lastCard) } });
  } else {
    state.finishedSeatIndexes.push(seatIndex);
    emitCall(round, seatIndex, { code: 'goesOut' });
  }
}

function isClearedByFourOfAKind(round: PresidentRound): boolean {
  if (!round.rules.options.fourOfAKindClears) return false;
  const topCards = getCards(round, PILE_ZONE).slice(-FOUR_OF_A_KIND_SIZE);
  return topCards.length === FOUR_OF_A_KIND_SIZE && isSingleRank(topCards);
}

function playSet(round: PresidentRound, play: Play): void {
  const { rules, state } = round;
  const { seatIndex, cards } = play;
  const card = getItem(cards, 0);
  const isEqualRank = state.lastPlay !== null && isSingleRank([card, ...state.lastPlay.cards]);
  transferCards(round, getHandZone(seatIndex), PILE_ZONE, cards, FACE_UP);
  state.lastPlay = play;
  state.passedSeatIndexes = [];
  if (!hasCards(round, seatIndex)) recordFinish(round, seatIndex, card);
  if (isRoundOver(round)) return;

  if (rules.options.revolution && cards.length >= FOUR_OF_A_KIND_SIZE) {
    state.isReversed = !state.isReversed;
    emitCall(round, seatIndex, { code: 'revolutionCall' });
  }
  if (isTopRank(round, card) || isClearedByFourOfAKind(round)) {
    clearPile(round, play);
    return;
  }
  if (isEqualRank) skipNextSeat(round, play);
  advanceTurn(round, play);
}

export function applyMove(round: PresidentRound, seatIndex: number, move: Move): void {
  const { state } = round;
  if (state.phase !== 'play') {
    giveCards(round, seatIndex, move.cards);
  } else if (move.action === 'play') {
    playSet(round, { seatIndex, cards: [...move.cards] });
  } else if (state.lastPlay) {
    state.passedSeatIndexes.push(seatIndex);
    advanceTurn(round, state.lastPlay);
  }
}
