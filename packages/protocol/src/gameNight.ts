// What a private table has beyond its seats and its match.
import { countWhere, type PrivateView } from '@card-table/engine';
import type { Player, Seat, TableView } from './table';

export const MAX_WAITING_PLAYER_COUNT = 10;
export const MAX_DISPLAY_COUNT = 3;
export const PAUSED_TABLE_TIMEOUT_HOURS = 12;

/** The private view of a viewer without a seat. */
export const EMPTY_HAND: PrivateView = { zones: {}, privateState: null };

/** A request to take over a bot's seat. A declined one stands until the match ends. */
export interface SeatRequest {
  seatIndex: number;
  status: 'pending' | 'declined';
}

/** A player without a seat, who receives public state only. */
export interface WaitingPlayer {
  player: Player;
  isConnected: boolean;
  seatRequest: SeatRequest | null;
  /** The player has held a seat in the current match, and so cannot take another in it. */
  hasPlayedMatch: boolean;
}

/** A device without a seat, which receives public state once the host has approved it. */
export interface TableDisplay {
  id: string;
  /** The profile of the device's user. */
  owner: Player;
  isApproved: boolean;
}

export interface TallyEntry {
  player: Player;
  winCount: number;
}

/** Covers the table's finished matches. */
export interface Tally {
  matchCount: number;
  /** Everyone with a result in one of them, most wins first. */
  entries: TallyEntry[];
}

export interface RematchPlan {
  /** This many connected waiting players, from the first, get a seat. */
  joiningCount: number;
  /** The seats that a player left and that no waiting player fills. */
  vacatedCount: number;
  /** Whether the game can be played without those seats. */
  canDropSeats: boolean;
}

export function countSeatedPlayers(seats: readonly Seat[]): number {
  return countWhere(seats, (seat) => seat.player !== null);
}

export type TableMembers = Pick<TableView, 'seats' | 'waitingPlayers'>;

/** Only these are given seats. The others keep their position in the list until they return. */
export function listConnectedWaitingPlayers(table: TableMembers): WaitingPlayer[] {
  return table.waitingPlayers.filter((waitingPlayer) => waitingPlayer.isConnected);
}

/** Counts the players whom the next match should seat. */
export function countAvailablePlayers(table: TableMembers): number {
  return countSeatedPlayers(table.seats) + listConnectedWaitingPlayers(table).length;
}

/** Waiting players replace bots, and then get new seats as far as `validSeatCounts` allows. */
export function planRematch(table: TableMembers, validSeatCounts: readonly number[]): RematchPlan {
  const { seats } = table;
  const waitingPlayers = listConnectedWaitingPlayers(table);
  const playerCount = countSeatedPlayers(seats);
  const fillableCounts = validSeatCounts.filter(
    (seatCount) => seatCount <= playerCount + waitingPlayers.length,
  );
  const seatCount = Math.max(seats.length, ...fillableCounts);
  const joiningCount = Math.min(waitingPlayers.length, seatCount - playerCount);
  const vacatedCount = Math.max(0, countWhere(seats, (seat) => seat.isVacated) - joiningCount);
  const canDropSeats = vacatedCount > 0 && validSeatCounts.includes(seatCount - vacatedCount);
  return { joiningCount, vacatedCount, canDropSeats };
}

/** Lists the seat counts of another game that leave no seated player out, in ascending order. */
export function listFittingSeatCounts(
  { seats }: Pick<TableView, 'seats'>,
  validSeatCounts: readonly number[],
): number[] {
  const playerCount = countSeatedPlayers(seats);
  return validSeatCounts
    .filter((seatCount) => seatCount >= playerCount)
    .sort((first, second) => first - second);
}

/** Returns the fitting count that keeps the most of the table, or undefined when none fits. */
export function suggestSeatCount(
  table: TableMembers,
  validSeatCounts: readonly number[],
): number | undefined {
  const preferredCount = Math.max(table.seats.length, countAvailablePlayers(table));
  const fittingCounts = listFittingSeatCounts(table, validSeatCounts);
  return fittingCounts.find((seatCount) => seatCount >= preferredCount) ?? fittingCounts.at(-1);
}
