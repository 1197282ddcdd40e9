import { findMinBy } from '@card-table/engine';
import type { CancelTimer, Clock } from '../src/clock';

interface Timer {
  dueAt: number;
  task: () => Promise<void>;
}

/** A clock whose time moves, and whose timers run, only when a test says so. */
export class ManualClock implements Clock {
  private time = Date.UTC(2030, 0, 1);
  private readonly timers = new Set<Timer>();

  now(): number {
    return this.time;
  }

  setTimer(dueAt: number, task: () => Promise<void>): CancelTimer {
    const timer = { dueAt, task };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs the earliest timer due by `endTime` to completion. Returns false if there is none. */
  async runNextTimer(endTime = this.time): Promise<boolean> {
    const dueTimers = [...this.timers].filter((timer) => timer.dueAt <= endTime);
    if (dueTimers.length === 0) return false;
    const timer = findMinBy(dueTimers, ({ dueAt }) => dueAt);
    this.timers.delete(timer);
    this.time = Math.max(this.time, timer.dueAt);
    await timer.task();
    return true;
  }

  /** Moves time forward, running each timer at its due time. */
  async advance(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    let hasRunTimer = true;
    while (hasRunTimer) hasRunTimer = await this.runNextTimer(endTime);
    this.time = endTime;
  }

  /** Moves time forward without running timers, as during an outage. */
  skip(durationMs: number): void {
    this.time += durationMs;
  }
}
