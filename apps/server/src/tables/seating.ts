// Changes to a locked table's seats. Callers have already checked who is asking.
import { findMinBy, sortBy, type BotLevel } from '@card-table/engine';
import {
  countMissingPlayers,
  isSeatOccupied,
  listConnectedWaitingPlayers,
  type Player,
  type WaitingPlayer,
} from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { abandonMatch, recordForfeit } from '../matches/resultRepository';
import {
  createSeat,
  findPlayerSeat,
  getTableRules,
  listPlayerIds,
  requireSeat,
  setSeatPlayer,
  type Table,
  type TableSeat,
} from './table';
import type { TableTransaction } from './TableStore';
import { findWaitingPlayer } from './viewer';

/** The level of the bot that plays for someone who left or is disconnected. */
export const SUBSTITUTE_BOT_LEVEL: BotLevel = 'easy';

function listEmptySeats(table: Table): TableSeat[] {
  return table.seats.filter((seat) => !isSeatOccupied(seat));
}

export function renumberSeats(seats: TableSeat[]): TableSeat[] {
  return seats.map((seat, index) => ({ ...seat, index }));
}

/** Gives the player the seat at `seatIndex`, which is empty or a bot's. */
export function occupySeat(table: Table, seatIndex: number, player: Player): void {
  const seat = createSeat(seatIndex);
  setSeatPlayer(seat, player);
  seat.seatedAtVersion = table.version;
  seat.isReady = player.id === table.hostId;
  table.seats[seatIndex] = seat;
}

export function seatPlayer(table: Table, player: Player): void {
  if (table.status === 'playing') throw new ApiError('matchInProgress');
  const [seat] = listEmptySeats(table);
  if (!seat) throw new ApiError('tableFull');
  occupySeat(table, seat.index, player);
}

export function seatWaitingPlayer(
  table: Table,
  seatIndex: number,
  waitingPlayer: WaitingPlayer,
): void {
  table.waitingPlayers = table.waitingPlayers.filter((other) => other !== waitingPlayer);
  occupySeat(table, seatIndex, waitingPlayer.player);
  requireSeat(table, seatIndex).isConnected = waitingPlayer.isConnected;
}

/** Gives the connected waiting players the empty and vacated seats, and then the bots'. */
export function seatWaitingPlayers(table: Table): void {
  const freeSeats = table.seats.filter((seat) => seat.player === null);
  for (const seat of sortBy(freeSeats, (seat) => Number(isSeatOccupied(seat) && !seat.isVacated))) {
    const [waitingPlayer] = listConnectedWaitingPlayers(table);
    if (waitingPlayer) seatWaitingPlayer(table, seat.index, waitingPlayer);
  }
}

export function setConnected(table: Table, userId: string, isConnected: boolean): void {
  const member = findPlayerSeat(table, userId) ?? findWaitingPlayer(table, userId);
  if (member) member.isConnected = isConnected;
}

/** Shows `player` wherever `userId` sits or waits. */
export function replacePlayer(table: Table, userId: string, player: Player): void {
  const seat = findPlayerSeat(table, userId);
  // A seat keeps its card designs for the rest of a match.
  if (seat && table.status === 'playing') seat.player = player;
  else if (seat) setSeatPlayer(seat, player);
  const waitingPlayer = findWaitingPlayer(table, userId);
  if (waitingPlayer) waitingPlayer.player = player;
}

/** Seats a bot at `seatIndex`, or in every empty seat. A bot already there changes level. */
export function seatBots(table: Table, botLevel: BotLevel, seatIndex?: number): void {
  const seats = seatIndex === undefined ? listEmptySeats(table) : [requireSeat(table, seatIndex)];
  for (const { index, player } of seats) {
    if (player) throw new ApiError('seatTaken', { seatIndex: index });
    table.seats[index] = createSeat(index, botLevel);
  }
}

export function swapSeats(table: Table, firstSeatIndex: number, secondSeatIndex: number): void {
  const firstSeat = requireSeat(table, firstSeatIndex);
  const secondSeat = requireSeat(table, secondSeatIndex);
  table.seats[firstSeatIndex] = { ...secondSeat, index: firstSeatIndex };
  table.seats[secondSeatIndex] = { ...firstSeat, index: secondSeatIndex };
}

/** Adds the bots that the next valid seat count needs, and drops the seats that stay empty. */
export function finalizeSeats(table: Table, botLevel?: BotLevel): void {
  const emptySeats = listEmptySeats(table);
  const occupiedCount = table.seats.length - emptySeats.length;
  const botCount = countMissingPlayers(getTableRules(table).seatCounts, occupiedCount);
  for (const seat of emptySeats.slice(0, botCount)) {
    if (botLevel === undefined) throw new ApiError('botsNeeded', { botCount });
    seatBots(table, botLevel, seat.index);
  }
  table.seats = renumberSeats(table.seats.filter(isSeatOccupied));
}

export async function closeTable(table: Table, transaction: TableTransaction): Promise<void> {
  if (table.status === 'playing' && table.match) {
    await abandonMatch(transaction.database, table.match.id, transaction.now);
  }
  table.status = 'closed';
}

/** Makes the longest-seated player of `seats` the host. Does nothing when they hold no player. */
export function transferHost(table: Table, seats: TableSeat[]): void {
  const players = seats.flatMap(({ player, seatedAtVersion }) =>
    player ? [{ id: player.id, seatedAtVersion }] : [],
  );
  if (players.length > 0) table.hostId = findMinBy(players, (player) => player.seatedAtVersion).id;
}

/** Empties a lobby seat. Once a match has started a bot takes it, so the seat count stays valid. */
export async function vacateSeat(
  table: Table,
  seat: TableSeat,
  transaction: TableTransaction,
): Promise<void> {
  if (table.status === 'playing' && table.match && seat.player) {
    await recordForfeit(transaction.database, table.match.id, seat.player.id);
  }
  if (table.status === 'lobby') {
    table.seats[seat.index] = createSeat(seat.index);
    seatWaitingPlayers(table);
  } else {
    table.seats[seat.index] = { ...createSeat(seat.index, SUBSTITUTE_BOT_LEVEL), isVacated: true };
  }

  if (listPlayerIds(table).length === 0) await closeTable(table, transaction);
  else if (seat.player?.id === table.hostId) transferHost(table, table.seats);
}

/** Takes the user out of their seat or off the waiting list. */
export async function removeMember(
  table: Table,
  userId: string,
  transaction: TableTransaction,
): Promise<void> {
  table.waitingPlayers = table.waitingPlayers.filter(({ player }) => player.id !== userId);
  const seat = findPlayerSeat(table, userId);
  if (seat) await vacateSeat(table, seat, transaction);
}
