// Changes to a locked table's seats. Callers have already checked who is asking.
import { findMinBy, type BotLevel } from '@card-table/engine';
import { countMissingPlayers, isSeatOccupied, type Player } from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { abandonMatch, recordForfeit } from '../matches/resultRepository';
import {
  createSeat,
  getTableRules,
  listPlayerIds,
  requireSeat,
  setSeatPlayer,
  type Table,
  type TableSeat,
} from './table';
import type { TableTransaction } from './TableStore';

/** The level of the bot that plays for someone who left or is disconnected. */
export const SUBSTITUTE_BOT_LEVEL: BotLevel = 'easy';

function listEmptySeats(table: Table): TableSeat[] {
  return table.seats.filter((seat) => !isSeatOccupied(seat));
}

export function seatPlayer(table: Table, player: Player): void {
  if (table.status === 'playing') throw new ApiError('matchInProgress');
  const [seat] = listEmptySeats(table);
  if (!seat) throw new ApiError('tableFull');
  setSeatPlayer(seat, player);
  seat.seatedAtVersion = table.version;
  seat.isReady = player.id === table.hostId;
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
  table.seats = table.seats.filter(isSeatOccupied).map((seat, index) => ({ ...seat, index }));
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
  const botLevel = table.status === 'lobby' ? null : SUBSTITUTE_BOT_LEVEL;
  table.seats[seat.index] = createSeat(seat.index, botLevel);

  if (listPlayerIds(table).length === 0) await closeTable(table, transaction);
  else if (seat.player?.id === table.hostId) transferHost(table, table.seats);
}
