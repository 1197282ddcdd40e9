import { filterByRank, type Card } from '../../cards/card';
import { getItem, repeatItem } from '../../collections/arrays';
import { findNextSeatWithCards } from '../../mechanics/hands';
import { createRedealResult, getRepeatingDealer } from '../../mechanics/redeal';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { LONG_HOLD_DURATION_MS, emitCall, emitHold } from '../../round/events';
import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, getSeatSide } from '../../round/seats';
import { FACE_UP, drawCards, transferCards } from '../../round/transferCards';
import { STOCK_ZONE, getCards, getHandZone, getSeatHand, getWonZone } from '../../round/zones';
import { getHandSize } from '../../rules/custom/deckMeasures';
import { sumCardValues } from '../../rules/rules';
import { isAceSweep, listSums } from './captures';
import { getCapturedCards } from './legalMoves';
import { ESCOBA_TOTAL, getLayoutSize, type ScopaOptions } from './rules';
import { scoreRound } from './scoring';
import { LAYOUT_ZONE, getLayout, type ScopaRound } from './state';

/** With this many kings in it, the layout can never be cleared, so no scopa is possible. */
const REDEAL_KING_COUNT = 3;
const CAPTURE_HOLD_DURATION_MS = 1000;

/** Highlights `cards` in the layout, then moves them to the won pile of `seatIndex`. */
function collectCards(
  round: ScopaRound,
  seatIndex: number,
  cards: readonly Card[],
  hold: { caption: Message; durationMs: number },
): void {
  emitHold(round, { ...hold, highlightedCards: [...cards] });
  transferCards(round, LAYOUT_ZONE, getWonZone(seatIndex), cards);
  round.state.lastCapturerIndex = seatIndex;
  round.state.lastAction = hold.caption;
}

function recordSweeps(round: ScopaRound, seatIndex: number, count: number): void {
  const { sweepCounts } = round.state;
  const sideIndex = getSeatSide(round, seatIndex);
  sweepCounts[sideIndex] = getItem(sweepCounts, sideIndex) + count;
  emitCall(round, seatIndex, { code: round.rules.options.fifteen ? 'escobaCall' : 'scopaCall' });
}

/** In Escoba the dealer sweeps an opening layout that makes one or two totals of 15. */
export function sweepOpeningLayout(round: ScopaRound): void {
  const { rules, dealerIndex } = round;
  const layout = getLayout(round);
  const count = sumCardValues(rules, layout) / ESCOBA_TOTAL;
  if (!Number.isInteger(count) || listSums(rules, layout, ESCOBA_TOTAL).length === 0) return;
  recordSweeps(round, dealerIndex, count);
  collectCards(round, dealerIndex, layout, {
    caption: { code: 'dealerSwept', seatIndex: dealerIndex, count },
    durationMs: LONG_HOLD_DURATION_MS,
  });
}

export function dealRound(context: RoundContext<ScopaOptions>): ScopaRound {
  const { options } = context.rules;
  const dealerIndex = getRepeatingDealer(context);
  const round: ScopaRound = createRound(
    { ...context, dealerIndex },
    {
      currentSeatIndex: getNextSeat(context, dealerIndex),
      lastCapturerIndex: null,
      sweepCounts: repeatItem(0, context.scores.length),
      lastAction: null,
    },
  );
  dealCards(round);
  drawCards(round, STOCK_ZONE, LAYOUT_ZONE, getLayoutSize(options), FACE_UP);
  if (options.fifteen) sweepOpeningLayout(round);
  return round;
}

function needsRedeal(round: ScopaRound): boolean {
  if (round.state.lastAction !== null || round.rules.options.fifteen) return false;
  return filterByRank(getLayout(round), 'K').length >= REDEAL_KING_COUNT;
}

export function getPrompt(round: ScopaRound): Prompt<null> {
  if (needsRedeal(round)) {
    const result = createRedealResult(round, null, { code: 'kingsRedeal' });
    return { kind: 'finished', result };
  }
  const seatIndex = round.state.currentSeatIndex;
  const hasCardsLeft = getSeatHand(round, seatIndex).length > 0;
  return hasCardsLeft
    ? { kind: 'turn', seatIndex }
    : { kind: 'finished', result: scoreRound(round) };
}

function describeCapture(seatIndex: number, capturedCards: readonly Card[]): Message {
  const card = getItem(capturedCards, 0);
  return { code: 'captured', seatIndex, card, count: capturedCards.length };
}

function playCard(round: ScopaRound, seatIndex: number, move: Move): void {
  const card = getItem(move.cards, 0);
  const capturedCards = getCapturedCards(move);
  const layout = getLayout(round);
  const isSweep = capturedCards.length === layout.length && !isAceSweep(round.rules, layout, card);
  transferCards(round, getHandZone(seatIndex), LAYOUT_ZONE, [card], FACE_UP);
  if (capturedCards.length === 0) {
    round.state.lastAction = { code: 'laidDown', seatIndex, card };
    return;
  }

  const isLastCard =
    getCards(round, STOCK_ZONE).length === 0 && findNextSeatWithCards(round, seatIndex) === null;
  const isScopa = isSweep && !isLastCard;
  if (isScopa) recordSweeps(round, seatIndex, 1);
  collectCards(round, seatIndex, [...capturedCards, card], {
    caption: isScopa ? { code: 'swept', seatIndex } : describeCapture(seatIndex, capturedCards),
    durationMs: CAPTURE_HOLD_DURATION_MS,
  });
}

function collectRemainingCards(round: ScopaRound): void {
  const seatIndex = round.state.lastCapturerIndex;
  if (seatIndex === null || getLayout(round).length === 0) return;
  collectCards(round, seatIndex, getLayout(round), {
    caption: { code: 'tookRemainingCards', seatIndex },
    durationMs: LONG_HOLD_DURATION_MS,
  });
}

export function applyMove(round: ScopaRound, seatIndex: number, move: Move): void {
  playCard(round, seatIndex, move);
  const needsCards = findNextSeatWithCards(round, seatIndex) === null;
  if (needsCards && getCards(round, STOCK_ZONE).length > 0) {
    emitHold(round, { caption: { code: 'newHands' } });
    // The last hands of a custom deal may be smaller, but are equal.
    const evenShare = Math.ceil(getCards(round, STOCK_ZONE).length / round.seatCount);
    dealCards(round, { cardCount: Math.min(evenShare, getHandSize(round.rules, round.seatCount)) });
  }
  const nextSeatIndex = findNextSeatWithCards(round, seatIndex);
  if (nextSeatIndex === null) collectRemainingCards(round);
  else round.state.currentSeatIndex = nextSeatIndex;
}
