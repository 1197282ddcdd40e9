// The play: the seats lay cards in turn toward 31.
import type { Card } from '../../cards/card';
import { getItem, getLastItem } from '../../collections/arrays';
import { findNextSeatWithCards, hasCards, listSeatsWithCards } from '../../mechanics/hands';
import { emitCall, emitHold } from '../../round/events';
import { findNextSeat, getNextSeat, getSeatSide } from '../../round/seats';
import { FACE_UP, transferCards } from '../../round/transferCards';
import { getCards, getHandZone, getPlayedZone } from '../../round/zones';
import { listPlayCombinations, sumPoints, type Combination } from './combinations';
import { describeCombination } from './describeCombination';
import { MAX_COUNT } from './rules';
import { showNextHand } from './show';
import { RUN_ZONE, getCount, listPlayableCards, pegPoints, type CribbageRound } from './state';

const GO_POINTS = 1;
const PEG_HOLD_MS = 1100;

/** Calls each combination, then pegs their total. */
export function pegCombinations(
  round: CribbageRound,
  seatIndex: number,
  combinations: readonly Combination[],
): void {
  for (const combination of combinations) {
    const fields = describeCombination(combination);
    const caption = { code: 'pegged', seatIndex, ...fields };
    emitCall(round, seatIndex, { code: 'pegCall', ...fields });
    emitHold(round, { durationMs: PEG_HOLD_MS, highlightedCards: combination.cards, caption });
    round.state.caption = caption;
  }
  pegPoints(round, seatIndex, sumPoints(combinations));
}

function pegPlay(round: CribbageRound, seatIndex: number, combinations: Combination[]): void {
  const { playPoints } = round.state;
  const sideIndex = getSeatSide(round, seatIndex);
  playPoints[sideIndex] = getItem(playPoints, sideIndex) + sumPoints(combinations);
  pegCombinations(round, seatIndex, combinations);
}

/** Returns the cards to their players for the show, and passes the lead on. */
function resetCount(round: CribbageRound, lastSeatIndex: number): void {
  const { state } = round;
  [...getCards(round, RUN_ZONE)].forEach((card, index) => {
    transferCards(round, RUN_ZONE, getPlayedZone(getItem(state.runSeatIndexes, index)), [card]);
  });
  state.runSeatIndexes = [];
  state.goSeatIndexes = [];
  const leaderIndex = findNextSeatWithCards(round, lastSeatIndex);
  if (leaderIndex !== null) {
    state.currentSeatIndex = leaderIndex;
    return;
  }
  emitHold(round, { caption: { code: 'showBegins' } });
  state.phase = 'show';
  showNextHand(round, getNextSeat(round, round.dealerIndex));
}

function endRun(round: CribbageRound): void {
  const lastSeatIndex = getLastItem(round.state.runSeatIndexes);
  if (getCount(round) < MAX_COUNT) {
    const isLastCard = listSeatsWithCards(round).length === 0;
    const cards = getCards(round, RUN_ZONE).slice(-1);
    pegPlay(round, lastSeatIndex, [
      { kind: isLastCard ? 'lastCard' : 'go', cards, points: GO_POINTS },
    ]);
  }
  if (round.state.phase === 'play') resetCount(round, lastSeatIndex);
}

/**
 * Every other seat is asked whether or not it can play, because the prompt must not depend on its
 * hidden cards. The seat that has just moved needs no prompt to admit that it cannot go on.
 */
function advanceTurn(round: CribbageRound, seatIndex: number): void {
  const { state } = round;
  const nextSeatIndex = findNextSeat(
    round,
    seatIndex,
    (index) => hasCards(round, index) && !state.goSeatIndexes.includes(index),
  );
  const isBlocked = nextSeatIndex === seatIndex && listPlayableCards(round, seatIndex).length === 0;
  if (nextSeatIndex === null || isBlocked || getCount(round) === MAX_COUNT) endRun(round);
  else state.currentSeatIndex = nextSeatIndex;
}

export function playCard(round: CribbageRound, seatIndex: number, card: Card): void {
  const { state } = round;
  transferCards(round, getHandZone(seatIndex), RUN_ZONE, [card], FACE_UP);
  state.runSeatIndexes.push(seatIndex);
  state.caption = { code: 'playedCard', seatIndex, card };
  pegPlay(round, seatIndex, listPlayCombinations(round.rules, getCards(round, RUN_ZONE)));
  if (state.phase === 'play') advanceTurn(round, seatIndex);
}

export function sayGo(round: CribbageRound, seatIndex: number): void {
  const { state } = round;
  const excludedValue = getItem(state.excludedValues, seatIndex);
  state.excludedValues[seatIndex] = Math.max(excludedValue, MAX_COUNT - getCount(round));
  state.goSeatIndexes.push(seatIndex);
  state.caption = { code: 'saidGo', seatIndex };
  emitCall(round, seatIndex, { code: 'go' });
  advanceTurn(round, seatIndex);
}
