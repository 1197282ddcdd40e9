import type {
  AddBotsRequest,
  StartMatchRequest,
  SwapSeatsRequest,
  UpdateTableRequest,
} from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { startMatch } from '../matches/matchLifecycle';
import type { MatchService } from '../matches/MatchService';
import { finalizeSeats, seatBots, swapSeats, vacateSeat } from './seating';
import { requireHost, requireSeat, requireStatus, type Table } from './table';
import type { SeatReference } from './tableQueries';
import type { ChangeTable, TableStore } from './TableStore';

/** The actions that only a table's host may take. */
export class HostService {
  constructor(
    private readonly tables: TableStore,
    private readonly matches: MatchService,
  ) {}

  updateSettings(caller: SeatReference, request: UpdateTableRequest): Promise<Table> {
    return this.updateAsHost(caller, (table) => {
      requireStatus(table, 'lobby', 'finished');
      table.turnTimeoutSeconds = request.turnTimeoutSeconds;
    });
  }

  addBots(caller: SeatReference, request: AddBotsRequest): Promise<Table> {
    return this.updateAsHost(caller, (table) => {
      requireStatus(table, 'lobby', 'finished');
      seatBots(table, request.botLevel, request.seatIndex);
    });
  }

  swapSeats(caller: SeatReference, request: SwapSeatsRequest): Promise<Table> {
    return this.updateAsHost(caller, (table) => {
      requireStatus(table, 'lobby');
      swapSeats(table, request.firstSeatIndex, request.secondSeatIndex);
    });
  }

  /** During a match only an idle or disconnected player can be removed. */
  async removeOccupant(caller: SeatReference, seatIndex: number): Promise<Table> {
    // Read before the table is locked: the match runner may be waiting for that lock.
    const stalledSeatIndexes = await this.matches.listStalledSeats(caller.tableId);
    return this.updateAsHost(caller, async (table, transaction) => {
      const seat = requireSeat(table, seatIndex);
      const isBotInPlay = seat.player === null && table.status !== 'lobby';
      if (isBotInPlay || seat.player?.id === caller.userId)
        throw new ApiError('invalidSeat', { seatIndex });
      const isIdle = seat.isIdle || !seat.isConnected || stalledSeatIndexes.includes(seatIndex);
      if (table.status === 'playing' && !isIdle) throw new ApiError('playerNotIdle', { seatIndex });
      await vacateSeat(table, seat, transaction);
    });
  }

  startFirstMatch(caller: SeatReference, request: StartMatchRequest): Promise<Table> {
    return this.updateAsHost(caller, async (table, transaction) => {
      requireStatus(table, 'lobby');
      finalizeSeats(table, request.botLevel);
      await startMatch(table, transaction);
    });
  }

  startRematch(caller: SeatReference): Promise<Table> {
    return this.updateAsHost(caller, async (table, transaction) => {
      requireStatus(table, 'finished');
      await startMatch(table, transaction);
    });
  }

  private updateAsHost(
    { tableId, userId }: SeatReference,
    changeTable: ChangeTable,
  ): Promise<Table> {
    return this.tables.updateAsMember(tableId, userId, (table, transaction) => {
      requireHost(table, userId);
      return changeTable(table, transaction);
    });
  }
}
