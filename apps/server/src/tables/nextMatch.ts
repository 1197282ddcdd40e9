// Arranges a locked table's seats between two matches.
import {
  createRandom,
  createRange,
  excludeItems,
  getGame,
  getSideCount,
  getSideIndex,
  groupBy,
  shuffleItems,
  UINT32_RANGE,
} from '@card-table/engine';
import { isSeatOccupied, planRematch, suggestSeatCount } from '@card-table/protocol';
import { randomInt } from 'node:crypto';
import { ApiError } from '../http/ApiError';
import type { GameChoice } from './gameChoice';
import { renumberSeats, seatWaitingPlayers } from './seating';
import { createSeat, getTableRules, listPlayerIds, type Table, type TableSeat } from './table';

/** At least two shuffles in three change the teams, if any can. */
const MAX_SHUFFLE_COUNT = 30;

/** Drops empty seats before bots' seats, each from the last, and keeps the order of the rest. */
function resizeSeats(seats: TableSeat[], seatCount: number): TableSeat[] {
  const emptySeats = seats.filter((seat) => !isSeatOccupied(seat));
  const botSeats = seats.filter((seat) => seat.player === null && seat.botLevel !== null);
  const surplusCount = Math.max(0, seats.length - seatCount);
  const droppedSeats = [...botSeats, ...emptySeats].reverse().slice(0, surplusCount);
  const keptSeats = renumberSeats(excludeItems(seats, droppedSeats));
  return createRange(seatCount).map((index) => keptSeats[index] ?? createSeat(index));
}

/** Returns the table to its lobby with another game or other rules. Every player keeps a seat. */
export function changeGame(table: Table, choice: GameChoice): void {
  const { seatCounts, turnTimeoutSeconds = table.turnTimeoutSeconds } = choice;
  const playerCount = listPlayerIds(table).length;
  const seatCount = choice.seatCount ?? suggestSeatCount(table, seatCounts);
  if (seatCount === undefined || seatCount < playerCount) {
    throw new ApiError('tooManyPlayers', { playerCount, seatCounts });
  }
  table.gameId = choice.game.id;
  table.customGame = choice.customGame;
  table.houseRules = choice.houseRules;
  table.houseRuleSetName = choice.houseRuleSetName;
  table.turnTimeoutSeconds = turnTimeoutSeconds;
  table.status = 'lobby';
  table.match = null;
  table.matchDurationMs = null;

  const seats = table.seats.map((seat) => (seat.isVacated ? createSeat(seat.index) : seat));
  table.seats = resizeSeats(seats, seatCount);
  seatWaitingPlayers(table);
  for (const seat of table.seats) {
    if (seat.player) seat.isReady = seat.player.id === table.hostId;
  }
}

/** Seats the waiting players, in a table of up to `seatLimit` seats. */
export function arrangeRematch(
  table: Table,
  { dropsVacatedSeats, seatLimit }: { dropsVacatedSeats: boolean; seatLimit: number },
): void {
  const seatCounts = getTableRules(table).seatCounts.filter((count) => count <= seatLimit);
  const plan = planRematch(table, seatCounts);
  const playerCount = listPlayerIds(table).length + plan.joiningCount;
  table.seats = resizeSeats(table.seats, Math.max(table.seats.length, playerCount));
  seatWaitingPlayers(table);

  if (!dropsVacatedSeats || plan.vacatedCount === 0) return;
  if (!plan.canDropSeats) throw new ApiError('invalidSeatCount', { seatCounts });
  table.seats = renumberSeats(table.seats.filter((seat) => !seat.isVacated));
}

/** Equal for two orders of the same seats that form the same teams of players. */
function getTeamsKey(seats: TableSeat[], sideCount: number): string {
  const teams = groupBy(renumberSeats(seats), (seat) => getSideIndex(seat.index, sideCount));
  const teamKeys = [...teams.values()].map((team) =>
    team.map((seat) => seat.player?.id ?? seat.botLevel).sort(),
  );
  return JSON.stringify(teamKeys.sort());
}

/** Reorders the seats at random, into different teams whenever the seats allow that. */
export function shuffleSeats(table: Table): void {
  const random = createRandom(randomInt(UINT32_RANGE));
  const sideCount = getSideCount(getGame(table.gameId), getTableRules(table), table.seats.length);
  const currentKey = getTeamsKey(table.seats, sideCount);
  const orders = createRange(MAX_SHUFFLE_COUNT).map(() => shuffleItems(table.seats, random));
  const newOrder = orders.find((order) => getTeamsKey(order, sideCount) !== currentKey);
  table.seats = renumberSeats(newOrder ?? shuffleItems(table.seats, random));
}
