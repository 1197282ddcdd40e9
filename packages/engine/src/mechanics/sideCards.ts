import type { Card } from '../cards/card';
import { createRange } from '../collections/arrays';
import type { RoundData, SeatView } from '../round/round';
import { getSeatSide, isSpectator, listSideSeats } from '../round/seats';
import { getCards, getWonZone } from '../round/zones';

export const TEAM_COUNT = 2;
const MIN_TEAM_GAME_SEAT_COUNT = 4;

/** A `Game.getSideCount` for games in which four or more seats form two teams. */
export function getTeamSideCount(seatCount: number): number {
  return seatCount >= MIN_TEAM_GAME_SEAT_COUNT ? TEAM_COUNT : seatCount;
}

export function isTeamRound(round: RoundData): boolean {
  return round.scores.length < round.seatCount;
}

export function isSameSide(round: RoundData, seatIndex: number, otherSeatIndex: number): boolean {
  return getSeatSide(round, seatIndex) === getSeatSide(round, otherSeatIndex);
}

/** Returns the other seat of the side of `seatIndex`, where each side has two seats. */
export function getPartner(round: RoundData, seatIndex: number): number {
  return (seatIndex + round.scores.length) % round.seatCount;
}

export function isPartner(view: SeatView, seatIndex: number): boolean {
  if (isSpectator(view)) return false;
  return seatIndex !== view.seatIndex && isSameSide(view, seatIndex, view.seatIndex);
}

/** Lists the seats of the side that `seatIndex` plays for, `seatIndex` included. */
export function listTeamSeats(round: RoundData, seatIndex: number): number[] {
  return listSideSeats(getSeatSide(round, seatIndex), round.scores.length, round.seatCount);
}

/** Lists, for each side, the cards in the won piles of its seats. */
export function listWonCardsBySide(round: RoundData): Card[][] {
  const sideCount = round.scores.length;
  return createRange(sideCount).map((sideIndex) =>
    listSideSeats(sideIndex, sideCount, round.seatCount).flatMap((seatIndex) =>
      getCards(round, getWonZone(seatIndex)),
    ),
  );
}

/** Returns the index of the highest of `values`, or null if it is shared. */
export function findSoleLeader(values: readonly number[]): number | null {
  const highestValue = Math.max(...values);
  const leaderIndex = values.indexOf(highestValue);
  return leaderIndex === values.lastIndexOf(highestValue) ? leaderIndex : null;
}
