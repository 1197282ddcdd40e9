import {
  getSeatLimit,
  type AddBotsRequest,
  type RematchRequest,
  type StartMatchRequest,
  type SwapSeatsRequest,
  type UpdateTableRequest,
} from '@card-table/protocol';
import { loadEntitlements } from '../entitlements/access';
import { ApiError } from '../http/ApiError';
import { startMatch } from '../matches/matchLifecycle';
import type { MatchService } from '../matches/MatchService';
import { addRemovedPlayer } from './admission';
import { requireHostAccess, type GameChoice } from './gameChoice';
import { arrangeRematch, changeGame, shuffleSeats } from './nextMatch';
import { finalizeSeats, seatBots, swapSeats, vacateSeat } from './seating';
import { requirePrivateTable, requireSeat, requireStatus, type Table } from './table';
import type { SeatReference } from './tableQueries';
import type { TableStore } from './TableStore';

/** The actions that only a table's host may take. */
export class HostService {
  constructor(
    private readonly tables: TableStore,
    private readonly matches: MatchService,
  ) {}

  updateSettings(caller: SeatReference, request: UpdateTableRequest): Promise<Table> {
    return this.tables.updateAsHost(caller, (table) => {
      requireStatus(table, 'lobby', 'finished');
      table.turnTimeoutSeconds = request.turnTimeoutSeconds;
    });
  }

  addBots(caller: SeatReference, request: AddBotsRequest): Promise<Table> {
    return this.tables.updateAsHost(caller, (table) => {
      requireStatus(table, 'lobby', 'finished');
      seatBots(table, request.botLevel, request.seatIndex);
    });
  }

  swapSeats(caller: SeatReference, request: SwapSeatsRequest): Promise<Table> {
    return this.tables.updateAsHost(caller, (table) => {
      requireStatus(table, 'lobby');
      swapSeats(table, request.firstSeatIndex, request.secondSeatIndex);
    });
  }

  shuffleTeams(caller: SeatReference): Promise<Table> {
    return this.tables.updateAsHost(caller, (table) => {
      requireStatus(table, 'lobby');
      shuffleSeats(table);
    });
  }

  changeGame(caller: SeatReference, choice: GameChoice): Promise<Table> {
    return this.tables.updateAsHost(caller, (table, transaction) => {
      requirePrivateTable(table);
      requireStatus(table, 'lobby', 'finished');
      changeGame(table, choice);
      return requireHostAccess(table, transaction);
    });
  }

  /**
   * During a match only an idle or disconnected player can be removed, and they may come back.
   * At any other time the removed player cannot join again.
   */
  async removeOccupant(caller: SeatReference, seatIndex: number): Promise<Table> {
    // Read before the table is locked: the match runner may be waiting for that lock.
    const stalledSeatIndexes = await this.matches.listStalledSeats(caller.tableId);
    return this.tables.updateAsHost(caller, async (table, transaction) => {
      const seat = requireSeat(table, seatIndex);
      const isBotInPlay = seat.player === null && table.status !== 'lobby';
      if (isBotInPlay || seat.player?.id === caller.userId)
        throw new ApiError('invalidSeat', { seatIndex });
      if (table.pausedAt) throw new ApiError('matchPaused');
      const isIdle = seat.isIdle || !seat.isConnected || stalledSeatIndexes.includes(seatIndex);
      if (table.status === 'playing' && !isIdle) throw new ApiError('playerNotIdle', { seatIndex });
      if (seat.player && table.status !== 'playing') {
        await addRemovedPlayer(table, seat.player, transaction.database);
      }
      await vacateSeat(table, seat, transaction);
    });
  }

  startFirstMatch(caller: SeatReference, request: StartMatchRequest): Promise<Table> {
    return this.tables.updateAsHost(caller, async (table, transaction) => {
      requireStatus(table, 'lobby');
      finalizeSeats(table, request.botLevel);
      await requireHostAccess(table, transaction);
      await startMatch(table, transaction);
    });
  }

  startRematch(caller: SeatReference, request: RematchRequest): Promise<Table> {
    const { dropsVacatedSeats = false } = request;
    return this.tables.updateAsHost(caller, async (table, transaction) => {
      const { database, now } = transaction;
      requireStatus(table, 'finished');
      const entitlements = await loadEntitlements(database, caller.userId, now);
      const seatLimit = getSeatLimit(entitlements, now.getTime());
      arrangeRematch(table, { dropsVacatedSeats, seatLimit });
      await requireHostAccess(table, transaction);
      await startMatch(table, transaction);
    });
  }
}
