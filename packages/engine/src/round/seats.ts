import { createRange } from '../collections/arrays';
import type { RoundData } from './round';
import { SPECTATOR_SEAT_INDEX } from './zones';

type Seating = Pick<RoundData, 'rules' | 'seatCount'>;

export function listSeats(table: { seatCount: number }): number[] {
  return createRange(table.seatCount);
}

export function isSpectator(view: { seatIndex: number }): boolean {
  return view.seatIndex === SPECTATOR_SEAT_INDEX;
}

/** Returns the seat `stepCount` turns after `seatIndex`. A negative count goes backwards. */
export function getNextSeat(table: Seating, seatIndex: number, stepCount = 1): number {
  const { seatCount, rules } = table;
  const offset = rules.direction === 'clockwise' ? stepCount : -stepCount;
  return (((seatIndex + offset) % seatCount) + seatCount) % seatCount;
}

/** Lists every seat in the order of play, starting with `firstSeatIndex`. */
export function listSeatsFrom(table: Seating, firstSeatIndex: number): number[] {
  return listSeats(table).map((stepCount) => getNextSeat(table, firstSeatIndex, stepCount));
}

/** Returns the first seat after `seatIndex` that `matches`, trying `seatIndex` itself last. */
export function findNextSeat(
  table: Seating,
  seatIndex: number,
  matches: (seatIndex: number) => boolean,
): number | null {
  return listSeatsFrom(table, getNextSeat(table, seatIndex)).find(matches) ?? null;
}

/** A side is a team, or a seat that plays alone. Scores are indexed by side, and sides alternate. */
export function getSideIndex(seatIndex: number, sideCount: number): number {
  return seatIndex % sideCount;
}

/** Returns the side of `seatIndex` in a round, which holds one score for each side. */
export function getSeatSide(table: Pick<RoundData, 'scores'>, seatIndex: number): number {
  return getSideIndex(seatIndex, table.scores.length);
}

export function listSideSeats(sideIndex: number, sideCount: number, seatCount: number): number[] {
  return createRange(seatCount).filter((seat) => getSideIndex(seat, sideCount) === sideIndex);
}
