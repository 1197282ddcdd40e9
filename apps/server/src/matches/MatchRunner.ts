import { NONCE_TIMEOUT_MS } from '@card-table/protocol';
import { Mutex } from 'async-mutex';
import type { CancelTimer } from '../clock';
import type { Table } from '../tables/table';
import { applyAutomaticMove, chooseMove, findDueMove } from './automaticMoves';
import { MatchCache } from './MatchCache';
import type { MatchDependencies } from './matchDependencies';
import { findUndealtMatch } from './matchLifecycle';
import { planNextMove } from './matchProgress';

/** Without a timer, a runner never learns that another process has ended its match. */
export const UNUSED_RUNNER_TIMEOUT_MS = 5 * 60_000;

/** Runs one table's operations one at a time, and keeps a timer for its next automatic action. */
export class MatchRunner {
  private readonly cache: MatchCache;
  private readonly mutex = new Mutex();
  private cancelTimer: CancelTimer | null = null;
  private runningAction: Promise<void> | null = null;
  private collection: { matchId: string; startedAt: number } | null = null;
  private isStopped = false;

  /** `onIdle` is called when the runner has nothing to wait for, so it can be dropped. */
  constructor(
    private readonly dependencies: MatchDependencies,
    table: Table,
    private readonly onIdle: () => void,
  ) {
    this.cache = new MatchCache(dependencies, table);
  }

  setTable(table: Table): void {
    this.cache.setTable(table);
    this.resetTimer();
  }

  async runExclusive<Result>(operation: (cache: MatchCache) => Promise<Result>): Promise<Result> {
    try {
      return await this.mutex.runExclusive(() => operation(this.cache));
    } finally {
      this.resetTimer();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer?.();
    await Promise.allSettled([this.runningAction]);
  }

  private resetTimer(): void {
    this.cancelTimer?.();
    if (this.isStopped || this.runningAction) return;
    if (this.cache.table.status !== 'playing') {
      this.releaseIfUnused();
      return;
    }
    const { clock } = this.dependencies;
    const dueAt = this.getDueTime();
    if (dueAt !== null) {
      this.cancelTimer = clock.setTimer(dueAt, () => this.handleTimer());
      return;
    }
    this.cancelTimer = clock.setTimer(clock.now() + UNUSED_RUNNER_TIMEOUT_MS, () => {
      this.releaseIfUnused();
      return Promise.resolve();
    });
  }

  private releaseIfUnused(): void {
    if (!this.mutex.isLocked()) this.onIdle();
  }

  private getDueTime(): number | null {
    const { clock, uptime, paceScale } = this.dependencies;
    const { table, progress } = this.cache;
    if (progress) return planNextMove(table, progress, paceScale)?.dueAt ?? null;
    const undealtMatch = findUndealtMatch(table);
    // A dealt match that is not cached yet is loaded at once.
    if (!undealtMatch) return clock.now();
    return (
      Math.max(this.getCollectionStartTime(undealtMatch.id), uptime.resumedAt) + NONCE_TIMEOUT_MS
    );
  }

  /** Nonce collection is timed from when this process first saw the match. */
  private getCollectionStartTime(matchId: string): number {
    if (this.collection?.matchId !== matchId) {
      this.collection = { matchId, startedAt: this.dependencies.clock.now() };
    }
    return this.collection.startedAt;
  }

  /** After an outage or an error no timer is set: the deadline poll takes the table up again. */
  private async handleTimer(): Promise<void> {
    const { uptime, logger } = this.dependencies;
    if (uptime.isInterrupted()) return;
    try {
      this.runningAction = this.runDueAction();
      await this.runningAction;
    } catch (error) {
      logger.error({ err: error, tableId: this.cache.table.id }, 'Automatic action failed');
      if (this.cache.table.status === 'playing') return;
    } finally {
      this.runningAction = null;
    }
    this.resetTimer();
  }

  private async runDueAction(): Promise<void> {
    const { cache, dependencies, mutex } = this;
    const undealtMatch = findUndealtMatch(cache.table);
    if (undealtMatch) return mutex.runExclusive(() => cache.deal(undealtMatch.id));
    if (!cache.progress) return mutex.runExclusive(() => cache.reload());

    const dueMove = findDueMove(dependencies, cache);
    if (!dueMove) return;
    // The search runs outside the mutex, so that players can move while a bot thinks.
    const move = await chooseMove(dependencies, dueMove);
    await mutex.runExclusive(() => applyAutomaticMove(dependencies, cache, dueMove, move));
  }
}
