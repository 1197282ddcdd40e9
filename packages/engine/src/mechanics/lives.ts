// Elimination games. A seat's score is its number of lives, and the last seat in play wins.
import type { Card } from '../cards/card';
import { getItem } from '../collections/arrays';
import type { RoundContext } from '../round/createRound';
import { LONG_HOLD_DURATION_MS, emitHold } from '../round/events';
import type { Message } from '../round/message';
import type { Round, RoundData, RoundResult } from '../round/round';
import { getNextSeat, listSeatsFrom } from '../round/seats';
import { FACE_UP, transferCards } from '../round/transferCards';
import { getCards, getHandZone, getPlayedZone, getSeatHand } from '../round/zones';
import type { WinCondition } from '../rules/rules';
import { sortByRank } from '../table/describeHand';
import { createSideItem, sumScoreItems } from './scoreItems';

export interface LivesState {
  /** The seats still in the match, in the order of play. The dealer is last. */
  activeSeatIndexes: number[];
  /** A seat with fewer lives is out: 1, or 0 where it may "swim" on after its last life. */
  minLifeCount: number;
  /** The seats that lose a life; null until the showdown. */
  loserIndexes: number[] | null;
}

type LivesData = RoundData<LivesState>;

/** The showdown is held this much longer for each hand to read. */
const HOLD_PER_SEAT_MS = 150;

export function createLivesCondition(lifeCount: number): WinCondition {
  return { targetScore: null, roundCount: null, winningScore: 'highest', initialScore: lifeCount };
}

/** Passes the deal on to the first seat that is still in, and lists the seats from its left. */
export function createLivesState(context: RoundContext, minLifeCount: number): LivesState {
  const [dealerIndex = context.dealerIndex, ...otherIndexes] = listSeatsFrom(
    context,
    context.dealerIndex,
  ).filter((seatIndex) => getItem(context.scores, seatIndex) >= minLifeCount);
  return { activeSeatIndexes: [...otherIndexes, dealerIndex], minLifeCount, loserIndexes: null };
}

export function getNextActiveSeat(round: LivesData, seatIndex: number): number {
  const nextSeatIndex = getNextSeat(round, seatIndex);
  const isActive = round.state.activeSeatIndexes.includes(nextSeatIndex);
  return isActive ? nextSeatIndex : getNextActiveSeat(round, nextSeatIndex);
}

export function isShowdownOver(round: LivesData): boolean {
  return round.state.loserIndexes !== null;
}

/** Includes the life lost in this round, once the showdown has decided it. */
export function countLives(round: LivesData, seatIndex: number): number {
  const hasLost = round.state.loserIndexes?.includes(seatIndex) ?? false;
  return getItem(round.scores, seatIndex) - (hasLost ? 1 : 0);
}

export function isEliminated(round: LivesData, seatIndex: number): boolean {
  return countLives(round, seatIndex) < round.state.minLifeCount;
}

/** Lists those of `seatIndexes` that share the lowest value. */
export function listLowestSeats(
  seatIndexes: readonly number[],
  getValue: (seatIndex: number) => number,
): number[] {
  const lowestValue = Math.min(...seatIndexes.map(getValue));
  return seatIndexes.filter((seatIndex) => getValue(seatIndex) === lowestValue);
}

export function listLosingCards(round: LivesData): Card[] {
  const loserIndexes = round.state.loserIndexes ?? [];
  return loserIndexes.flatMap((seatIndex) => getCards(round, getPlayedZone(seatIndex)));
}

export function describeLoss(round: LivesData): Message {
  const loserIndexes = round.state.loserIndexes ?? [];
  const [seatIndex, otherSeatIndex] = loserIndexes;
  if (seatIndex === undefined) return { code: 'nobodyLostLife' };
  if (loserIndexes.length > 2) return { code: 'severalLostLife', count: loserIndexes.length };
  if (otherSeatIndex !== undefined) return { code: 'bothLostLife', seatIndex, otherSeatIndex };
  return { code: isEliminated(round, seatIndex) ? 'eliminated' : 'lostLife', seatIndex };
}

/** Shows every hand and takes a life from `loserIndexes`, unless that would leave no seat in. */
export function runShowdown(round: Round<LivesState>, loserIndexes: readonly number[]): void {
  const { state } = round;
  state.loserIndexes = [...loserIndexes];
  if (state.activeSeatIndexes.every((seatIndex) => isEliminated(round, seatIndex))) {
    state.loserIndexes = [];
  }
  if (round.isPlayout) return;

  for (const seatIndex of state.activeSeatIndexes) {
    const cards = sortByRank(getSeatHand(round, seatIndex), round.rules);
    transferCards(round, getHandZone(seatIndex), getPlayedZone(seatIndex), cards, FACE_UP);
  }
  emitHold(round, {
    durationMs: LONG_HOLD_DURATION_MS + HOLD_PER_SEAT_MS * state.activeSeatIndexes.length,
    highlightedCards: listLosingCards(round),
    caption: describeLoss(round),
  });
}

/** Gives each seat in play a line with its shown cards, labelled by `describeHand`. */
export function scoreShowdown(
  round: LivesData,
  describeHand: (cards: readonly Card[]) => Message,
): RoundResult<null> {
  const { activeSeatIndexes, loserIndexes } = round.state;
  const items = activeSeatIndexes.map((seatIndex) => {
    const cards = [...getCards(round, getPlayedZone(seatIndex))];
    const label = { ...describeHand(cards), seatIndex, cards };
    const value = loserIndexes?.includes(seatIndex) ? -1 : 0;
    return createSideItem(label, round.seatCount, seatIndex, value);
  });
  const survivorIndexes = activeSeatIndexes.filter((seatIndex) => !isEliminated(round, seatIndex));
  return {
    points: sumScoreItems(items, round.seatCount),
    items,
    headline: describeLoss(round),
    carryOver: null,
    endsMatch: survivorIndexes.length === 1,
  };
}
