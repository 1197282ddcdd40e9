import type { Card, CardSuit } from '../../cards/card';
import { createRange } from '../../collections/arrays';
import { createRanking, type CardRanking } from '../../mechanics/cardRanking';
import { isPlayedToGoOut } from '../../mechanics/roundGoal';
import type { Round, RoundData, SeatView } from '../../round/round';
import { findNextSeat, listSeatsFrom } from '../../round/seats';
import { STOCK_ZONE, getCards, getSeatHand, type ZoneId } from '../../round/zones';
import type { DurakOptions } from './rules';

export interface DurakState {
  trump: CardSuit;
  /** The lowest trump dealt, until its holder has made the first attack. */
  openingCard: Card | null;
  /** The seat that began the bout, or that last transferred it. */
  attackerIndex: number;
  defenderIndex: number;
  /** The attacking cards of the bout. The card at index `n` is the bottom of `PAIR_ZONES[n]`. */
  attackCards: Card[];
  /** The attacking cards that have not been beaten. */
  unbeatenCards: Card[];
  /** Whether the defender has given up, and will pick up the bout's cards. */
  isTaking: boolean;
  /** The seats that have declined to throw in since the defender last acted. */
  passedSeatIndexes: number[];
  previousBout: { defenderIndex: number; takenCardCount: number } | null;
  /** The seats that have gone out, from the first. */
  finishedSeatIndexes: number[];
}

/** The seat that lost the round; null after a draw. */
export type DurakCarryOver = number | null;

export type DurakData = RoundData<DurakState, DurakOptions>;
export type DurakRound = Round<DurakState, DurakOptions, null>;
export type DurakView = SeatView<DurakState, DurakOptions, null>;

type Phase = 'lead' | 'defend' | 'throwIn';

const MAX_ATTACK_SIZE = 6;

/** Each holds an attacking card and, on top, the card that beat it. */
export const PAIR_ZONES: readonly ZoneId[] = createRange(MAX_ATTACK_SIZE).map(
  (index) => `pair${index}`,
);

export function getRanking(round: DurakData): CardRanking {
  return createRanking(round.rules, round.state.trump);
}

export function getPhase(round: DurakData): Phase {
  const { attackCards, unbeatenCards, isTaking } = round.state;
  if (attackCards.length === 0) return 'lead';
  return unbeatenCards.length > 0 && !isTaking ? 'defend' : 'throwIn';
}

export function isRoundOver(round: DurakData): boolean {
  const finishedSeatCount = isPlayedToGoOut(round.rules) ? 1 : round.seatCount - 1;
  return round.state.finishedSeatIndexes.length >= finishedSeatCount;
}

export function listBoutCards(round: DurakData): Card[] {
  const cards: Card[] = [];
  for (const zoneId of PAIR_ZONES) cards.push(...getCards(round, zoneId));
  return cards;
}

/** Returns how many more cards may attack `defenderIndex`: six in all, and no more than it held. */
export function getAttackCapacity(round: DurakData, defenderIndex: number): number {
  const { attackCards, unbeatenCards } = round.state;
  const spareCardCount = getSeatHand(round, defenderIndex).length - unbeatenCards.length;
  return Math.min(MAX_ATTACK_SIZE - attackCards.length, spareCardCount);
}

/** Returns the next seat that holds cards or may yet draw some; `seatIndex` if there is none. */
export function getNextActiveSeat(round: DurakData, seatIndex: number): number {
  const hasStock = getCards(round, STOCK_ZONE).length > 0;
  const isActive = (index: number): boolean => hasStock || getSeatHand(round, index).length > 0;
  return findNextSeat(round, seatIndex, isActive) ?? seatIndex;
}

/** Lists every seat but the defender, in order of play from the attacker. */
export function listAttackers(round: DurakData): number[] {
  const { attackerIndex, defenderIndex } = round.state;
  return listSeatsFrom(round, attackerIndex).filter((index) => index !== defenderIndex);
}

/** Lists the seats that may throw in now. The attacker has the first chance, then all others. */
export function listThrowingSeats(round: DurakData): number[] {
  const { attackerIndex, defenderIndex, passedSeatIndexes } = round.state;
  if (getAttackCapacity(round, defenderIndex) === 0) return [];
  const seatIndexes = listAttackers(round).filter(
    (index) => getSeatHand(round, index).length > 0 && !passedSeatIndexes.includes(index),
  );
  return seatIndexes.includes(attackerIndex) ? [attackerIndex] : seatIndexes;
}
