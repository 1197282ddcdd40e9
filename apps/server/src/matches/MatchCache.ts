import {
  advanceClock,
  getAnimationEndTime,
  type LoggedMove,
  type MatchStep,
} from '@card-table/engine';
import type { MoveSource } from '../database/schema';
import { recordHeadToHead } from '../friends/headToHead';
import { publishFriendsChanged } from '../friends/publishFriendsChanged';
import type { Table } from '../tables/table';
import { loadTable } from '../tables/tableRepository';
import type { MatchDependencies } from './matchDependencies';
import { finalizeMatch, dealMatch } from './matchLifecycle';
import { adjustTimers, planNextMove, type MatchProgress } from './matchProgress';
import { MatchPublisher } from './MatchPublisher';
import { loadLatestSnapshot, loadNewerMoves, saveSnapshot } from './matchRepository';
import { insertMoves, type NewMove } from './moveRepository';

/** A move that the engine accepted, and the cached state that it was validated against. */
export interface ValidatedMove extends LoggedMove {
  table: Table;
  previous: MatchProgress;
  step: MatchStep;
  source: MoveSource;
  moveId: string | null;
}

/**
 * A write-through copy of one table and its match. It changes only after a commit, and it may lag
 * behind another process, in which case `commitMove` fails. Callers serialize the async methods.
 */
export class MatchCache {
  readonly publisher: MatchPublisher;
  private storedProgress: MatchProgress | null = null;

  constructor(
    private readonly dependencies: MatchDependencies,
    private currentTable: Table,
  ) {
    this.publisher = new MatchPublisher(dependencies.pubSub, dependencies.clock);
  }

  get table(): Table {
    return this.currentTable;
  }

  /** Null before the deal, and until `reload` has read a dealt match. */
  get progress(): MatchProgress | null {
    return this.getProgressAt(this.currentTable);
  }

  /** Like `progress`, for a version of the table that may be newer than the cached one. */
  getProgressAt(table: Table): MatchProgress | null {
    const progress = this.storedProgress;
    if (!progress || progress.matchId !== table.match?.id) return null;
    return adjustTimers(progress, table, this.dependencies.uptime.resumedAt);
  }

  setTable(table: Table): void {
    if (table.version > this.currentTable.version) this.currentTable = table;
  }

  async reload(): Promise<void> {
    const { database } = this.dependencies;
    this.setTable(await loadTable(database, this.table.id));
    const { match } = this.table;
    if (!match?.nonces) return;
    const baseProgress = this.progress ?? (await loadLatestSnapshot(database, match.id));
    this.storedProgress = await loadNewerMoves(database, baseProgress);
  }

  /** Ends nonce collection. The `seat-update` with the nonces precedes the events of the deal. */
  async deal(matchId: string): Promise<void> {
    const { tables, paceScale } = this.dependencies;
    const { table, step } = await tables.runTransaction(null, async (transaction) => {
      const table = await transaction.lockTable(this.table.id);
      return { table, step: await dealMatch(table, matchId, paceScale, transaction) };
    });
    this.setTable(table);
    if (!step) return;
    this.storedProgress = step.progress;
    this.publisher.publishStep(table, step, null);
  }

  /** Stores and then publishes `validatedMove`. Returns false on a conflict. */
  async commitMove(validatedMove: ValidatedMove): Promise<boolean> {
    const { table, previous, step } = validatedMove;
    const progress = this.createNextProgress(validatedMove);
    const row = this.createMoveRow(validatedMove, progress);
    const applyMove = (): void => {
      this.storedProgress = progress;
      this.publisher.publishStep(table, { progress, events: step.events }, previous.match);
    };
    if (step.match.phase === 'finished') return this.commitFinalMove(row, progress, applyMove);

    if (!(await this.dependencies.appendMove(row))) return false;
    applyMove();
    if (step.match.round.roundIndex !== previous.match.round.roundIndex) {
      await saveSnapshot(this.dependencies.database, progress);
    }
    return true;
  }

  private commitFinalMove(
    row: NewMove,
    progress: MatchProgress,
    applyMove: () => void,
  ): Promise<boolean> {
    return this.dependencies.tables.runTransaction(null, async (transaction) => {
      const table = await transaction.lockTable(row.table_id);
      const [isStored] = await insertMoves(transaction.database, [row]);
      if (!isStored) return false;
      await finalizeMatch(table, progress, transaction);
      const userIds = await recordHeadToHead(transaction.database, progress, table.seats);
      transaction.onCommit(applyMove);
      transaction.onCommit(() => publishFriendsChanged(this.dependencies.pubSub, userIds));
      return true;
    });
  }

  private createNextProgress({ previous, step, seatIndex }: ValidatedMove): MatchProgress {
    const savedAt = this.dependencies.clock.now();
    const animationEndTime = getAnimationEndTime(step, savedAt, this.dependencies.paceScale);
    const transition = { previous: previous.match, next: step.match, seatIndex };
    const clock = advanceClock(previous.clock, transition, animationEndTime);
    return { matchId: previous.matchId, match: step.match, clock, savedAt };
  }

  private createMoveRow(validatedMove: ValidatedMove, progress: MatchProgress): NewMove {
    const { table, step, seatIndex, source, moveId } = validatedMove;
    const { action, cards, ...details } = validatedMove.move;
    const nextMove = planNextMove(table, progress, this.dependencies.paceScale);
    return {
      table_id: table.id,
      table_version: table.version,
      match_id: progress.matchId,
      seq: step.match.seq,
      seat_index: seatIndex,
      move_id: moveId,
      source,
      action,
      cards,
      details,
      events: step.events,
      clock: progress.clock,
      due_at: nextMove?.dueAt ?? null,
      created_at: progress.savedAt,
    };
  }
}
