import { listPendingSeats } from '@card-table/engine';
import {
  UNTIMED_IDLE_MS,
  type MoveRequest,
  type NonceRequest,
  type ViewerStateResponse,
} from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { requirePlayerSeat, requirePrivateTable, toTableView, type Table } from '../tables/table';
import type { SeatReference } from '../tables/tableQueries';
import { loadTable } from '../tables/tableRepository';
import { requireViewerRole, type Viewer } from '../tables/viewer';
import type { MatchCache } from './MatchCache';
import type { MatchDependencies } from './matchDependencies';
import { acceptNonce } from './matchLifecycle';
import { MatchRunner } from './MatchRunner';
import { pauseMatch, resumeMatch } from './pause';
import { applyPlayerMove } from './playerMoves';

/** Routes each match operation to its table's runner. A runner lives while its match is in play. */
export class MatchService {
  private readonly runnersByTableId = new Map<string, MatchRunner>();

  constructor(private readonly dependencies: MatchDependencies) {
    dependencies.tables.addChangeListener((table) => this.getRunner(table).setTable(table));
  }

  playMove({ tableId, userId }: SeatReference, request: MoveRequest): Promise<number> {
    return this.runExclusive(tableId, (cache) =>
      applyPlayerMove(this.dependencies, cache, userId, request),
    );
  }

  /** Deals as soon as the last player's nonce is in. */
  submitNonce({ tableId, userId }: SeatReference, request: NonceRequest): Promise<void> {
    return this.runExclusive(tableId, async (cache) => {
      const isComplete = await this.dependencies.tables.runTransaction(
        userId,
        async (transaction) =>
          acceptNonce(await transaction.lockTable(tableId), userId, request, transaction),
      );
      if (isComplete) await cache.deal(request.matchId);
    });
  }

  setPaused({ tableId, userId }: SeatReference, isPaused: boolean): Promise<Table> {
    return this.runExclusive(tableId, async (cache) => {
      await cache.reload();
      return this.dependencies.tables.updateAsMember(
        tableId,
        userId,
        async (table, transaction) => {
          requirePrivateTable(table);
          const progress = cache.getProgressAt(table);
          if (!progress) throw new ApiError('matchNotInProgress', { status: table.status });
          const seatIndex = requirePlayerSeat(table, userId).index;
          if (isPaused) pauseMatch(table, progress, seatIndex, transaction.now);
          else await resumeMatch(table, progress, transaction);
        },
      );
    });
  }

  getState(viewer: Viewer): Promise<Omit<ViewerStateResponse, 'joinUrl'>> {
    return this.runExclusive(viewer.tableId, async (cache) => {
      await cache.reload();
      const { table, progress, publisher } = cache;
      const { seatIndex, isDisplay } = requireViewerRole(table, viewer);
      const match = progress && publisher.createSeatState(table, progress, seatIndex);
      return { table: toTableView(table), userId: viewer.userId, seatIndex, isDisplay, match };
    });
  }

  /** Lists the seats that have held up a table without a timer for `UNTIMED_IDLE_MS`. */
  listStalledSeats(tableId: string): Promise<number[]> {
    return this.runExclusive(tableId, async (cache) => {
      await cache.reload();
      const { table, progress } = cache;
      if (!progress || table.turnTimeoutSeconds !== null) return [];
      const waitedMs = this.dependencies.clock.now() - progress.clock.timerStartedAt;
      return waitedMs >= UNTIMED_IDLE_MS ? listPendingSeats(progress.match.prompt) : [];
    });
  }

  /** Loads the table's committed state and sets its timer. */
  resume(tableId: string): Promise<void> {
    return this.runExclusive(tableId, (cache) => cache.reload());
  }

  async stop(): Promise<void> {
    await Promise.all([...this.runnersByTableId.values()].map((runner) => runner.stop()));
  }

  private async runExclusive<Result>(
    tableId: string,
    operation: (cache: MatchCache) => Promise<Result>,
  ): Promise<Result> {
    const runner =
      this.runnersByTableId.get(tableId) ??
      this.getRunner(await loadTable(this.dependencies.database, tableId));
    return runner.runExclusive(operation);
  }

  private getRunner(table: Table): MatchRunner {
    const existingRunner = this.runnersByTableId.get(table.id);
    if (existingRunner) return existingRunner;
    const runner = new MatchRunner(this.dependencies, table, () => {
      if (this.runnersByTableId.get(table.id) === runner) this.runnersByTableId.delete(table.id);
    });
    this.runnersByTableId.set(table.id, runner);
    return runner;
  }
}
